import { createSlice } from '@reduxjs/toolkit';
import { applyPulledRecords } from '../../store/pullRecords.js';
import { selectUid } from '../../store/sessionSlice.js';
import { tripRemoved, tripsPulled } from '../../trips/store/tripsSlice.js';
import { getTripChecklistId } from './checklistIds.js';

const NO_ITEMS = {};

function applyItemEdit(state, { payload: { checklistId, itemId, fields } }) {
  state[checklistId] ??= {};
  state[checklistId][itemId] = { ...state[checklistId][itemId], ...fields };
}

/** The account's edits, as `{ [checklistId]: { [itemId]: item } }`. */
export const checklistsSlice = createSlice({
  name: 'checklists',
  initialState: {},
  reducers: { itemEdited: applyItemEdit, checklistsPulled: applyPulledRecords },
  extraReducers: (builder) =>
    builder
      .addCase(tripRemoved, (state, { payload: tripId }) => {
        delete state[getTripChecklistId(tripId)];
      })
      .addCase(tripsPulled, (state, { payload: { removedKeys } }) => {
        for (const tripId of removedKeys) delete state[getTripChecklistId(tripId)];
      }),
});

/** The same for place checklists edited while signed out. They move to the next account. */
export const guestChecklistsSlice = createSlice({
  name: 'guestChecklists',
  initialState: {},
  reducers: { guestItemEdited: applyItemEdit, guestChecklistsCleared: () => ({}) },
});

export const { itemEdited, checklistsPulled } = checklistsSlice.actions;
export const { guestItemEdited, guestChecklistsCleared } = guestChecklistsSlice.actions;

export function selectStoredItems(state, checklistId) {
  const slice = selectUid(state) ? checklistsSlice : guestChecklistsSlice;
  return slice.selectSlice(state)[checklistId] ?? NO_ITEMS;
}
