import { createSlice } from '@reduxjs/toolkit';
import { tripRemoved } from './tripsSlice.js';

/** The wet dates for which the user turned down a rearrangement, as `{ [tripId]: dates }`. */
export const declinedOffersSlice = createSlice({
  name: 'declinedOffers',
  initialState: {},
  reducers: {
    offerDeclined(state, { payload: { tripId, date } }) {
      state[tripId] = [...(state[tripId] ?? []), date];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(tripRemoved, (state, { payload: tripId }) => {
      delete state[tripId];
    }),
  selectors: { selectDeclinedDates: (state, tripId) => state[tripId] },
});

export const { offerDeclined } = declinedOffersSlice.actions;
export const { selectDeclinedDates } = declinedOffersSlice.selectors;
