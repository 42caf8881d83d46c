import { randomUUID } from 'node:crypto';
import { buildVote } from '@embellie/domain/community/votes';
import '../../src/community/services/contributionsApi.js';
import { acceptRules } from '../../src/community/store/contributionActions.js';
import { api } from '../../src/store/api.js';
import { QUEUED_SERVER_TIMESTAMP } from '../../src/store/writeQueueSlice.js';
import { getDatabase } from '../support/backend.js';
import { createMemoryStorage } from '../support/createMemoryStorage.js';
import { closeMockUserClient, openMockUserClient } from '../support/mockUserClient.js';
import { restoreSignedInStore } from '../support/restoreSignedInStore.js';

const uid = randomUUID();
let firebase;

beforeAll(() => {
  firebase = openMockUserClient(uid, { email_verified: true });
});

afterAll(() => closeMockUserClient(firebase));

test('a vote is accepted while the acceptance of the rules is still queued', async () => {
  // Without `createdAt`, the photo is in no list that another test reads.
  const target = await getDatabase()
    .collection('photos')
    .add({ userId: 'author', placeId: randomUUID(), source: 'community', status: 'pending' });
  const createdAt = QUEUED_SERVER_TIMESTAMP;
  const vote = buildVote({ uid, targetType: 'photo', target, value: 'approve', createdAt });
  // No write queue runs on this store.
  const store = await restoreSignedInStore(createMemoryStorage(), uid, firebase);
  store.dispatch(acceptRules());

  const result = await store.dispatch(api.endpoints.sendVote.initiate({ type: 'create', ...vote }));

  expect(result.error).toBeUndefined();
});
