import { api } from '../../store/api.js';

async function readUserPosition(location) {
  const { status, canAskAgain } = await location.getPermission();
  if (status !== 'granted') return { status, canAskAgain };

  // A rejection means that location services are off or that no fix arrived.
  return location.getPosition().then(
    ({ lat, lon }) => ({ status: 'ready', position: { lat, lon } }),
    () => ({ status: 'unavailable' }),
  );
}

export const positionApi = api.injectEndpoints({
  endpoints: (build) => ({
    getUserPosition: build.query({
      queryFn: async (_, { extra }) => ({ data: await readUserPosition(extra.services.location) }),
    }),
  }),
});

export const { useGetUserPositionQuery } = positionApi;
