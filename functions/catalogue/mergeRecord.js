import { createHash } from 'node:crypto';
import { listPrimaryNames } from '@embellie/domain/search/names';
import { normalizeText } from '@embellie/domain/search/normalize';
import { omitNullishFields } from './placeDocument.js';
import { getSourceKey } from './recordIdentity.js';
import { selectNames } from './selectNames.js';

const MAX_ALTERNATE_NAMES = 8;

function describeSource(record) {
  const hash = createHash('sha256').update(JSON.stringify(record)).digest('hex').slice(0, 16);
  const { sourceName: name, popularity, name: placeName, names: placeNames } = record;
  const key = getSourceKey(record);
  return omitNullishFields({ name, key, hash, popularity, placeName, placeNames });
}

/** A row without an id gets a new key when it is corrected, so a source can have several entries. */
function listLatestEntries(sources) {
  return [...new Map(sources.map((source) => [source.name, source])).values()];
}

/** Returns the names in `candidateNames` that `place` does not have yet, or undefined if none. */
function selectAlternateNames(place, candidateNames) {
  const knownNames = new Set(listPrimaryNames(place).map(normalizeText));
  const alternateNames = [];
  for (const name of candidateNames.filter(Boolean)) {
    if (!knownNames.has(normalizeText(name))) alternateNames.push(name);
    knownNames.add(normalizeText(name));
  }
  return alternateNames.length > 0 ? alternateNames.slice(0, MAX_ALTERNATE_NAMES) : undefined;
}

/**
 * Returns the fields of `place` that `record` must not overwrite: what a user entered or, against
 * a later source, the category.
 */
function selectKeptFields(place, record, isFirstSource) {
  const { name, category, lat, lon, durationMin, trailPreview } = place;
  if (place.source === 'user') {
    const description = place.description || undefined;
    return omitNullishFields({ name, category, lat, lon, description, durationMin, trailPreview });
  }
  return isFirstSource || category === 'other' ? {} : { category };
}

/**
 * Returns `place` updated with what `record` states. The place remembers a hash of each record and
 * ignores one that it has already merged, so sources that disagree do not overwrite each other on
 * every import. When two sources differ on the name, the other one stays searchable.
 */
export function mergeRecord(place, record) {
  const source = describeSource(record);
  const sources = [...(place.sources ?? [])];
  const knownIndex = sources.findIndex(
    ({ name, key }) => name === source.name && key === source.key,
  );
  if (sources[knownIndex]?.hash === source.hash) return place;
  sources[knownIndex === -1 ? sources.length : knownIndex] = source;

  const isFirstSource = sources[0].name === source.name;
  const latestEntries = listLatestEntries(sources);
  const { sourceName, sourceId, ...fields } = record;
  const mergedPlace = {
    ...place,
    ...fields,
    ...selectNames(latestEntries, place.country),
    ...selectKeptFields(place, record, isFirstSource),
    descriptions: record.descriptions
      ? { ...place.descriptions, ...record.descriptions }
      : place.descriptions,
    sources,
  };
  const sourceNames = latestEntries.map(({ placeName }) => placeName);
  const candidateNames = [sourceNames, place.alternateNames, record.alternateNames].flat();
  return { ...mergedPlace, alternateNames: selectAlternateNames(mergedPlace, candidateNames) };
}
