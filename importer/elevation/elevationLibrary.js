// Elevation tiles outlive the run that imports them, so that later runs need not list them again.
import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { createFirestoreCellStore } from '../../functions/datasets/firestoreCellStore.js';
import { parseHgtName, readHgtBytes } from './hgtFile.js';

/** Maps each tile name to `{ version, extractNames }`: its content and the extracts it came with. */
const INDEX_PATH = 'settings/elevationTiles';
const CELL = { layer: 'hgt', key: 'gzip' };

/** A tile imported with extracts is dropped with the last of them; one imported alone stays. */
function isStillUsed({ extractNames }, keptExtractNames) {
  return extractNames.length === 0 || extractNames.some((name) => keptExtractNames.includes(name));
}

async function uploadTile(cellStore, path) {
  const bytes = readHgtBytes(path);
  const version = createHash('sha256').update(bytes).digest('hex');
  const writer = cellStore.createWriter(version);
  await writer.writeCell(CELL.layer, CELL.key, gzipSync(bytes));
  await writer.close();
  return version;
}

/**
 * Opens the stored tiles for one import. Nothing changes before `commit`.
 *
 * @param newPaths the `.hgt` and `.hgt.gz` files of the run, which replace stored tiles.
 * @param extractNames the extracts of the run. With none, every stored tile is kept.
 */
export async function openElevationLibrary(database, { newPaths, extractNames }) {
  const cellStore = createFirestoreCellStore(database, 'elevationTiles');
  const storedTiles = (await database.doc(INDEX_PATH).get()).data() ?? {};
  const newNames = newPaths.map((path) => parseHgtName(path).name);
  const keptTiles = Object.entries(storedTiles).filter(
    ([name, tile]) =>
      !newNames.includes(name) && (extractNames.length === 0 || isStillUsed(tile, extractNames)),
  );

  return {
    /** Downloads the kept tiles into `directory`, and returns the paths of every tile. */
    async listPaths(directory) {
      const paths = [...newPaths];
      for (const [name, { version }] of keptTiles) {
        paths.push(join(directory, `${name}.hgt.gz`));
        await writeFile(paths.at(-1), await cellStore.readCell({ version, ...CELL }));
      }
      return paths;
    },

    async commit() {
      const tiles = Object.fromEntries(keptTiles);
      for (const [index, path] of newPaths.entries()) {
        tiles[newNames[index]] = { version: await uploadTile(cellStore, path), extractNames };
      }
      await database.doc(INDEX_PATH).set(tiles);
      const usedVersions = new Set(Object.values(tiles).map(({ version }) => version));
      for (const version of await cellStore.listVersions()) {
        if (!usedVersions.has(version)) await cellStore.deleteVersion(version);
      }
    },
  };
}
