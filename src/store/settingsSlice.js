import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  // A null language follows the device.
  initialState: { language: null },
  reducers: {
    languageChosen(state, { payload: language }) {
      state.language = language;
    },
  },
  selectors: { selectChosenLanguage: (state) => state.language },
});

export const { languageChosen } = settingsSlice.actions;
export const { selectChosenLanguage } = settingsSlice.selectors;
