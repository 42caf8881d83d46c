import { doc, getDocFromServer, serverTimestamp, Timestamp, writeBatch } from 'firebase/firestore';
import { shallowEqual } from 'react-redux';
import { QUEUED_SERVER_TIMESTAMP } from '../store/writeQueueSlice.js';
import { createRequestError } from './requestErrors.js';

function toFirestoreValue(value) {
  if (value?.timestampMs === undefined) return value;
  if (value.timestampMs === QUEUED_SERVER_TIMESTAMP.timestampMs) return serverTimestamp();
  return Timestamp.fromMillis(value.timestampMs);
}

function toFirestoreData(data) {
  return Object.fromEntries(
    Object.entries(data).map(([name, value]) => [name, toFirestoreValue(value)]),
  );
}

function buildBatch(db, writes) {
  const batch = writeBatch(db);
  for (const { type, path, data } of writes) {
    const reference = doc(db, path);
    if (type === 'delete') batch.delete(reference);
    else if (type === 'update') batch.update(reference, toFirestoreData(data));
    else batch.set(reference, toFirestoreData(data), { merge: type === 'merge' });
  }
  return batch;
}

/** Whether the documents `stored` and `data` agree on `fields`, which hold scalars or flat lists. */
export function hasFieldValues(stored, data, fields) {
  return fields.every((field) => shallowEqual(stored[field], data[field]));
}

/**
 * The rules refuse a second `create`, which is what a resend after a lost acknowledgement is. Where
 * another write can have taken the same path, the write's `identityFields` tell the two apart.
 */
async function isAlreadyCommitted(db, writes) {
  const createWrite = writes.find(({ type }) => type === 'create');
  if (!createWrite) return false;
  const { path, data, identityFields = [] } = createWrite;
  const snapshot = await getDocFromServer(doc(db, path));
  return snapshot.exists() && hasFieldValues(snapshot.data(), data, identityFields);
}

/** Commits one write queue entry as the account `uid`. The SDK waits out a lost connection. */
export async function commitWrites({ auth, db }, uid, writes) {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== uid) {
    throw createRequestError('unauthenticated', 'The queued writes belong to another account');
  }
  try {
    await buildBatch(db, writes).commit();
  } catch (error) {
    if (error.code !== 'permission-denied' || !(await isAlreadyCommitted(db, writes))) throw error;
  }
}
