import { isHighUvExpected, isRainExpected } from '@embellie/domain/weather';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters.js';
import { IconText } from '../../ui/IconText.js';
import { colors, spacing } from '../../ui/theme.js';

/** A day's precipitation, wind and UV index. */
export function DayMeasures({ day }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const measures = [
    {
      icon: 'water-outline',
      iconColor: isRainExpected(day) ? colors.rain : colors.muted,
      text: t('weather.precipitation', { value: formatNumber(day.precipMm, 1) }),
    },
    {
      icon: 'weather-windy',
      iconColor: colors.muted,
      text: t('weather.wind', { value: formatNumber(day.windKmh) }),
    },
    {
      icon: 'sun-wireless-outline',
      iconColor: isHighUvExpected(day) ? colors.sun : colors.muted,
      text: t('weather.uv', { value: formatNumber(day.uvMax) }),
    },
  ];

  return (
    <View aria-live="polite" style={styles.row}>
      {measures.map(({ icon, iconColor, text }) => (
        <IconText key={icon} icon={icon} iconColor={iconColor} variant="label">
          {text}
        </IconText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
