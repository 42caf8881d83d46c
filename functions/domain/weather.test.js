import {
  dropPastDays,
  findBestDay,
  getWeatherCondition,
  hasFavourableWeather,
  isFavourableDay,
  isForecastAvailable,
  isForecastFresh,
  isHeavyRainExpected,
  isHighUvExpected,
  isRainExpected,
  snapToForecastArea,
  toForecastKey,
} from './weather.js';

const FINE_DAY = { date: '2027-06-19', tMin: 12, tMax: 22, windKmh: 9, precipMm: 0, code: 0 };
const RAINY_DAY = { ...FINE_DAY, precipMm: 9, code: 63 };

describe('isFavourableDay', () => {
  it.each([
    [{ precipMm: 1.9 }, true],
    [{ precipMm: 2 }, false],
    [{ precipMm: null }, false],
    [{ tMax: 11.9 }, false],
    [{ tMax: 12 }, true],
    [{ tMax: 30 }, true],
    [{ tMax: 30.1 }, false],
    [{ tMax: null }, false],
  ])('for %j returns %s', (values, expected) => {
    expect(isFavourableDay({ ...FINE_DAY, ...values })).toBe(expected);
  });
});

describe('hasFavourableWeather', () => {
  it('accepts a fine third day', () => {
    expect(hasFavourableWeather([RAINY_DAY, RAINY_DAY, FINE_DAY])).toBe(true);
  });

  it('ignores a fine fourth day', () => {
    expect(hasFavourableWeather([RAINY_DAY, RAINY_DAY, RAINY_DAY, FINE_DAY])).toBe(false);
  });

  it('is false without a forecast', () => {
    expect(hasFavourableWeather([])).toBe(false);
  });
});

describe('thresholds', () => {
  it('expects rain from 2 mm', () => {
    const results = [1.9, 2, null].map((precipMm) => isRainExpected({ precipMm }));

    expect(results).toEqual([false, true, false]);
  });

  it('expects heavy rain only above 5 mm', () => {
    const results = [5, 5.1, null].map((precipMm) => isHeavyRainExpected({ precipMm }));

    expect(results).toEqual([false, true, false]);
  });

  it('expects high UV from index 6', () => {
    const results = [5.9, 6, null].map((uvMax) => isHighUvExpected({ uvMax }));

    expect(results).toEqual([false, true, false]);
  });

  it('tells 0 °C from an unknown temperature and from a missing day', () => {
    const results = [{ tMax: 0 }, { tMax: null }, undefined].map(isForecastAvailable);

    expect(results).toEqual([true, false, false]);
  });
});

describe('getWeatherCondition', () => {
  it.each([
    [0, 'clear'],
    [3, 'cloudy'],
    [48, 'fog'],
    [66, 'rain'],
    [86, 'snow'],
    [99, 'thunderstorm'],
    [42, null],
    [null, null],
  ])('maps code %s to %s', (code, expected) => {
    expect(getWeatherCondition(code)).toBe(expected);
  });
});

describe('findBestDay', () => {
  const mildDay = { ...FINE_DAY, date: '2027-06-20', tMax: 18 };
  const hotDay = { ...FINE_DAY, date: '2027-06-21', tMax: 31 };

  it('picks the hot day for a beach', () => {
    expect(findBestDay('beach', [mildDay, hotDay])).toBe(hotDay);
  });

  it('picks the mild day for a trail', () => {
    expect(findBestDay('trail', [hotDay, mildDay])).toBe(mildDay);
  });

  it('avoids rain', () => {
    expect(findBestDay('viewpoint', [RAINY_DAY, mildDay])).toBe(mildDay);
  });

  it('avoids strong wind', () => {
    expect(findBestDay('trail', [{ ...FINE_DAY, windKmh: 70 }, mildDay])).toBe(mildDay);
  });

  it('picks the earlier of two equal days', () => {
    expect(findBestDay('trail', [mildDay, FINE_DAY])).toBe(FINE_DAY);
  });

  it('picks the drier day when every day is too cold', () => {
    const days = [RAINY_DAY, mildDay].map((day) => ({ ...day, tMax: 4 }));

    expect(findBestDay('beach', days).date).toBe('2027-06-20');
  });

  it('returns null when no day is known', () => {
    expect(findBestDay('lake', [{ ...FINE_DAY, precipMm: null }, undefined])).toBeNull();
  });
});

describe('isForecastFresh', () => {
  it('ends three hours after the fetch', () => {
    const results = [10_799_999, 10_800_000].map((now) => isForecastFresh({ fetchedAt: 0 }, now));

    expect(results).toEqual([true, false]);
  });
});

describe('dropPastDays', () => {
  const days = [{ date: '2027-07-13' }, { date: '2027-07-14' }];
  const now = Date.parse('2027-07-13T22:30:00Z');

  it("drops yesterday after midnight in the place's zone", () => {
    expect(dropPastDays({ days, utcOffsetSeconds: 7200 }, now).days).toEqual([days[1]]);
  });

  it("keeps today before midnight in the place's zone", () => {
    expect(dropPastDays({ days, utcOffsetSeconds: 3600 }, now).days).toEqual(days);
  });
});

describe('forecast coordinates', () => {
  it('gives one key to coordinates that differ by rounding', () => {
    expect(toForecastKey({ lat: 45.1 + 0.2, lon: -0.000001 })).toBe('45.3,0');
  });

  it('snaps a coordinate to the centre of its area', () => {
    expect(snapToForecastArea({ lat: 45.8992, lon: -2.76 })).toEqual({ lat: 45.9, lon: -2.8 });
  });
});
