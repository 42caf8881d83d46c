import { listAllNames } from '@embellie/domain/search/names';
import { toPlaceSummary } from '@embellie/domain/search/placeSummary';
import { listNameKeys } from './nameIndex.js';
import { createSpatialKey } from './spatialIndex.js';

const MIN_PROMINENT_POPULARITY = 25;

function listSpatialEntries(place) {
  return [[createSpatialKey(place), toPlaceSummary(place)]];
}

/** A name entry has what ranking needs and no rating, so that a review leaves it unchanged. */
function listNameEntries(place) {
  const { id, category, lat, lon, popularity } = place;
  const isProminent = popularity >= MIN_PROMINENT_POPULARITY;
  return listAllNames(place)
    .reverse()
    .flatMap((name) => {
      const value = { id, name, category, lat, lon, popularity };
      return listNameKeys(name, id, isProminent).map((key) => [key, value]);
    });
}

function listChanges(revisions, listEntries) {
  const listPublishedEntries = (place) => (place?.status === 'published' ? listEntries(place) : []);
  return revisions.flatMap(({ before, after }) => [
    ...listPublishedEntries(before).map(([key]) => [key, undefined]),
    ...listPublishedEntries(after),
  ]);
}

/** Returns the changes to the place index for `revisions`, each a `{ before, after }` place. */
export function computeSpatialChanges(revisions) {
  return new Map(listChanges(revisions, listSpatialEntries));
}

/** Returns the changes to the place name index for `revisions`. */
export function computeNameChanges(revisions) {
  return new Map(listChanges(revisions, listNameEntries));
}
