import { getPhotoUrl } from '@embellie/domain/community/photos';
import { decodePack } from '@embellie/domain/offline/pack';
import { readTrailDangers } from '../../community/services/readTrailDangers.js';
import { toRequestError } from '../../services/requestErrors.js';
import { forecastApi } from '../../weather/services/forecastApi.js';
import { DownloadError } from '../download/DownloadError.js';
import { fetchResource } from './fetchResource.js';
import { fetchManifest } from './offlineApi.js';

// A pack is up to about 5 MB.
const TRANSFER_TIMEOUT_MS = 120_000;
const HTTP_STATUS = { ok: 200, notFound: 404, conflict: 409 };
const FORECAST_OPTIONS = { subscribe: false, forceRefetch: true };

function throwRequestFailure(cause) {
  const failure = toRequestError(cause).isConnectionError ? 'connection' : 'server';
  throw new DownloadError(failure, cause.message, { cause });
}

function getResponseBytes({ status, bytes }) {
  if (status === HTTP_STATUS.ok) return bytes;
  const failure = status === HTTP_STATUS.conflict ? 'datasetChanged' : 'server';
  throw new DownloadError(failure, `The server answered with HTTP status ${status}`);
}

function decodePackResponse(response) {
  const bytes = getResponseBytes(response);
  try {
    return decodePack(bytes);
  } catch (cause) {
    throw new DownloadError('corrupt', cause.message, { cause });
  }
}

/** A thunk that returns the requests of one download. Each rejects with a DownloadError. */
export const createAreaClient =
  (signal) =>
  (dispatch, getState, { services }) => {
    const { functionsUrl } = services;

    function fetchUrl(url) {
      return fetchResource(url, { timeoutMs: TRANSFER_TIMEOUT_MS, signal }).catch((cause) => {
        throw new DownloadError('connection', cause.message, { cause });
      });
    }

    return {
      fetchManifest: (area) => fetchManifest(services, area).catch(throwRequestFailure),

      fetchPack: async (path) => decodePackResponse(await fetchUrl(`${functionsUrl}/${path}`)),

      /** Resolves to null for a photo that has been removed. */
      async fetchPhoto(photoId) {
        const response = await fetchUrl(getPhotoUrl(functionsUrl, photoId));
        return response.status === HTTP_STATUS.notFound ? null : getResponseBytes(response);
      },

      /** Resolves to null on failure: an outage of the weather service must not block a map. */
      async fetchForecast(coordinate) {
        const request = forecastApi.endpoints.getForecast.initiate(coordinate, FORECAST_OPTIONS);
        return (await dispatch(request)).data ?? null;
      },

      async fetchDangers(trailIds) {
        const reports = await readTrailDangers(services, trailIds).catch(throwRequestFailure);
        return { trailIds, reports, readAt: services.clock.now() };
      },
    };
  };
