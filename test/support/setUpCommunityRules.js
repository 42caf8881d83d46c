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
import { buildDailyUsage } from './buildDailyUsage.js';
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
  const seed = ({ path, data }) => seedDocument(path, data);

  return {
    seedDocument,
    seed,
    acceptRules: (uid) => seedDocument(getRulesAcceptancePath(uid), { userId: uid }),
    banUser: (uid) => seedDocument(`users/${uid}`, { role: 'user', banned: true }),
    seedUsage: (uid, kind, options) => seed(buildDailyUsage(uid, kind, options)),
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
