import { areNamesSimilar, isDuplicatePlace, isSamePlace } from './similarNames.js';

describe('areNamesSimilar', () => {
  test.each([
    ['Château de Suscinio', 'SUSCINIO', 'castle'],
    ['La Plage du Sillon', 'Sillon beach', 'beach'],
    ['Musée Rodin', 'Musée National Auguste Rodin', 'museum'],
    ['Cascade d’Angon', 'Cascade Angom', 'waterfall'],
    ['La Plage', 'Plage', 'beach'],
    ['Porte Saint-Vincent', 'Saint-Vincent Gate', 'monument'],
  ])('accepts "%s" and "%s"', (firstName, secondName, category) => {
    expect(areNamesSimilar(firstName, secondName, category)).toBe(true);
  });

  test.each([
    ['Lac Vert', 'Lac Bleu', 'lake'],
    ['Lac Vert', 'Lac Vent', 'lake'],
    ['Musée de la Mer', 'Musée de la Mine', 'museum'],
    ['Porte Saint-Vincent', 'Saint-Vincent Tower', 'monument'],
    ['Porte Prison', 'Saint-Vincent Gate', 'monument'],
    ['???', '!!! Annecy', 'other'],
  ])('rejects "%s" and "%s"', (firstName, secondName, category) => {
    expect(areNamesSimilar(firstName, secondName, category)).toBe(false);
  });
});

const CASTLE = { name: 'Château de Suscinio', category: 'castle', lat: 47.5, lon: -2.7 };
const moveNorth = (place, metres) => ({ ...place, lat: place.lat + metres / 111_195 });

describe('isDuplicatePlace', () => {
  test.each([
    [99, true],
    [101, false],
  ])('at %d m is %s', (metres, expected) => {
    expect(isDuplicatePlace(CASTLE, moveNorth(CASTLE, metres))).toBe(expected);
  });

  test('needs the same category', () => {
    expect(isDuplicatePlace(CASTLE, { ...CASTLE, category: 'museum' })).toBe(false);
  });

  test('compares translations', () => {
    const translated = { ...CASTLE, name: 'Kastell Susinioù', names: { fr: 'Suscinio' } };
    expect(isDuplicatePlace(CASTLE, translated)).toBe(true);
  });
});

describe('isSamePlace', () => {
  test.each([
    [499, true],
    [501, false],
  ])('with the same name and another category at %d m is %s', (metres, expected) => {
    const monument = { ...moveNorth(CASTLE, metres), category: 'monument' };
    expect(isSamePlace(CASTLE, monument)).toBe(expected);
  });

  test('rejects a name that is only similar beyond 100 m', () => {
    expect(isSamePlace(CASTLE, { ...moveNorth(CASTLE, 200), name: 'Suscinio' })).toBe(false);
  });

  test('keeps a trail apart from the place that it is named after', () => {
    expect(isSamePlace(CASTLE, { ...CASTLE, category: 'trail' })).toBe(false);
  });
});
