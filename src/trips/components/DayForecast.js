import { isForecastAvailable } from '@embellie/domain/weather';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../services/useToday.js';
import { Skeleton } from '../../ui/Skeleton.js';
import { Text } from '../../ui/Text.js';
import { isBeyondForecast } from '../hooks/useTripForecast.js';
import { WeatherLine } from './WeatherLine.js';

/** A trip day's weather, or why it has none. `hasForecast` tells that the request succeeded. */
export function DayForecast({ date, weather, hasForecast, isLoading }) {
  const { t } = useTranslation();
  const today = useToday();

  if (isForecastAvailable(weather)) return <WeatherLine weather={weather} />;
  if (date < today) return <Text variant="caption">{t('trips.day.past')}</Text>;
  if (hasForecast || isBeyondForecast(date, today)) {
    return <Text variant="caption">{t('weather.notYetAvailable')}</Text>;
  }
  if (isLoading) return <Skeleton width={64} height={20} />;
  return <Text variant="caption">{t('trips.day.noForecast')}</Text>;
}
