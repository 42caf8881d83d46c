import { DISPLAY_NAME_MAX_LENGTH } from '@embellie/domain/accounts';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { setUpRulesEnvironment } from '../support/setUpRulesEnvironment.js';

const { getClient, seedDocument } = setUpRulesEnvironment();

const USER = {
  authSubject: 'owner',
  displayName: 'Test account',
  language: 'fr',
  role: 'user',
  banned: false,
  createdAt: serverTimestamp(),
};

const getReference = (uid) => doc(getClient(uid), 'users/owner');

describe('create', () => {
  test('allows the owner', () => assertSucceeds(setDoc(getReference('owner'), USER)));

  test('denies another user', () => assertFails(setDoc(getReference('other'), USER)));

  test('denies a self-assigned role', () =>
    assertFails(setDoc(getReference('owner'), { ...USER, role: 'moderator' })));

  test('denies an unknown field', () =>
    assertFails(setDoc(getReference('owner'), { ...USER, isAdmin: true })));
});

describe('with a stored user', () => {
  beforeEach(() => seedDocument('users/owner', { ...USER, banned: true }));

  test('allows the owner to read', () => assertSucceeds(getDoc(getReference('owner'))));

  test.each(['other', null])('denies a read by %s', (uid) =>
    assertFails(getDoc(getReference(uid))),
  );

  test('denies listing users', () => assertFails(getDocs(collection(getClient('owner'), 'users'))));

  test.each([{ language: 'en' }, { displayName: 'a'.repeat(DISPLAY_NAME_MAX_LENGTH) }])(
    'allows the owner to set %j',
    (fields) => assertSucceeds(updateDoc(getReference('owner'), fields)),
  );

  test.each([
    { role: 'moderator' },
    { banned: false },
    { language: 'de' },
    { displayName: 7 },
    { displayName: 'a'.repeat(DISPLAY_NAME_MAX_LENGTH + 1) },
  ])('denies the owner setting %j', (fields) =>
    assertFails(updateDoc(getReference('owner'), fields)),
  );

  test('denies an update by another user', () =>
    assertFails(updateDoc(getReference('other'), { language: 'en' })));

  test('denies a delete, which would lift a ban', () =>
    assertFails(deleteDoc(getReference('owner'))));
});

test('denies a write to a collection without a rule', () =>
  assertFails(setDoc(doc(getClient('owner'), 'unknown/owner'), { userId: 'owner' })));
