import { listCalendarDates } from './calendar.js';
import {
  computeNormals,
  getClimatePeriod,
  rateClimateMonths,
  scoreClimateMonths,
  summarizeClimate,
} from './climate.js';

/** Returns two years of dry days at 10 °C, changed by `getValues(date)`. */
function createArchive(getValues) {
  return listCalendarDates('2021-01-01', '2022-12-31').map((date) => ({
    date,
    tMean: 10,
    tMax: 15,
    precipMm: 0,
    ...getValues(date),
  }));
}

function summarizeScores(scores) {
  return summarizeClimate(scores.map((score, index) => ({ month: index + 1, score })));
}

describe('getClimatePeriod', () => {
  it('covers the last ten whole years', () => {
    expect(getClimatePeriod(Date.parse('2027-06-01'))).toEqual({ firstYear: 2017, lastYear: 2026 });
  });

  it('leaves out the previous year until the archive holds its last days', () => {
    expect(getClimatePeriod(Date.parse('2027-01-03')).lastYear).toBe(2025);
  });
});

describe('computeNormals', () => {
  it('averages a month over the years', () => {
    const archive = createArchive((date) => date.startsWith('2022-07') && { tMean: 21, tMax: 30 });

    expect(computeNormals(archive)[6]).toEqual({
      month: 7,
      avgT: 15.5,
      avgTMax: 22.5,
      rainDays: 0,
    });
  });

  it('counts a rain day from 1 mm', () => {
    const archive = createArchive((date) => ({ precipMm: date.endsWith('-05') ? 1 : 0.9 }));

    expect(computeNormals(archive)[0].rainDays).toBe(1);
  });

  it('does not count null values as 0 °C or as dry', () => {
    const archive = createArchive((date) =>
      date.startsWith('2022') ? { tMean: null, precipMm: null } : { precipMm: 4 },
    );

    expect(computeNormals(archive)[0]).toMatchObject({ avgT: 10, rainDays: 31 });
  });

  it('returns null when a month has no values', () => {
    expect(computeNormals(createArchive((date) => /-03-/.test(date) && { tMax: null }))).toBeNull();
  });
});

describe('scoreClimateMonths', () => {
  const mildApril = { month: 4, avgT: 12, avgTMax: 16, rainDays: 0 };
  const wetApril = { month: 4, avgT: 16, avgTMax: 20, rainDays: 15 };

  it.each([
    ['trail', mildApril, 100],
    ['beach', mildApril, 25],
    ['trail', wetApril, 60],
    ['museum', wetApril, 88],
  ])('scores a %s in %j as %i', (category, normal, expected) => {
    expect(scoreClimateMonths(category, [normal])[0].score).toBe(expected);
  });
});

describe('rateClimateMonths', () => {
  it('changes at 40 and at 65', () => {
    const months = [39, 40, 84, 85, 100].map((score) => ({ score }));
    expect(rateClimateMonths(months)).toEqual(['avoid', 'fair', 'fair', 'best', 'best']);
  });
});

describe('summarizeClimate', () => {
  const alpineScores = [10, 20, 45, 55, 70, 80, 85, 85, 78, 60, 30, 15];

  it('names the months close to the top score as the best season', () => {
    expect(summarizeScores(alpineScores).bestSeasons).toEqual([{ startMonth: 6, endMonth: 9 }]);
  });

  it('joins the months to avoid across the new year', () => {
    expect(summarizeScores(alpineScores).monthsToAvoid).toEqual([{ startMonth: 11, endMonth: 2 }]);
  });

  it('finds two seasons around a hot summer', () => {
    const { bestSeasons } = summarizeScores([60, 70, 85, 90, 70, 30, 10, 10, 50, 88, 70, 60]);

    expect(bestSeasons).toEqual([
      { startMonth: 3, endMonth: 4 },
      { startMonth: 10, endMonth: 10 },
    ]);
  });

  it('names the whole year when every month is equally good', () => {
    expect(summarizeScores(Array(12).fill(90))).toEqual({
      bestSeasons: [{ startMonth: 1, endMonth: 12 }],
      monthsToAvoid: [],
    });
  });

  it('never lists a month as both best and to avoid', () => {
    expect(summarizeScores([0, 0, 0, 0, 5, 20, 35, 34, 20, 5, 0, 0])).toEqual({
      bestSeasons: [{ startMonth: 7, endMonth: 8 }],
      monthsToAvoid: [{ startMonth: 9, endMonth: 6 }],
    });
  });
});
