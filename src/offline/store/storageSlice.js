import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import {
  areaRemoved,
  downloadCancelled,
  downloadCompleted,
  downloadFailed,
  downloadRestarted,
} from './areasSlice.js';

const canLeaveUnusedFiles = isAnyOf(
  areaRemoved,
  downloadCancelled,
  downloadCompleted,
  downloadFailed,
  downloadRestarted,
);

/**
 * The size of all offline files, with shared tiles counted once. The cleanup counters are
 * persisted, so that a cleanup interrupted by an app kill runs again.
 */
export const storageSlice = createSlice({
  name: 'offlineStorage',
  initialState: { usedBytes: 0, requestedCleanupCount: 0, finishedCleanupCount: 0 },
  reducers: {
    usedBytesChanged(state, { payload: usedBytes }) {
      state.usedBytes = usedBytes;
    },
    cleanupFinished(state, { payload: cleanupCount }) {
      state.finishedCleanupCount = cleanupCount;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(canLeaveUnusedFiles, (state) => {
      state.requestedCleanupCount += 1;
    }),
  selectors: {
    selectUsedBytes: (state) => state.usedBytes,
    selectRequestedCleanupCount: (state) => state.requestedCleanupCount,
    selectIsCleanupDue: (state) => state.finishedCleanupCount < state.requestedCleanupCount,
  },
});

export const { usedBytesChanged, cleanupFinished } = storageSlice.actions;
export const { selectUsedBytes, selectRequestedCleanupCount, selectIsCleanupDue } =
  storageSlice.selectors;
