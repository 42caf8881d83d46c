import { listCalendarDates } from '@embellie/domain/calendar';

import { listWeekendDays, rankWeekendPlaces } from './weekend.js';

const THURSDAY = '2027-06-10';
const SUNDAY = '2027-06-13';
const BEACH = { id: 'beach', category: 'beach', popularity: 80 };
const MUSEUM = { id: 'museum', category: 'museum', popularity: 50 };

function createDays(startDate, precipMm = 0) {
  const weather = { tMin: 17, tMax: 27, windKmh: 10, precipMm, uvMax: 5, code: 0 };
  return listCalendarDates(startDate, '2027-06-25').map((date) => ({ date, ...weather }));
}

const listDates = (days) => days.map(({ date }) => date);

test('finds the coming Saturday and Sunday', () => {
  expect(listDates(listWeekendDays(createDays(THURSDAY)))).toEqual(['2027-06-12', '2027-06-13']);
});

test('keeps only today on a Sunday', () => {
  expect(listDates(listWeekendDays(createDays(SUNDAY)))).toEqual([SUNDAY]);
});

test('ranks the more popular place first on a fine weekend', () => {
  expect(rankWeekendPlaces([MUSEUM, BEACH], createDays(THURSDAY))).toEqual([BEACH, MUSEUM]);
});

test('ranks a museum above a more popular beach on a rainy weekend', () => {
  expect(rankWeekendPlaces([BEACH, MUSEUM], createDays(THURSDAY, 12))).toEqual([MUSEUM, BEACH]);
});

test('ranks nothing without a forecast', () => {
  expect(rankWeekendPlaces([BEACH], [])).toEqual([]);
});
