import { countAreaTiles } from '@embellie/domain/offline/area';
import { encodeJson, encodePack } from '@embellie/domain/offline/pack';

const FAKE_TILE_BYTES = 1000;

/**
 * Answers the requests of a download. Every byte of a tile is the current `revision`.
 * `intercept(url, signal)` can answer instead, by returning a Response or a promise.
 */
export function createFakeAreaServer() {
  const server = {
    revision: 1,
    requestedPaths: [],
    servedTileKeys: [],
    intercept: () => undefined,

    async fetchManifest(area) {
      const tileCount = countAreaTiles(area);
      return {
        tileCount,
        estimatedBytes: tileCount * FAKE_TILE_BYTES,
        estimatedTileBytes: tileCount * FAKE_TILE_BYTES,
        datasetVersion: `v${server.revision}`,
        dataPackPaths: [`getOfflinePack/places?revision=${server.revision}`],
      };
    },

    async fetch(address, { signal }) {
      const url = new URL(address);
      server.requestedPaths.push(url.pathname);
      return (await server.intercept(url, signal)) ?? createResponse(url);
    },
  };

  function createResponse({ pathname, searchParams }) {
    if (pathname.startsWith('/getPhoto')) return new Response(new Uint8Array(10));
    if (pathname.endsWith('/places')) {
      const bytes = encodeJson([{ id: 'ridge', category: 'trail' }, { id: 'beach' }]);
      return new Response(encodePack([{ name: 'summaries/-.json', bytes }]));
    }
    const keys = searchParams.get('keys').split(',');
    const bytes = new Uint8Array(FAKE_TILE_BYTES).fill(server.revision);
    server.servedTileKeys.push(...keys);
    return new Response(encodePack(keys.map((name) => ({ name, bytes }))));
  }

  return server;
}
