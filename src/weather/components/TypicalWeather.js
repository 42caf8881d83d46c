import { getCalendarMonth } from '@embellie/domain/calendar';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { Banner } from '../../ui/Banner.js';
import { colors } from '../../ui/theme.js';
import { buildClimateRequest, useGetClimateQuery } from '../services/climateApi.js';

/** The usual weather of the month of `date`, for a day that has no forecast yet. */
export function TypicalWeather({ coordinate, date }) {
  const { t } = useTranslation();
  const { formatDate, formatTemperature } = useFormatters();
  const { currentData } = useGetClimateQuery(buildClimateRequest(coordinate));
  if (!currentData) return null;

  const { avgTMax, rainDays } = currentData.months[getCalendarMonth(date) - 1];
  return (
    <Banner
      icon="chart-bar"
      iconColor={colors.link}
      title={t('climate.typical.title', { month: formatDate(date, 'month') })}
      message={t('climate.typical.message', {
        temperature: formatTemperature(avgTMax),
        count: Math.round(rainDays),
      })}
    />
  );
}
