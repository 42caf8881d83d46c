import { getLocalizedName } from '@embellie/domain/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormatters } from '../../i18n/useFormatters.js';
import { AppMap } from '../../map/AppMap.js';
import { Button } from '../../ui/Button.js';
import { IconText } from '../../ui/IconText.js';
import { layout } from '../../ui/layout.js';
import { StatusBarShade } from '../../ui/StatusBarShade.js';
import { Text } from '../../ui/Text.js';
import { colors, spacing } from '../../ui/theme.js';
import { BottomPanel, PANEL_OVERLAP } from './BottomPanel.js';
import { DestinationRow } from './DestinationRow.js';

/**
 * The end of a journey or a trail, over a map of `children` that fits the memoised `coordinates`.
 *
 * @param action an optional button before Done.
 */
export function ArrivalView({ place, title, action, onDone, coordinates, children, ...mapProps }) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const padding = { top: useSafeAreaInsets().top + spacing.section, bottom: PANEL_OVERLAP };

  return (
    <>
      <AppMap {...mapProps} fitCoordinates={coordinates} padding={padding}>
        {children}
      </AppMap>
      <StatusBarShade />
      <BottomPanel>
        <DestinationRow place={place}>
          <IconText role="heading" variant="screen" icon="check-circle" iconColor={colors.success}>
            {title}
          </IconText>
          <Text color={colors.muted} numberOfLines={2}>
            {getLocalizedName(place, language)}
          </Text>
        </DestinationRow>
        <View style={[layout.row, styles.actions]}>
          {action}
          <Button label={t('common.done')} onPress={() => onDone()} style={layout.fill} />
        </View>
      </BottomPanel>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'stretch', marginTop: spacing.xs },
});
