import { CATEGORIES } from '@embellie/domain/categories';
import { coordinateSchema } from '@embellie/domain/schemas';
import { MAX_QUERY_LENGTH, MAX_SEARCH_RADIUS_KM } from '@embellie/domain/search/limits';
import { array, number, object, string } from 'yup';

export const querySchema = string().max(MAX_QUERY_LENGTH);

// One test for the whole array: `array().of()` would validate a million items before its length.
const categoriesSchema = array()
  .max(CATEGORIES.length)
  .test(
    'categories',
    `\${path} must contain only the following values: ${CATEGORIES.join(', ')}`,
    (categories = []) => categories.every((category) => CATEGORIES.includes(category)),
  );

export const areaRequestSchema = object({
  center: coordinateSchema.required(),
  radiusKm: number().required().positive().max(MAX_SEARCH_RADIUS_KM),
  categories: categoriesSchema,
});
