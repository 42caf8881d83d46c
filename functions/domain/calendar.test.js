import { addCalendarDays, isCalendarDate, listCalendarDates } from './calendar.js';

test('lists each date once across the spring clock change', () => {
  expect(listCalendarDates('2027-03-27', '2027-03-29')).toEqual([
    '2027-03-27',
    '2027-03-28',
    '2027-03-29',
  ]);
});

test('adds days across the end of a year', () => {
  expect(addCalendarDays('2026-12-30', 3)).toBe('2027-01-02');
});

test('rejects a day that the month does not have', () => {
  expect(isCalendarDate('2027-02-30')).toBe(false);
});
