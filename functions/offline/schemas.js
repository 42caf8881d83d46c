import { DETAIL_LEVELS, isAreaWithinLimits, MAX_AREA_SIDE_KM } from '@embellie/domain/offline/area';
import { latitudeSchema, longitudeSchema } from '@embellie/domain/schemas';
import { tuple } from 'yup';

function isOrdered([west, south, east, north]) {
  return west < east && south < north;
}

export const boundsSchema = tuple([
  longitudeSchema,
  latitudeSchema,
  longitudeSchema,
  latitudeSchema,
])
  .required()
  .test(
    'extent',
    '${path} must be [west, south, east, north] with west < east, south < north and sides of at ' +
      `most ${MAX_AREA_SIDE_KM} km`,
    (bounds) =>
      Array.isArray(bounds) &&
      bounds.every(Number.isFinite) &&
      isOrdered(bounds) &&
      isAreaWithinLimits({ bounds, detailLevel: DETAIL_LEVELS[0] }),
  );
