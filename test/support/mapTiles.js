import { formatTileKey, projectToWorld, TILE_PIXEL_SIZE } from '@embellie/domain/tiles';
import sharp from 'sharp';
import { createMemoryCellStore } from '../../functions/datasets/memoryCellStore.js';
import { decodeMapCell, MAP_LAYER } from '../../functions/tiles/cellFormat.js';
import { createTileRenderer } from '../../functions/tiles/createTileRenderer.js';
import { createMapConsumer } from '../../importer/map/createMapConsumer.js';
import { buildDataset } from '../../importer/osm/buildDataset.js';

const VERSION = 'test';

/** Returns the tile that shows `coordinate` at `zoom`, and the coordinate's pixel in it. */
export function locatePixel(coordinate, zoom) {
  const world = projectToWorld(coordinate);
  const [x, y] = [world.x * 2 ** zoom, world.y * 2 ** zoom];
  return {
    tile: { z: zoom, x: Math.floor(x), y: Math.floor(y) },
    left: Math.floor((x % 1) * TILE_PIXEL_SIZE),
    top: Math.floor((y % 1) * TILE_PIXEL_SIZE),
  };
}

/** Returns the colour of one pixel of an image as `#RRGGBB`. */
export async function readPixelColor(png, { left, top }) {
  const pixel = await sharp(png).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return `#${pixel.toString('hex', 0, 3).toUpperCase()}`;
}

/** Converts the result of an extract builder to an extract for `buildDataset`. */
export function toMemoryExtract({ bounds, nodes, ways }, name = 'test') {
  const elements = [
    ...nodes.map((node) => ({ ...node, type: 'node' })),
    ...ways.map((way) => ({ ...way, type: 'way' })),
  ];
  return { name, bounds, elements };
}

/** Builds the map cells of the `buildDataset` inputs in memory, and returns ways to look at them. */
export async function buildMap(inputs) {
  const cellStore = createMemoryCellStore();
  const layers = { [MAP_LAYER]: createMapConsumer };
  await buildDataset({ layers, ...inputs, cellStore, version: VERSION });
  const renderer = createTileRenderer(cellStore);
  const renderTile = (tile) => renderer.renderTile(tile, VERSION);

  return {
    cellStore,
    renderTile,

    async readColor(coordinate, zoom) {
      const { tile, ...pixel } = locatePixel(coordinate, zoom);
      return readPixelColor(await renderTile(tile), pixel);
    },

    async readCell(coordinate, cellZoom) {
      const key = formatTileKey(locatePixel(coordinate, cellZoom).tile);
      const bytes = await cellStore.readCell({ version: VERSION, layer: MAP_LAYER, key });
      return bytes && decodeMapCell(bytes, key);
    },
  };
}
