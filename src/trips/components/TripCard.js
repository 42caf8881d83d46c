import { countDaysBetween } from '@embellie/domain/calendar';
import { countElapsedDays, countTripDays } from '@embellie/domain/trip';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters.js';
import { Badge } from '../../ui/Badge.js';
import { Card } from '../../ui/Card.js';
import { layout } from '../../ui/layout.js';
import { Text } from '../../ui/Text.js';
import { spacing } from '../../ui/theme.js';
import { DayWeather } from '../../weather/components/DayWeather.js';
import { useAreaForecast } from '../../weather/hooks/useForecast.js';
import { getForecastCoordinate } from '../hooks/useTripForecast.js';
import { TripCover } from './TripCover.js';

const WEATHER_DAY_COUNT = 3;

function getBadgeProps(trip, today, t) {
  const daysToGo = countDaysBetween(today, trip.startDate);
  if (daysToGo > 0)
    return { tone: 'overlay', label: t('trips.list.startsIn', { count: daysToGo }) };
  const progress = { day: countElapsedDays(trip, today) + 1, total: countTripDays(trip) };
  return { tone: 'success', label: t('trips.list.dayOf', progress) };
}

/** A current or upcoming trip, with the forecast of its next days. */
export const TripCard = memo(function TripCard({ trip, today, onPress }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const weatherDays = useAreaForecast(getForecastCoordinate(trip, today))
    .days.filter(({ date }) => date >= trip.startDate && date <= trip.endDate)
    .slice(0, WEATHER_DAY_COUNT);

  return (
    <Card isPadded={false} onPress={() => onPress(trip.id)} style={layout.fill}>
      <TripCover trip={trip} style={styles.cover} />
      <View style={[layout.row, styles.body]}>
        <View style={layout.fill}>
          <Text variant="card" numberOfLines={2}>
            {trip.name}
          </Text>
          <Text variant="secondary">
            {t('trips.list.details', {
              dates: formatDateRange(trip.startDate, trip.endDate),
              count: trip.stops.length,
            })}
          </Text>
        </View>
        <View style={styles.weather}>
          {weatherDays.map((day) => (
            <DayWeather key={day.date} day={day} />
          ))}
        </View>
      </View>
      <Badge {...getBadgeProps(trip, today, t)} style={styles.badge} />
    </Card>
  );
});

const styles = StyleSheet.create({
  cover: { height: 150 },
  body: { paddingHorizontal: spacing.card, paddingVertical: spacing.gap },
  weather: { flexDirection: 'row', gap: spacing.sm },
  badge: { position: 'absolute', top: spacing.gap, left: spacing.gap },
});
