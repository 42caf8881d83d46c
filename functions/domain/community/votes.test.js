import { tallyVotes } from './votes.js';

const parseValues = (letters) =>
  [...letters].map((letter) => (letter === 'A' ? 'approve' : 'reject'));

test.each([
  ['AA', 'pending'],
  ['AAA', 'published'],
  ['RRAARA', 'published'],
  ['RR', 'pending'],
  ['RRR', 'rejected'],
  ['ARRR', 'pending'],
  ['ARRRR', 'rejected'],
])('leaves an item with the votes %s %s', (letters, status) => {
  expect(tallyVotes(parseValues(letters)).status).toBe(status);
});

test('keeps the first threshold reached and counts the later votes', () => {
  expect(tallyVotes(parseValues('RRRAAAA'))).toEqual({
    status: 'rejected',
    approveVotes: 4,
    rejectVotes: 3,
  });
});
