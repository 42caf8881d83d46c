import { planTrip } from '@embellie/domain/tripPlanning';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../ui/ToastProvider.js';
import { useLoadPlanningInput } from './useLoadPlanningInput.js';
import { useUndoableEdit } from './useUndoableEdit.js';

/** `regenerate()` plans the trip's remaining days again. Without candidates it changes nothing. */
export function useRegeneration(trip) {
  const { t } = useTranslation();
  const showToast = useToast();
  const loadPlanningInput = useLoadPlanningInput();
  const editWithUndo = useUndoableEdit(trip.id);
  const [isRegenerating, setIsRegenerating] = useState(false);

  async function regenerate() {
    setIsRegenerating(true);
    const input = await loadPlanningInput(trip);
    setIsRegenerating(false);

    if (!input.candidates) showToast({ message: t('trips.regenerate.failed') });
    else if (input.candidates.length === 0) showToast({ message: t('trips.regenerate.noPlaces') });
    else editWithUndo((current) => planTrip(current, input), t('trips.regenerate.done'));
  }

  return { regenerate, isRegenerating };
}
