import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CREDIT_URLS } from '../services/creditUrls.js';
import { useServices } from '../services/ServicesContext.js';
import { Text } from '../ui/Text.js';
import { colors, spacing } from '../ui/theme.js';
import { Touchable } from '../ui/Touchable.js';

export function MapAttribution({ style }) {
  const { t } = useTranslation();
  const { linking } = useServices();

  return (
    <Touchable
      role="link"
      hitSlop={spacing.card}
      onPress={() => linking.openUrl(CREDIT_URLS.openStreetMap)}
      style={[styles.link, style]}
    >
      <Text allowFontScaling={false} variant="caption" color={colors.mapLabel} style={styles.text}>
        {t('map.attribution')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    position: 'absolute',
    margin: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.mapLabelSurface,
  },
  text: { fontSize: 10 },
});
