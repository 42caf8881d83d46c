import { addCalendarDays, isCalendarDate, listCalendarDates } from '@embellie/domain/calendar';
import { isInBounds } from '@embellie/domain/geo';
import { simulateDay } from './simulateDay.js';

// Written from Open-Meteo's documentation and not imported from functions/, so that a wrong
// variable name in the client fails here as it would upstream.
const VARIABLES = {
  temperature_2m_min: { field: 'tMin', unit: '°C' },
  temperature_2m_max: { field: 'tMax', unit: '°C' },
  temperature_2m_mean: { field: 'tMean', unit: '°C' },
  precipitation_sum: { field: 'precipMm', unit: 'mm' },
  wind_speed_10m_max: { field: 'windKmh', unit: 'km/h' },
  uv_index_max: { field: 'uvMax', unit: '' },
  weather_code: { field: 'code', unit: 'wmo code' },
};
const ZONES = [
  { timeZone: 'Europe/London', bounds: [-11, 49.9, 1.4, 61] },
  { timeZone: 'Europe/Paris', bounds: [-10, 35, 20, 60] },
];

/** An HTTP 400 response. */
export class ParameterError extends Error {}

function readNumber(query, name, { min, max, defaultValue }) {
  const value = Number(query.get(name) ?? defaultValue);
  if (!(value >= min && value <= max)) {
    throw new ParameterError(`${name} must be in range of ${min} to ${max}. Given: ${value}.`);
  }
  return value;
}

export function readCoordinate(query) {
  return {
    lat: readNumber(query, 'latitude', { min: -90, max: 90 }),
    lon: readNumber(query, 'longitude', { min: -180, max: 180 }),
  };
}

function readVariableNames(query) {
  const names = query.getAll('daily').flatMap((value) => value.split(','));
  const unknownName = names.find((name) => !Object.hasOwn(VARIABLES, name));
  if (unknownName) throw new ParameterError(`Invalid daily variable ${unknownName}.`);
  return names;
}

function findTimeZone(query, coordinate) {
  if (query.get('timezone') !== 'auto') return 'GMT';
  const hoursWest = -Math.round(coordinate.lon / 15);
  const nauticalZone = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
  return ZONES.find(({ bounds }) => isInBounds(coordinate, bounds))?.timeZone ?? nauticalZone;
}

function getUtcOffsetSeconds(timeZone, now) {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'shortOffset' });
  return 3600 * Number(format.format(now).split('GMT')[1]);
}

function listRequestedDates(endpoint, query, today) {
  if (endpoint === 'forecast') {
    const dayCount = readNumber(query, 'forecast_days', { min: 1, max: 16, defaultValue: 7 });
    return listCalendarDates(today, addCalendarDays(today, dayCount - 1));
  }
  const [startDate, endDate] = [query.get('start_date'), query.get('end_date')];
  if (![startDate, endDate].every(isCalendarDate) || endDate < startDate || endDate > today) {
    throw new ParameterError(`Invalid start_date ${startDate} or end_date ${endDate}.`);
  }
  return listCalendarDates(startDate, endDate);
}

/** Returns the body of `/v1/forecast` or `/v1/archive` for one coordinate. */
export function buildResponseBody({ endpoint, query, now, override }) {
  const coordinate = readCoordinate(query);
  const timezone = findTimeZone(query, coordinate);
  const utcOffsetSeconds = getUtcOffsetSeconds(timezone, now);
  const today = new Date(now + utcOffsetSeconds * 1000).toISOString().slice(0, 10);
  const dates = listRequestedDates(endpoint, query, today);
  const days = dates.map((date, index) => ({
    ...simulateDay(coordinate, date, { hasMildSpells: endpoint === 'forecast' }),
    ...override.everyDay,
    ...override.days?.[index],
  }));

  const daily = { time: dates };
  const units = { time: 'iso8601' };
  for (const name of readVariableNames(query)) {
    daily[name] = days.map((day) => (override.isNull ? null : day[VARIABLES[name].field]));
    units[name] = VARIABLES[name].unit;
  }
  return {
    latitude: coordinate.lat,
    longitude: coordinate.lon,
    utc_offset_seconds: utcOffsetSeconds,
    timezone,
    daily_units: units,
    daily,
  };
}
