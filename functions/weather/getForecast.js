import { coordinateSchema } from '@embellie/domain/schemas';
import { getCaller, getForecastService } from './services.js';

export const requestSchema = coordinateSchema;

export function handleRequest({ lat, lon }, request) {
  return getForecastService().getForecast({ lat, lon }, getCaller(request));
}
