import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { setUpRulesEnvironment } from '../support/setUpRulesEnvironment.js';

const { getClient, seedDocument } = setUpRulesEnvironment();

describe('trails', () => {
  beforeEach(() => seedDocument('trails/semnoz', { placeId: 'semnoz', ascentM: 1200 }));

  test('a signed-out user reads a trail', () =>
    assertSucceeds(getDoc(doc(getClient(null), 'trails/semnoz'))));

  test('nobody lists the collection', () =>
    assertFails(getDocs(collection(getClient('hiker'), 'trails'))));

  test('a user cannot create a trail', () =>
    assertFails(setDoc(doc(getClient('hiker'), 'trails/new'), { placeId: 'new' })));

  test('a user cannot update a trail', () =>
    assertFails(updateDoc(doc(getClient('hiker'), 'trails/semnoz'), { ascentM: 1 })));

  test('a user cannot delete a trail', () =>
    assertFails(deleteDoc(doc(getClient('hiker'), 'trails/semnoz'))));
});

describe.each([
  'settings/activeDataset',
  'settings/elevationTiles',
  'datasets/v1/cells/map:0:0',
  'elevationTiles/v1/cells/hgt:gzip:0',
])('%s', (path) => {
  beforeEach(() => seedDocument(path, { version: 'v1' }));

  test('a user cannot read it', () => assertFails(getDoc(doc(getClient('hiker'), path))));

  test('a user cannot write it', () =>
    assertFails(setDoc(doc(getClient('hiker'), path), { version: 'v2' })));
});
