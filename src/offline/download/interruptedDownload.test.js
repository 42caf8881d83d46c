import { createFakeAreaServer } from '../../../test/support/createFakeAreaServer.js';
import { listPaths, startDownloadDevice } from '../../../test/support/startDownloadDevice.js';
import { cancelDownload, resumeDownload } from '../store/areaActions.js';

const AREA_OF_100_TILES = { bounds: [-2.82, 47.6, -2.65, 47.61], detailLevel: 'standard' };

/** The first tile pack holds only 40 tiles, and every later one fails. */
async function downloadFortyTiles() {
  const device = await startDownloadDevice();
  const serveFortyTiles = (url, signal) => {
    url.searchParams.set('keys', url.searchParams.get('keys').split(',').slice(0, 40).join());
    return createFakeAreaServer().fetch(url, { signal });
  };
  const answerTilePack = jest
    .fn(() => Promise.reject(new TypeError('Network request failed')))
    .mockImplementationOnce(serveFortyTiles);
  device.server.intercept = (url, signal) =>
    url.pathname.endsWith('/tiles') ? answerTilePack(url, signal) : undefined;
  const area = await device.download(AREA_OF_100_TILES);
  device.server.intercept = () => undefined;
  return { device, area };
}

describe('a download of 100 tiles that loses its connection after 40', () => {
  test('is listed as incomplete, and keeps the 40', async () => {
    const { device, area } = await downloadFortyTiles();

    expect(area).toMatchObject({ saved: null, download: { failure: 'connection' } });
    expect(listPaths(device, 'tiles')).toHaveLength(40);
  });

  test('fetches the other 60 when resumed', async () => {
    const { device, area } = await downloadFortyTiles();

    await device.settle(resumeDownload(area));

    expect(device.server.servedTileKeys).toHaveLength(60);
    expect(listPaths(device, 'tiles')).toHaveLength(100);
  });

  test('frees its space when cancelled', async () => {
    const { device, area } = await downloadFortyTiles();

    await device.settle(cancelDownload(area));

    expect(device.files.countUsedBytes()).toBe(0);
  });
});
