import { FORECAST_DAY_COUNT } from '@embellie/domain/weather';
import { HttpsError } from 'firebase-functions/https';
import {
  ARCHIVE_VARIABLES,
  FORECAST_VARIABLES,
  parseArchiveResponse,
  parseForecastResponse,
} from './openMeteoResponses.js';

export const FORECAST_TIMEOUT_MS = 5000;
export const ARCHIVE_TIMEOUT_MS = 20_000;

// Open-Meteo counts a request as variables / 10 x days / 14 calls, and at least one.
export const FORECAST_CALL_COST = 1;
export const ARCHIVE_CALL_COST = 79;

const MAX_REASON_LENGTH = 200;

async function createStatusError(response) {
  const body = await response.json().catch(() => ({}));
  const reason = String(body?.reason ?? response.statusText).slice(0, MAX_REASON_LENGTH);
  return new HttpsError(
    response.status === 429 ? 'resource-exhausted' : 'unavailable',
    `The weather server returned HTTP ${response.status}: ${reason}`,
  );
}

/** `baseUrl` is the server's root, with or without the `/v1/...` path of its endpoint. */
export function createOpenMeteoClient({ baseUrl, apiKey, fetch }) {
  const rootUrl = baseUrl.replace(/(\/v1(\/forecast|\/archive)?)?\/*$/, '');

  async function fetchDaily(endpoint, { lat, lon }, { variables, timeoutMs, ...parameters }) {
    const query = new URLSearchParams({
      latitude: lat,
      longitude: lon,
      daily: Object.values(variables).join(','),
      timezone: 'auto',
      ...parameters,
      ...(apiKey && { apikey: apiKey }),
    });
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const response = await fetch(`${rootUrl}/v1/${endpoint}?${query}`, { signal });
      if (!response.ok) throw await createStatusError(response);
      return await response.json();
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      // The error's own message can quote the URL, and with it the API key.
      const reason = signal.aborted ? `no response within ${timeoutMs} ms` : error.name;
      throw new HttpsError('unavailable', `The ${endpoint} request failed: ${reason}.`);
    }
  }

  async function fetchForecast(coordinate, timeoutMs = FORECAST_TIMEOUT_MS) {
    const body = await fetchDaily('forecast', coordinate, {
      variables: FORECAST_VARIABLES,
      timeoutMs,
      forecast_days: FORECAST_DAY_COUNT,
    });
    return parseForecastResponse(body);
  }

  async function fetchArchive(coordinate, { firstYear, lastYear }) {
    const body = await fetchDaily('archive', coordinate, {
      variables: ARCHIVE_VARIABLES,
      timeoutMs: ARCHIVE_TIMEOUT_MS,
      start_date: `${firstYear}-01-01`,
      end_date: `${lastYear}-12-31`,
    });
    return parseArchiveResponse(body);
  }

  return { fetchForecast, fetchArchive };
}
