import { createMemoryStorage } from '../../../test/support/createMemoryStorage.js';
import { callFunction } from '../../services/callFunction.js';
import { restoreStore } from '../../store/restoreStore.js';
import { forecastApi } from './forecastApi.js';

jest.mock('../../services/callFunction.js');

const HOUR_MS = 3_600_000;

/** Starts the app's store at `now` on `storage`, and requests one forecast. */
async function loadForecast(storage, now) {
  const store = await restoreStore({ storage, clock: { now: () => now }, errorReporter: {} });
  const request = store.dispatch(forecastApi.endpoints.getForecast.initiate({ lat: 45, lon: 6 }));
  await request;
  await new Promise(setImmediate);
  store.dispatch(forecastApi.util.resetApiState());
}

test.each([
  ['reuses a stored forecast just under 3 hours after the upstream fetch', 3 * HOUR_MS - 1, 1],
  ['requests the forecast again 3 hours after the upstream fetch', 3 * HOUR_MS, 2],
])('%s', async (_, now, expectedCallCount) => {
  const storage = createMemoryStorage();
  callFunction.mockReset().mockResolvedValue({ days: [], fetchedAt: 0, utcOffsetSeconds: 0 });
  await loadForecast(storage, 2 * HOUR_MS);

  await loadForecast(storage, now);

  expect(callFunction).toHaveBeenCalledTimes(expectedCallCount);
});
