import { listTripDates } from '@embellie/domain/trip';
import { findBestDayIndex } from '@embellie/domain/tripPlanning';
import { groupStopsByDay } from '@embellie/domain/tripStops';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { useToday } from '../../../services/useToday.js';
import { Button } from '../../../ui/Button.js';
import { IconText } from '../../../ui/IconText.js';
import { colors } from '../../../ui/theme.js';
import { useForecast } from '../../../weather/hooks/useForecast.js';
import { DayTabs } from '../DayTabs.js';

/** Picks the day for `place`: the one that already has it, or else the best one. */
export function DayPicker({ trip, place, stopActions, onDone }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const forecast = useForecast(place);
  const [chosenIndex, setChosenIndex] = useState(null);

  const plannedIndex = groupStopsByDay(trip).findIndex((stops) =>
    stops.some((stop) => stop.place.id === place.id),
  );
  const isPlanned = plannedIndex >= 0;
  const defaultIndex = isPlanned
    ? plannedIndex
    : findBestDayIndex(trip, place, { forecastDays: forecast.days, today });
  const dayIndex = chosenIndex ?? defaultIndex;
  const describeDay = (index) => ({ day: formatDate(listTripDates(trip)[index], 'full') });
  const isRemoval = dayIndex === plannedIndex;
  const putLabel = t(isPlanned ? 'trips.add.move' : 'trips.add.confirm', describeDay(dayIndex));

  function applyChoice() {
    if (isRemoval) stopActions.remove(place);
    else stopActions.putOnDay(place, dayIndex);
    onDone();
  }

  return (
    <>
      <DayTabs trip={trip} forecast={forecast} selectedIndex={dayIndex} onSelect={setChosenIndex} />
      <IconText icon={isPlanned ? 'check-circle' : 'star-four-points'} color={colors.success}>
        {t(isPlanned ? 'trips.add.alreadyPlanned' : 'trips.add.bestDay', describeDay(defaultIndex))}
      </IconText>
      <Button
        variant={isRemoval ? 'danger' : 'primary'}
        label={isRemoval ? t('trips.add.remove') : putLabel}
        onPress={applyChoice}
      />
    </>
  );
}
