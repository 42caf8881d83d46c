import fc from 'fast-check';
import { findTypoMatchEnds, listTypoCorrections } from './typos.js';

test.each([
  ['a wrong letter', 'annacy'],
  ['a missing letter', 'anecy'],
  ['an extra letter', 'annnecy'],
  ['transposed letters', 'anncey'],
])('corrects %s', (description, word) => {
  expect(findTypoMatchEnds(word, 'lacannecy', 3)).toContain(9);
});

test('does not correct two typos', () => {
  expect(findTypoMatchEnds('anacy', 'annecy', 0)).toEqual([]);
});

test('the matcher accepts every listed correction', () => {
  const wordArbitrary = fc.stringMatching(/^[abc]{4,8}$/);
  fc.assert(
    fc.property(wordArbitrary, (word) =>
      listTypoCorrections(word).every((text) =>
        findTypoMatchEnds(word, text, 0).includes(text.length),
      ),
    ),
    { seed: 1, numRuns: 50 },
  );
});
