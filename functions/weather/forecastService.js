import {
  dropPastDays,
  hasFavourableWeather,
  isForecastFresh,
  toForecastKey,
} from '@embellie/domain/weather';
import { batchReservations } from './batchReservations.js';
import { FORECAST_CALL_COST, FORECAST_TIMEOUT_MS } from './openMeteoClient.js';
import { createSharedCache } from './sharedCache.js';

const RETENTION_MS = 24 * 60 * 60 * 1000;

// Limits of one search request under the good-weather filter.
const MAX_FETCH_COUNT = 40;
const MAX_CHECKED_COUNT = 300;
const MAX_FILTER_DURATION_MS = 8000;
const BATCH_SIZE = 10;

export function createForecastService({ database, client, budget, now }) {
  const cache = createSharedCache({
    collection: database.collection('forecasts'),
    now,
    isFresh: (forecast) => isForecastFresh(forecast, now()),
    retentionMs: RETENTION_MS,
    fetchTimeoutMs: FORECAST_TIMEOUT_MS,
  });

  /** Returns the forecast from today on. An upstream request first awaits `reserveCalls(cost)`. */
  async function loadForecast(coordinate, reserveCalls) {
    const forecast = await cache.getValue(toForecastKey(coordinate), async () => {
      await reserveCalls(FORECAST_CALL_COST);
      return { ...(await client.fetchForecast(coordinate)), fetchedAt: now() };
    });
    return dropPastDays(forecast, now());
  }

  function getForecast(coordinate, caller) {
    return loadForecast(coordinate, (cost) => budget.reserveCalls(caller, cost));
  }

  /** Yields `{ place, forecast, error }` in order, until a limit of the request is reached. */
  async function* loadForecasts(places, caller) {
    const deadline = now() + MAX_FILTER_DURATION_MS;
    const queue = places.slice(0, MAX_CHECKED_COUNT);
    let remainingFetchCount = MAX_FETCH_COUNT;
    const reserveInBatch = batchReservations((cost) => budget.reserveCalls(caller, cost));
    const reserveCalls = (cost) => {
      remainingFetchCount -= 1;
      return reserveInBatch(cost);
    };
    while (queue.length > 0 && remainingFetchCount > 0 && now() < deadline) {
      const batch = queue.splice(0, Math.min(BATCH_SIZE, remainingFetchCount));
      const results = await Promise.allSettled(
        batch.map((place) => loadForecast(place, reserveCalls)),
      );
      yield* results.map(({ value, reason }, index) => ({
        place: batch[index],
        forecast: value,
        error: reason,
      }));
    }
  }

  /**
   * Checks `sortedPlaces` in order and returns `{ places, checkedCount }`: up to `limit` places
   * with favourable weather, and the index at which the next page resumes. A failed forecast ends
   * the page, or throws if it is the first, so a failure never reads as bad weather.
   */
  async function filterByFavourableWeather(sortedPlaces, { limit, caller }) {
    const places = [];
    let checkedCount = 0;
    for await (const { place, forecast, error } of loadForecasts(sortedPlaces, caller)) {
      if (error && checkedCount === 0) throw error;
      if (error) break;
      checkedCount += 1;
      if (hasFavourableWeather(forecast.days)) places.push(place);
      if (places.length === limit) break;
    }
    return { places, checkedCount };
  }

  return { getForecast, filterByFavourableWeather };
}
