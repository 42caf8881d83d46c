import { getDatabase } from '../shared/firestore.js';
import { getIntegerSetting, getRequiredSetting } from '../shared/settings.js';
import { createClimateService } from './climateService.js';
import { createForecastService } from './forecastService.js';
import { createOpenMeteoClient } from './openMeteoClient.js';
import { createUpstreamBudget } from './upstreamBudget.js';

export { getCaller } from './caller.js';

// Open-Meteo's daily allowance for use without an API key.
const DEFAULT_DAILY_BUDGET = 10_000;

let forecastService;
let climateService;

function createDependencies(urlSettingName) {
  const client = createOpenMeteoClient({
    baseUrl: getRequiredSetting(urlSettingName),
    apiKey: process.env.WEATHER_API_KEY,
    fetch,
  });
  const dailyLimit = getIntegerSetting('WEATHER_DAILY_BUDGET', DEFAULT_DAILY_BUDGET);
  const database = getDatabase();
  const now = Date.now;
  return { database, now, client, budget: createUpstreamBudget({ database, now, dailyLimit }) };
}

/** Returns this instance's forecast service, whose memory cache outlives a request. */
export function getForecastService() {
  forecastService ??= createForecastService(createDependencies('FORECAST_API_URL'));
  return forecastService;
}

export function getClimateService() {
  climateService ??= createClimateService(createDependencies('ARCHIVE_API_URL'));
  return climateService;
}
