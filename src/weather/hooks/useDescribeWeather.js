import { getWeatherCondition, isForecastAvailable } from '@embellie/domain/weather';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters.js';

/** Returns a function that puts a day's weather in words for screen readers. */
export function useDescribeWeather() {
  const { t } = useTranslation();
  const { formatDate, formatTemperature } = useFormatters();

  return (day) => {
    const weekday = formatDate(day.date, 'weekday');
    if (!isForecastAvailable(day)) return `${weekday}, ${t('weather.notYetAvailable')}`;
    const condition = getWeatherCondition(day.code);
    const parts = [weekday, condition && t(`weather.conditions.${condition}`)];
    return [...parts.filter(Boolean), formatTemperature(day.tMax)].join(', ');
  };
}
