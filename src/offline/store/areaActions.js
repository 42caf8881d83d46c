// These actions only change the state; `startDownloads` does the work that it describes.
import { areaAdded, downloadCancelled, downloadChanged, downloadRestarted } from './areasSlice.js';

/** Adds each `{ name, bounds, detailLevel, trip?, manifest? }` and queues its download. */
export const addAreas =
  (areas) =>
  (dispatch, getState, { services }) => {
    const createdAt = services.clock.now();
    for (const area of areas) {
      dispatch(areaAdded({ ...area, id: services.ids.createUuid(), createdAt }));
    }
  };

/** Starts a new download of an area. A saved copy stays usable until that one completes. */
export const restartDownload =
  (area) =>
  (dispatch, getState, { services }) => {
    dispatch(downloadRestarted({ areaId: area.id, downloadId: services.ids.createUuid() }));
  };

export const pauseDownload = ({ download }) =>
  downloadChanged({ downloadId: download.id, status: 'paused' });

export const resumeDownload = ({ download }) =>
  downloadChanged({ downloadId: download.id, status: 'active', failure: null });

export const cancelDownload = ({ download }) => downloadCancelled(download.id);
