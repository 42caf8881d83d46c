import { selectIsOnline } from '../../store/connectivitySlice.js';
import { flushRecords } from '../../store/startSync.js';
import { restartDownload } from '../store/areaActions.js';
import {
  downloadChanged,
  downloadCompleted,
  downloadFailed,
  selectAreas,
  selectDownloadingArea,
} from '../store/areasSlice.js';
import {
  cleanupFinished,
  selectIsCleanupDue,
  selectRequestedCleanupCount,
  usedBytesChanged,
} from '../store/storageSlice.js';
import { downloadArea } from './downloadArea.js';
import { DownloadError } from './DownloadError.js';
import { removeUnusedFiles } from './inventory.js';

const RETRY_DELAY_MS = 1000;

/** A cleanup interrupts a download, so that deleting an area frees its space at once. */
function selectAreaToDownload(state) {
  if (!selectIsOnline(state) || selectIsCleanupDue(state)) return undefined;
  return selectDownloadingArea(state);
}

/**
 * Makes the files match the stored areas, one job at a time, so a download continues after a
 * reconnection or a restart. Returns a function that stops it.
 *
 * @param createClient `(signal) => client`; see `createAreaClient`.
 */
export function startDownloads({ store, services, createClient, retryDelayMs = RETRY_DELAY_MS }) {
  const { files, clock, errorReporter } = services;
  const { dispatch, getState } = store;
  let job = null;
  let isStopped = false;

  // Both jobs store the records first, so that an app kill leaves no file without its area, and no
  // area without its files.
  async function runCleanup() {
    const cleanupCount = selectRequestedCleanupCount(getState());
    const areas = selectAreas(getState());
    await dispatch(flushRecords()).catch(errorReporter.report);
    try {
      dispatch(usedBytesChanged(await removeUnusedFiles(files, areas)));
    } finally {
      dispatch(cleanupFinished(cleanupCount));
    }
  }

  function handleFailure(area, error) {
    if (!(error instanceof DownloadError)) errorReporter.report(error);
    if (error.failure === 'datasetChanged') {
      dispatch(restartDownload(area));
      return;
    }
    dispatch(downloadFailed({ downloadId: area.download.id, failure: error.failure ?? 'write' }));
  }

  async function runDownload(area, signal) {
    const downloadId = area.download.id;
    function onProgress({ usedBytes, ...progress }) {
      dispatch(usedBytesChanged(usedBytes));
      dispatch(downloadChanged({ downloadId, ...progress }));
    }

    try {
      await dispatch(flushRecords());
      const client = createClient(signal);
      const result = await downloadArea(area, { client, files, signal, onProgress, retryDelayMs });
      if (result) dispatch(downloadCompleted({ ...result, downloadId, downloadedAt: clock.now() }));
    } catch (error) {
      if (!signal.aborted) handleFailure(area, error);
    }
  }

  async function startJob(runJob, downloadId) {
    job = { downloadId, controller: new AbortController() };
    await runJob(job.controller.signal).catch(errorReporter.report);
    job = null;
    reconcileJob();
  }

  function reconcileJob() {
    if (isStopped) return;
    const area = selectAreaToDownload(getState());
    if (job) {
      if (job.downloadId !== area?.download.id) job.controller.abort();
    } else if (selectIsCleanupDue(getState())) {
      startJob(runCleanup);
    } else if (area) {
      startJob((signal) => runDownload(area, signal), area.download.id);
    }
  }

  const unsubscribe = store.subscribe(reconcileJob);
  reconcileJob();
  return () => {
    isStopped = true;
    unsubscribe();
    job?.controller.abort();
  };
}
