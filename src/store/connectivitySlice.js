import { createSlice } from '@reduxjs/toolkit';

/** `isOnline` is the device's own view. On a weak signal it holds while the backend is unreachable. */
export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true, isBackendReachable: true },
  reducers: {
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    backendReachabilityChanged(state, { payload: isBackendReachable }) {
      state.isBackendReachable = isBackendReachable;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsBackendReachable: (state) => state.isBackendReachable,
    selectIsConnectionUsable: (state) => state.isOnline && state.isBackendReachable,
  },
});

export const { connectivityChanged, backendReachabilityChanged } = connectivitySlice.actions;
export const { selectIsOnline, selectIsBackendReachable, selectIsConnectionUsable } =
  connectivitySlice.selectors;
