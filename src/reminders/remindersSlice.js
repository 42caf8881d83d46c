import { createSlice } from '@reduxjs/toolkit';

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: { isEnabled: true, hasAskedPermission: false, isBlocked: false },
  reducers: {
    remindersToggled(state, { payload: isEnabled }) {
      state.isEnabled = isEnabled;
    },
    permissionAsked(state) {
      state.hasAskedPermission = true;
    },
    permissionRead(state, { payload: { isGranted } }) {
      state.isBlocked = state.hasAskedPermission && !isGranted;
    },
  },
  selectors: {
    selectReminderSettings: (state) => state,
    selectAreRemindersActive: (state) => state.isEnabled && !state.isBlocked,
  },
});

export const { remindersToggled, permissionAsked, permissionRead } = remindersSlice.actions;
export const { selectReminderSettings, selectAreRemindersActive } = remindersSlice.selectors;
