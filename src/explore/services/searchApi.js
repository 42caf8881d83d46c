import {
  createPlaceSearchReader,
  createTownSearchReader,
} from '../../offline/saved/savedSearch.js';
import { callFunction } from '../../services/callFunction.js';
import { api } from '../../store/api.js';

const PAGE_SIZE = 50;
// About 1 km, so that a stored page still matches after a short walk.
const COPY_KEY_DECIMAL_COUNT = 2;

function buildCopyKey({ center, ...parameters }) {
  const area = [center.lat, center.lon].map((degrees) => degrees.toFixed(COPY_KEY_DECIMAL_COUNT));
  return `search/${area}/${JSON.stringify(parameters)}`;
}

/** Only the first page of a search without text is stored for offline use. */
function createPlaceSearchRequest({ queryArg, pageParam: cursor }) {
  const parameters = { limit: PAGE_SIZE, ...queryArg, ...(cursor && { cursor }) };
  return {
    send: (services) => callFunction(services, 'searchPlaces', parameters),
    readOffline: createPlaceSearchReader(parameters),
    copyKey: cursor || parameters.query ? undefined : buildCopyKey(parameters),
  };
}

function createTownSearchRequest(parameters) {
  return {
    send: (services) => callFunction(services, 'searchTowns', parameters),
    readOffline: createTownSearchReader(parameters),
  };
}

export const searchApi = api.enhanceEndpoints({ addTagTypes: ['Place'] }).injectEndpoints({
  endpoints: (build) => ({
    searchPlaces: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      query: createPlaceSearchRequest,
      providesTags: ['Place'],
    }),
    searchTowns: build.query({ query: createTownSearchRequest }),
  }),
});

export const { useSearchPlacesInfiniteQuery, useSearchTownsQuery } = searchApi;
