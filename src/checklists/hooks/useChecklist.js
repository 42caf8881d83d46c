import { listChecklistItems } from '@embellie/domain/checklist';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectUid } from '../../store/sessionSlice.js';
import { usePullSchedule } from '../../store/usePullSchedule.js';
import { usePullChecklistQuery } from '../services/checklistsApi.js';
import { selectStoredItems } from '../store/checklistSlices.js';

/** Returns the checklist's `items`, and the `pull` query that brings other devices' edits. */
export function useChecklist(checklistId, suggestions) {
  const uid = useSelector(selectUid);
  const storedItems = useSelector((state) => selectStoredItems(state, checklistId));
  const pull = usePullChecklistQuery(uid ? { uid, checklistId } : skipToken, {
    refetchOnMountOrArgChange: true,
  });
  usePullSchedule(pull);

  const items = useMemo(
    () => listChecklistItems(suggestions, storedItems),
    [suggestions, storedItems],
  );
  return { items, pull };
}
