import { MAX_ITEM_LABEL_LENGTH } from '@embellie/domain/checklist';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { setUpRulesEnvironment } from '../support/setUpRulesEnvironment.js';

const { getClient, seedDocument } = setUpRulesEnvironment();

const FIELDS = { userId: 'owner', itemId: 'sunHat', label: 'sunHat', source: 'weather' };
const TRIP_ITEM = { ...FIELDS, checklistId: 'trip_a', tripId: 'a', checked: true };
const PLACE_ITEM = { ...FIELDS, checklistId: 'place_b', placeId: 'b' };

const getPath = ({ userId, checklistId, itemId }) =>
  `checklistItems/${userId}_${checklistId}_${itemId}`;
const createItem = (uid, item) => setDoc(doc(getClient(uid), getPath(item)), item);

beforeEach(() => seedDocument('trips/a', { userId: 'owner' }));

describe('create', () => {
  test.each([
    ['a trip item', TRIP_ITEM],
    ['a place item', PLACE_ITEM],
    ['the longest label', { ...PLACE_ITEM, label: 'a'.repeat(MAX_ITEM_LABEL_LENGTH) }],
  ])('allows %s', (_, item) => assertSucceeds(createItem('owner', item)));

  test.each([
    ['a longer label', { ...PLACE_ITEM, label: 'a'.repeat(MAX_ITEM_LABEL_LENGTH + 1) }],
    ['an unknown source', { ...PLACE_ITEM, source: 'server' }],
    ['an unknown field', { ...PLACE_ITEM, note: '' }],
    ['a tick that is not a boolean', { ...PLACE_ITEM, checked: 'yes' }],
    ['a deleted trip', { ...TRIP_ITEM, checklistId: 'trip_gone', tripId: 'gone' }],
  ])('denies %s', (_, item) => assertFails(createItem('owner', item)));

  test("denies an item in another user's name", () => assertFails(createItem('other', PLACE_ITEM)));

  test("denies an item on another user's trip", () =>
    assertFails(createItem('other', { ...TRIP_ITEM, userId: 'other' })));
});

describe.each([
  ['read', getDoc],
  ['update', (reference) => updateDoc(reference, { checked: false })],
  ['delete', deleteDoc],
])('%s', (_, runOperation) => {
  const runAs = (uid) => runOperation(doc(getClient(uid), getPath(TRIP_ITEM)));

  beforeEach(() => seedDocument(getPath(TRIP_ITEM), TRIP_ITEM));

  test('allows the owner', () => assertSucceeds(runAs('owner')));

  test('denies another user', () => assertFails(runAs('other')));
});
