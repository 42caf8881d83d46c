import { createSelector, createSlice } from '@reduxjs/toolkit';
import { enqueueWrites, entryRefused } from '../../store/writeQueueSlice.js';

const listDrafts = (writes) => writes.flatMap(({ draft }) => draft ?? []);

/**
 * The contributions that the server refused, as `{ [id]: { id, targetType, placeId, ...values } }`.
 * Each is the `draft` of its queued write, and stays until it is sent again or discarded. The `id`
 * of a review's draft is its `placeId`, and that of a danger report's is the report's id.
 */
export const refusedDraftsSlice = createSlice({
  name: 'refusedDrafts',
  initialState: {},
  reducers: {
    refusedDraftDiscarded(state, { payload: id }) {
      delete state[id];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(entryRefused, (state, { payload: { writes } }) => {
        for (const draft of listDrafts(writes)) state[draft.id] = draft;
      })
      .addCase(enqueueWrites, (state, { payload: writes }) => {
        for (const { id } of listDrafts(writes)) delete state[id];
      }),
});

export const { refusedDraftDiscarded } = refusedDraftsSlice.actions;

/** `(state, targetType, placeId)` returns the drafts of one place, or of all without `placeId`. */
export const selectRefusedDrafts = createSelector(
  [
    refusedDraftsSlice.selectSlice,
    (_state, targetType) => targetType,
    (_state, _targetType, placeId) => placeId,
  ],
  (drafts, targetType, placeId) =>
    Object.values(drafts).filter(
      (draft) => draft.targetType === targetType && (!placeId || draft.placeId === placeId),
    ),
);
