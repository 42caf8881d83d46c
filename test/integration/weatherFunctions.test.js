import { randomInt, randomUUID } from 'node:crypto';
import { callFunction, getDatabase } from '../support/backend.js';
import { countWeatherRequests, setWeather } from '../support/weather.js';

/** Returns the centre of a climate cell in the South Pacific, which no other test file uses. */
function createCoordinate() {
  return { lat: randomInt(-500, -300) / 10, lon: randomInt(-1700, -900) / 10 };
}

async function seedPlace(fields) {
  const placeId = randomUUID();
  await getDatabase()
    .doc(`places/${placeId}`)
    .set({ category: 'trail', status: 'published', ...fields });
  return placeId;
}

describe('getForecast', () => {
  it('returns 16 days to a signed-out caller', async () => {
    const coordinate = createCoordinate();
    const today = { tMin: 9, tMax: 21.5, windKmh: 14, precipMm: 0.4, uvMax: 6.2, code: 2 };
    await setWeather(coordinate, { days: [today] });

    const { days } = await callFunction('getForecast', coordinate);

    expect(days).toHaveLength(16);
    expect(days[0]).toEqual({ date: expect.stringMatching(/^\d{4}-\d\d-\d\d$/), ...today });
  });

  it('answers a second request from the cache', async () => {
    const coordinate = createCoordinate();
    const first = await callFunction('getForecast', coordinate);

    const second = await callFunction('getForecast', coordinate);

    expect(second.fetchedAt).toBe(first.fetchedAt);
    expect((await countWeatherRequests(coordinate)).forecast).toBe(1);
  });

  it.each([
    [429, 'resource-exhausted'],
    [500, 'unavailable'],
  ])('reports HTTP %i from the weather server as %s', async (status, code) => {
    const coordinate = createCoordinate();
    await setWeather(coordinate, { status });

    await expect(callFunction('getForecast', coordinate)).rejects.toMatchObject({ code });
  });

  it('returns no days when every value is null', async () => {
    const coordinate = createCoordinate();
    await setWeather(coordinate, { isNull: true });

    expect((await callFunction('getForecast', coordinate)).days).toEqual([]);
  });

  it('names an out-of-range latitude and its value', async () => {
    await expect(callFunction('getForecast', { lat: 999, lon: 2 })).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringMatching(/lat .* received 999/),
    });
  });
});

describe('getClimate', () => {
  it('returns twelve scored months for a place', async () => {
    const coordinate = createCoordinate();
    await setWeather(coordinate, { everyDay: { tMean: 15, tMax: 20, precipMm: 0 } });
    const placeId = await seedPlace(coordinate);

    const { months } = await callFunction('getClimate', { placeId });

    expect(months).toHaveLength(12);
    expect(months[6]).toEqual({
      placeId,
      month: 7,
      avgT: 15,
      avgTMax: 20,
      rainDays: 0,
      score: 100,
    });
  });

  it('makes no upstream request for a second place in the same grid cell', async () => {
    const cell = createCoordinate();
    const firstId = await seedPlace({ lat: cell.lat + 0.02, lon: cell.lon });
    const secondId = await seedPlace({ lat: cell.lat - 0.03, lon: cell.lon + 0.04 });

    await callFunction('getClimate', { placeId: firstId });
    await callFunction('getClimate', { placeId: secondId });

    expect((await countWeatherRequests(cell)).archive).toBe(1);
  });

  it("accepts a trip destination's coordinates", async () => {
    expect((await callFunction('getClimate', createCoordinate())).months).toHaveLength(12);
  });

  it('does not reveal a pending place', async () => {
    const placeId = await seedPlace({ ...createCoordinate(), status: 'pending' });

    await expect(callFunction('getClimate', { placeId })).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  it('names placeId when the request is empty', async () => {
    await expect(callFunction('getClimate', {})).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining('placeId'),
    });
  });

  it('reports an archive of null values as unavailable', async () => {
    const cell = createCoordinate();
    await setWeather(cell, { isNull: true });

    await expect(callFunction('getClimate', cell)).rejects.toMatchObject({ code: 'unavailable' });
  });
});
