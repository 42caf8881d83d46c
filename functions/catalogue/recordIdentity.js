import { splitWords } from '@embellie/domain/search/normalize';
import { v5 as createNameUuid } from 'uuid';

/** Changing this value would give every imported place a new id. */
const PLACE_NAMESPACE = '8f1d3c52-6b0e-4a57-9c34-2e7a5d90b1f6';
/** About 11 m. */
const POSITION_DECIMALS = 4;

/** Identifies `record` within its source. A record without an id is its name and position. */
export function getSourceKey({ sourceId, name, lat, lon }) {
  if (sourceId) return sourceId;
  const position = [lat, lon].map((degrees) => degrees.toFixed(POSITION_DECIMALS));
  return [splitWords(name).join(''), ...position].join(',');
}

/**
 * Returns the UUIDs derived from the identifiers of `record`, most specific first. Each is either
 * the id of a place or an alias of one; a new place takes the last. A trail can carry the Wikidata
 * id of the gorge that it follows, so trails have Wikidata ids of their own.
 */
export function listIdentityUuids(record) {
  const { sourceName, sourceId, wikidataId, category } = record;
  const identifiers = [];
  if (!wikidataId || sourceId !== wikidataId) {
    identifiers.push(['source', sourceName, getSourceKey(record)]);
  }
  if (wikidataId)
    identifiers.push([category === 'trail' ? 'wikidataTrail' : 'wikidata', wikidataId]);
  return identifiers.map((parts) => createNameUuid(JSON.stringify(parts), PLACE_NAMESPACE));
}
