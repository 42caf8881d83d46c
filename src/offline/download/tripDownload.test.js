import {
  listPaths,
  listTilePaths,
  SENE,
  startDownloadDevice,
  VANNES,
} from '../../../test/support/startDownloadDevice.js';

const TRIP = {
  id: 'trip',
  destination: { lat: 47.65, lon: -2.76 },
  placeIds: ['beach'],
  photoIds: ['cover'],
  stopBounds: [[-2.78, 47.62, -2.77, 47.63]],
};

describe("a trip's area", () => {
  test('holds its cover photos and forecast', async () => {
    const device = await startDownloadDevice();
    const { id } = await device.download({ ...VANNES, trip: TRIP });
    expect(listPaths(device, 'data')).toEqual([
      `data/${id}/dangers.json`,
      `data/${id}/forecasts/47.65,-2.76.json`,
      `data/${id}/photos/cover.jpg`,
      `data/${id}/summaries/-.json`,
    ]);
  });

  test('holds detailed tiles around its stops', async () => {
    const device = await startDownloadDevice();
    await device.download({ ...VANNES, trip: TRIP });
    const stopTilePaths = listTilePaths({ bounds: TRIP.stopBounds[0], detailLevel: 'detailed' });
    expect(listPaths(device, 'tiles')).toEqual(expect.arrayContaining(stopTilePaths));
  });

  test('completes without a photo that has been removed', async () => {
    const device = await startDownloadDevice();
    device.server.intercept = ({ pathname }) =>
      pathname.startsWith('/getPhoto') ? new Response('', { status: 404 }) : undefined;
    expect((await device.download({ ...VANNES, trip: TRIP })).saved).not.toBeNull();
  });

  test('replaces the earlier area of the same trip', async () => {
    const device = await startDownloadDevice();
    await device.download({ ...VANNES, trip: TRIP });
    await device.download({ ...SENE, trip: TRIP });
    expect(device.listAreas().map(({ name }) => name)).toEqual(['Séné']);
  });
});
