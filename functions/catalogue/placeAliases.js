// An alias leads from the UUID of a record to the place of another source that it was merged into.
import { listIdentityUuids } from './recordIdentity.js';

export function getAliasReference(database, uuid) {
  return database.collection('placeAliases').doc(uuid);
}

/** Returns a Map to the place id from each of `uuids` that is a known alias. */
export async function readAliases(database, uuids, transaction) {
  const references = uuids.map((uuid) => getAliasReference(database, uuid));
  const snapshots = await (transaction ?? database).getAll(...references);
  const aliases = snapshots.filter((snapshot) => snapshot.exists);
  return new Map(aliases.map((snapshot) => [snapshot.id, snapshot.get('placeId')]));
}

/** Returns the id of the place that an earlier import of `record` created or updated. */
export async function resolvePlaceId(database, record) {
  const [uuid] = listIdentityUuids(record);
  return (await readAliases(database, [uuid])).get(uuid) ?? uuid;
}
