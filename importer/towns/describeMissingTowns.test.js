import { describeMissingTowns } from './describeMissingTowns.js';

test('says nothing when every country has towns', () => {
  expect(describeMissingTowns(['FR', 'BE'], new Set(['FR', 'BE']))).toEqual([]);
});

test('says nothing of a place on the open sea', () => {
  expect(describeMissingTowns([undefined], new Set())).toEqual([]);
});

test('names the setting for countries that are not covered, with the most places first', () => {
  expect(describeMissingTowns(['FR', 'JP', 'NZ', 'NZ'], new Set(['FR']))).toEqual([
    'No towns in NZ (2 places), JP (1 place): users cannot choose a trip destination there.',
    '  Add the countries to cover to COUNTRY_CODES in functions/domain/countries.js (not listed: NZ, JP).',
    '  Run this import again with --towns.',
  ]);
});

test('names only --towns for a covered country whose towns are not imported', () => {
  expect(describeMissingTowns(['FR'], new Set())).toEqual([
    'No towns in FR (1 place): users cannot choose a trip destination there.',
    '  Run this import again with --towns.',
  ]);
});
