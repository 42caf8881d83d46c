import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { MAX_PACK_TILE_COUNT } from '@embellie/domain/offline/area';
import { encodePack } from '@embellie/domain/offline/pack';
import { documentIdSchema } from '@embellie/domain/schemas';
import { parseTileKey } from '@embellie/domain/tiles';
import { HttpsError } from 'firebase-functions/https';
import { array, object, string } from 'yup';
import { parseRequest } from '../shared/parseRequest.js';
import { tileKeySchema } from '../tiles/schemas.js';
import { readDatasetVersion } from '../tiles/services.js';
import { MAX_PACK_GRAPH_CELL_COUNT } from './limits.js';
import { boundsSchema } from './schemas.js';
import { areaService } from './services.js';

const gzipAsync = promisify(gzip);

const graphKeySchema = string().matches(
  /^\d\/\d{1,5}\/\d{1,5}$/,
  '${path} must be level/column/row',
);
const tilePackSchema = object({ keys: array(tileKeySchema).required().max(MAX_PACK_TILE_COUNT) });
const graphPackSchema = object({
  version: string().required().max(100),
  keys: array(graphKeySchema).required().max(MAX_PACK_GRAPH_CELL_COUNT),
});
const placePackSchema = object({
  bounds: boundsSchema,
  startId: documentIdSchema.required(),
  endId: string().required().max(200),
});

/** A parameter that is not a string is left for the schema to refuse. */
function splitList(value, parseElement = String) {
  return typeof value === 'string' ? value.split(',').map(parseElement) : value;
}

async function readTilePack(query) {
  const { keys } = parseRequest(tilePackSchema, { keys: splitList(query.keys) });
  return areaService.readTileFiles(keys.map(parseTileKey), await readDatasetVersion());
}

/** Graph cells refer to each other's nodes, so all those of an area must come from one version. */
async function readGraphPack(query) {
  const { version, keys } = parseRequest(graphPackSchema, {
    ...query,
    keys: splitList(query.keys),
  });
  if (version !== (await readDatasetVersion())) {
    throw new HttpsError('aborted', `version ${version} is not active; request a new manifest`);
  }
  return areaService.readGraphFiles(keys, version);
}

function readPlacePack(query) {
  const bounds = splitList(query.bounds, parseFloat);
  return areaService.readCatalogueFiles(parseRequest(placePackSchema, { ...query, bounds }));
}

// PNG files are compressed already.
const PACK_TYPES = new Map([
  ['/tiles', { readFiles: readTilePack, isCompressible: false }],
  ['/graph', { readFiles: readGraphPack, isCompressible: true }],
  ['/places', { readFiles: readPlacePack, isCompressible: true }],
]);

export async function handleRequest(request, response) {
  const packType = PACK_TYPES.get(request.path);
  if (!packType) {
    const paths = [...PACK_TYPES.keys()].join(', ');
    const message = `path must be one of ${paths}; received ${request.path.slice(0, 60)}`;
    throw new HttpsError('invalid-argument', message);
  }
  const pack = encodePack(await packType.readFiles(request.query));
  const shouldCompress = packType.isCompressible && request.acceptsEncodings('gzip');
  const body = shouldCompress ? await gzipAsync(pack) : pack;
  if (shouldCompress) response.set('Content-Encoding', 'gzip');
  // A stored copy would double the space used, and would repeat a corrupt pack on every retry.
  response.set('Cache-Control', 'no-store').type('application/octet-stream').end(body);
}
