import { projectToWorld } from '@embellie/domain/tiles';
import sharp from 'sharp';
import { locatePixel, readPixelColor } from '../../test/support/mapTiles.js';
import { createMemoryCellStore } from '../datasets/memoryCellStore.js';
import { listTownLabels } from './baseTowns.js';
import { createTileRenderer } from './createTileRenderer.js';
import { COLORS } from './style.js';

const { renderTile } = createTileRenderer(createMemoryCellStore());

async function readBaseColor(coordinate, zoom) {
  const { tile, ...pixel } = locatePixel(coordinate, zoom);
  return readPixelColor(await renderTile(tile, null), pixel);
}

test('renders a 512 pixel PNG', async () => {
  const metadata = await sharp(await renderTile({ z: 0, x: 0, y: 0 }, null)).metadata();
  expect(metadata).toMatchObject({ format: 'png', width: 512, height: 512 });
});

test.each([3, 9, 16])('draws land and sea before any import, at zoom %i', async (zoom) => {
  expect(await readBaseColor({ lat: 44.3, lon: -0.3 }, zoom)).toBe(COLORS.land);
  expect(await readBaseColor({ lat: 45.5, lon: -5 }, zoom)).toBe(COLORS.water);
});

test('draws no land across the ocean where a coast crosses the antimeridian', async () => {
  expect(await readBaseColor({ lat: 67, lon: 0 }, 4)).toBe(COLORS.water);
});

test('draws the name of a town before any import', async () => {
  const { tile } = locatePixel({ lat: 45.9, lon: 6.12 }, 12);
  const { channels } = await sharp(await renderTile(tile, null)).stats();
  expect(channels[0].min).toBe(0x4a);
});

test('reads accented town names', () => {
  const labels = listTownLabels(projectToWorld({ lat: 47.62, lon: -2.737 }), 1e-5);
  expect(labels.map(({ text }) => text)).toEqual(['Séné']);
});
