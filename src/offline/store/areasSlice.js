import { createSelector, createSlice } from '@reduxjs/toolkit';

function createDownload(id, manifest = null) {
  return { id, status: 'active', failure: null, manifest, savedBytes: 0, totalBytes: 0 };
}

/** Returns undefined for the late action of a download that has been cancelled. */
function findDownloadArea(state, downloadId) {
  return Object.values(state).find(({ download }) => download?.id === downloadId);
}

/** Once a trip's latest areas are all saved, they replace its earlier ones. */
function removeReplacedTripAreas(state, { trip, createdAt }) {
  const tripAreas = Object.values(state).filter((area) => area.trip?.id === trip.id);
  if (tripAreas.some((area) => area.createdAt === createdAt && !area.saved)) return;
  for (const area of tripAreas) {
    if (area.createdAt < createdAt) delete state[area.id];
  }
}

const selectSortedAreas = createSelector([(state) => state], (state) =>
  Object.values(state).sort((first, second) => second.createdAt - first.createdAt),
);

/**
 * The offline areas, as `{ [id]: { id, name, bounds, detailLevel, trip?, createdAt, saved,
 * download } }`.
 *
 * `saved` is null until a download completes, then `{ downloadId, datasetVersion, sizeBytes,
 * downloadedAt, hasForecast }`. `download` is null or the unfinished download, whose `status` is
 * `active`, `paused` or `failed`. An area has both while it is being updated.
 */
export const areasSlice = createSlice({
  name: 'offlineAreas',
  initialState: {},
  reducers: {
    areaAdded(state, { payload: { manifest, ...area } }) {
      state[area.id] = { ...area, saved: null, download: createDownload(area.id, manifest) };
    },
    areaRemoved(state, { payload: areaId }) {
      delete state[areaId];
    },
    downloadRestarted(state, { payload: { areaId, downloadId } }) {
      state[areaId].download = createDownload(downloadId);
    },
    downloadChanged(state, { payload: { downloadId, ...changes } }) {
      const area = findDownloadArea(state, downloadId);
      if (area) Object.assign(area.download, changes);
    },
    downloadFailed(state, { payload: { downloadId, failure } }) {
      const area = findDownloadArea(state, downloadId);
      if (area) Object.assign(area.download, { status: 'failed', failure });
    },
    downloadCancelled(state, { payload: downloadId }) {
      const area = findDownloadArea(state, downloadId);
      if (area?.saved) area.download = null;
      else if (area) delete state[area.id];
    },
    downloadCompleted(state, { payload: saved }) {
      const area = findDownloadArea(state, saved.downloadId);
      if (!area) return;
      Object.assign(area, { saved, download: null });
      if (area.trip) removeReplacedTripAreas(state, area);
    },
  },
  selectors: {
    /** Returns the areas, newest first. */
    selectAreas: selectSortedAreas,
    /** Returns the areas that have a complete copy, most recently downloaded first. */
    selectSavedAreas: createSelector([selectSortedAreas], (areas) =>
      areas
        .filter(({ saved }) => saved)
        .sort((first, second) => second.saved.downloadedAt - first.saved.downloadedAt),
    ),
    /** Areas download one at a time, oldest first. */
    selectDownloadingArea: (state) =>
      selectSortedAreas(state)
        .filter(({ download }) => download?.status === 'active')
        .at(-1),
  },
});

export const {
  areaAdded,
  areaRemoved,
  downloadRestarted,
  downloadChanged,
  downloadFailed,
  downloadCancelled,
  downloadCompleted,
} = areasSlice.actions;
export const { selectAreas, selectSavedAreas, selectDownloadingArea } = areasSlice.selectors;
