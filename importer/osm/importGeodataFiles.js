import { readActiveDataset } from '../../functions/datasets/activeDataset.js';
import { openElevationLibrary } from '../elevation/elevationLibrary.js';
import { parseHgtName, readHgtGrid } from '../elevation/hgtFile.js';
import { assertTracksKept } from '../trails/assertTracksKept.js';
import { readGpxTrails } from '../trails/readGpxTrails.js';
import { writeTrails } from '../trails/writeTrails.js';
import { importExtracts } from './importExtracts.js';
import { assertExtractsKept, formatImportCommand } from './keptExtracts.js';
import { getExtractName } from './readPbfExtract.js';

export const GEODATA_EXTENSIONS = ['.osm.pbf', '.hgt', '.hgt.gz', '.gpx'];

function formatCounts(counts) {
  const entries = Object.entries(counts).filter(([, count]) => count > 0);
  return entries.map(([label, count]) => `${count} ${label}`).join(', ') || 'none';
}

/** Shows each stage of the pipeline as its own progress bar. */
function createProgressListener(progress) {
  let currentStage = null;
  return ({ stage, doneCount, totalCount }) => {
    if (stage !== currentStage) {
      if (currentStage) progress.stop();
      progress.start(stage, totalCount);
      currentStage = stage;
    }
    progress.update(doneCount);
  };
}

function logExtractSummary({ dataset, counts }, log) {
  const { places, trails } = dataset.layers;
  log(`Map and roads: ${dataset.extracts.map(({ name }) => name).join(', ')}.`);
  log(`Places: ${places.imported}. Duplicates left out: ${places.duplicates}.`);
  log(
    `Trails: ${trails.imported} (${trails.withElevation} with elevation, ${trails.partial} partial). ` +
      `Routes skipped: ${formatCounts(trails.skippedCounts)}.`,
  );
  log(`Catalogue: ${formatCounts(counts)}.`);
  if (trails.withElevation < trails.imported) {
    log(
      'To give every trail a profile, import the extracts again with .hgt tiles that cover them.',
    );
  }
}

async function importElevationOnly({ elevationLibrary, activeDataset, options, log }) {
  await elevationLibrary.commit();
  log('Elevation tiles stored. They apply to the next import of extracts.');
  if (!activeDataset) return;
  const extractPaths = activeDataset.extracts.map(({ path }) => path);
  log(`To apply them to the current ones:\n  ${formatImportCommand(extractPaths, options)}`);
}

/**
 * Imports the extracts, elevation tiles and GPX tracks of one run. Every file is read to its end
 * before anything that users see is written, so a bad file changes nothing.
 *
 * @returns the `results` of `importPlaces` for every place and trail.
 */
export async function importGeodataFiles(paths, context) {
  const { database, runPaths, options, progress, log, now = Date.now } = context;
  const selectPaths = (pattern) => paths.filter((path) => pattern.test(path));
  const extractPaths = selectPaths(/\.osm\.pbf$/i);
  const elevationPaths = selectPaths(/\.hgt(\.gz)?$/i);

  const activeDataset = await readActiveDataset(database);
  if (extractPaths.length > 0) {
    await assertExtractsKept({ activeDataset, extractPaths, runPaths, options });
  }
  for (const path of elevationPaths) {
    parseHgtName(path);
    readHgtGrid(path);
  }
  const gpxTrails = await readGpxTrails(selectPaths(/\.gpx$/i));
  if (!options.replace) await assertTracksKept(database, gpxTrails);

  const elevationLibrary = await openElevationLibrary(database, {
    newPaths: elevationPaths,
    extractNames: extractPaths.map(getExtractName),
  });
  const resultLists = [];
  if (extractPaths.length > 0) {
    const extractImport = await importExtracts({
      database,
      extractPaths,
      elevationLibrary,
      replacedVersion: activeDataset?.version,
      onProgress: createProgressListener(progress),
      now,
    }).finally(() => progress.stop());
    logExtractSummary(extractImport, log);
    resultLists.push(extractImport.results);
  } else if (elevationPaths.length > 0) {
    await importElevationOnly({ elevationLibrary, activeDataset, options, log });
  }
  if (gpxTrails.length > 0) {
    const { results, counts } = await writeTrails(database, gpxTrails);
    log(`GPX trails: ${formatCounts(counts)}.`);
    resultLists.push(results);
  }
  return resultLists.flat();
}
