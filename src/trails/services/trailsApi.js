import { createTrailReader } from '../../offline/saved/savedDocuments.js';
import { readDocument } from '../../services/readFirestore.js';
import { api } from '../../store/api.js';

export const trailsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTrail: build.query({
      query: (placeId) => ({
        send: (services) => readDocument(services, `trails/${placeId}`),
        readOffline: createTrailReader(placeId),
        copyKey: `trails/${placeId}`,
      }),
    }),
  }),
});

export const { useGetTrailQuery } = trailsApi;
