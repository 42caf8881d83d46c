import { createAiHandler } from './ai/createAiHandler.js';
import { createWeatherHandler } from './weather/createWeatherHandler.js';

/**
 * The local HTTP servers that replace the services which the functions call. Each entry has:
 * - `name`: its key in dev/ports.js;
 * - `createHandler()`: returns its `(request, response)` listener;
 * - `getSettings(url)`: returns the environment variables that point the functions at it;
 * - `secrets` (optional): constant values for the functions' secrets.
 */
export const STAND_INS = [
  {
    name: 'weather',
    createHandler: createWeatherHandler,
    getSettings: (url) => ({
      FORECAST_API_URL: url,
      ARCHIVE_API_URL: url,
      WEATHER_DAILY_BUDGET: '10000000',
    }),
  },
  {
    name: 'ai',
    createHandler: createAiHandler,
    getSettings: (url) => ({ AI_API_URL: url, AI_MODEL: 'stand-in' }),
    secrets: { AI_API_KEY: 'stand-in' },
  },
];
