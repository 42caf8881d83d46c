import { languageSchema } from '@embellie/domain/schemas';
import { MAX_PAGE_SIZE, SORT_ORDERS } from '@embellie/domain/search/limits';
import { CURSOR_PATTERN } from '@embellie/domain/search/paging';
import { boolean, number, string } from 'yup';
import { getDatabase } from '../shared/firestore.js';
import { getCaller, getForecastService } from '../weather/services.js';
import { findPlaces } from './findPlaces.js';
import { areaRequestSchema, querySchema } from './schemas.js';

const MAX_CURSOR_LENGTH = 250;

export const requestSchema = areaRequestSchema.shape({
  sortBy: string().required().oneOf(SORT_ORDERS),
  query: querySchema,
  favourableWeatherOnly: boolean(),
  littleKnownOnly: boolean(),
  language: languageSchema,
  limit: number().integer().min(1).max(MAX_PAGE_SIZE),
  cursor: string()
    .max(MAX_CURSOR_LENGTH)
    .matches(CURSOR_PATTERN, '${path} must be the nextCursor of an earlier response'),
});

export function handleRequest(parameters, request) {
  const filterByWeather = (places, limit) =>
    getForecastService().filterByFavourableWeather(places, { limit, caller: getCaller(request) });
  return findPlaces({ database: getDatabase(), filterByWeather }, parameters);
}
