import { getDocsFromServer, waitForPendingWrites } from 'firebase/firestore';
import { readCommittedDocuments } from './readFirestore.js';

jest.mock('firebase/firestore', () => ({
  getDocsFromServer: jest.fn(),
  waitForPendingWrites: jest.fn(),
  Timestamp: class {},
}));

const QUERY = { firestore: {} };

const createSnapshot = (text, hasPendingWrites) => ({
  docs: [{ id: 'review', data: () => ({ text }) }],
  metadata: { hasPendingWrites },
});

beforeEach(() => jest.resetAllMocks());

describe('readCommittedDocuments', () => {
  test('omits a write in flight that the server goes on to refuse', async () => {
    getDocsFromServer.mockResolvedValue(createSnapshot('Refused.', true));
    waitForPendingWrites.mockImplementation(async () => {
      getDocsFromServer.mockResolvedValue(createSnapshot('Stored.', false));
    });

    expect(await readCommittedDocuments(QUERY)).toEqual([{ id: 'review', text: 'Stored.' }]);
  });

  test('reads once when the result includes no write in flight', async () => {
    getDocsFromServer.mockResolvedValue(createSnapshot('Stored.', false));

    await readCommittedDocuments(QUERY);

    expect(getDocsFromServer).toHaveBeenCalledTimes(1);
  });
});
