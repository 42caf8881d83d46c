import { createSlice } from '@reduxjs/toolkit';

export const mapSlice = createSlice({
  name: 'map',
  initialState: { isOutdoor: false },
  reducers: {
    outdoorMapToggled(state) {
      state.isOutdoor = !state.isOutdoor;
    },
  },
  selectors: { selectIsOutdoorMap: (state) => state.isOutdoor },
});

export const { outdoorMapToggled } = mapSlice.actions;
export const { selectIsOutdoorMap } = mapSlice.selectors;
