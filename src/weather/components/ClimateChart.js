import { rateClimateMonths } from '@embellie/domain/climate';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { Text } from '../../ui/Text.js';
import { colors, spacing } from '../../ui/theme.js';
import { toMonthDate } from '../climateText.js';

const MIN_BAR_HEIGHT = 8;
const MAX_BAR_HEIGHT = 52;
const BAR_COLORS = { best: colors.success, fair: colors.neutral, avoid: colors.danger };

/** Twelve bars whose height is the mean temperature and whose colour is the month's rating. */
export function ClimateChart({ months, currentMonth }) {
  const { t } = useTranslation();
  const { formatDate, formatTemperature } = useFormatters();
  const ratings = rateClimateMonths(months);
  const temperatures = months.map(({ avgT }) => avgT);
  const minTemperature = Math.min(...temperatures);
  const temperatureSpan = Math.max(...temperatures) - minTemperature || 1;

  const computeHeight = (avgT) =>
    MIN_BAR_HEIGHT +
    ((avgT - minTemperature) / temperatureSpan) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);

  return (
    <View style={styles.chart}>
      {months.map(({ month, avgT, rainDays }, index) => (
        <View
          key={month}
          accessible
          accessibilityLabel={t('climate.monthLabel', {
            month: formatDate(toMonthDate(month), 'month'),
            temperature: formatTemperature(avgT),
            count: Math.round(rainDays),
            rating: t(`climate.ratings.${ratings[index]}`),
          })}
          style={styles.column}
        >
          <Text variant="caption" maxFontSizeMultiplier={1}>
            {formatTemperature(avgT)}
          </Text>
          <View
            style={[
              styles.bar,
              { height: computeHeight(avgT), backgroundColor: BAR_COLORS[ratings[index]] },
            ]}
          />
          <Text variant="caption" color={month === currentMonth ? colors.text : undefined}>
            {formatDate(toMonthDate(month), 'monthNarrow')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  bar: { width: '80%', borderRadius: 6 },
});
