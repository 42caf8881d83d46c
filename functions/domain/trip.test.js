import { createTripFixture } from '../../test/support/tripFixtures.js';
import {
  countElapsedDays,
  findWiderRadiusKm,
  getTripPhase,
  listTripDates,
  tripSchema,
} from './trip.js';

const validateTrip = (overrides) => tripSchema.validateSync(createTripFixture([], overrides));

describe('tripSchema', () => {
  test.each([
    ['one day', '2027-06-18'],
    ['30 days', '2027-07-17'],
  ])('accepts a trip of %s', (_, endDate) => {
    expect(validateTrip({ endDate }).endDate).toBe(endDate);
  });

  test.each([
    ['31 days', { endDate: '2027-07-18' }, 'tooManyDays'],
    ['an end date before the start date', { endDate: '2027-06-17' }, 'endBeforeStart'],
    ['a date that does not exist', { startDate: '2027-02-30' }, 'dateRequired'],
    ['a blank name', { name: '  ' }, 'nameRequired'],
    ['a name of 81 characters', { name: 'a'.repeat(81) }, 'nameTooLong'],
    ['a radius of 100 km', { radiusKm: 100 }, 'radiusKm must be one of'],
  ])('rejects %s', (_, overrides, message) => {
    expect(() => validateTrip(overrides)).toThrow(message);
  });

  test('trims the name', () => {
    expect(validateTrip({ name: ' Brittany ' }).name).toBe('Brittany');
  });
});

test.each([
  ['2027-06-17', 'upcoming', 0],
  ['2027-06-18', 'current', 0],
  ['2027-06-20', 'current', 2],
  ['2027-06-25', 'past', 3],
])('on %s, a trip on 18 to 20 June is %s with %d days elapsed', (today, phase, dayCount) => {
  const trip = createTripFixture();
  expect([getTripPhase(trip, today), countElapsedDays(trip, today)]).toEqual([phase, dayCount]);
});

test('lists each date of a trip across a clock change once', () => {
  expect(listTripDates({ startDate: '2027-03-27', endDate: '2027-03-29' })).toEqual([
    '2027-03-27',
    '2027-03-28',
    '2027-03-29',
  ]);
});

test.each([
  [10, 25],
  [50, undefined],
])('the radius after %d km is %s', (radiusKm, expected) => {
  expect(findWiderRadiusKm(radiusKm)).toBe(expected);
});
