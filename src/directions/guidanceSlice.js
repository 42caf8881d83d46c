import { createSlice } from '@reduxjs/toolkit';

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState: { isMuted: false },
  reducers: {
    voiceToggled(state) {
      state.isMuted = !state.isMuted;
    },
  },
  selectors: { selectIsMuted: (state) => state.isMuted },
});

export const { voiceToggled } = guidanceSlice.actions;
export const { selectIsMuted } = guidanceSlice.selectors;
