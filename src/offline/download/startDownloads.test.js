import { listAreaTiles } from '@embellie/domain/offline/area';
import { MAX_OFFLINE_BYTES, RESERVED_DEVICE_BYTES } from '@embellie/domain/offline/storageLimits';
import { createFakeFiles } from '../../../test/support/createFakeFiles.js';
import {
  listPaths,
  listTilePaths,
  SENE,
  startDownloadDevice,
  VANNES,
} from '../../../test/support/startDownloadDevice.js';
import { waitForState } from '../../../test/support/waitForState.js';
import { connectivityChanged } from '../../store/connectivitySlice.js';
import { readDataFile } from '../saved/areaFiles.js';
import {
  addAreas,
  cancelDownload,
  pauseDownload,
  restartDownload,
  resumeDownload,
} from '../store/areaActions.js';
import { areaRemoved, selectAreas } from '../store/areasSlice.js';
import { selectUsedBytes } from '../store/storageSlice.js';

const LARGE_AREA = { ...VANNES, detailLevel: 'detailed' };
const TILE_COUNT = listAreaTiles(VANNES).length;
const FIRST_PACK_TILE_COUNT = 64;
// The summaries and the dangers.
const DATA_FILE_COUNT = 2;

const isTilePack = (url) => url.pathname.endsWith('/tiles');
const isLaterTilePack = (url) => isTilePack(url) && !url.searchParams.get('keys').startsWith('6/');

function failConnection() {
  throw new TypeError('Network request failed');
}

function waitForAbort(signal) {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

/** Resolves to a device whose download of VANNES has lost its connection after one tile pack. */
async function interruptDownload() {
  const device = await startDownloadDevice();
  device.server.intercept = (url) => (isLaterTilePack(url) ? failConnection() : undefined);
  const area = await device.download(VANNES);
  device.server.intercept = () => undefined;
  device.server.servedTileKeys = [];
  return { device, area };
}

/** Dispatches `action`, and resolves once one tile pack is saved and the next is pending. */
async function stallDownload(device, action = addAreas([VANNES])) {
  device.server.intercept = (url, signal) =>
    isLaterTilePack(url) ? waitForAbort(signal) : undefined;
  device.store.dispatch(action);
  await waitForState(device.store, (state) => selectAreas(state)[0].download.savedBytes >= 64_000);
  device.server.intercept = () => undefined;
  device.server.servedTileKeys = [];
  return device.listAreas()[0];
}

describe('a download', () => {
  test('writes each tile of the area as a file', async () => {
    const device = await startDownloadDevice();
    await device.download(VANNES);
    expect(listPaths(device, 'tiles')).toEqual(listTilePaths(VANNES));
  });

  test('records the real size of its files', async () => {
    const device = await startDownloadDevice();
    const { saved } = await device.download(VANNES);
    expect(saved.sizeBytes).toBe(device.files.countUsedBytes());
    expect(selectUsedBytes(device.store.getState())).toBe(saved.sizeBytes);
  });

  test('saves the dangers of its trails as a file', async () => {
    const device = await startDownloadDevice();

    const { id } = await device.download(VANNES);

    expect((await readDataFile(device.files, id, 'dangers.json')).trailIds).toEqual(['ridge']);
  });

  test('runs three requests at a time', async () => {
    const device = await startDownloadDevice();
    const counts = { current: 0, highest: 0 };
    device.server.intercept = async () => {
      counts.highest = Math.max(counts.highest, (counts.current += 1));
      await new Promise(setImmediate);
      counts.current -= 1;
    };
    await device.download(LARGE_AREA);
    expect(counts.highest).toBe(3);
  });

  test('retries a request that fails twice', async () => {
    const device = await startDownloadDevice();
    device.server.intercept = jest
      .fn()
      .mockImplementationOnce(failConnection)
      .mockReturnValueOnce(new Response('', { status: 503 }));
    expect((await device.download(VANNES)).saved).not.toBeNull();
  });

  test('starts again from a new manifest when the dataset changes', async () => {
    const device = await startDownloadDevice();
    device.server.intercept = jest.fn().mockImplementationOnce(() => {
      device.server.revision = 2;
      return new Response('', { status: 409 });
    });
    expect((await device.download(VANNES)).saved.datasetVersion).toBe('v2');
  });
});

describe('a download that loses its connection', () => {
  test('is listed as incomplete', async () => {
    const { area } = await interruptDownload();
    expect(area).toMatchObject({
      saved: null,
      download: { status: 'failed', failure: 'connection' },
    });
  });

  test('fetches only the other tiles when resumed', async () => {
    const { device, area } = await interruptDownload();
    device.server.requestedPaths = [];
    await device.settle(resumeDownload(area));
    expect(device.server.requestedPaths).toEqual(['/getOfflinePack/tiles']);
    expect(device.server.servedTileKeys).toHaveLength(TILE_COUNT - FIRST_PACK_TILE_COUNT);
  });

  test('restores files that went missing when resumed', async () => {
    const { device, area } = await interruptDownload();
    device.files.contents.delete(listPaths(device, 'tiles')[0]);
    device.files.contents.delete(listPaths(device, 'data')[0]);
    await device.settle(resumeDownload(area));
    expect(listPaths(device, 'tiles')).toEqual(listTilePaths(VANNES));
    expect(listPaths(device, 'data')).toHaveLength(DATA_FILE_COUNT);
  });

  test('frees all its space when cancelled', async () => {
    const { device, area } = await interruptDownload();
    await device.settle(cancelDownload(area));
    expect(device.files.contents.size).toBe(0);
    expect(selectUsedBytes(device.store.getState())).toBe(0);
  });
});

describe('a running download', () => {
  test('continues where it stopped after a pause', async () => {
    const device = await startDownloadDevice();
    const area = await stallDownload(device);
    await device.settle(pauseDownload(area));
    await device.settle(resumeDownload(area));
    expect(device.server.servedTileKeys).toHaveLength(TILE_COUNT - FIRST_PACK_TILE_COUNT);
  });

  test('leaves no file when cancelled', async () => {
    const device = await startDownloadDevice();
    await device.settle(cancelDownload(await stallDownload(device)));
    expect(device.files.contents.size).toBe(0);
  });

  test('continues by itself after an app kill', async () => {
    const device = await startDownloadDevice();
    await stallDownload(device);
    const restartedDevice = await device.restart();
    expect((await restartedDevice.settle()).saved).not.toBeNull();
    expect(device.server.servedTileKeys).toHaveLength(TILE_COUNT - FIRST_PACK_TILE_COUNT);
  });

  test('continues by itself when the device is back online', async () => {
    const device = await startDownloadDevice();
    await stallDownload(device);
    device.store.dispatch(connectivityChanged(false));
    expect((await device.settle(connectivityChanged(true))).saved).not.toBeNull();
  });
});

describe('overlapping areas', () => {
  test('download a shared tile once', async () => {
    const device = await startDownloadDevice();
    await device.download(VANNES);
    await device.download(SENE);
    expect(device.server.servedTileKeys).toHaveLength(listPaths(device, 'tiles').length);
  });

  test('keep every tile of one when the other is deleted, and no more', async () => {
    const device = await startDownloadDevice();
    const { id } = await device.download(VANNES);
    await device.download(SENE);
    await device.settle(areaRemoved(id));
    expect(listPaths(device, 'tiles')).toEqual(listTilePaths(SENE));
    expect(listPaths(device, 'data')).toHaveLength(DATA_FILE_COUNT);
  });
});

describe('an update', () => {
  async function startWithOldArea() {
    const device = await startDownloadDevice();
    const area = await device.download(VANNES);
    device.server.revision = 2;
    return { device, area };
  }

  test('replaces every tile and the data', async () => {
    const { device, area } = await startWithOldArea();
    const { saved } = await device.settle(restartDownload(area));
    const revisions = listPaths(device, 'tiles').map((path) => device.files.contents.get(path)[0]);
    expect(new Set(revisions)).toEqual(new Set([2]));
    expect(listPaths(device, 'data')).toEqual([
      `data/${saved.downloadId}/dangers.json`,
      `data/${saved.downloadId}/summaries/-.json`,
    ]);
  });

  test('does not repeat its tiles after an app kill', async () => {
    const { device, area } = await startWithOldArea();
    await stallDownload(device, restartDownload(area));
    await (await device.restart()).settle();
    expect(device.server.servedTileKeys).toHaveLength(TILE_COUNT - FIRST_PACK_TILE_COUNT);
  });

  test('keeps the saved copy when cancelled', async () => {
    const { device, area } = await startWithOldArea();
    const paths = listPaths(device, '');
    const updatingArea = await stallDownload(device, restartDownload(area));
    expect(await device.settle(cancelDownload(updatingArea))).toEqual(area);
    expect(listPaths(device, '')).toEqual(paths);
  });
});

describe('storage limits', () => {
  test('refuse an area that the device cannot hold before any request', async () => {
    const files = createFakeFiles({ capacityBytes: RESERVED_DEVICE_BYTES + 50_000 });
    const device = await startDownloadDevice({ files });
    expect((await device.download(VANNES)).download.failure).toBe('device');
    expect(device.server.requestedPaths).toEqual([]);
  });

  test('refuse an area estimated at over 2 GB', async () => {
    const device = await startDownloadDevice();
    const manifest = await device.server.fetchManifest(VANNES);
    manifest.estimatedBytes = MAX_OFFLINE_BYTES + 1;
    expect((await device.download({ ...VANNES, manifest })).download.failure).toBe('total');
  });

  test('stop a download when the device fills up meanwhile', async () => {
    const device = await startDownloadDevice();
    device.server.intercept = () => {
      device.files.capacityBytes = RESERVED_DEVICE_BYTES + 70_000;
    };
    expect((await device.download(VANNES)).download.failure).toBe('device');
    expect(device.files.countUsedBytes()).toBeLessThan(70_000);
  });
});

describe('a write that fails on a full disk', () => {
  async function fillDisk() {
    const files = { ...createFakeFiles({ capacityBytes: 10_000 }), getFreeBytes: async () => 64e9 };
    files.contents.set('write.tmp', new Uint8Array(1));
    const device = await startDownloadDevice({ files });
    return { device, area: await device.download(VANNES) };
  }

  test('fails the download and leaves no temporary file', async () => {
    const { device, area } = await fillDisk();
    expect(area.download.failure).toBe('write');
    expect(listPaths(device, 'write.tmp')).toEqual([]);
  });

  test('leaves no file once the download is cancelled', async () => {
    const { device, area } = await fillDisk();
    await device.settle(cancelDownload(area));
    expect(device.files.contents.size).toBe(0);
  });
});

test('a corrupt pack fails the download and writes none of its files', async () => {
  const device = await startDownloadDevice();
  device.server.intercept = (url) => (isTilePack(url) ? new Response('<html>') : undefined);
  expect((await device.download(VANNES)).download.failure).toBe('corrupt');
  expect(listPaths(device, 'tiles')).toEqual([]);
});
