import { isValidTile, MAX_TILE_ZOOM, parseTileKey } from '@embellie/domain/tiles';
import { string } from 'yup';

const TILE_KEY_PATTERN = /^\d{1,2}\/\d{1,5}\/\d{1,5}$/;

export const tileKeySchema = string().test(
  'tile',
  `\${path} must be z/x/y with z from 0 to ${MAX_TILE_ZOOM}, and x and y below 2^z`,
  (key) => TILE_KEY_PATTERN.test(key) && isValidTile(parseTileKey(key)),
);
