import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import { toDeletionId } from '../../functions/accounts/deletionRecord.js';
import { setUpCommunityRules } from '../support/setUpCommunityRules.js';

const { seedDocument, createAs, deleteAs } = setUpCommunityRules();

const RECORD_PATH = `accountDeletions/${toDeletionId('owner')}`;
const DOCUMENTS = [
  {
    path: 'users/owner',
    data: {
      authSubject: 'owner',
      displayName: 'Demo 1',
      language: 'fr',
      role: 'user',
      banned: false,
      createdAt: serverTimestamp(),
    },
  },
  { path: 'users/owner/deletedTrips/trip', data: { deletedAt: serverTimestamp() } },
  {
    path: 'checklistItems/owner_place_lake_hat',
    data: {
      userId: 'owner',
      checklistId: 'place_lake',
      placeId: 'lake',
      itemId: 'hat',
      label: 'Hat',
      source: 'custom',
    },
  },
];

describe.each(DOCUMENTS)('creating $path', (write) => {
  test('allows an open account', () => assertSucceeds(createAs('owner', write)));

  test('denies the token of a deleted account', async () => {
    await seedDocument(RECORD_PATH, {});
    await assertFails(createAs('owner', write));
  });
});

test('denies removing the record of a deletion', async () => {
  await seedDocument(RECORD_PATH, {});
  await assertFails(deleteAs('owner', RECORD_PATH));
});
