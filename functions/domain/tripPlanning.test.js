import {
  createStopPlace,
  createTripFixture,
  listPlaceIdsByDay,
} from '../../test/support/tripFixtures.js';
import {
  findBestDayIndex,
  findRearrangement,
  listTripDays,
  planTrip,
  rankSuggestions,
} from './tripPlanning.js';

const beach = createStopPlace('beach', 'beach');
const lake = createStopPlace('lake', 'lake');
const museum = createStopPlace('museum', 'museum');
const castle = createStopPlace('castle', 'castle');

/** `precipitationsMm` covers 18, 19 and 20 June. */
function createConditions(precipitationsMm, today = '2027-06-10') {
  const forecastDays = precipitationsMm.map((precipMm, index) => ({
    date: `2027-06-${18 + index}`,
    precipMm,
  }));
  return { forecastDays, today };
}

function describeRearrangement({ type, wetDay, dryDay }) {
  const listIds = (day) => day.places.map((place) => place.id).sort();
  return { type, [wetDay.date]: listIds(wetDay), [dryDay.date]: listIds(dryDay) };
}

test('planning a current trip keeps the past days and does not repeat their stops', () => {
  const trip = planTrip(createTripFixture([[lake], [castle]]), {
    ...createConditions([0, 9, 0], '2027-06-19'),
    candidates: [lake, beach, museum],
  });
  expect(listPlaceIdsByDay(trip)).toEqual([['lake'], ['museum'], ['beach']]);
});

test.each([
  [false, ['famous1', 'famous2', 'famous3', 'famous4']],
  [true, ['famous1', 'famous2', 'famous3', 'quiet']],
])('with preferLittleKnown %s, one day holds %j', (preferLittleKnown, expectedIds) => {
  const popularities = {
    famous1: 90,
    famous2: 80,
    famous3: 70,
    famous4: 60,
    quiet: 12,
    obscure: 1,
  };
  const candidates = Object.entries(popularities).map(([id, popularity]) =>
    createStopPlace(id, 'village', { popularity }),
  );
  const draft = createTripFixture([], { endDate: '2027-06-18', preferLittleKnown });
  const trip = planTrip(draft, { ...createConditions([0]), candidates });
  expect(listPlaceIdsByDay(trip)[0].sort()).toEqual(expectedIds);
});

describe('findRearrangement', () => {
  test('swaps an outdoor wet day with an indoor dry day', () => {
    const trip = createTripFixture([[lake], [beach], [museum]]);
    expect(describeRearrangement(findRearrangement(trip, createConditions([0, 9, 0])))).toEqual({
      type: 'swap',
      '2027-06-19': ['museum'],
      '2027-06-20': ['beach'],
    });
  });

  test('regroups the stops when both days mix indoor and outdoor places', () => {
    const days = [
      [lake, castle],
      [beach, museum],
    ];
    expect(
      describeRearrangement(findRearrangement(createTripFixture(days), createConditions([0, 9]))),
    ).toEqual({
      type: 'regroup',
      '2027-06-18': ['beach', 'lake'],
      '2027-06-19': ['castle', 'museum'],
    });
  });

  test.each([
    ['the plan already suits the weather', [[beach], [museum]], createConditions([0, 9])],
    ['the only dry day is past', [[museum], [beach]], createConditions([0, 9], '2027-06-19')],
    ['the wet day is past', [[beach], [museum]], createConditions([9, 0], '2027-06-19')],
    ['the other day has no forecast', [[beach], [museum]], createConditions([9, null])],
    ['the rain is exactly 5 mm', [[beach], [museum]], createConditions([5, 0])],
    ['the gain is small', [[{ ...beach, popularity: 2 }], [museum]], createConditions([9, 0])],
    ['the trip has no stops', [], createConditions([9, 0])],
  ])('offers nothing when %s', (_, days, conditions) => {
    expect(findRearrangement(createTripFixture(days), conditions)).toBeUndefined();
  });

  test('offers nothing that would drop a stop', () => {
    const days = [
      ['a', 'b', 'c', 'd', museum],
      ['e', 'f', 'g', 'h', castle],
    ];
    expect(findRearrangement(createTripFixture(days), createConditions([9, 0]))).toBeUndefined();
  });
});

describe('findBestDayIndex', () => {
  test('picks the dry day for an outdoor place', () => {
    expect(findBestDayIndex(createTripFixture(), beach, createConditions([9, 0, 9]))).toBe(1);
  });

  test('picks a day with room over a full day', () => {
    const trip = createTripFixture([['a', 'b', 'c', 'd']]);
    expect(findBestDayIndex(trip, beach, createConditions([0, 0, 0]))).toBe(1);
  });

  test('picks the day whose stops are nearest', () => {
    const trip = createTripFixture([[lake], [lake], [{ ...castle, lon: -3 }]]);
    expect(findBestDayIndex(trip, { ...beach, lon: -3.01 }, createConditions([]))).toBe(2);
  });

  test('never picks a past day', () => {
    const conditions = createConditions([0, 9, 9], '2027-06-19');
    expect(findBestDayIndex(createTripFixture(), beach, conditions)).toBe(1);
  });
});

test('suggestions leave out planned places and favour near ones that suit the weather', () => {
  const trip = createTripFixture([[lake]]);
  const [day] = listTripDays(trip, createConditions([9]).forecastDays);
  const suggestions = rankSuggestions(trip, day, [{ ...castle, lon: -3.3 }, lake, beach, museum]);
  expect(suggestions.map(({ place }) => place.id)).toEqual(['museum', 'beach', 'castle']);
});
