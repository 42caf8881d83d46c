import { createSelector, createSlice } from '@reduxjs/toolkit';
import { applyPulledRecords } from '../../store/pullRecords.js';

/**
 * The account's trips as `{ [tripId]: trip }`, each with its `stops`. `updatedAt` is the server's
 * time of the copy that was pulled, and null after an edit on this device.
 */
export const tripsSlice = createSlice({
  name: 'trips',
  initialState: {},
  reducers: {
    tripSaved(state, { payload: trip }) {
      state[trip.id] = { ...trip, updatedAt: null };
    },
    tripRemoved(state, { payload: tripId }) {
      delete state[tripId];
    },
    tripsPulled: applyPulledRecords,
  },
  selectors: {
    selectTripsById: (state) => state,
    selectTrip: (state, tripId) => state[tripId],
    /** Returns the trips by start date. */
    selectTrips: createSelector([(state) => state], (state) =>
      Object.values(state).sort(
        (a, b) => a.startDate.localeCompare(b.startDate) || a.createdAt - b.createdAt,
      ),
    ),
  },
});

export const { tripSaved, tripRemoved, tripsPulled } = tripsSlice.actions;
export const { selectTripsById, selectTrip, selectTrips } = tripsSlice.selectors;
