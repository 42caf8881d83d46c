import { MAX_MEASURED_STOP_COUNT, measureLegs } from '@embellie/domain/routing/router';
import { TRAVEL_MODES } from '@embellie/domain/routing/travelModes';
import { coordinateSchema } from '@embellie/domain/schemas';
import { array, object, string } from 'yup';
import { openActiveGraph } from './activeGraph.js';

export const requestSchema = object({
  stops: array(coordinateSchema.required()).required().min(2).max(MAX_MEASURED_STOP_COUNT),
  travelMode: string().required().oneOf(TRAVEL_MODES),
});

export async function handleRequest(parameters) {
  return { legs: await measureLegs(parameters, await openActiveGraph()) };
}
