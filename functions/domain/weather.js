// A WeatherDay is `{ date, tMin, tMax, windKmh, precipMm, uvMax, code }`. A null value is unknown.
// A forecast is `{ days, fetchedAt, utcOffsetSeconds }`, with `fetchedAt` in epoch milliseconds.
import { millisecondsInHour } from 'date-fns/constants';
import { computeComfort } from './comfort.js';
import { snapToGrid } from './geo.js';

export const FORECAST_DAY_COUNT = 16;
export const PLACE_FORECAST_DAY_COUNT = 7;
const FORECAST_LIFETIME_MS = 3 * millisecondsInHour;
const RAIN_THRESHOLD_MM = 2;
const HEAVY_RAIN_THRESHOLD_MM = 5;
const HIGH_UV_INDEX = 6;

const FAVOURABLE_DAY_COUNT = 3;
const MIN_FAVOURABLE_TEMPERATURE = 12;
const MAX_FAVOURABLE_TEMPERATURE = 30;
// About 1 m: finer than any weather model, and it gives one key to equal coordinates.
const COORDINATE_DECIMAL_COUNT = 5;
const AREAS_PER_DEGREE = 10;

const WMO_CODES_BY_CONDITION = {
  clear: [0, 1],
  partlyCloudy: [2],
  cloudy: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55, 56, 57],
  rain: [61, 63, 65, 66, 67],
  showers: [80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 99],
};
const WEATHER_CONDITIONS = Object.keys(WMO_CODES_BY_CONDITION);

// Factors of a day's score. The sky only separates days that are otherwise close.
const CONDITION_FACTORS = { clear: 1, partlyCloudy: 0.97, fog: 0.8, thunderstorm: 0.6 };
const DEFAULT_CONDITION_FACTOR = 0.92;
const STRONG_WIND_KMH = 50;
const STRONG_WIND_FACTOR = 0.7;

/** Returns one of `WEATHER_CONDITIONS` for a WMO weather code, or null for an unknown code. */
export function getWeatherCondition(code) {
  return WEATHER_CONDITIONS.find((name) => WMO_CODES_BY_CONDITION[name].includes(code)) ?? null;
}

/** Returns false for a missing day and for a day without a top temperature. */
export function isForecastAvailable(day) {
  return Number.isFinite(day?.tMax);
}

export function isRainExpected(day) {
  return day?.precipMm >= RAIN_THRESHOLD_MM;
}

export function isHeavyRainExpected(day) {
  return day?.precipMm > HEAVY_RAIN_THRESHOLD_MM;
}

export function isHighUvExpected(day) {
  return day?.uvMax >= HIGH_UV_INDEX;
}

function hasTemperatureAndRain(day) {
  return isForecastAvailable(day) && Number.isFinite(day.precipMm);
}

export function isFavourableDay(day) {
  return (
    hasTemperatureAndRain(day) &&
    !isRainExpected(day) &&
    day.tMax >= MIN_FAVOURABLE_TEMPERATURE &&
    day.tMax <= MAX_FAVOURABLE_TEMPERATURE
  );
}

/** Returns whether today (`days[0]`) or one of the two following days is favourable. */
export function hasFavourableWeather(days) {
  return days.slice(0, FAVOURABLE_DAY_COUNT).some(isFavourableDay);
}

/** Scores `day` for visiting a place of `category` from 0 to 1, or returns null if unknown. */
export function computeDayScore(category, day) {
  if (!hasTemperatureAndRain(day)) return null;
  const wetness = day.precipMm / (day.precipMm + RAIN_THRESHOLD_MM);
  const conditionFactor =
    CONDITION_FACTORS[getWeatherCondition(day.code)] ?? DEFAULT_CONDITION_FACTOR;
  const windFactor = day.windKmh >= STRONG_WIND_KMH ? STRONG_WIND_FACTOR : 1;
  const comfort = computeComfort(category, { topTemperature: day.tMax, wetness });
  return comfort * conditionFactor * windFactor;
}

/** Returns the best of `days` for `category` (the drier, then the earlier of equals), or null. */
export function findBestDay(category, days) {
  const rankedDays = days
    .filter(hasTemperatureAndRain)
    .sort(
      (first, second) =>
        computeDayScore(category, second) - computeDayScore(category, first) ||
        first.precipMm - second.precipMm ||
        first.date.localeCompare(second.date),
    );
  return rankedDays[0] ?? null;
}

export function isForecastFresh({ fetchedAt }, now) {
  return now - fetchedAt < FORECAST_LIFETIME_MS;
}

/** Returns `forecast` without the days that have ended at `now` in the place's time zone. */
export function dropPastDays(forecast, now) {
  const today = new Date(now + forecast.utcOffsetSeconds * 1000).toISOString().slice(0, 10);
  return { ...forecast, days: forecast.days.filter(({ date }) => date >= today) };
}

/** Returns the key under which the server and the device cache a coordinate's forecast. */
export function toForecastKey({ lat, lon }) {
  return [lat, lon].map((degrees) => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT))).join(',');
}

/** Returns the centre of the 0.1° area around a coordinate, so that list rows share a forecast. */
export function snapToForecastArea(coordinate) {
  return snapToGrid(coordinate, AREAS_PER_DEGREE);
}
