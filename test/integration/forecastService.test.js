import { randomUUID } from 'node:crypto';
import { createForecastService } from '../../functions/weather/forecastService.js';
import { getDatabase } from '../support/backend.js';

const HOUR_MS = 60 * 60 * 1000;
const ANNECY = { lat: 45.9, lon: 6.1 };
const CALLER = { address: '192.0.2.1' };
const DATES = ['2027-06-19', '2027-06-20', '2027-06-21', '2027-06-22'];

/** Returns a fake upstream, a clock, and a factory of instances that share one private cache. */
function setUpServer() {
  const root = getDatabase().collection('tests').doc(randomUUID());
  const clock = { time: Date.parse('2027-06-19T10:00:00Z') };
  const fetchForecast = jest.fn(async ({ isRainy, isFailing }) => {
    if (isFailing) throw new Error('upstream failure');
    const days = DATES.map((date) => ({ date, tMax: 20, precipMm: isRainy ? 9 : 0 }));
    return { days, utcOffsetSeconds: 7200 };
  });
  const reserveCalls = jest.fn();
  const createInstance = () =>
    createForecastService({
      database: root,
      client: { fetchForecast },
      budget: { reserveCalls },
      now: () => clock.time,
    });
  return { clock, fetchForecast, reserveCalls, createInstance, service: createInstance() };
}

function createPlaces(placeCount, getFields) {
  return Array.from({ length: placeCount }, (_, id) => ({
    id,
    lat: id / 10,
    lon: 6,
    ...getFields(id),
  }));
}

describe('getForecast', () => {
  it('shares a stored forecast between instances', async () => {
    const { service, createInstance, fetchForecast } = setUpServer();

    await service.getForecast(ANNECY, CALLER);
    await createInstance().getForecast(ANNECY, CALLER);

    expect(fetchForecast).toHaveBeenCalledTimes(1);
  });

  it('makes one upstream request for concurrent calls to several instances', async () => {
    const { service, createInstance, fetchForecast } = setUpServer();
    const instances = [service, service, createInstance(), createInstance()];

    await Promise.all(instances.map((instance) => instance.getForecast(ANNECY, CALLER)));

    expect(fetchForecast).toHaveBeenCalledTimes(1);
  });

  it('fetches again three hours after the upstream fetch', async () => {
    const { service, clock } = setUpServer();
    await service.getForecast(ANNECY, CALLER);
    clock.time += 2 * HOUR_MS;
    await service.getForecast(ANNECY, CALLER);
    clock.time += HOUR_MS;

    const { fetchedAt } = await service.getForecast(ANNECY, CALLER);

    expect(fetchedAt).toBe(Date.parse('2027-06-19T13:00:00Z'));
  });

  it("starts with today when the cache predates the place's midnight", async () => {
    const { service, clock } = setUpServer();
    clock.time = Date.parse('2027-06-19T21:30:00Z');
    await service.getForecast(ANNECY, CALLER);
    clock.time += HOUR_MS;

    expect((await service.getForecast(ANNECY, CALLER)).days[0].date).toBe('2027-06-20');
  });

  it('returns the stale forecast with its age when the refresh fails', async () => {
    const { service, clock } = setUpServer();
    await service.getForecast(ANNECY, CALLER);
    clock.time += 4 * HOUR_MS;

    const { fetchedAt } = await service.getForecast({ ...ANNECY, isFailing: true }, CALLER);

    expect(fetchedAt).toBe(Date.parse('2027-06-19T10:00:00Z'));
  });

  it('does not fall back to a forecast over a day old', async () => {
    const { service, clock } = setUpServer();
    await service.getForecast(ANNECY, CALLER);
    clock.time += 25 * HOUR_MS;

    await expect(service.getForecast({ ...ANNECY, isFailing: true }, CALLER)).rejects.toThrow(
      'upstream failure',
    );
  });

  it('does not cache a failure', async () => {
    const { service, fetchForecast } = setUpServer();
    fetchForecast.mockRejectedValueOnce(new Error('upstream failure'));
    await Promise.allSettled([service.getForecast(ANNECY, CALLER)]);

    expect((await service.getForecast(ANNECY, CALLER)).days).toHaveLength(4);
  });

  it('takes over the lease of an instance that stopped during its request', async () => {
    const { service, createInstance, fetchForecast, clock } = setUpServer();
    await new Promise((onRequest) => {
      fetchForecast.mockImplementationOnce(() => new Promise(() => onRequest()));
      createInstance().getForecast(ANNECY, CALLER);
    });
    clock.time += 60_000;

    expect((await service.getForecast(ANNECY, CALLER)).days).toHaveLength(4);
  });

  it('makes no upstream request once the budget is exhausted', async () => {
    const { service, reserveCalls, fetchForecast } = setUpServer();
    reserveCalls.mockRejectedValue(new Error('budget exhausted'));

    await expect(service.getForecast(ANNECY, CALLER)).rejects.toThrow('budget exhausted');
    expect(fetchForecast).not.toHaveBeenCalled();
  });
});

describe('filterByFavourableWeather', () => {
  const options = { limit: 100, caller: CALLER };

  it('returns the favourable places in order, up to the limit', async () => {
    const places = createPlaces(8, (id) => ({ isRainy: id % 2 === 0 }));

    const page = await setUpServer().service.filterByFavourableWeather(places, {
      ...options,
      limit: 2,
    });

    expect(page).toEqual({ places: [places[1], places[3]], checkedCount: 4 });
  });

  it('fetches at most 40 forecasts, not counting the cached ones', async () => {
    const { service, createInstance, fetchForecast } = setUpServer();
    const places = createPlaces(60, () => ({ isRainy: true }));
    await createInstance().filterByFavourableWeather(places.slice(0, 3), options);
    fetchForecast.mockClear();

    const { checkedCount } = await service.filterByFavourableWeather(places, options);

    expect(fetchForecast).toHaveBeenCalledTimes(40);
    expect(checkedCount).toBe(43);
  });

  it('ends the page early when the upstream server is slow', async () => {
    const { service, reserveCalls, clock } = setUpServer();
    reserveCalls.mockImplementationOnce(() => (clock.time += 9000));

    const page = await service.filterByFavourableWeather(
      createPlaces(30, () => ({})),
      options,
    );

    expect(page.checkedCount).toBe(10);
  });

  it('ends the page before a place whose forecast failed', async () => {
    const places = createPlaces(4, (id) => ({ isFailing: id === 2 }));

    const page = await setUpServer().service.filterByFavourableWeather(places, options);

    expect(page).toEqual({ places: places.slice(0, 2), checkedCount: 2 });
  });

  it('throws instead of returning an empty page when the first forecast fails', async () => {
    const places = createPlaces(2, () => ({ isFailing: true }));

    await expect(setUpServer().service.filterByFavourableWeather(places, options)).rejects.toThrow(
      'upstream failure',
    );
  });
});
