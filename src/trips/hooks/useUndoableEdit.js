import { revertStopChanges } from '@embellie/domain/tripStops';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useToast } from '../../ui/ToastProvider.js';
import { editTrip } from '../store/tripActions.js';

/** Returns `editWithUndo(applyEdit, message)`, which shows `message` with an Undo for the stops. */
export function useUndoableEdit(tripId) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();

  return useCallback(
    (applyEdit, message) => {
      const changes = dispatch(editTrip(tripId, applyEdit));
      const undo = () => dispatch(editTrip(tripId, (trip) => revertStopChanges(trip, changes)));
      showToast({
        message,
        ...(changes.length > 0 && { actionLabel: t('common.undo'), onAction: undo }),
      });
    },
    [dispatch, showToast, t, tripId],
  );
}
