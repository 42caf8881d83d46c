import { RouteError } from '@embellie/domain/routing/errors';
import { computeRoute } from '@embellie/domain/routing/router';
import { TRAVEL_MODES } from '@embellie/domain/routing/travelModes';
import { coordinateSchema } from '@embellie/domain/schemas';
import { HttpsError } from 'firebase-functions/https';
import { number, object, string } from 'yup';
import { openActiveGraph } from './activeGraph.js';

export const requestSchema = object({
  origin: coordinateSchema.required(),
  destination: coordinateSchema.required(),
  travelMode: string().required().oneOf(TRAVEL_MODES),
  headingDegrees: number().min(0).max(360),
});

export async function handleRequest(parameters) {
  try {
    return await computeRoute(parameters, await openActiveGraph());
  } catch (error) {
    if (!(error instanceof RouteError)) throw error;
    throw new HttpsError('not-found', error.message, { reason: error.reason });
  }
}
