import { randomUUID } from 'node:crypto';
import { listAreaTiles } from '@embellie/domain/offline/area';
import { startDownloads } from '../../src/offline/download/startDownloads.js';
import { getTilePath } from '../../src/offline/filePaths.js';
import { createAreaClient } from '../../src/offline/services/createAreaClient.js';
import { addAreas } from '../../src/offline/store/areaActions.js';
import { selectAreas, selectDownloadingArea } from '../../src/offline/store/areasSlice.js';
import { selectIsCleanupDue } from '../../src/offline/store/storageSlice.js';
import { restoreStore } from '../../src/store/restoreStore.js';
import { flushRecords } from '../../src/store/startSync.js';
import { createFakeAreaServer } from './createFakeAreaServer.js';
import { createFakeFiles } from './createFakeFiles.js';
import { createMemoryStorage } from './createMemoryStorage.js';
import { waitForState } from './waitForState.js';

export const VANNES = {
  name: 'Vannes',
  bounds: [-2.82, 47.6, -2.72, 47.66],
  detailLevel: 'standard',
};
export const SENE = { name: 'Séné', bounds: [-2.76, 47.58, -2.68, 47.63], detailLevel: 'standard' };

export const listPaths = ({ files }, directory) =>
  [...files.contents.keys()].filter((path) => path.startsWith(directory)).sort();
export const listTilePaths = (area) => listAreaTiles(area).map(getTilePath).sort();

const isIdle = (state) => !selectDownloadingArea(state) && !selectIsCleanupDue(state);

/** Runs the app's store and download manager on fake files, against a fake server. */
export async function startDownloadDevice(parts = {}) {
  const { files = createFakeFiles(), storage = createMemoryStorage() } = parts;
  const { server = createFakeAreaServer() } = parts;
  let time = 0;
  const services = {
    files,
    storage,
    functionsUrl: 'http://127.0.0.1',
    clock: { now: () => (time += 1) },
    ids: { createUuid: randomUUID },
    errorReporter: { report: jest.fn() },
  };
  jest.spyOn(globalThis, 'fetch').mockImplementation(server.fetch);
  const store = await restoreStore(services);
  const createClient = (signal) => ({
    ...store.dispatch(createAreaClient(signal)),
    fetchManifest: server.fetchManifest,
    fetchForecast: async () => ({ days: [] }),
    fetchDangers: async (trailIds) => ({ trailIds, reports: [] }),
  });
  const stop = startDownloads({ store, services, createClient, retryDelayMs: 0 });
  const listAreas = () => selectAreas(store.getState());

  /** Dispatches `action`, and resolves to the newest area once no work is left. */
  async function settle(action) {
    if (action) store.dispatch(action);
    await waitForState(store, isIdle);
    return listAreas()[0];
  }

  return {
    files,
    server,
    store,
    listAreas,
    settle,
    download: (area) => settle(addAreas([area])),
    /** Stops this app and resolves to a new one on the same files and storage. */
    async restart() {
      stop();
      await store.dispatch(flushRecords());
      server.intercept = () => undefined;
      return startDownloadDevice({ files, storage, server });
    },
  };
}
