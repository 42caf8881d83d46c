import { DAILY_LIMITS, getCurrentUsage } from '@embellie/domain/community/dailyLimits';
import { getRulesAcceptancePath } from '@embellie/domain/community/moderation';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { setUpRulesEnvironment } from './setUpRulesEnvironment.js';

const DEFAULT_CLAIMS = { email_verified: true };
const CLAIMS_BY_UID = {
  unverified: { email_verified: false },
  moderator: { ...DEFAULT_CLAIMS, role: 'moderator' },
};

/** Returns a builder's `{ path, data }` with `changes` applied to the data. */
export function withFields({ path, data }, changes) {
  return { path, data: { ...data, ...changes } };
}

/**
 * Sets up the rules environment, and returns its operations. Each takes the acting uid first, or
 * null for a signed-out client. The uids "unverified" and "moderator" have the matching claims.
 */
export function setUpCommunityRules() {
  const { getClient, seedDocument } = setUpRulesEnvironment();
  const getUserClient = (uid) => getClient(uid, CLAIMS_BY_UID[uid] ?? DEFAULT_CLAIMS);

  return {
    seedDocument,
    seed: ({ path, data }) => seedDocument(path, data),
    acceptRules: (uid) => seedDocument(getRulesAcceptancePath(uid), { userId: uid }),
    banUser: (uid) => seedDocument(`users/${uid}`, { role: 'user', banned: true }),
    /** Records that `uid` can add only `remainingCount` more items of `kind` on the day of `now`. */
    seedUsage: (uid, kind, { remainingCount, now = Date.now() }) =>
      seedDocument(`dailyUsage/${uid}`, {
        ...getCurrentUsage(undefined, now),
        [kind]: Array(DAILY_LIMITS[kind] - remainingCount).fill('key'),
      }),
    createAs: (uid, { path, data }) => setDoc(doc(getUserClient(uid), path), data),
    updateAs: (uid, { path, data }) => updateDoc(doc(getUserClient(uid), path), data),
    deleteAs: (uid, path) => deleteDoc(doc(getUserClient(uid), path)),
    getAs: (uid, path) => getDoc(doc(getUserClient(uid), path)),
    listAs(uid, collectionName, filters = {}) {
      const constraints = Object.entries(filters).map(([name, value]) => where(name, '==', value));
      return getDocs(query(collection(getUserClient(uid), collectionName), ...constraints));
    },
  };
}
