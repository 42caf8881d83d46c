import {
  createStopPlace,
  createTripFixture,
  listPlaceIdsByDay,
} from '../../test/support/tripFixtures.js';
import {
  appendStop,
  changeTripDates,
  listDisplacedStops,
  listStopChanges,
  removeStops,
  reorderDay,
  revertStopChanges,
  toStopPlace,
} from './tripStops.js';

const TRIP = createTripFixture([['a', 'b', 'c'], ['d'], ['e']]);

test('a stop keeps only the fields that it shows and the names that differ', () => {
  const place = createStopPlace('a', 'lake', {
    names: { fr: 'Lac', en: 'a' },
    ratingAvg: 4,
    thumbnailId: null,
  });
  expect(toStopPlace(place)).toStrictEqual(createStopPlace('a', 'lake', { names: { fr: 'Lac' } }));
});

test('removing every stop of a day leaves the later days in place', () => {
  expect(listPlaceIdsByDay(removeStops(TRIP, ['d']))).toEqual([['a', 'b', 'c'], [], ['e']]);
});

test('a new stop goes last, also after a removal', () => {
  const trip = appendStop(removeStops(TRIP, ['a', 'b']), createStopPlace('added'), 0);
  expect(listPlaceIdsByDay(trip)[0]).toEqual(['c', 'added']);
});

test('adding a place that the trip has moves its stop', () => {
  const trip = appendStop(TRIP, createStopPlace('a'), 2);
  expect(listPlaceIdsByDay(trip)).toEqual([['b', 'c'], ['d'], ['e', 'a']]);
});

test('reordering moves a stop to its new index', () => {
  expect(listPlaceIdsByDay(reorderDay(TRIP, 0, 0, 2))[0]).toEqual(['b', 'c', 'a']);
});

test('reordering changes only the stops that move', () => {
  const changes = listStopChanges(TRIP, reorderDay(TRIP, 0, 2, 1));
  expect(changes.map((change) => change.placeId)).toEqual(['b', 'c']);
});

test('reverting a removal keeps an edit made since', () => {
  const afterRemoval = removeStops(TRIP, ['b']);
  const afterAddition = appendStop(afterRemoval, createStopPlace('added'), 1);
  const trip = revertStopChanges(afterAddition, listStopChanges(TRIP, afterRemoval));
  expect(listPlaceIdsByDay(trip)).toEqual([['a', 'b', 'c'], ['d', 'added'], ['e']]);
});

test('a stop past the last day is listed on the last day', () => {
  expect(listPlaceIdsByDay({ ...TRIP, endDate: '2027-06-19' })[1]).toEqual(['d', 'e']);
});

describe('changing the dates of a trip on 18 to 20 June', () => {
  test.each([
    ['a week later', '2027-06-25', '2027-06-27', [['a', 'b', 'c'], ['d'], ['e']], []],
    ['a day later', '2027-06-19', '2027-06-21', [['a', 'b', 'c'], ['d'], ['e']], []],
    ['to end later', '2027-06-18', '2027-06-21', [['a', 'b', 'c'], ['d'], ['e'], []], []],
    ['to start earlier', '2027-06-17', '2027-06-20', [[], ['a', 'b', 'c'], ['d'], ['e']], []],
    ['to one day', '2027-06-18', '2027-06-18', [['a', 'b', 'c', 'd', 'e']], ['d', 'e']],
    ['to start later', '2027-06-19', '2027-06-20', [['d', 'a', 'b', 'c'], ['e']], ['a', 'b', 'c']],
  ])('%s keeps every stop', (_, startDate, endDate, expectedDays, expectedDisplacedIds) => {
    const dates = { startDate, endDate };
    expect(listPlaceIdsByDay(changeTripDates(TRIP, dates))).toEqual(expectedDays);
    expect(listDisplacedStops(TRIP, dates).map((stop) => stop.place.id)).toEqual(
      expectedDisplacedIds,
    );
  });
});
