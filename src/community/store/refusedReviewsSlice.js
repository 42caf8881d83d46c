import { createSlice } from '@reduxjs/toolkit';
import { enqueueWrites, entryRefused } from '../../store/writeQueueSlice.js';

const listDrafts = (writes) => writes.flatMap(({ reviewDraft }) => reviewDraft ?? []);

/**
 * The reviews that the server refused, as `{ [placeId]: { placeId, rating, text } }`. Each is the
 * `reviewDraft` of its queued write, and stays until it is sent again or discarded.
 */
export const refusedReviewsSlice = createSlice({
  name: 'refusedReviews',
  initialState: {},
  reducers: {
    refusedReviewDiscarded(state, { payload: placeId }) {
      delete state[placeId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(entryRefused, (state, { payload: { writes } }) => {
        for (const draft of listDrafts(writes)) state[draft.placeId] = draft;
      })
      .addCase(enqueueWrites, (state, { payload: writes }) => {
        for (const { placeId } of listDrafts(writes)) delete state[placeId];
      }),
  selectors: { selectRefusedReviews: (state) => state },
});

export const { refusedReviewDiscarded } = refusedReviewsSlice.actions;
export const { selectRefusedReviews } = refusedReviewsSlice.selectors;
