// Reads recorded Open-Meteo responses through the server's client.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { computeNormals, scoreClimateMonths, summarizeClimate } from '@embellie/domain/climate';
import { getWeatherCondition, isFavourableDay } from '@embellie/domain/weather';
import Papa from 'papaparse';
import { createOpenMeteoClient } from '../../../functions/weather/openMeteoClient.js';

const PARIS = { lat: 48.9, lon: 2.3 };
const PARIS_STATION_NAME = 'PARIS-MONTSOURIS';
const DAY_COUNTS = {
  'forecast-14-days-amsterdam-mostly-null.json': 2,
  'forecast-14-days-brest-uv.json': 14,
  'forecast-14-days-paris-uv.json': 14,
  'forecast-16-days-london-null-last-day.json': 15,
  'forecast-16-days-paris.json': 16,
};
const FAILURES = {
  'error-400-latitude.json': { status: 400, code: 'unavailable', message: /Latitude must be/ },
  'error-429-rate-limit.json': { status: 429, code: 'resource-exhausted', message: /Daily API/ },
  // The client asks for one coordinate, so an array is not an answer to its request.
  'multi-coordinate-3-locations.json': { status: 200, code: 'unavailable', message: /daily\.time/ },
};
const ARCHIVE_FILE_NAME = 'archive-paris-2016-2025.json';

async function replayRecording(filePath, status = 200) {
  const text = await readFile(filePath, 'utf8');
  const fetch = async () => new Response(text, { status });
  const client = createOpenMeteoClient({ baseUrl: 'https://weather.example', fetch });
  return { client, daily: JSON.parse(text).daily };
}

async function checkForecast(filePath, expectedDayCount) {
  const { client, daily } = await replayRecording(filePath);
  const { days } = await client.fetchForecast(PARIS);
  assert.equal(days.length, expectedDayCount);
  for (const [index, day] of days.entries()) {
    assert.deepEqual(day, {
      date: daily.time[index],
      tMin: daily.temperature_2m_min[index],
      tMax: daily.temperature_2m_max[index],
      windKmh: daily.wind_speed_10m_max[index],
      precipMm: daily.precipitation_sum[index],
      uvMax: daily.uv_index_max?.[index] ?? null,
      code: daily.weather_code[index],
    });
    assert.ok(getWeatherCondition(day.code), `WMO code ${day.code} has no condition`);
  }
  const favourableCount = days.filter(isFavourableDay).length;
  console.log(`${path.basename(filePath)}: ${days.length} days, ${favourableCount} favourable`);
}

/** Averages each year's monthly figures, whereas the product pools the days of all years. */
function computeReferenceNormal(daily, monthText) {
  const normal = { avgT: 0, avgTMax: 0, rainDays: 0 };
  for (let year = 2016; year <= 2025; year += 1) {
    const start = daily.time.indexOf(`${year}-${monthText}-01`);
    const end = daily.time.findLastIndex((date) => date.startsWith(`${year}-${monthText}`)) + 1;
    for (let index = start; index < end; index += 1) {
      normal.avgT += daily.temperature_2m_mean[index] / (end - start) / 10;
      normal.avgTMax += daily.temperature_2m_max[index] / (end - start) / 10;
      normal.rainDays += daily.precipitation_sum[index] >= 1 ? 0.1 : 0;
    }
  }
  return normal;
}

async function readStationNormals(directory) {
  const text = await readFile(path.join(directory, 'meteofrance-normals.csv'), 'utf8');
  const stations = Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  const station = stations.find(({ name }) => name.startsWith(PARIS_STATION_NAME));
  return (monthText) => ({
    avgT: Number(station[`mean_temperature_c_${monthText}`]),
    rainDays: Number(station[`rain_days_${monthText}`]),
  });
}

function assertNormalsClose(normals, { label, getReference, tolerances }) {
  for (const [field, tolerance] of Object.entries(tolerances)) {
    const differences = normals.map((normal) =>
      Math.abs(normal[field] - getReference(String(normal.month).padStart(2, '0'))[field]),
    );
    const maxDifference = Math.max(...differences);
    console.log(`${field} against ${label}: at most ${maxDifference.toFixed(2)} apart`);
    assert.ok(maxDifference <= tolerance, `${field} differs from ${label} by over ${tolerance}`);
  }
}

async function checkClimate(directory) {
  const { client, daily } = await replayRecording(path.join(directory, ARCHIVE_FILE_NAME));
  const period = { firstYear: 2016, lastYear: 2025 };
  const normals = computeNormals(await client.fetchArchive(PARIS, period));
  assertNormalsClose(normals, {
    label: 'the independent calculation',
    getReference: (monthText) => computeReferenceNormal(daily, monthText),
    tolerances: { avgT: 0.1, avgTMax: 0.1, rainDays: 0.1 },
  });
  // A station's 1991-2020 normals cover other years, so this only catches gross errors.
  assertNormalsClose(normals, {
    label: PARIS_STATION_NAME,
    getReference: await readStationNormals(directory),
    tolerances: { avgT: 2, rainDays: 4 },
  });
  for (const category of ['beach', 'trail', 'viewpoint', 'museum']) {
    const summary = summarizeClimate(scoreClimateMonths(category, normals));
    console.log(`Paris, ${category}: ${JSON.stringify(summary)}`);
  }
}

export async function runCheck({ dataDirectory }) {
  const directory = path.join(dataDirectory, 'weather');
  const recordingNames = (await readdir(directory)).filter((name) => name.endsWith('.json'));
  const checkedNames = [...Object.keys(DAY_COUNTS), ...Object.keys(FAILURES), ARCHIVE_FILE_NAME];
  const uncheckedNames = recordingNames.filter((name) => !checkedNames.includes(name));
  if (uncheckedNames.length > 0) console.log(`No expected values for ${uncheckedNames.join(', ')}`);

  for (const [fileName, dayCount] of Object.entries(DAY_COUNTS)) {
    await checkForecast(path.join(directory, fileName), dayCount);
  }
  for (const [fileName, { status, ...expectedError }] of Object.entries(FAILURES)) {
    const { client } = await replayRecording(path.join(directory, fileName), status);
    await assert.rejects(client.fetchForecast(PARIS), expectedError);
    console.log(`${fileName}: rejected as ${expectedError.code}`);
  }
  await checkClimate(directory);
}
