import { isFavourableDay, isHeavyRainExpected } from '@embellie/domain/weather';
import {
  FORECAST_VARIABLES,
  parseForecastResponse,
} from '../../../functions/weather/openMeteoResponses.js';
import { buildResponseBody } from './openMeteoProtocol.js';

const ANNECY = { lat: 45.9, lon: 6.13 };
const CITIES = {
  Annecy: ANNECY,
  Berlin: { lat: 52.52, lon: 13.4 },
  Edinburgh: { lat: 55.95, lon: -3.19 },
  Seville: { lat: 37.39, lon: -5.99 },
};
const SEASON_DATES = ['2027-01-10', '2027-04-10', '2027-07-10', '2027-10-10'];

function requestForecast({ lat, lon }, time, daily = Object.values(FORECAST_VARIABLES)) {
  const parameters = { latitude: lat, longitude: lon, daily, timezone: 'auto', forecast_days: 16 };
  const query = new URLSearchParams(parameters);
  const body = buildResponseBody({
    endpoint: 'forecast',
    query,
    now: Date.parse(time),
    override: {},
  });
  return parseForecastResponse(body).days;
}

function computeMeanDifference(firstDays, secondDays) {
  const differences = firstDays.map(({ tMax }, index) => tMax - secondDays[index].tMax);
  return differences.reduce((sum, difference) => sum + Math.abs(difference)) / differences.length;
}

describe('the weather stand-in', () => {
  describe.each(SEASON_DATES)('from %s', (date) => {
    it.each(Object.keys(CITIES))('has a favourable day in %s', (city) => {
      expect(requestForecast(CITIES[city], date).some(isFavourableDay)).toBe(true);
    });

    it('has heavy rain in Annecy', () => {
      expect(requestForecast(ANNECY, date).some(isHeavyRainExpected)).toBe(true);
    });
  });

  it('is over 10 °C warmer in July than in January', () => {
    const [january, , july] = SEASON_DATES.map((date) => requestForecast(ANNECY, date));

    expect(computeMeanDifference(july, january)).toBeGreaterThan(10);
  });

  it('has nearly the same weather 1 km away', () => {
    const nearbyDays = requestForecast({ lat: 45.909, lon: 6.13 }, '2027-04-10');

    expect(computeMeanDifference(nearbyDays, requestForecast(ANNECY, '2027-04-10'))).toBeLessThan(
      1,
    );
  });

  it('gives a date the same weather in every forecast', () => {
    expect(requestForecast(ANNECY, '2027-04-13')[0]).toEqual(
      requestForecast(ANNECY, '2027-04-10')[3],
    );
  });

  it("starts on today's date in the place's zone", () => {
    const dates = [ANNECY, CITIES.Edinburgh].map(
      (coordinate) => requestForecast(coordinate, '2027-01-10T23:30:00Z')[0].date,
    );

    expect(dates).toEqual(['2027-01-11', '2027-01-10']);
  });

  it('rejects an unknown variable', () => {
    expect(() => requestForecast(ANNECY, '2027-01-10', 'rain')).toThrow('Invalid daily variable');
  });
});
