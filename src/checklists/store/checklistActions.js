import { pullRecords } from '../../store/pullRecords.js';
import { selectUid } from '../../store/sessionSlice.js';
import { enqueueWrites } from '../../store/writeQueueSlice.js';
import { parseChecklistId } from './checklistIds.js';
import {
  checklistsPulled,
  checklistsSlice,
  guestChecklistsCleared,
  guestChecklistsSlice,
  guestItemEdited,
  itemEdited,
} from './checklistSlices.js';

/**
 * A thunk that stores `changes` to an item. Only those fields are merged into its document, so a
 * tick on one device and a deletion on another do not undo each other. The `label` of a suggested
 * item is its `itemId`, which the app translates.
 */
export function editItem(checklistId, { itemId, source, label = itemId }, changes) {
  return (dispatch, getState) => {
    const userId = selectUid(getState());
    const fields = { label, source, ...changes };
    if (!userId) {
      dispatch(guestItemEdited({ checklistId, itemId, fields }));
      return;
    }
    const path = `checklistItems/${userId}_${checklistId}_${itemId}`;
    const data = { userId, checklistId, ...parseChecklistId(checklistId), itemId, ...fields };
    dispatch(itemEdited({ checklistId, itemId, fields }));
    dispatch(enqueueWrites([{ type: 'merge', path, data }]));
  };
}

export function addCustomItem(checklistId, label) {
  return (dispatch, getState, { services }) => {
    const item = { itemId: services.ids.createUuid(), source: 'custom', label };
    dispatch(editItem(checklistId, item, { addedAt: services.clock.now() }));
  };
}

/** A thunk that moves the edits made while signed out into the signed-in account. */
export function adoptGuestChecklists() {
  return (dispatch, getState) => {
    const guestChecklists = Object.entries(guestChecklistsSlice.selectSlice(getState()));
    for (const [checklistId, items] of guestChecklists) {
      for (const [itemId, item] of Object.entries(items)) {
        dispatch(editItem(checklistId, { itemId, ...item }, item));
      }
    }
    if (guestChecklists.length > 0) dispatch(guestChecklistsCleared());
  };
}

function toItemEntry({ id, userId, checklistId, tripId, placeId, itemId, ...item }) {
  return [itemId, item];
}

/** @param readItems `(uid, checklistId) => Promise` of the checklist's documents. */
export function pullChecklist(checklistId, readItems) {
  return pullRecords({
    selectRecords: checklistsSlice.selectSlice,
    getRecordKey: ({ data }) => data?.checklistId,
    async fetchRecords(uid, storedChecklists) {
      const documents = await readItems(uid, checklistId);
      if (documents.length === 0) return storedChecklists;
      return { ...storedChecklists, [checklistId]: Object.fromEntries(documents.map(toItemEntry)) };
    },
    recordsPulled: checklistsPulled,
  });
}
