import { createApi } from '@reduxjs/toolkit/query/react';
import { executeRequest } from './executeRequest.js';

/** Each feature adds its endpoints with `api.injectEndpoints` in its `services/` directory. */
export const api = createApi({
  baseQuery: executeRequest,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
