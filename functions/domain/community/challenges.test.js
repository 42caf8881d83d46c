import { CATEGORIES } from '../categories.js';
import { getChallenge } from './challenges.js';

const CHALLENGES = Array.from({ length: 24 }, (_, month) => getChallenge(Date.UTC(2027, month)));

test('a challenge runs to the end of its UTC month', () => {
  expect(getChallenge(Date.parse('2027-12-31T23:59Z'))).toMatchObject({
    id: '2027-12',
    endsAt: Date.parse('2028-01-01T00:00Z'),
  });
});

test.each(['fr', 'en'])('no %s theme repeats within two years', (language) => {
  expect(new Set(CHALLENGES.map(({ theme }) => theme[language])).size).toBe(24);
});

test('every theme has a category for its cover', () => {
  expect(CATEGORIES).toEqual(expect.arrayContaining(CHALLENGES.map(({ category }) => category)));
});
