import { countDaysBetween } from '@embellie/domain/calendar';
import { suggestItems } from '@embellie/domain/checklist';
import { listTripDays } from '@embellie/domain/tripPlanning';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { useToday } from '../../services/useToday.js';
import { TripCover } from '../../trips/components/TripCover.js';
import { isBeyondForecast, useTripForecast } from '../../trips/hooks/useTripForecast.js';
import { IconText } from '../../ui/IconText.js';
import { layout } from '../../ui/layout.js';
import { getTripChecklistId } from '../store/checklistIds.js';
import { ChecklistPage } from './ChecklistPage.js';

export function TripChecklist({ trip }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const forecast = useTripForecast(trip);
  const daysLeft = countDaysBetween(today, trip.startDate);

  const suggestions = useMemo(() => {
    const days = listTripDays(trip, forecast.days);
    return suggestItems({
      places: days.flatMap((day) => day.places),
      weatherDays: days.flatMap((day) => day.weather ?? []),
    });
  }, [trip, forecast.days]);

  return (
    <ChecklistPage
      checklistId={getTripChecklistId(trip.id)}
      suggestions={suggestions}
      forecast={forecast}
      subtitle={`${trip.name} · ${formatDateRange(trip.startDate, trip.endDate)}`}
      cover={<TripCover trip={trip} style={layout.fill} />}
      detail={daysLeft > 0 && t('checklists.leavingIn', { count: daysLeft })}
    >
      {isBeyondForecast(trip.endDate, today) && (
        <IconText icon="weather-partly-cloudy">{t('checklists.awaitingForecast')}</IconText>
      )}
    </ChecklistPage>
  );
}
