import pLimit from 'p-limit';
import { buildStorageKey } from './storageFormat.js';

// Android's AsyncStorage holds 6 MB in all; the rest is for trips and the write queue.
const MAX_TOTAL_LENGTH = 1_000_000;
const INDEX_KEY = buildStorageKey('copyIndex');

const buildCopyKey = (copyKey) => buildStorageKey('copies', copyKey);

/** Keeps the last responses of public reads on the device, evicting the oldest first. */
export function createStoredCopies({ storage, clock }, maxTotalLength = MAX_TOTAL_LENGTH) {
  const runInOrder = pLimit(1);

  async function writeCopy(copyKey, value) {
    const json = JSON.stringify({ ...value, storedAt: clock.now() });
    if (json.length > maxTotalLength) return;

    const lengthByKey = new Map(JSON.parse(await storage.getItem(INDEX_KEY)));
    lengthByKey.delete(copyKey);
    lengthByKey.set(copyKey, json.length);

    let totalLength = [...lengthByKey.values()].reduce((sum, length) => sum + length, 0);
    for (const [oldestKey, length] of lengthByKey) {
      if (totalLength <= maxTotalLength) break;
      await storage.removeItem(buildCopyKey(oldestKey));
      lengthByKey.delete(oldestKey);
      totalLength -= length;
    }
    await storage.multiSet([
      [buildCopyKey(copyKey), json],
      [INDEX_KEY, JSON.stringify([...lengthByKey])],
    ]);
  }

  async function readCopy(copyKey) {
    return JSON.parse(await storage.getItem(buildCopyKey(copyKey)));
  }

  return {
    write: (copyKey, value) => runInOrder(writeCopy, copyKey, value),
    /** Resolves to `{ ...value, storedAt }`, or null when there is no copy. */
    read: (copyKey) => runInOrder(readCopy, copyKey),
  };
}
