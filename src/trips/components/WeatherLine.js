import { isRainExpected } from '@embellie/domain/weather';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { Text } from '../../ui/Text.js';
import { colors, spacing } from '../../ui/theme.js';
import { WeatherIcon } from '../../weather/components/WeatherIcon.js';

/** A day's sky, top temperature and rain on one line. */
export function WeatherLine({ weather }) {
  const { t } = useTranslation();
  const { formatNumber, formatTemperature } = useFormatters();

  return (
    <View style={styles.line}>
      <WeatherIcon code={weather.code} size={18} />
      <Text variant="label">{formatTemperature(weather.tMax)}</Text>
      {isRainExpected(weather) ? (
        <Text variant="caption" color={colors.rain}>
          {t('weather.precipitation', { value: formatNumber(weather.precipMm) })}
        </Text>
      ) : (
        weather.precipMm !== null && <Text variant="caption">{t('trips.day.dry')}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
});
