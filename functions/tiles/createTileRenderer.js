import { TILE_PIXEL_SIZE, TILE_POINT_SIZE } from '@embellie/domain/tiles';
import { createCanvas } from '@napi-rs/canvas';
import { loadBaseGeography } from './baseGeography.js';
import { loadBaseTowns } from './baseTowns.js';
import { groupVisibleFeatures } from './cell.js';
import { drawLabels } from './drawLabels.js';
import { drawLayers } from './drawLayers.js';
import { encodePng } from './encodePng.js';
import { LABEL_MARGIN_POINTS } from './placeLabels.js';
import { COLORS } from './style.js';

const PIXELS_PER_POINT = TILE_PIXEL_SIZE / TILE_POINT_SIZE;

/** Returns `renderTile(tile)`, which resolves to the tile's PNG bytes. */
export async function createTileRenderer() {
  const [getBaseCell, listTownLabels] = await Promise.all([loadBaseGeography(), loadBaseTowns()]);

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

  return async function renderTile(tile) {
    return encodePng(drawTile(tile, [getBaseCell(tile)]), TILE_PIXEL_SIZE);
  };
}
