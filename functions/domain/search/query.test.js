import { parseQuery, removeAddressParts } from './query.js';

test('a blank text is no query', () => {
  expect(parseQuery('  ')).toBeNull();
});

test('the terms leave out stop words and start with the most distinctive', () => {
  expect(parseQuery('Pont du Gard').terms.map(({ word }) => word)).toEqual(['gard', 'pont']);
});

test.each(['56000 Vannes', 'Vannes, Morbihan', 'Vannes (56)', 'Vannes 2ème'])(
  'finds the town in "%s"',
  (text) => {
    expect(removeAddressParts(text).trim()).toBe('Vannes');
  },
);
