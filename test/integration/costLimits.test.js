// What a signed-out caller can make the expensive functions do.
import { createAreaService } from '../../functions/offline/createAreaService.js';
import { getCaller } from '../../functions/weather/caller.js';
import { createClimateService } from '../../functions/weather/climateService.js';
import { createForecastService } from '../../functions/weather/forecastService.js';
import { createOpenMeteoClient } from '../../functions/weather/openMeteoClient.js';
import { createUpstreamBudget } from '../../functions/weather/upstreamBudget.js';
import { openIsolatedDatabase } from '../support/openIsolatedDatabase.js';
import { seedCatalogue } from '../support/seedCatalogue.js';

const CARRIER_ADDRESS = '192.0.2.1';
const NOW = Date.now();

let database;

beforeEach(() => {
  database = openIsolatedDatabase();
});

afterEach(() => database.terminate());

/** Returns the caller of a request whose header the client set, and Google's front end extended. */
function identifyCaller({ peerAddress, claimedAddress = '198.51.100.1', uid }) {
  const headers = { 'x-forwarded-for': `${claimedAddress}, ${peerAddress}` };
  return getCaller({ auth: uid && { uid }, rawRequest: { headers } });
}

function setUpWeather(dailyLimit) {
  const now = () => NOW;
  const fetchUpstream = jest.fn(fetch);
  const client = createOpenMeteoClient({
    baseUrl: process.env.FORECAST_API_URL,
    fetch: fetchUpstream,
  });
  const budget = createUpstreamBudget({ database, now, dailyLimit });
  const dependencies = { database, now, client, budget };
  return {
    ...budget,
    ...createForecastService(dependencies),
    ...createClimateService(dependencies),
    fetchUpstream,
  };
}

/** Sends `requestCount` requests, each for a new position and with a new claimed address. */
async function sendDistinctRequests(sendRequest, requestCount) {
  for (let index = 0; index < requestCount; index += 1) {
    const claimedAddress = `198.51.100.${index}`;
    const caller = identifyCaller({ peerAddress: CARRIER_ADDRESS, claimedAddress });
    await Promise.allSettled([sendRequest({ lat: -30 - index, lon: -120 }, caller)]);
  }
}

describe('the weather functions', () => {
  test('give one caller 40% of the budget, whatever addresses it claims', async () => {
    const { getForecast, fetchUpstream } = setUpWeather(10);

    await sendDistinctRequests(getForecast, 12);

    expect(fetchUpstream).toHaveBeenCalledTimes(4);
  });

  test('serve another address after one caller has used its share', async () => {
    const { getForecast } = setUpWeather(10);
    await sendDistinctRequests(getForecast, 12);
    const caller = identifyCaller({ peerAddress: '192.0.2.2', claimedAddress: CARRIER_ADDRESS });

    const { days } = await getForecast({ lat: -20, lon: -120 }, caller);

    expect(days).toHaveLength(16);
  });

  test('charge a climate request as 79 calls', async () => {
    const { getNormals, fetchUpstream } = setUpWeather(400);

    await sendDistinctRequests(getNormals, 5);

    expect(fetchUpstream).toHaveBeenCalledTimes(2);
  });

  test('serve 50 users behind one address 100 uncached forecasts each', async () => {
    const { reserveCalls } = setUpWeather(10_000);

    for (let index = 0; index < 50; index += 1) {
      const uid = index % 2 === 0 ? `user-${index}` : undefined;
      const caller = identifyCaller({ peerAddress: CARRIER_ADDRESS, uid });
      await expect(reserveCalls(caller, 100)).resolves.toBeUndefined();
    }
  });
});

describe('an offline area', () => {
  const LARGE_AREA = { bounds: [2, 46, 3.7, 47.1], detailLevel: 'standard' };

  function setUpAreaService() {
    const renderTile = jest.fn(async () => new Uint8Array(1));
    const readCell = jest.fn(async () => null);
    const tileRenderer = { renderTile, countRegionalFeatures: async () => 0 };
    const service = createAreaService({ database, cellStore: { readCell }, tileRenderer });
    return { ...service, renderTile, readCell };
  }

  test('is estimated from 80 tiles and 24 graph cells', async () => {
    const { createManifest, renderTile, readCell } = setUpAreaService();

    const { tileCount } = await createManifest(LARGE_AREA, 'version-1');

    expect(tileCount).toBeGreaterThan(5000);
    expect(renderTile).toHaveBeenCalledTimes(80);
    expect(readCell).toHaveBeenCalledTimes(24);
  });

  test('gives at most 800 places in a pack, whatever id range is requested', async () => {
    const places = Array.from({ length: 810 }, (_, index) => ({
      name: `Viewpoint ${index}`,
      category: 'viewpoint',
      lat: 46.1 + 0.03 * Math.floor(index / 30),
      lon: 2.1 + 0.05 * (index % 30),
    }));
    await seedCatalogue({ places }, database);
    const request = { bounds: LARGE_AREA.bounds, startId: '-', endId: '~' };

    const files = await setUpAreaService().readCatalogueFiles(request);

    expect(files.filter(({ name }) => name.startsWith('places/'))).toHaveLength(800);
  });
});
