import { CATEGORIES } from '@embellie/domain/categories';
import { coordinateSchema } from '@embellie/domain/schemas';
import { MAX_QUERY_LENGTH, MAX_SEARCH_RADIUS_KM } from '@embellie/domain/search/limits';
import { array, number, object, string } from 'yup';

export const querySchema = string().max(MAX_QUERY_LENGTH);

export const areaRequestSchema = object({
  center: coordinateSchema.required(),
  radiusKm: number().required().positive().max(MAX_SEARCH_RADIUS_KM),
  categories: array(string().required().oneOf(CATEGORIES)).max(CATEGORIES.length),
});
