import { json } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import { toForecastKey } from '@embellie/domain/weather';
import { buildResponseBody, ParameterError, readCoordinate } from './openMeteoProtocol.js';

const createErrorResult = (status, reason) => ({ status, body: { error: true, reason } });

/**
 * Returns an HTTP listener that speaks Open-Meteo's `/v1/forecast` and `/v1/archive`.
 * `/control?latitude&longitude` sets (PUT) a coordinate's override and reads (GET) its request
 * counts. Both are kept per coordinate, so parallel tests do not affect each other.
 */
export function createWeatherHandler({ now = Date.now } = {}) {
  const states = new Map();

  function getState(query) {
    const key = toForecastKey(readCoordinate(query));
    if (!states.has(key)) states.set(key, { override: {}, counts: { forecast: 0, archive: 0 } });
    return states.get(key);
  }

  async function serveWeather(endpoint, query) {
    const { override, counts } = getState(query);
    counts[endpoint] += 1;
    if (override.delayMs) await delay(override.delayMs, undefined, { ref: false });
    if (override.status) return createErrorResult(override.status, 'Simulated failure.');
    return { body: buildResponseBody({ endpoint, query, now: now(), override }) };
  }

  async function routeRequest(request) {
    const { pathname, searchParams: query } = new URL(request.url, 'http://localhost');
    switch (`${request.method} ${pathname}`) {
      case 'GET /v1/forecast':
        return serveWeather('forecast', query);
      case 'GET /v1/archive':
        return serveWeather('archive', query);
      case 'GET /control':
        return { body: getState(query).counts };
      case 'PUT /control':
        getState(query).override = await json(request);
        return { body: {} };
      default:
        return createErrorResult(404, 'Not Found');
    }
  }

  return async (request, response) => {
    const { status = 200, body } = await routeRequest(request).catch((error) =>
      createErrorResult(error instanceof ParameterError ? 400 : 500, error.message),
    );
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  };
}
