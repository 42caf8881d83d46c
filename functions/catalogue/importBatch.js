import { isDeepStrictEqual } from 'node:util';
import { computeDistanceKm } from '@embellie/domain/geo';
import {
  haveSimilarNames,
  isSamePlace,
  SAME_NAME_RADIUS_M,
} from '@embellie/domain/search/similarNames';
import { createPlaceBuffer } from './catalogueTransaction.js';
import { recordStaleNameKeys } from './importNames.js';
import { writeIndexChanges } from './indexWriter.js';
import { locatePlace } from './locatePlace.js';
import { mergeRecord } from './mergeRecord.js';
import { getAliasReference, readAliases } from './placeAliases.js';
import { createEmptyPlace } from './placeDocument.js';
import { computeSpatialChanges } from './placeEntries.js';
import { sortByDistance } from './placeQueries.js';
import { listIdentityUuids } from './recordIdentity.js';
import { listItemsNear } from './spatialIndex.js';

/** A record that renames a place and moves it further than this is another place. */
const MAX_CORRECTION_DISTANCE_KM = 10;

/**
 * Two records of one source, or two Wikidata ids, are two places, however alike they look. A record
 * without an id can be the correction of one that the run no longer lists.
 */
function hasOtherIdentity({ runKeysBySource }, place, { sourceName, sourceId, wikidataId }) {
  if (wikidataId && place.wikidataId) return wikidataId !== place.wikidataId;
  return (place.sources ?? []).some(
    ({ name, key }) => name === sourceName && (sourceId || runKeysBySource.get(name).has(key)),
  );
}

/** Detects two files that have the same name and number their rows alike. */
function isIdentityConflict(place, record) {
  if (record.wikidataId && record.wikidataId === place.wikidataId) return false;
  const isDistant = computeDistanceKm(place, record) > MAX_CORRECTION_DISTANCE_KM;
  return isDistant && !haveSimilarNames(place, record);
}

function getOutcome(oldPlace, newPlace) {
  if (!oldPlace) return 'created';
  return isDeepStrictEqual(oldPlace, newPlace) ? 'unchanged' : 'updated';
}

async function findPlaceByUuid({ buffer, placeIdsByAlias }, uuid) {
  return buffer.getPlace(placeIdsByAlias.get(uuid) ?? uuid);
}

async function findPlaceByIdentity(batch, uuids) {
  const places = await Promise.all(uuids.map((uuid) => findPlaceByUuid(batch, uuid)));
  return places.find(Boolean);
}

async function findPlaceByName(batch, record) {
  const { buffer, placeIndex, createdPlaces } = batch;
  const indexedPlaces = await listItemsNear(placeIndex, record, SAME_NAME_RADIUS_M / 1000);
  const candidates = [
    ...indexedPlaces,
    ...createdPlaces.filter((place) => !hasOtherIdentity(batch, place, record)),
  ].filter((candidate) => isSamePlace(record, candidate));
  for (const { id } of sortByDistance(candidates, record)) {
    const place = await buffer.getPlace(id);
    if (!hasOtherIdentity(batch, place, record)) return place;
  }
  return undefined;
}

async function addAliases(batch, uuids, placeId) {
  for (const uuid of uuids) {
    if (await findPlaceByUuid(batch, uuid)) continue;
    batch.placeIdsByAlias.set(uuid, placeId);
    batch.newAliases.push({ uuid, placeId });
  }
}

async function importRecord(batch, record, uuids) {
  const identifiedPlace = await findPlaceByIdentity(batch, uuids);
  if (identifiedPlace && isIdentityConflict(identifiedPlace, record)) {
    return { placeId: identifiedPlace.id, outcome: 'conflict' };
  }
  const oldPlace = identifiedPlace ?? (await findPlaceByName(batch, record));
  const basePlace = oldPlace ?? { ...createEmptyPlace(uuids.at(-1), batch.now), source: 'import' };
  const mergedPlace = mergeRecord(basePlace, record);
  const place = batch.buffer.setPlace(await locatePlace(batch.townIndex, mergedPlace));
  if (!oldPlace) batch.createdPlaces.push(place);
  await addAliases(batch, uuids, place.id);
  return { placeId: place.id, country: place.country, outcome: getOutcome(oldPlace, place) };
}

/**
 * Matches `records` with existing places and writes them and the place index in `transaction`.
 * Returns one result per record, and the `{ before, after }` revisions for the name index.
 *
 * @param context.runKeysBySource the source keys of every record of the run, by source name.
 */
export async function importBatch({ transaction, ...context }, records) {
  const { placeIndex } = context;
  const { database } = placeIndex;
  const uuidLists = records.map(listIdentityUuids);
  const allUuids = uuidLists.flat();
  const buffer = createPlaceBuffer(database, transaction);
  const placeIdsByAlias = await readAliases(database, allUuids, transaction);
  await buffer.loadPlaces(allUuids.map((uuid) => placeIdsByAlias.get(uuid) ?? uuid));

  const batch = {
    ...context,
    buffer,
    placeIdsByAlias,
    newAliases: [],
    createdPlaces: [],
  };
  const results = [];
  for (const [index, record] of records.entries()) {
    results.push(await importRecord(batch, record, uuidLists[index]));
  }

  const revisions = buffer.writePlaces();
  for (const { uuid, placeId } of batch.newAliases) {
    transaction.set(getAliasReference(database, uuid), { placeId });
  }
  recordStaleNameKeys(transaction, database, revisions);
  await writeIndexChanges(transaction, placeIndex, computeSpatialChanges(revisions));
  return { results, revisions };
}
