import { getLocalizedName } from '@embellie/domain/languages';
import { listTripDays } from '@embellie/domain/tripPlanning';
import { isForecastAvailable } from '@embellie/domain/weather';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { ListGroup } from '../../../ui/ListGroup.js';
import { ListRow } from '../../../ui/ListRow.js';
import { Sheet } from '../../../ui/Sheet.js';
import { getDayColor } from '../../../ui/theme.js';
import { useStopActions } from '../../hooks/useStopActions.js';
import { WeatherLine } from '../WeatherLine.js';

const STEPS = [
  { name: 'earlier', icon: 'arrow-up', offset: -1 },
  { name: 'later', icon: 'arrow-down', offset: 1 },
];

/** Moves the stop at `place` within its day, without dragging, or to another day. */
export function MoveStopSheet({ trip, place, dayIndex, forecastDays, onClose }) {
  const { t } = useTranslation();
  const { formatDate, language } = useFormatters();
  const { putOnDay, reorder } = useStopActions(trip);
  const days = listTripDays(trip, forecastDays);
  const { places } = days[dayIndex];
  const index = places.findIndex(({ id }) => id === place.id);

  function runAndClose(action) {
    onClose();
    action();
  }

  return (
    <Sheet
      isOpen={index >= 0}
      title={t('trips.stop.move', { name: getLocalizedName(place, language) })}
      onClose={onClose}
    >
      <ListGroup>
        {STEPS.map(({ name, icon, offset }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`trips.stop.steps.${name}`)}
            trailing={null}
            isDisabled={!places[index + offset]}
            onPress={() => runAndClose(() => reorder(dayIndex, index, index + offset))}
          />
        ))}
      </ListGroup>
      {days.length > 1 && (
        <ListGroup>
          {days
            .filter((day) => day.dayIndex !== dayIndex)
            .map((day) => (
              <ListRow
                key={day.date}
                icon="calendar-arrow-right"
                iconColor={getDayColor(day.dayIndex).fill}
                title={formatDate(day.date, 'full')}
                subtitle={t('trips.stopCount', { count: day.places.length })}
                trailing={isForecastAvailable(day.weather) && <WeatherLine weather={day.weather} />}
                onPress={() => runAndClose(() => putOnDay(place, day.dayIndex))}
              />
            ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
