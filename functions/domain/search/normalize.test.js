import { normalizeText, splitWords } from './normalize.js';

test.each([
  ['Bélâbre', 'belabre'],
  ['Vendœuvres', 'vendoeuvres'],
  ['ŒUILLY', 'oeuilly'],
  ['Gießen', 'giessen'],
  [' ÉTRETAT ', 'etretat'],
  ['E\u0301tretat', 'etretat'],
  ['Sables-d’Olonne', 'sables d olonne'],
  ['Sables-dʼOlonne', 'sables d olonne'],
  ['Москва', 'москва'],
])('normalises "%s" to "%s"', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test.each(['St Gallen', 'St. Gallen', 'Sankt Gallen', 'Saint-Gallen'])(
  'spells the first word of "%s" as saint',
  (text) => {
    expect(splitWords(text)).toEqual(['saint', 'gallen']);
  },
);

test('does not expand "st" alone', () => {
  expect(splitWords('st')).toEqual(['st']);
});
