import { CATEGORIES } from '@embellie/domain/categories';
import { scoreClimateMonths } from '@embellie/domain/climate';
import { documentIdSchema, latitudeSchema, longitudeSchema } from '@embellie/domain/schemas';
import { HttpsError } from 'firebase-functions/https';
import { object, string } from 'yup';
import { getPlaceReference } from '../catalogue/placeDocument.js';
import { getDatabase } from '../shared/firestore.js';
import { getCaller, getClimateService } from './services.js';

function requireWithoutPlaceId(schema) {
  return schema.when('placeId', {
    is: undefined,
    then: () => schema.required('${path} is required when placeId is omitted'),
    otherwise: () => schema.optional(),
  });
}

/** Either a `placeId`, or the `lat`, `lon` and optional `category` of a trip's destination. */
export const requestSchema = object({
  placeId: documentIdSchema,
  lat: requireWithoutPlaceId(latitudeSchema),
  lon: requireWithoutPlaceId(longitudeSchema),
  category: string().oneOf(CATEGORIES),
});

async function readPublishedPlace(placeId) {
  const place = (await getPlaceReference(getDatabase(), placeId).get()).data();
  if (place?.status !== 'published') {
    throw new HttpsError('not-found', `No published place has placeId '${placeId}'.`);
  }
  return place;
}

export async function handleRequest({ placeId, ...destination }, request) {
  const place = placeId ? await readPublishedPlace(placeId) : destination;
  const { normals, ...period } = await getClimateService().getNormals(place, getCaller(request));
  const months = scoreClimateMonths(place.category ?? 'other', normals);
  return { ...period, months: placeId ? months.map((month) => ({ placeId, ...month })) : months };
}
