import {
  formatTileKey,
  getAncestorTile,
  TILE_PIXEL_SIZE,
  TILE_POINT_SIZE,
} from '@embellie/domain/tiles';
import { createCanvas } from '@napi-rs/canvas';
import { createCellReader } from '../datasets/cellReader.js';
import { getBaseCell } from './baseGeography.js';
import { listTownLabels } from './baseTowns.js';
import { groupVisibleFeatures, listTileFeatures } from './cell.js';
import { decodeMapCell, findCellLevel, MAP_LAYER, REGIONAL_LEVEL } from './cellFormat.js';
import { drawLabels } from './drawLabels.js';
import { drawLayers } from './drawLayers.js';
import { encodePng } from './encodePng.js';
import { LABEL_MARGIN_POINTS } from './placeLabels.js';
import { COLORS } from './style.js';

const PIXELS_PER_POINT = TILE_PIXEL_SIZE / TILE_POINT_SIZE;
// A decoded cell takes about eight times its encoded size.
const CELL_CACHE_BYTES = 24 * 1024 * 1024;

function listLabelCandidates(tile, cells) {
  const tileSize = 2 ** -tile.z;
  const center = { x: (tile.x + 0.5) * tileSize, y: (tile.y + 0.5) * tileSize };
  const radius = (0.5 + LABEL_MARGIN_POINTS / TILE_POINT_SIZE) * tileSize;
  return listTownLabels(center, radius).concat(...cells.map(({ labels }) => labels));
}

function drawTile(tile, cells) {
  const canvas = createCanvas(TILE_PIXEL_SIZE, TILE_PIXEL_SIZE);
  const context = canvas.getContext('2d');
  context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  context.fillStyle = COLORS.water;
  context.fillRect(0, 0, TILE_POINT_SIZE, TILE_POINT_SIZE);
  const groups = new Map(cells.flatMap((cell) => [...groupVisibleFeatures(cell, tile)]));
  drawLayers(context, groups, tile.z);
  drawLabels(context, listLabelCandidates(tile, cells), tile);
  return canvas.data();
}

/** Creates the renderer of the map cells in `cellStore`. A null `version` is the base map alone. */
export function createTileRenderer(cellStore) {
  const cellReader = createCellReader({
    cellStore,
    layer: MAP_LAYER,
    maxBytes: CELL_CACHE_BYTES,
    decode: decodeMapCell,
  });

  async function readMapCell(tile, level, version) {
    if (!version || !level || tile.z < level.zoom) return null;
    return cellReader.readCell(version, formatTileKey(getAncestorTile(tile, level.zoom)));
  }

  /** Resolves to the PNG bytes of `tile`, drawn from the cells of the dataset `version`. */
  async function renderTile(tile, version) {
    const mapCell = await readMapCell(tile, findCellLevel(tile.z), version);
    const cells = mapCell ? [getBaseCell(tile), mapCell] : [getBaseCell(tile)];
    return encodePng(drawTile(tile, cells), TILE_PIXEL_SIZE);
  }

  /** Counts the regional features on `tile`: a cheap guide to how detailed its image is. */
  async function countRegionalFeatures(tile, version) {
    const mapCell = await readMapCell(tile, REGIONAL_LEVEL, version);
    return mapCell ? listTileFeatures(mapCell, tile).length : 0;
  }

  return { renderTile, countRegionalFeatures };
}
