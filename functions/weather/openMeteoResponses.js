import { isForecastAvailable } from '@embellie/domain/weather';
import { HttpsError } from 'firebase-functions/https';

export const FORECAST_VARIABLES = {
  tMin: 'temperature_2m_min',
  tMax: 'temperature_2m_max',
  windKmh: 'wind_speed_10m_max',
  precipMm: 'precipitation_sum',
  uvMax: 'uv_index_max',
  code: 'weather_code',
};

export const ARCHIVE_VARIABLES = {
  tMean: 'temperature_2m_mean',
  tMax: 'temperature_2m_max',
  precipMm: 'precipitation_sum',
};

function assertValid(isValid, problem) {
  if (!isValid) throw new HttpsError('unavailable', `The weather server's response ${problem}.`);
}

/** Turns the `daily` columns into one object per date. A missing value or column is null. */
function readDailyRows(body, variables) {
  const dates = body?.daily?.time;
  assertValid(
    Array.isArray(dates) && dates.every((date) => /^\d{4}-\d{2}-\d{2}$/.test(date)),
    'has no daily.time array of YYYY-MM-DD dates',
  );
  return dates.map((date, index) => {
    const values = Object.entries(variables).map(([field, variable]) => {
      const value = body.daily[variable]?.[index];
      return [field, Number.isFinite(value) ? value : null];
    });
    return { date, ...Object.fromEntries(values) };
  });
}

/** Returns `{ days, utcOffsetSeconds }`, without the trailing days that the model does not reach. */
export function parseForecastResponse(body) {
  const days = readDailyRows(body, FORECAST_VARIABLES);
  assertValid(Number.isFinite(body.utc_offset_seconds), 'has no utc_offset_seconds');
  return {
    days: days.slice(0, days.findLastIndex(isForecastAvailable) + 1),
    utcOffsetSeconds: body.utc_offset_seconds,
  };
}

/** Returns `[{ date, tMean, tMax, precipMm }]`. */
export function parseArchiveResponse(body) {
  return readDailyRows(body, ARCHIVE_VARIABLES);
}
