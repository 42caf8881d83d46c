import { setTimeout as delay } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { LRUCache } from 'lru-cache';

const MAX_MEMORY_ENTRY_COUNT = 5000;
const LEASE_POLL_INTERVAL_MS = 100;
// Covers the Firestore operations before and after the upstream request.
const LEASE_MARGIN_MS = 5000;
const LEASE_CONFLICT_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

/**
 * Caches upstream values in memory and in the Firestore `collection`, whose documents are
 * `{ value, leaseExpiresAt, expiresAt }`. Concurrent refreshes of a key make one upstream request:
 * they share a promise within an instance, and a lease between instances.
 *
 * @param options.retentionMs how long a stale value remains as a fallback for a failed refresh.
 * @param options.fetchTimeoutMs the longest that the upstream request of a refresh can take.
 */
export function createSharedCache({ collection, now, isFresh, retentionMs, fetchTimeoutMs }) {
  const memory = new LRUCache({ max: MAX_MEMORY_ENTRY_COUNT });
  const pendingRefreshes = new Map();
  const isFreshValue = (value) => value !== undefined && isFresh(value);
  const isLeased = (snapshot) => snapshot.get('leaseExpiresAt') > now();
  // A TTL policy deletes the document after this time.
  const getExpiry = () => new Date(now() + retentionMs);

  async function acquireLease(snapshot) {
    if (isLeased(snapshot)) return false;
    const lease = { leaseExpiresAt: now() + fetchTimeoutMs + LEASE_MARGIN_MS };
    try {
      await (snapshot.exists
        ? snapshot.ref.update(lease, { lastUpdateTime: snapshot.updateTime })
        : snapshot.ref.create({ ...lease, expiresAt: getExpiry() }));
      return true;
    } catch (error) {
      if (LEASE_CONFLICT_CODES.includes(error.code)) return false;
      throw error;
    }
  }

  async function waitForLeaseHolder(reference) {
    let snapshot;
    do {
      await delay(LEASE_POLL_INTERVAL_MS);
      snapshot = await reference.get();
    } while (isLeased(snapshot));
    if (isFreshValue(snapshot.get('value'))) return snapshot.get('value');
    throw new HttpsError('unavailable', `The concurrent request for ${reference.path} failed.`);
  }

  async function fetchAndStore(reference, fetchValue) {
    try {
      const value = await fetchValue();
      await reference.set({ value, expiresAt: getExpiry() });
      return value;
    } catch (error) {
      await reference.update({ leaseExpiresAt: 0 });
      throw error;
    }
  }

  async function loadValue(key, fetchValue) {
    const snapshot = await collection.doc(key).get();
    const storedValue = snapshot.get('value');
    if (isFreshValue(storedValue)) return storedValue;
    try {
      return (await acquireLease(snapshot))
        ? await fetchAndStore(snapshot.ref, fetchValue)
        : await waitForLeaseHolder(snapshot.ref);
    } catch (error) {
      if (storedValue && snapshot.get('expiresAt').toMillis() > now()) return storedValue;
      throw error;
    }
  }

  /** Returns the fresh value of `key`, calling `fetchValue` if no instance has stored one. */
  async function getValue(key, fetchValue) {
    if (isFreshValue(memory.get(key))) return memory.get(key);
    if (!pendingRefreshes.has(key)) {
      const refresh = loadValue(key, fetchValue).finally(() => pendingRefreshes.delete(key));
      pendingRefreshes.set(key, refresh);
    }
    const value = await pendingRefreshes.get(key);
    memory.set(key, value);
    return value;
  }

  return { getValue };
}
