import { addCalendarDays } from '@embellie/domain/calendar';
import { getLocalizedName } from '@embellie/domain/languages';
import { appendStop, removeStops, reorderDay } from '@embellie/domain/tripStops';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useFormatters } from '../../i18n/useFormatters.js';
import { editTrip } from '../store/tripActions.js';
import { useUndoableEdit } from './useUndoableEdit.js';

/** Returns the one-tap edits of a trip's stops. They keep their identity while stops change. */
export function useStopActions({ id: tripId, startDate }) {
  const { t } = useTranslation();
  const { formatDate, language } = useFormatters();
  const dispatch = useDispatch();
  const editWithUndo = useUndoableEdit(tripId);

  return useMemo(
    () => ({
      /** Adds `place` to the day, or moves its stop there. */
      putOnDay(place, dayIndex) {
        const name = getLocalizedName(place, language);
        const day = formatDate(addCalendarDays(startDate, dayIndex), 'full');
        editWithUndo(
          (trip) => appendStop(trip, place, dayIndex),
          t('trips.stop.planned', { name, day }),
        );
      },
      remove(place) {
        const name = getLocalizedName(place, language);
        editWithUndo((trip) => removeStops(trip, [place.id]), t('trips.stop.removed', { name }));
      },
      reorder(dayIndex, fromIndex, toIndex) {
        dispatch(editTrip(tripId, (trip) => reorderDay(trip, dayIndex, fromIndex, toIndex)));
      },
    }),
    [dispatch, editWithUndo, formatDate, language, startDate, t, tripId],
  );
}
