import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { setUpRulesEnvironment } from '../support/setUpRulesEnvironment.js';

const { getClient, seedDocument } = setUpRulesEnvironment();

const PLACE = { name: 'Test place', status: 'published', authorId: 'author', popularity: 1 };

describe('places', () => {
  const getReference = (uid) => doc(getClient(uid), 'places/place');

  test('lets a signed-out user get a published place', async () => {
    await seedDocument('places/place', PLACE);
    await assertSucceeds(getDoc(getReference(null)));
  });

  test('lets a signed-out user learn that a place does not exist', () =>
    assertSucceeds(getDoc(getReference(null))));

  test.each(['pending', 'rejected'])('hides a %s place', async (status) => {
    await seedDocument('places/place', { ...PLACE, status });
    await assertFails(getDoc(getReference('other')));
  });

  test('denies listing the collection', () =>
    assertFails(getDocs(collection(getClient('other'), 'places'))));

  test('denies creating a place', () => assertFails(setDoc(getReference('author'), PLACE)));

  test("denies its author's update", async () => {
    await seedDocument('places/place', PLACE);
    await assertFails(updateDoc(getReference('author'), { popularity: 100 }));
  });

  test("denies its author's deletion", async () => {
    await seedDocument('places/place', PLACE);
    await assertFails(deleteDoc(getReference('author')));
  });
});

describe.each(['searchIndexes', 'searchCells', 'placeAliases', 'staleNameKeys'])(
  '%s',
  (collectionName) => {
    const path = `${collectionName}/document`;
    beforeEach(() => seedDocument(path, { value: 1 }));

    test('denies a read', () => assertFails(getDoc(doc(getClient('user'), path))));
    test('denies a write', () => assertFails(setDoc(doc(getClient('user'), path), { value: 2 })));
  },
);
