import assert from 'node:assert/strict';
import { join } from 'node:path';
import { computeTileRange, listRangeTiles, unprojectFromWorld } from '@embellie/domain/tiles';
import { COLORS } from '../../../functions/tiles/style.js';
import { buildMap } from '../../support/mapTiles.js';

const EXTRACT_NAMES = ['fr-vannes', 'fr-redon', 'li-liechtenstein'];
const VANNES_BOUNDS = [-2.805, 47.577, -2.679, 47.667];
const VADUZ = { lat: 47.14, lon: 9.52 };

const WATER_COLORS = [COLORS.water, COLORS.wetland];
const GULF_POINTS = {
  'the gulf west of Arz': { lat: 47.605, lon: -2.8 },
  'the gulf east of Arz': { lat: 47.588, lon: -2.765 },
  'the gulf south of Boëde': { lat: 47.598, lon: -2.76 },
};
const LAND_POINTS = {
  "Île d'Arz": { lat: 47.589, lon: -2.801 },
  'Île de Boëde': { lat: 47.606, lon: -2.762 },
  'Île-aux-Moines, beyond the extract': { lat: 47.591, lon: -2.85 },
  'the Séné peninsula': { lat: 47.605, lon: -2.725 },
  'fields north of the Vannes extract': { lat: 47.71, lon: -2.72 },
  'fields near Redon': { lat: 47.68, lon: -2.11 },
};

async function checkColors(map) {
  for (const zoom of [12, 15]) {
    for (const [name, point] of Object.entries({ ...GULF_POINTS, ...LAND_POINTS })) {
      const color = await map.readColor(point, zoom);
      const isWater = WATER_COLORS.includes(color);
      assert.equal(isWater, name in GULF_POINTS, `${name} is ${color} at zoom ${zoom}`);
    }
  }
}

/** Returns the winding number of the point `(x, y)` in a flat ring. */
function computeWinding(ring, x, y) {
  let winding = 0;
  for (let index = 0; index < ring.length - 2; index += 2) {
    const [fromX, fromY, toX, toY] = ring.slice(index, index + 4);
    if (fromY > y === toY > y) continue;
    if (fromX + ((y - fromY) / (toY - fromY)) * (toX - fromX) > x) winding += toY > y ? 1 : -1;
  }
  return winding;
}

/** Buildings are independent evidence of land: hardly any may stand in the computed sea. */
async function checkBuildingsOnLand(map) {
  let [buildingCount, floodedCount] = [0, 0];
  for (const { x, y } of listRangeTiles(computeTileRange(VANNES_BOUNDS, 12))) {
    const center = unprojectFromWorld({ x: (x + 0.5) / 2 ** 12, y: (y + 0.5) / 2 ** 12 });
    const { features } = await map.readCell(center, 12);
    const listRings = (featureKind) =>
      features.filter(({ kind }) => kind === featureKind).flatMap(({ rings }) => rings);
    const seaRings = listRings('sea');
    const isInSea = (ring) =>
      seaRings.reduce((sum, seaRing) => sum + computeWinding(seaRing, ring[0], ring[1]), 0) !== 0;
    buildingCount += listRings('building').length;
    floodedCount += listRings('building').filter(isInSea).length;
  }
  console.log(`Vannes: ${floodedCount} of ${buildingCount} buildings lie in the sea.`);
  assert.ok(buildingCount > 10_000 && floodedCount / buildingCount < 0.001);
}

async function checkVaduz(map) {
  const { features, labels } = await map.readCell(VADUZ, 12);
  const kinds = new Set(features.map(({ kind }) => kind));
  for (const kind of ['forest', 'water', 'building', 'path', 'contour', 'indexContour', 'shade1']) {
    assert.ok(kinds.has(kind), `The cell of Vaduz has no ${kind}`);
  }
  assert.ok(labels.some(({ kind, text }) => kind === 'peak' && text.startsWith('Alpspitz')));
  assert.ok(labels.some(({ kind, text }) => kind === 'river' && text === 'Rhein'));
  console.log(`Vaduz: ${features.length} features and ${labels.length} labels in its cell.`);
}

export async function runCheck({ dataDirectory }) {
  const map = await buildMap({
    extractPaths: EXTRACT_NAMES.map((name) => join(dataDirectory, `osm/${name}.osm.pbf`)),
    elevationPaths: [join(dataDirectory, 'dem/N47E009.hgt.gz')],
  });
  await checkColors(map);
  await checkBuildingsOnLand(map);
  await checkVaduz(map);
}
