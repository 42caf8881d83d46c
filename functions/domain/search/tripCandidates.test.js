import { selectTripCandidates } from './tripCandidates.js';

const CENTER = { lat: 45, lon: 1 };
const REQUEST = { center: CENTER, radiusKm: 10, dayCount: 2 };

function createPlaces(category, count, fields) {
  return Array.from({ length: count }, (_, index) => ({
    id: `${category}-${index}`,
    name: category,
    category,
    popularity: 10,
    ...CENTER,
    ...fields,
  }));
}

const countCategory = (places, category) =>
  places.filter((place) => place.category === category).length;

test('keeps indoor places for a wet trip when outdoor ones are more popular', () => {
  const places = [...createPlaces('beach', 50, { popularity: 90 }), ...createPlaces('museum', 8)];
  expect(countCategory(selectTripCandidates(places, REQUEST), 'museum')).toBe(8);
});

test('bounds the response by the number of days', () => {
  const places = ['beach', 'museum', 'trail'].flatMap((category) => createPlaces(category, 50));
  expect(selectTripCandidates(places, REQUEST)).toHaveLength(16 + 16 + 10);
});

test('leaves out trails longer than 8 hours', () => {
  expect(selectTripCandidates(createPlaces('trail', 1, { durationMin: 485 }), REQUEST)).toEqual([]);
});

test('keeps to the requested categories', () => {
  const places = [...createPlaces('beach', 1), ...createPlaces('museum', 1)];
  const candidates = selectTripCandidates(places, { ...REQUEST, categories: ['beach'] });
  expect(candidates.map(({ id }) => id)).toEqual(['beach-0']);
});

test('preferLittleKnown selects little-known places before popular ones', () => {
  const places = [...createPlaces('beach', 50, { popularity: 90 }), ...createPlaces('lake', 3)];
  const candidates = selectTripCandidates(places, { ...REQUEST, preferLittleKnown: true });
  expect(countCategory(candidates, 'lake')).toBe(3);
});
