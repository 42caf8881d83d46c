import { createHash } from 'node:crypto';
import {
  DAILY_LIMITS,
  getCurrentUsage,
  hasReachedDailyLimit,
} from '@embellie/domain/community/dailyLimits';
import { getDeletionReference } from '../accounts/deletionRecord.js';
import { createRefusal } from '../shared/createRefusal.js';

const KEY_LENGTH = 12;
// A TTL policy deletes the counters once their day is over.
const RETENTION_MS = 24 * 60 * 60 * 1000;

export function getUsageReference(database, uid) {
  return database.collection('dailyUsage').doc(uid);
}

export function createLimitRefusal(kind) {
  const message = `The daily limit of ${DAILY_LIMITS[kind]} for the kind "${kind}" is reached.`;
  return createRefusal('resource-exhausted', 'dailyLimit', message);
}

/** Counts one use and returns true, or returns false at the limit. A `useId` counts only once. */
export function countDailyUse({ database, now }, { uid, kind, useId }) {
  // A useId can contain another user's uid, which must not outlive that account.
  const key = createHash('sha256').update(useId).digest('hex').slice(0, KEY_LENGTH);
  const reference = getUsageReference(database, uid);
  return database.runTransaction(async (transaction) => {
    const [stored, deletion] = await transaction.getAll(
      reference,
      getDeletionReference(database, uid),
    );
    const usage = getCurrentUsage(stored.data(), now());
    const keys = usage[kind] ?? [];
    if (deletion.exists || keys.includes(key)) return true;
    if (hasReachedDailyLimit(usage, kind, now())) return false;
    const expiresAt = new Date(now() + RETENTION_MS);
    transaction.set(reference, { ...usage, [kind]: [...keys, key], expiresAt });
    return true;
  });
}

/**
 * Counts a document that a client has just created, and deletes it if it is over the limit. The
 * rules refuse later ones, but cannot see a burst that arrives before it is counted.
 */
export async function enforceDailyLimit(context, kind, { before, after }) {
  const uid = after.get('userId');
  if (before.exists || !uid) return;
  const useId = `${after.ref.path} ${after.createTime.valueOf()}`;
  if (!(await countDailyUse(context, { uid, kind, useId }))) await after.ref.delete();
}
