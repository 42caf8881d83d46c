import { computeBounds, isInBounds, METRES_PER_DEGREE } from '@embellie/domain/geo';
import createRandom from 'alea';
import { isInRing } from '../../../importer/osm/polygons.js';
import { getCellIndex } from './grid.js';
import { filterSegments, interpolateCoordinate } from './lines.js';
import { createDisplacement, METRES_PER_LON_DEGREE } from './noise.js';

const CENTER = { lat: 45.899, lon: 6.129 };
const HALF_WIDTH_M = 18_000;
const BLOCK_SIZE_M = 125;
const LATTICE_ANGLE_RADIANS = 0.45;
const MAX_OMITTED_SHARE = 0.36;
const MIN_OMITTED_SHARE = 0.1;
const STREET_NAMES = [
  'Rue des Tilleuls',
  'Rue du Semnoz',
  'Chemin des Vignes',
  'Rue des Écoles',
  'Allée des Frênes',
  'Rue de la Tournette',
  'Chemin du Moulin',
  'Rue des Alpes',
  'Rue du Lavoir',
  'Chemin des Prés',
  'Rue des Jardins',
  'Rue des Aravis',
  'Allée des Gentianes',
  'Rue de la Fruitière',
  'Chemin des Sources',
  'Rue des Marronniers',
  'Rue du Stade',
];

const bendDistrict = createDisplacement({ seed: 'district', wavelengthM: 2600 });
const bendBlock = createDisplacement({ seed: 'block', wavelengthM: 420 });

function getLatticeCoordinate(column, row) {
  const cosine = Math.cos(LATTICE_ANGLE_RADIANS);
  const sine = Math.sin(LATTICE_ANGLE_RADIANS);
  const coordinate = {
    lat: CENTER.lat + ((column * sine + row * cosine) * BLOCK_SIZE_M) / METRES_PER_DEGREE,
    lon: CENTER.lon + ((column * cosine - row * sine) * BLOCK_SIZE_M) / METRES_PER_LON_DEGREE,
  };
  return bendBlock(bendDistrict(coordinate, 140), 24);
}

function listLatticeLines() {
  const radius = Math.ceil(HALF_WIDTH_M / BLOCK_SIZE_M);
  const offsets = Array.from({ length: 2 * radius + 1 }, (_, index) => index - radius);
  const rows = offsets.map((row) => offsets.map((column) => getLatticeCoordinate(column, row)));
  const columns = offsets.map((_, index) => rows.map((row) => row[index]));
  return [...rows, ...columns];
}

/**
 * Returns the streets around Annecy: a bent lattice, cut to the cells where the `builtUp` score is
 * positive and kept off `rivers`, `lakes` and `areas`. It thins out towards the edge of each town.
 */
export function buildStreets(builtUp, { rivers, lakes, areas }) {
  const random = createRandom('streets');
  const exclusions = [...lakes, ...areas].map(({ ring }) => ({
    ring,
    bounds: computeBounds(ring),
  }));
  const riverCells = new Set(rivers.flatMap(({ line }) => line.map(getCellIndex)));
  const isBuildable = (coordinate) =>
    builtUp[getCellIndex(coordinate)] > 0 &&
    !riverCells.has(getCellIndex(coordinate)) &&
    !exclusions.some(
      ({ ring, bounds }) => isInBounds(coordinate, bounds) && isInRing(coordinate, ring),
    );

  function isStreet(from, to) {
    if (![from, to, interpolateCoordinate(from, to, 0.5)].every(isBuildable)) return false;
    const omittedShare = MAX_OMITTED_SHARE * (1 - builtUp[getCellIndex(from)]);
    return random() > Math.max(MIN_OMITTED_SHARE, omittedShare);
  }

  return listLatticeLines()
    .flatMap((line) => filterSegments(line, isStreet))
    .map((line, index) => ({
      line,
      tags: { highway: 'residential', name: STREET_NAMES[index % STREET_NAMES.length] },
    }));
}
