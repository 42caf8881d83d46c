import { COLORS } from '../../functions/tiles/style.js';
import { getFunctionsUrl } from '../support/backend.js';
import { readPixelColor } from '../support/mapTiles.js';

const ATLANTIC_TILE_PATH = '9/230/190.png';

const fetchTile = (path, options) => fetch(`${getFunctionsUrl()}/getTile/${path}`, options);

test('serves a PNG tile to a signed-out caller', async () => {
  const response = await fetchTile(ATLANTIC_TILE_PATH);
  const png = Buffer.from(await response.arrayBuffer());
  expect(response.headers.get('content-type')).toBe('image/png');
  expect(await readPixelColor(png, { left: 0, top: 0 })).toBe(COLORS.water);
});

test('lets any cache keep a tile', async () => {
  const response = await fetchTile(ATLANTIC_TILE_PATH);
  expect(response.headers.get('cache-control')).toMatch(/^public, max-age=3600/);
});

test('lets a page on another origin read a tile', async () => {
  const origin = 'http://localhost:8081';
  const response = await fetchTile(ATLANTIC_TILE_PATH, { headers: { origin } });
  expect(response.headers.get('access-control-allow-origin')).toBe(origin);
});

test.each(['17/0/0', '2/4/0', '2/-1/0', '2/1', 'a/b/c'])('rejects the tile %s', async (key) => {
  const response = await fetchTile(`${key}.png`);
  expect(response.status).toBe(400);
  expect(await response.text()).toBe(
    `tile must be z/x/y with z from 0 to 16, and x and y below 2^z; received '${key}'`,
  );
});

test('rejects a POST request', async () => {
  expect((await fetchTile(ATLANTIC_TILE_PATH, { method: 'POST' })).status).toBe(405);
});
