import { createOpenMeteoClient } from './openMeteoClient.js';

const ANNECY = { lat: 45.89921, lon: 6.12938 };
const FORECAST_BODY = {
  utc_offset_seconds: 7200,
  daily: {
    time: ['2027-06-19', '2027-06-20', '2027-06-21'],
    temperature_2m_min: [11, null, 13],
    temperature_2m_max: [24.5, null, 26],
    wind_speed_10m_max: [9, null, 12],
    precipitation_sum: [0, null, 3.2],
    uv_index_max: [7.1, null, null],
    weather_code: [0, null, 61],
  },
};

function createClient(fetch, options) {
  return createOpenMeteoClient({ baseUrl: 'https://weather.example', fetch, ...options });
}

function fetchForecastFrom(dailyColumns) {
  const body = { ...FORECAST_BODY, daily: { ...FORECAST_BODY.daily, ...dailyColumns } };
  return createClient(async () => Response.json(body)).fetchForecast(ANNECY);
}

async function captureForecastUrl(options) {
  const fetch = jest.fn(async () => Response.json(FORECAST_BODY));
  await createClient(fetch, options).fetchForecast(ANNECY);
  return new URL(fetch.mock.calls[0][0]);
}

describe('the forecast request', () => {
  it('asks for 16 local days at the exact coordinates', async () => {
    expect(Object.fromEntries((await captureForecastUrl()).searchParams)).toEqual({
      latitude: '45.89921',
      longitude: '6.12938',
      daily:
        'temperature_2m_min,temperature_2m_max,wind_speed_10m_max,precipitation_sum,uv_index_max,weather_code',
      timezone: 'auto',
      forecast_days: '16',
    });
  });

  it.each(['', '/', '/v1', '/v1/forecast'])('accepts a base URL ending in "%s"', async (path) => {
    const url = await captureForecastUrl({ baseUrl: `https://weather.example${path}` });

    expect(url.pathname).toBe('/v1/forecast');
  });

  it('sends the API key when there is one', async () => {
    expect((await captureForecastUrl({ apiKey: 'key' })).searchParams.get('apikey')).toBe('key');
  });
});

describe('the forecast response', () => {
  it('becomes WeatherDays', async () => {
    expect((await fetchForecastFrom({})).days[0]).toEqual({
      date: '2027-06-19',
      tMin: 11,
      tMax: 24.5,
      windKmh: 9,
      precipMm: 0,
      uvMax: 7.1,
      code: 0,
    });
  });

  it('keeps an unknown day between two known days in its position', async () => {
    const { days } = await fetchForecastFrom({});

    expect(days.map(({ tMax }) => tMax)).toEqual([24.5, null, 26]);
  });

  it('drops the unknown days at the end', async () => {
    const { days } = await fetchForecastFrom({ temperature_2m_max: [24.5, null, null] });

    expect(days.map(({ date }) => date)).toEqual(['2027-06-19']);
  });

  it('reads a missing variable as null', async () => {
    expect((await fetchForecastFrom({ uv_index_max: undefined })).days[0].uvMax).toBeNull();
  });

  it('is rejected when its dates are Unix times', async () => {
    await expect(fetchForecastFrom({ time: [1813363200] })).rejects.toThrow('daily.time');
  });
});

describe('a failed request', () => {
  it("passes on the server's reason", async () => {
    const body = { error: true, reason: 'Hourly limit exceeded.' };
    const client = createClient(async () => Response.json(body, { status: 429 }));

    await expect(client.fetchForecast(ANNECY)).rejects.toMatchObject({
      code: 'resource-exhausted',
      message: 'The weather server returned HTTP 429: Hourly limit exceeded.',
    });
  });

  it.each([200, 502])('is unavailable when HTTP %i carries an HTML page', async (status) => {
    const client = createClient(async () => new Response('<html>', { status }));

    await expect(client.fetchForecast(ANNECY)).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('does not reveal the API key', async () => {
    const fetch = (url) => Promise.reject(new TypeError(`Failed to parse ${url}`));

    await expect(
      createClient(fetch, { apiKey: 'key' }).fetchForecast(ANNECY),
    ).rejects.toMatchObject({
      message: 'The forecast request failed: TypeError.',
    });
  });

  it('is abandoned at the timeout', async () => {
    const fetch = (url, { signal }) =>
      new Promise((resolve, reject) => signal.addEventListener('abort', reject));

    await expect(createClient(fetch).fetchForecast(ANNECY, 1)).rejects.toMatchObject({
      code: 'unavailable',
      message: 'The forecast request failed: no response within 1 ms.',
    });
  });
});
