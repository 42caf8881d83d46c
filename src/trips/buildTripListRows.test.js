import { buildTripListRows } from './buildTripListRows.js';

const createDayTrip = (date) => ({ id: date, startDate: date, endDate: date });

test('lists current, upcoming and past trips, the past ones latest first and in pairs', () => {
  const dates = ['2027-03-01', '2027-04-01', '2027-05-01', '2027-06-10', '2027-07-01'];

  const rows = buildTripListRows(dates.map(createDayTrip), '2027-06-10');

  expect(rows.map(({ phase, trips }) => trips.map((trip) => trip.id).join() || phase)).toEqual([
    'current',
    '2027-06-10',
    'upcoming',
    '2027-07-01',
    'past',
    '2027-05-01,2027-04-01',
    '2027-03-01',
  ]);
});

test('has no heading for a phase without trips', () => {
  const rows = buildTripListRows([createDayTrip('2027-07-01')], '2027-06-10');

  expect(rows.map((row) => row.phase)).toEqual(['upcoming', 'upcoming']);
});
