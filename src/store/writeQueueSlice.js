import { createSelector, createSlice } from '@reduxjs/toolkit';

/**
 * Firestore writes that the server has not acknowledged, as `{ [sequence]: writes }`. The writes
 * of one entry commit atomically. A write is `{ type, path, data }`, where `type` is `create`,
 * `set`, `merge`, `update` or `delete`. An entry can be sent twice, so writes are idempotent.
 */
export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState: {},
  reducers: {
    enqueueWrites(state, { payload: writes }) {
      if (writes.length === 0) return;
      const lastSequence = Number(Object.keys(state).at(-1) ?? 0);
      state[lastSequence + 1] = writes;
    },
    entryAcknowledged(state, { payload: { sequence } }) {
      delete state[sequence];
    },
    entryRefused(state, { payload: { sequence } }) {
      delete state[sequence];
    },
  },
  selectors: {
    // Integer keys enumerate in ascending order.
    selectFirstEntry: (state) => Object.entries(state)[0] ?? null,
    selectUnsentEntryCount: (state) => Object.keys(state).length,
    selectUnsentWrites: createSelector([(state) => state], (state) => Object.values(state).flat()),
  },
});

export const { enqueueWrites, entryAcknowledged, entryRefused } = writeQueueSlice.actions;
export const { selectFirstEntry, selectUnsentEntryCount, selectUnsentWrites } =
  writeQueueSlice.selectors;

/** Marks a top-level field of a queued write as the time at which the server commits it. */
export const QUEUED_SERVER_TIMESTAMP = { timestampMs: 'server' };

/** Marks a top-level field of a queued write as a Firestore timestamp. */
export function toQueuedTimestamp(timestampMs) {
  return { timestampMs };
}
