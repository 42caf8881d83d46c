import { QUEUED_SERVER_TIMESTAMP, toQueuedTimestamp } from '../../store/writeQueueSlice.js';
import { applyUnsentWrites } from './applyUnsentWrites.js';

const STORED = [{ id: 'a', text: 'Stored', rating: 4 }];

test('puts a queued document first, with its timestamps as epoch milliseconds', () => {
  const data = { createdAt: QUEUED_SERVER_TIMESTAMP, expiresAt: toQueuedTimestamp(5) };

  const items = applyUnsentWrites(STORED, [{ type: 'create', path: 'reviews/b', data }], 'reviews');

  expect(items).toEqual([{ id: 'b', createdAt: null, expiresAt: 5, isUnsent: true }, ...STORED]);
});

test('merges a queued update into its document', () => {
  const writes = [{ type: 'update', path: 'reviews/a', data: { text: 'Edited' } }];

  expect(applyUnsentWrites(STORED, writes, 'reviews')).toEqual([
    { id: 'a', text: 'Edited', rating: 4, isUnsent: true },
  ]);
});

test('omits a document whose deletion is queued', () => {
  expect(applyUnsentWrites(STORED, [{ type: 'delete', path: 'reviews/a' }], 'reviews')).toEqual([]);
});

test('lists a document once when the server has it before the acknowledgement', () => {
  const writes = [{ type: 'create', path: 'reviews/a', data: { text: 'Stored' } }];

  expect(applyUnsentWrites(STORED, writes, 'reviews')).toHaveLength(1);
});

test('ignores the writes of other collections', () => {
  expect(applyUnsentWrites(STORED, [{ type: 'delete', path: 'photos/a' }], 'reviews')).toBe(STORED);
});
