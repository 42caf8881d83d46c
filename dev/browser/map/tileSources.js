import { formatTileKey, getAncestorTile } from '@embellie/domain/tiles';
import pLimit from 'p-limit';

// Android scales a missing offline tile from at most three lower zooms.
const MAX_ANCESTOR_DEPTH = 3;

// The browser allows six connections to the Functions emulator, which callables need too.
const limitDownloads = pLimit(3);

export function listTileAndAncestors(tile) {
  const length = Math.min(MAX_ANCESTOR_DEPTH, tile.z) + 1;
  return Array.from({ length }, (_, depth) => getAncestorTile(tile, tile.z - depth));
}

function preloadImage(url) {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = () => resolve(url);
    image.onerror = () => resolve(null);
    image.src = url;
  });
}

/** Resolves to `{ [tileKey]: url }`; the URL is null on failure. Skips the download once aborted. */
export function downloadTile(urlTemplate, tile, signal) {
  const url = urlTemplate.replace(/\{([zxy])\}/g, (_, name) => tile[name]);
  return limitDownloads(async () =>
    signal.aborted ? {} : { [formatTileKey(tile)]: await preloadImage(url) },
  );
}

/** Resolves to `{ [tileKey]: url }` for the tile, then for its ancestors until a file exists. */
export async function readTileFile(resolveTileFile, directory, tile) {
  const urls = {};
  for (const key of listTileAndAncestors(tile).map(formatTileKey)) {
    urls[key] = await resolveTileFile(`${directory.replace(/\/$/, '')}/${key}`);
    if (urls[key]) break;
  }
  return urls;
}
