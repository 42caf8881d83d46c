import { createHash } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

const DAY_MS = 24 * 60 * 60 * 1000;

// Shares of the daily limit. A mobile carrier puts many users behind one address, so an address
// gets far more than an account, and its signed-out users cannot use up what its accounts need.
const ACCOUNT_SHARE = 0.1;
const SIGNED_OUT_SHARE = 0.4;
const ADDRESS_SHARE = 0.6;

const toAccountKey = (uid) => `account ${uid}`;

function getCounterReference(database, dayIndex, key) {
  const id = createHash('sha256').update(`${dayIndex} ${key}`).digest('hex');
  return database.collection('weatherBudgets').doc(id);
}

/** Deletes an account's counters: today's, and yesterday's, which may still await its TTL. */
export function deleteAccountBudget(database, uid, now) {
  const today = Math.floor(now / DAY_MS);
  return Promise.all(
    [today - 1, today].map((dayIndex) =>
      getCounterReference(database, dayIndex, toAccountKey(uid)).delete(),
    ),
  );
}

function listQuotas({ uid, address }) {
  return [
    uid
      ? { key: toAccountKey(uid), share: ACCOUNT_SHARE, label: 'this account' }
      : { key: `signed-out ${address}`, share: SIGNED_OUT_SHARE, label: 'signed-out use' },
    { key: `address ${address}`, share: ADDRESS_SHARE, label: 'this network address' },
    { key: 'total', share: 1, label: 'the server' },
  ];
}

/** Limits the upstream calls of all instances to `dailyLimit` in each UTC day. */
export function createUpstreamBudget({ database, now, dailyLimit }) {
  function listCounters(caller) {
    const dayIndex = Math.floor(now() / DAY_MS);
    return listQuotas(caller).map(({ key, share, label }) => {
      return {
        label,
        limit: Math.ceil(share * dailyLimit),
        reference: getCounterReference(database, dayIndex, key),
        expiresAt: new Date((dayIndex + 1) * DAY_MS),
      };
    });
  }

  async function findExceededCounter(counters, pendingCost) {
    const snapshots = await database.getAll(...counters.map(({ reference }) => reference));
    return counters.find(
      ({ limit }, index) => (snapshots[index].get('callCount') ?? 0) + pendingCost > limit,
    );
  }

  function incrementCounters(counters, cost) {
    const batch = database.batch();
    for (const { reference, expiresAt } of counters) {
      batch.set(reference, { callCount: FieldValue.increment(cost), expiresAt }, { merge: true });
    }
    return batch.commit();
  }

  /** Charges `cost` upstream calls to `caller`, or throws `resource-exhausted`. */
  async function reserveCalls(caller, cost) {
    const counters = listCounters(caller);
    let exceededCounter = await findExceededCounter(counters, cost);
    if (!exceededCounter) {
      // Checking again after the increment keeps concurrent requests within the limit, without
      // a transaction that would serialise them on the total.
      await incrementCounters(counters, cost);
      exceededCounter = await findExceededCounter(counters, 0);
      if (!exceededCounter) return;
      await incrementCounters(counters, -cost);
    }
    const { label, limit } = exceededCounter;
    const message = `The daily weather budget of ${limit} calls for ${label} is exhausted.`;
    throw new HttpsError('resource-exhausted', message);
  }

  return { reserveCalls };
}
