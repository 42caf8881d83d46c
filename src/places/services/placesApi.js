import { createPlaceReader } from '../../offline/saved/savedDocuments.js';
import { readDocument } from '../../services/readFirestore.js';
import { api } from '../../store/api.js';

export const placesApi = api.enhanceEndpoints({ addTagTypes: ['Place'] }).injectEndpoints({
  endpoints: (build) => ({
    getPlace: build.query({
      query: (placeId) => ({
        send: (services) => readDocument(services, `places/${placeId}`),
        readOffline: createPlaceReader(placeId),
        copyKey: `places/${placeId}`,
      }),
      providesTags: ['Place'],
    }),
  }),
});

export const { useGetPlaceQuery } = placesApi;
