import { getLocalizedName } from '@embellie/domain/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters.js';
import { SavedMapLine } from '../../offline/components/SavedMapLine.js';
import { Button } from '../../ui/Button.js';
import { Text } from '../../ui/Text.js';
import { colors, spacing } from '../../ui/theme.js';
import { BottomPanel } from './BottomPanel.js';
import { DestinationRow } from './DestinationRow.js';

// On a narrower screen, the cover would leave room for only a few letters of the name.
const MIN_COVER_SCREEN_WIDTH = 375;

/** The bottom bar of a journey or a trail: what remains, End, and `children` for the progress. */
export function GuidanceBar({ position, destination, headline, detail, onEnd, children }) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const hasCover = width / fontScale >= MIN_COVER_SCREEN_WIDTH;
  const endButton = (
    <Button
      variant="danger"
      label={t('directions.end')}
      onPress={() => onEnd()}
      style={styles.end}
    />
  );

  return (
    <BottomPanel>
      <DestinationRow place={hasCover && destination} action={endButton}>
        <View accessible style={styles.figures}>
          <Text variant="screen">{headline}</Text>
          <Text color={colors.muted} style={styles.detail}>
            {detail}
          </Text>
        </View>
        <Text variant="bodyStrong" numberOfLines={1}>
          {getLocalizedName(destination, language)}
        </Text>
      </DestinationRow>
      {children}
      <SavedMapLine position={position} destination={destination} />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  detail: { fontSize: 14 },
  end: { minWidth: 72 },
});
