import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importPlaces } from '../../functions/catalogue/importPlaces.js';
import { activateDataset } from '../../functions/datasets/activeDataset.js';
import { createFirestoreCellStore } from '../../functions/datasets/firestoreCellStore.js';
import { ImportError } from '../ImportError.js';
import { createPlaceConsumer } from '../places/placeConsumer.js';
import { createTrailConsumer } from '../trails/trailConsumer.js';
import { writeTrails } from '../trails/writeTrails.js';
import { buildDataset } from './buildDataset.js';
import { DATASET_LAYERS } from './datasetLayers.js';
import { openScratchFile } from './scratchFile.js';
import { createSpill } from './spill.js';

const TRAILS_PER_WRITE = 2000;

/** Versions sort by the start of their import. */
function createVersion(now) {
  return `${new Date(now).toISOString().replace(/\D/g, '')}-${randomUUID().slice(0, 8)}`;
}

/** Returns the dataset's layers plus those that hand places and trails to the given callbacks. */
function listImportLayers({ onPlaces, onTrail }) {
  return {
    places: () => createPlaceConsumer({ onPlaces }),
    trails: (tools) => createTrailConsumer({ ...tools, onTrail }),
    ...DATASET_LAYERS,
  };
}

/** Builds the cells of `version`. Its places and trails are returned, not written. */
async function buildVersion({ elevationLibrary, trailSpill, ...buildOptions }) {
  const tileDirectory = await mkdtemp(join(tmpdir(), 'embellie-elevation-'));
  let places = [];
  let trailCount = 0;
  try {
    const dataset = await buildDataset({
      ...buildOptions,
      elevationPaths: await elevationLibrary.listPaths(tileDirectory),
      layers: listImportLayers({
        onPlaces(foundPlaces) {
          places = foundPlaces;
        },
        onTrail(trail) {
          trailSpill.append(String(Math.floor(trailCount / TRAILS_PER_WRITE)), trail);
          trailCount += 1;
        },
      }),
    });
    return { dataset, places };
  } finally {
    await rm(tileDirectory, { recursive: true });
  }
}

/** Writes places and trails, and returns their `results` and `counts` as `importPlaces` does. */
async function writeCatalogue({ database, places, trailSpill, onProgress }) {
  const { results, counts } = await importPlaces(database, places, {
    onProgress: (doneCount) =>
      onProgress({ stage: 'Writing places', doneCount, totalCount: places.length }),
  });
  const keys = trailSpill.listKeys();
  for (const [index, key] of keys.entries()) {
    const trailImport = await writeTrails(database, trailSpill.read(key));
    for (const outcome of Object.keys(counts)) counts[outcome] += trailImport.counts[outcome];
    results.push(...trailImport.results);
    onProgress({ stage: 'Writing trails', doneCount: index + 1, totalCount: keys.length });
  }
  return { results, counts };
}

/**
 * Deletes superseded versions and those of killed imports. The replaced version stays for the
 * requests that still read it, and a later one belongs to an import that is still running.
 */
async function deleteOldVersions(cellStore, { version, replacedVersion }) {
  for (const other of await cellStore.listVersions()) {
    if (other < version && other !== replacedVersion) await cellStore.deleteVersion(other);
  }
}

/**
 * Builds a dataset version from `extractPaths`, writes their places and trails, and activates it.
 * The catalogue is written only once every cell is, and the pointer last.
 *
 * @param replacedVersion the active version, if any.
 * @returns `{ dataset, results, counts }`, the last two being those of `importPlaces`.
 */
export async function importExtracts({
  database,
  extractPaths,
  elevationLibrary,
  replacedVersion,
  onProgress,
  now,
}) {
  const cellStore = createFirestoreCellStore(database);
  const version = createVersion(now());
  const trailFile = openScratchFile();
  const trailSpill = createSpill(trailFile);
  try {
    const { dataset, places } = await buildVersion({
      extractPaths,
      elevationLibrary,
      trailSpill,
      cellStore,
      version,
      onProgress,
    });
    const { results, counts } = await writeCatalogue({ database, places, trailSpill, onProgress });
    if (!(await activateDataset(database, dataset, { replacedVersion, activatedAt: now() }))) {
      throw new ImportError('Another import finished during this one. Run this import again.');
    }
    await elevationLibrary.commit();
    await deleteOldVersions(cellStore, { version, replacedVersion });
    return { dataset, results, counts };
  } finally {
    trailFile.close();
  }
}
