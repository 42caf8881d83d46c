import { isForecastAvailable } from '@embellie/domain/weather';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters.js';
import { Text } from '../../ui/Text.js';
import { useDescribeWeather } from '../hooks/useDescribeWeather.js';
import { WeatherIcon } from './WeatherIcon.js';

/** A day's icon over its top temperature; nothing when the day has no forecast. */
export function DayWeather({ day, hasWeekday }) {
  const { formatDate, formatTemperature } = useFormatters();
  const describeWeather = useDescribeWeather();
  if (!isForecastAvailable(day)) return null;

  return (
    <View accessible accessibilityLabel={describeWeather(day)} style={styles.day}>
      {hasWeekday && <Text variant="caption">{formatDate(day.date, 'weekdayShort')}</Text>}
      <WeatherIcon code={day.code} />
      <Text variant="label">{formatTemperature(day.tMax)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', minWidth: 28 },
});
