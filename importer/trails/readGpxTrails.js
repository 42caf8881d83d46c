import { readFile, stat } from 'node:fs/promises';
import { basename, extname } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { assertGpxSize, GpxError, parseGpx } from '@embellie/domain/gpx';
import { normalizeText } from '@embellie/domain/search/normalize';
import { buildTrail, buildTrailPlaceFields } from '@embellie/domain/trail';
import { ImportError } from '../ImportError.js';
import { computeTrailPopularity } from '../places/popularity.js';

const MAX_NAME_LENGTH = 120;
// About 100 m, so that a corrected track that starts at the same trailhead keeps its place.
const START_DECIMALS = 3;

async function parseGpxFile(path) {
  try {
    assertGpxSize((await stat(path)).size);
    return parseGpx(await readFile(path));
  } catch (error) {
    if (!(error instanceof GpxError)) throw error;
    throw new ImportError(`${path}: ${error.message}`, { cause: error });
  }
}

/** Reads a GPX file as `{ place, trail }`. A track without a name takes the file's. */
async function readGpxTrail(path) {
  const { name: trackName, segments } = await parseGpxFile(path);
  const fileName = basename(path, extname(path)).replace(/[-_]+/g, ' ');
  const name = (trackName ?? fileName).slice(0, MAX_NAME_LENGTH);
  const trail = buildTrail(segments);
  const fields = buildTrailPlaceFields(trail, segments);
  const start = [fields.lat, fields.lon].map((degrees) => degrees.toFixed(START_DECIMALS));
  const sourceId = [normalizeText(name), ...start].join();
  const popularity = computeTrailPopularity({});
  return { place: { sourceName: 'gpx', sourceId, name, popularity, ...fields }, trail };
}

/** Reads the GPX files of one run, and refuses two whose tracks would overwrite each other. */
export async function readGpxTrails(paths) {
  const trailsBySourceId = new Map();
  for (const path of paths) {
    const { place, trail } = await readGpxTrail(path);
    const earlier = trailsBySourceId.get(place.sourceId);
    if (earlier && !isDeepStrictEqual(earlier.trail, trail)) {
      throw new ImportError(
        `${earlier.path} and ${path} hold different tracks with the same start and the same ` +
          `name, "${place.name}". Change the <name> of one.`,
      );
    }
    trailsBySourceId.set(place.sourceId, { path, place, trail });
  }
  return [...trailsBySourceId.values()];
}
