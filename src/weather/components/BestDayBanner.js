import { isFavourableDay, isRainExpected } from '@embellie/domain/weather';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters.js';
import { Banner } from '../../ui/Banner.js';
import { getConditionIcon } from '../conditionIcons.js';

// The upper limits of forces 3 and 5 on the Beaufort scale.
const MAX_LIGHT_WIND_KMH = 19;
const MAX_MODERATE_WIND_KMH = 38;

function getWindStrength(windKmh) {
  if (windKmh <= MAX_LIGHT_WIND_KMH) return 'light';
  return windKmh <= MAX_MODERATE_WIND_KMH ? 'moderate' : 'strong';
}

/** Names the best day of a forecast; it is green only when that day is favourable. */
export function BestDayBanner({ day, isToday }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatTemperature } = useFormatters();
  const values = { temperature: formatTemperature(day.tMax), rain: formatNumber(day.precipMm) };
  const summary = isRainExpected(day) ? t('weather.rainy', values) : t('weather.dry', values);
  const wind = day.windKmh !== null && t(`weather.windStrength.${getWindStrength(day.windKmh)}`);
  const dayName = isToday ? t('weather.today') : formatDate(day.date, 'weekday');

  return (
    <Banner
      tone={isFavourableDay(day) ? 'success' : 'info'}
      icon={getConditionIcon(day.code).icon}
      title={t('weather.bestDay', { day: dayName })}
      message={wind ? `${summary}, ${wind}` : summary}
    />
  );
}
