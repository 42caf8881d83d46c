import { isInBounds } from '@embellie/domain/geo';
import { encodeJson } from '@embellie/domain/offline/pack';
import {
  getPlaceFileName,
  getTrailFileName,
  SUMMARIES_DIRECTORY_NAME,
  TOWNS_FILE_NAME,
} from '@embellie/domain/offline/packPaths';
import { Timestamp } from 'firebase-admin/firestore';
import { TOWN_INDEX } from '../catalogue/indexNames.js';
import { queryIndexes } from '../catalogue/indexReader.js';
import { getPlaceReference, getTrailReference, toPlace } from '../catalogue/placeDocument.js';
import { listPlacesInBounds } from '../catalogue/placeQueries.js';
import { listItemsNearBounds } from '../catalogue/spatialIndex.js';
import { MAX_AREA_PLACE_COUNT } from './limits.js';

const compareIds = (first, second) => (first.id < second.id ? -1 : 1);

/** Encodes a document as the app reads it online, with timestamps in epoch milliseconds. */
function encodeDocument(document) {
  const toPlainValue = (value) => (value instanceof Timestamp ? value.toMillis() : value);
  const entries = Object.entries(document).map(([name, value]) => [name, toPlainValue(value)]);
  return encodeJson(Object.fromEntries(entries));
}

async function readDocuments(database, references) {
  const snapshots = references.length > 0 ? await database.getAll(...references) : [];
  return snapshots.map(toPlace).filter(Boolean);
}

/** Returns the summaries of an area's places, in the order of their ids. */
export async function listAreaPlaces(database, bounds) {
  const summaries = await listPlacesInBounds(database, bounds);
  return summaries
    .sort((first, second) => second.popularity - first.popularity || compareIds(first, second))
    .slice(0, MAX_AREA_PLACE_COUNT)
    .sort(compareIds);
}

/** Returns the summaries as one file, and a file for each place document and each trail. */
export async function readPlaceFiles(database, summaries, summariesName) {
  const placeReferences = summaries.map(({ id }) => getPlaceReference(database, id));
  const trailReferences = summaries
    .filter(({ category }) => category === 'trail')
    .map(({ id }) => getTrailReference(database, id));
  const [places, trails] = await Promise.all([
    readDocuments(database, placeReferences),
    readDocuments(database, trailReferences),
  ]);
  return [
    { name: `${SUMMARIES_DIRECTORY_NAME}/${summariesName}.json`, bytes: encodeJson(summaries) },
    ...places
      .filter(({ status }) => status === 'published')
      .map((place) => ({ name: getPlaceFileName(place.id), bytes: encodeDocument(place) })),
    ...trails.map((trail) => ({ name: getTrailFileName(trail.id), bytes: encodeDocument(trail) })),
  ];
}

async function listAreaTowns(database, bounds) {
  const nearbyTowns = await queryIndexes(database, [TOWN_INDEX], (townIndex) =>
    listItemsNearBounds(townIndex, bounds),
  );
  return nearbyTowns.filter((town) => isInBounds(town, bounds));
}

export async function readTownsFile(database, bounds) {
  return { name: TOWNS_FILE_NAME, bytes: encodeJson(await listAreaTowns(database, bounds)) };
}

/** Returns the `{ name, names }` of the largest town, else of the most popular place, else null. */
export async function findLandmark(database, bounds, summaries) {
  const towns = await listAreaTowns(database, bounds);
  const [landmark] = [
    ...towns.toSorted((first, second) => second.population - first.population),
    ...summaries.toSorted((first, second) => second.popularity - first.popularity),
  ];
  return landmark ? { name: landmark.name, names: landmark.names ?? null } : null;
}
