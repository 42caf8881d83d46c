import { createSlice } from '@reduxjs/toolkit';

/** Holds the background failure that the user has not been told about yet. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: { noticeName: null },
  reducers: {
    noticeRaised(state, { payload: noticeName }) {
      state.noticeName = noticeName;
    },
    noticeShown(state) {
      state.noticeName = null;
    },
  },
  selectors: { selectNoticeName: (state) => state.noticeName },
});

export const { noticeRaised, noticeShown } = noticesSlice.actions;
export const { selectNoticeName } = noticesSlice.selectors;
