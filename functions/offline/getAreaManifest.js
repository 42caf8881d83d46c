import { countAreaTiles, DETAIL_LEVELS, MAX_AREA_TILE_COUNT } from '@embellie/domain/offline/area';
import { HttpsError } from 'firebase-functions/https';
import { object, string } from 'yup';
import { readDatasetVersion } from '../tiles/services.js';
import { boundsSchema } from './schemas.js';
import { areaService } from './services.js';

export const requestSchema = object({
  bounds: boundsSchema,
  detailLevel: string().required().oneOf(DETAIL_LEVELS),
});

export async function handleRequest({ bounds, detailLevel }) {
  const tileCount = countAreaTiles({ bounds, detailLevel });
  if (tileCount > MAX_AREA_TILE_COUNT) {
    throw new HttpsError(
      'invalid-argument',
      `bounds [${bounds}] cover ${tileCount} tiles at detailLevel ${detailLevel}; ` +
        `the limit is ${MAX_AREA_TILE_COUNT}`,
    );
  }
  return areaService.createManifest({ bounds, detailLevel }, await readDatasetVersion());
}
