import { callFunction } from '../../services/callFunction.js';
import { api } from '../../store/api.js';

// The function renders sample tiles for its estimate.
const MANIFEST_TIMEOUT_MS = 45_000;

export function fetchManifest(services, { bounds, detailLevel }) {
  return callFunction(services, 'getAreaManifest', { bounds, detailLevel }, MANIFEST_TIMEOUT_MS);
}

export const offlineApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAreaManifest: build.query({
      query: (area) => ({
        send: (services) => fetchManifest(services, area),
        timeoutMs: MANIFEST_TIMEOUT_MS,
      }),
    }),
    /** Takes the offline files' size, so that the device is read again when it changes. */
    getFreeBytes: build.query({
      queryFn: async (usedBytes, { extra }) => ({
        data: await extra.services.files.getFreeBytes(),
      }),
      keepUnusedDataFor: 0,
    }),
    /** Takes `{ path, version? }`, and looks again when `version` changes. */
    resolveFileUri: build.query({
      queryFn: async ({ path }, { extra }) => ({
        data: await extra.services.files.resolveUri(path),
      }),
    }),
  }),
});

export const { useGetAreaManifestQuery, useGetFreeBytesQuery, useResolveFileUriQuery } = offlineApi;
