// Storage keys are `embellie/<owner>/<slice>/<record>`, where the owner is `device` or a uid.
const KEY_PREFIX = 'embellie';
const FORMAT_VERSION_KEY = `${KEY_PREFIX}/formatVersion`;

export const DEVICE_OWNER = 'device';

/** `MIGRATIONS[index](storage)` upgrades format version `index + 1` to `index + 2`. */
const MIGRATIONS = [];

export function buildStorageKey(...segments) {
  return [KEY_PREFIX, ...segments].join('/');
}

export async function migrateStorage(storage, migrations = MIGRATIONS) {
  const currentVersion = migrations.length + 1;
  const storedVersion = await storage.getItem(FORMAT_VERSION_KEY);
  if (storedVersion === null) {
    await storage.setItem(FORMAT_VERSION_KEY, String(currentVersion));
    return;
  }
  for (let version = Number(storedVersion); version < currentVersion; version += 1) {
    await migrations[version - 1](storage);
    await storage.setItem(FORMAT_VERSION_KEY, String(version + 1));
  }
}

async function listOwnerKeys(storage, owner) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(buildStorageKey(owner, '')));
}

/** Returns everything stored for `owner` as `{ [sliceName]: { [recordKey]: value } }`. */
export async function loadRecords(storage, owner) {
  const recordsBySlice = {};
  for (const [key, json] of await storage.multiGet(await listOwnerKeys(storage, owner))) {
    const [, , sliceName, ...recordKeySegments] = key.split('/');
    recordsBySlice[sliceName] ??= {};
    recordsBySlice[sliceName][recordKeySegments.join('/')] = JSON.parse(json);
  }
  return recordsBySlice;
}

export async function removeRecords(storage, owner) {
  const keys = await listOwnerKeys(storage, owner);
  if (keys.length > 0) await storage.multiRemove(keys);
}
