import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../i18n/useFormatters.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { colors, spacing } from './theme.js';

/** An average out of five, with the number of reviews when `count` is given. */
export function Rating({ average, count }) {
  const { t } = useTranslation();
  const { formatNumber, formatRating } = useFormatters();
  const rating = formatRating(average);

  return (
    <View accessible accessibilityLabel={t('common.rating', { rating })} style={styles.row}>
      <Icon name="star" size={15} color={colors.sun} />
      <Text variant="label">{rating}</Text>
      {count > 0 && <Text variant="secondary">({formatNumber(count)})</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs - 1 },
});
