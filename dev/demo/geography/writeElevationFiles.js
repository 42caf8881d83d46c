import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isInBounds } from '@embellie/domain/geo';
import { CELLS_PER_DEGREE, getCellIndex, REGION_BOUNDS } from './grid.js';
import { BASE_ELEVATION_M } from './terrain.js';

const SAMPLES_PER_SIDE = CELLS_PER_DEGREE + 1;

/** Encodes the one-degree tile at `south`, `west` as big-endian 16-bit rows, north first. */
function encodeTile(elevations, south, west) {
  const samples = new Int16Array(SAMPLES_PER_SIDE ** 2).map((_, index) => {
    const lat = south + 1 - Math.floor(index / SAMPLES_PER_SIDE) / CELLS_PER_DEGREE;
    const lon = west + (index % SAMPLES_PER_SIDE) / CELLS_PER_DEGREE;
    if (!isInBounds({ lat, lon }, REGION_BOUNDS)) return BASE_ELEVATION_M;
    return Math.round(elevations[getCellIndex({ lat, lon })]);
  });
  return Buffer.from(samples.buffer).swap16();
}

/** Writes the .hgt tiles that cover the region, and returns their paths. */
export async function writeElevationFiles(outputDirectory, elevations) {
  const [minLon, minLat, maxLon, maxLat] = REGION_BOUNDS;
  const paths = [];
  for (let south = Math.floor(minLat); south < maxLat; south += 1) {
    for (let west = Math.floor(minLon); west < maxLon; west += 1) {
      const path = join(outputDirectory, `N${south}E${String(west).padStart(3, '0')}.hgt`);
      await writeFile(path, encodeTile(elevations, south, west));
      paths.push(path);
    }
  }
  return paths;
}
