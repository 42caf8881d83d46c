import { parseTileKey } from '@embellie/domain/tiles';
import { object } from 'yup';
import { parseRequest } from '../shared/parseRequest.js';
import { tileKeySchema } from './schemas.js';
import { readDatasetVersion, tileRenderer } from './services.js';

const CACHE_CONTROL = 'public, max-age=3600, stale-while-revalidate=604800';

const requestSchema = object({ tile: tileKeySchema });

export async function handleRequest(request, response) {
  const tileKey = request.path.slice(1).replace(/\.png$/, '');
  const { tile } = parseRequest(requestSchema, { tile: tileKey });
  const png = await tileRenderer.renderTile(parseTileKey(tile), await readDatasetVersion());
  response.set('Cache-Control', CACHE_CONTROL).type('image/png').send(png);
}
