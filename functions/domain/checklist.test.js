import { listChecklistItems, suggestItems } from './checklist.js';

const MILD_DAY = { date: '2027-06-18', tMin: 14, tMax: 22, windKmh: 10, precipMm: 0, uvMax: 4 };
const BEACH = { id: 'beach', category: 'beach' };

const suggestForDays = (...days) =>
  suggestItems({ places: [], weatherDays: days.map((day) => ({ ...MILD_DAY, ...day })) });
const listIds = (items) => items.map(({ itemId }) => itemId);

test.each([
  [{ precipMm: 1.9 }, []],
  [{ precipMm: 2 }, ['rainJacket']],
  [{ uvMax: 5.9 }, []],
  [{ uvMax: 6 }, ['sunHat', 'sunscreen']],
  [{ tMin: -1 }, ['warmLayer', 'gloves']],
  [{ tMin: null, tMax: null, windKmh: null, precipMm: null, uvMax: null }, []],
])('for a day with %j suggests %j', (day, expectedIds) => {
  expect(listIds(suggestForDays(day))).toEqual(expectedIds);
});

test('cites the wettest day', () => {
  const [{ reason }] = suggestForDays({ precipMm: 3 }, { date: '2027-06-19', precipMm: 9 });
  expect(reason).toEqual({ field: 'precipMm', value: 9, date: '2027-06-19' });
});

test('cites the coldest night', () => {
  const [{ reason }] = suggestForDays({ tMin: 4 }, { date: '2027-06-19', tMin: 9 });
  expect(reason).toEqual({ field: 'tMin', value: 4, date: '2027-06-18' });
});

test('suggests an item once when two places need it', () => {
  const places = [BEACH, { id: 'lake', category: 'lake' }];
  expect(listIds(suggestItems({ places, weatherDays: [] }))).toEqual([
    'swimsuit',
    'picnic',
    'insectRepellent',
  ]);
});

test('keeps a ticked item after its reason has gone', () => {
  const storedItems = { rainJacket: { source: 'weather', checked: true } };
  expect(listChecklistItems([], storedItems)).toEqual([
    { itemId: 'rainJacket', source: 'weather', checked: true },
  ]);
});

test('does not restore a deleted item when it is suggested again', () => {
  const storedItems = { rainJacket: { source: 'weather', isDeleted: true } };
  expect(listChecklistItems(suggestForDays({ precipMm: 9 }), storedItems)).toEqual([]);
});

test('lists custom items in the order they were added', () => {
  const storedItems = { a: { source: 'custom', addedAt: 2 }, b: { source: 'custom', addedAt: 1 } };
  expect(listIds(listChecklistItems([], storedItems))).toEqual(['b', 'a']);
});
