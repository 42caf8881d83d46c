import { selectUid } from './sessionSlice.js';
import { selectUnsentWrites } from './writeQueueSlice.js';

/**
 * A thunk that brings an account slice up to date with the server. A record with unsent writes, or
 * one edited during the read, keeps its local copy: the server's copy may lack those edits.
 *
 * @param selectRecords `(state) => ({ [key]: record })`.
 * @param getRecordKey `(write) => key` of the record that a queued write edits, if any.
 * @param fetchRecords `(uid, localRecords) => Promise` of all the server's records by key.
 * @param recordsPulled action creator that takes `{ changedRecords, removedKeys }`.
 * @returns `{ isComplete }`; when false, pull again once the write queue is empty.
 */
export function pullRecords({ selectRecords, getRecordKey, fetchRecords, recordsPulled }) {
  return async (dispatch, getState) => {
    const stateBefore = getState();
    const recordsBefore = selectRecords(stateBefore);
    const serverRecords = await fetchRecords(selectUid(stateBefore), recordsBefore);

    const state = getState();
    if (selectUid(state) !== selectUid(stateBefore)) return { isComplete: false };

    const records = selectRecords(state);
    const unsentKeys = new Set(
      [...selectUnsentWrites(stateBefore), ...selectUnsentWrites(state)].map(getRecordKey),
    );
    const differingKeys = Object.keys({ ...records, ...serverRecords }).filter(
      (key) => records[key] !== serverRecords[key],
    );
    const mergedKeys = differingKeys.filter(
      (key) => !unsentKeys.has(key) && records[key] === recordsBefore[key],
    );
    const changedKeys = mergedKeys.filter((key) => key in serverRecords);
    dispatch(
      recordsPulled({
        changedRecords: Object.fromEntries(changedKeys.map((key) => [key, serverRecords[key]])),
        removedKeys: mergedKeys.filter((key) => !(key in serverRecords)),
      }),
    );
    return { isComplete: mergedKeys.length === differingKeys.length };
  };
}

/** The reducer for the `recordsPulled` action of `pullRecords`. */
export function applyPulledRecords(state, { payload: { changedRecords, removedKeys } }) {
  Object.assign(state, changedRecords);
  for (const key of removedKeys) delete state[key];
}
