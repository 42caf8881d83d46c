import { createTileMatcher } from '@embellie/domain/offline/area';
import { parseTileKey } from '@embellie/domain/tiles';
import { listTileExtents } from '../coverage.js';
import { DATA_DIRECTORY, RECEIPT_DIRECTORY, TILE_DIRECTORY } from '../filePaths.js';
import { createPeriodicYield } from '../yieldControl.js';

const joinPath = (directory, name) => (directory ? `${directory}/${name}` : name);

export const sumBytes = (sizes) => [...sizes].reduce((sum, size) => sum + size, 0);

/** Resolves to a Map from the path of every file to its size. */
export async function readInventory(files) {
  const inventory = new Map();
  const yieldPeriodically = createPeriodicYield();

  async function readDirectory(directory) {
    for (const { name, isDirectory, size } of await files.list(directory)) {
      const path = joinPath(directory, name);
      if (isDirectory) await readDirectory(path);
      else inventory.set(path, size);
      await yieldPeriodically();
    }
  }

  await readDirectory('');
  return inventory;
}

/** Returns a predicate for the paths of the files that `areas` need. */
function createPathMatcher(areas) {
  const isTileUsed = createTileMatcher(areas.flatMap(listTileExtents));
  const unfinishedIds = areas.flatMap(({ download }) => download?.id ?? []);
  const savedIds = areas.flatMap(({ saved }) => saved?.downloadId ?? []);

  return (path) => {
    const [directory, ...segments] = path.split('/');
    if (directory === TILE_DIRECTORY) return isTileUsed(parseTileKey(segments.join('/')));
    if (directory === RECEIPT_DIRECTORY) return unfinishedIds.includes(segments[0]);
    return directory === DATA_DIRECTORY && [...savedIds, ...unfinishedIds].includes(segments[0]);
  };
}

/** Removes the files that no area needs, and empty directories. Resolves to the remaining size. */
export function removeUnusedFiles(files, areas) {
  const isUsed = createPathMatcher(areas);
  const yieldPeriodically = createPeriodicYield();

  async function sweepDirectory(directory) {
    let keptBytes = 0;
    for (const { name, isDirectory, size } of await files.list(directory)) {
      const path = joinPath(directory, name);
      if (isDirectory) keptBytes += await sweepDirectory(path);
      else if (isUsed(path)) keptBytes += size;
      else await files.removeFile(path);
      await yieldPeriodically();
    }
    if (directory && keptBytes === 0) await files.removeDirectory(directory);
    return keptBytes;
  }

  return sweepDirectory('');
}
