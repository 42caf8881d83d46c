import { listAreaTiles } from '@embellie/domain/offline/area';
import {
  createPackPath,
  getGraphFileName,
  splitIntoChunks,
} from '@embellie/domain/offline/packPaths';
import { listGraphCellKeys } from '@embellie/domain/routing/cellGrid';
import { formatTileKey } from '@embellie/domain/tiles';
import pLimit from 'p-limit';
import { createCellReader } from '../datasets/cellReader.js';
import { GRAPH_LAYER } from '../routing/graphSource.js';
import { findLandmark, listAreaPlaces, readPlaceFiles, readTownsFile } from './areaCatalogue.js';
import { estimateTotal } from './estimateTotal.js';
import { MAX_PACK_GRAPH_CELL_COUNT, PLACES_PER_PACK } from './limits.js';

const TILE_SAMPLE_COUNT = 80;
const GRAPH_SAMPLE_COUNT = 24;
const PLACE_SAMPLE_COUNT = 16;
const GRAPH_CACHE_BYTES = 64 * 1024 * 1024;
// While one tile is drawn, the previous ones are compressed on other threads.
const RENDER_CONCURRENCY = 4;

const FIRST_ID = '-';
const AFTER_LAST_ID = '~';

const sumFileBytes = (files) => files.reduce((sum, { bytes }) => sum + bytes.length, 0);

/** Pages by id range, so that a place published during a download shifts no other out of its pack. */
function listPlacePackPaths(bounds, summaries) {
  const laterPages = splitIntoChunks(summaries, PLACES_PER_PACK).slice(1);
  const startIds = [FIRST_ID, ...laterPages.map(([summary]) => summary.id)];
  return startIds.map((startId, index) =>
    createPackPath('places', { bounds, startId, endId: startIds[index + 1] ?? AFTER_LAST_ID }),
  );
}

/** Creates the service that describes offline areas and gives the files of their packs. */
export function createAreaService({ database, cellStore, tileRenderer }) {
  const graphReader = createCellReader({
    cellStore,
    layer: GRAPH_LAYER,
    maxBytes: GRAPH_CACHE_BYTES,
  });

  function readTileFiles(tiles, version) {
    return pLimit(RENDER_CONCURRENCY).map(tiles, async (tile) => ({
      name: formatTileKey(tile),
      bytes: await tileRenderer.renderTile(tile, version),
    }));
  }

  /** Leaves out the cells that do not exist because they have no road. */
  async function readGraphFiles(keys, version) {
    const readFile = async (key) => ({
      name: getGraphFileName(key),
      bytes: await graphReader.readCell(version, key),
    });
    return (await Promise.all(keys.map(readFile))).filter(({ bytes }) => bytes);
  }

  /** The first pack of an area also carries its towns. */
  async function readCatalogueFiles({ bounds, startId, endId }) {
    const summaries = (await listAreaPlaces(database, bounds))
      .filter(({ id }) => id >= startId && id < endId)
      .slice(0, 2 * PLACES_PER_PACK);
    const files = await readPlaceFiles(database, summaries, startId);
    return startId === FIRST_ID ? [...files, await readTownsFile(database, bounds)] : files;
  }

  /** Ordering the tiles makes an evenly spaced sample hold empty and busy ones in proportion. */
  async function sortByDetail(tiles, version) {
    const counts = await Promise.all(
      tiles.map((tile) => tileRenderer.countRegionalFeatures(tile, version)),
    );
    return tiles
      .map((tile, index) => ({ ...tile, featureCount: counts[index] }))
      .sort((first, second) => first.featureCount - second.featureCount);
  }

  async function estimateSizes({ tiles, graphKeys, summaries }, version) {
    const byCategory = summaries.toSorted((first, second) =>
      first.category.localeCompare(second.category),
    );
    const [tileBytes, graphBytes, placeBytes] = await Promise.all([
      estimateTotal(await sortByDetail(tiles, version), TILE_SAMPLE_COUNT, async (tile) =>
        sumFileBytes(await readTileFiles([tile], version)),
      ),
      estimateTotal(graphKeys, GRAPH_SAMPLE_COUNT, async (key) =>
        sumFileBytes(await readGraphFiles([key], version)),
      ),
      estimateTotal(byCategory, PLACE_SAMPLE_COUNT, async (summary) =>
        sumFileBytes(await readPlaceFiles(database, [summary], summary.id)),
      ),
    ]);
    return { estimatedBytes: tileBytes + graphBytes + placeBytes, estimatedTileBytes: tileBytes };
  }

  async function createManifest(area, version) {
    const tiles = listAreaTiles(area);
    const graphKeys = version ? listGraphCellKeys(area.bounds) : [];
    const summaries = await listAreaPlaces(database, area.bounds);
    const graphPackPaths = splitIntoChunks(graphKeys, MAX_PACK_GRAPH_CELL_COUNT).map((keys) =>
      createPackPath('graph', { version, keys }),
    );
    return {
      datasetVersion: version,
      landmark: await findLandmark(database, area.bounds, summaries),
      tileCount: tiles.length,
      placeCount: summaries.length,
      trailCount: summaries.filter(({ category }) => category === 'trail').length,
      ...(await estimateSizes({ tiles, graphKeys, summaries }, version)),
      dataPackPaths: [...listPlacePackPaths(area.bounds, summaries), ...graphPackPaths],
    };
  }

  return { createManifest, readTileFiles, readGraphFiles, readCatalogueFiles };
}
