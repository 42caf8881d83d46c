import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { ImportError } from '../ImportError.js';
import { VOID_ELEVATION } from './fillVoids.js';

const TILE_NAME_PATTERN = /([NS])(\d{2})([EW])(\d{3})/;
const MAX_SIDE = 3601;
const MAX_TILE_BYTES = MAX_SIDE * MAX_SIDE * 2;

/** Returns `{ name, south, west }` of the one-degree tile that a file such as N45E006.hgt covers. */
export function parseHgtName(path) {
  const match = TILE_NAME_PATTERN.exec(basename(path).toUpperCase());
  if (!match) {
    throw new ImportError(
      `${path} must be named after its south-west corner, such as N45E006.hgt.`,
    );
  }
  const [name, latSign, lat, lonSign, lon] = match;
  return {
    name,
    south: latSign === 'N' ? Number(lat) : -lat,
    west: lonSign === 'E' ? Number(lon) : -lon,
  };
}

/** Returns the uncompressed bytes of a `.hgt` or `.hgt.gz` file. */
export function readHgtBytes(path) {
  const bytes = readFileSync(path);
  if (!/\.gz$/i.test(path)) return bytes;
  try {
    return gunzipSync(bytes, { maxOutputLength: MAX_TILE_BYTES });
  } catch (cause) {
    throw new ImportError(`${path} is truncated or corrupt (${cause.message}).`, { cause });
  }
}

/** Reads a tile as `{ side, samples }`: a square grid of metres whose first row is the north. */
export function readHgtGrid(path) {
  const bytes = readHgtBytes(path);
  const side = Math.sqrt(bytes.length / 2);
  if (!Number.isInteger(side) || side < 2) {
    throw new ImportError(
      `${path} is truncated or is not an SRTM tile: ` +
        `${bytes.length} bytes do not make a square grid of 16-bit samples.`,
    );
  }
  const samples = new Int16Array(side * side);
  for (let index = 0; index < samples.length; index += 1) {
    samples[index] = bytes.readInt16BE(index * 2);
  }
  if (samples.every((sample) => sample === VOID_ELEVATION)) {
    throw new ImportError(`${path} contains no elevation: every sample is void.`);
  }
  return { side, samples };
}
