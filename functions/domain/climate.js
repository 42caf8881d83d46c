// A month's normals are `{ month, avgT, avgTMax, rainDays }`, with `month` from 1 to 12.
// A ClimateMonth adds `score`, from 0 to 100.
import { millisecondsInWeek } from 'date-fns/constants';
import { getCalendarMonth } from './calendar.js';
import { computeComfort } from './comfort.js';
import { snapToGrid } from './geo.js';

const CLIMATE_YEAR_COUNT = 10;

const RAIN_DAY_THRESHOLD_MM = 1;
const MONTH_LENGTHS = [31, 28.25, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
// About 11 km, the resolution of the ERA5-Land reanalysis behind the archive.
const CELLS_PER_DEGREE = 10;
// The archive lags five days, so the previous year is incomplete at the start of January.
const ARCHIVE_LAG_MS = millisecondsInWeek;
const MIN_VALUE_COUNT_PER_MONTH = 28;
const MIN_FAIR_SCORE = 40;
const BEST_SEASON_SCORE_RATIO = 0.85;

/** Returns the centre of the grid cell whose climate stands for a coordinate. */
export function snapToClimateCell(coordinate) {
  return snapToGrid(coordinate, CELLS_PER_DEGREE);
}

/** Returns the last ten whole years that the archive holds at `now`. */
export function getClimatePeriod(now) {
  const lastYear = new Date(now - ARCHIVE_LAG_MS).getUTCFullYear() - 1;
  return { firstYear: lastYear - CLIMATE_YEAR_COUNT + 1, lastYear };
}

function computeMean(values) {
  const knownValues = values.filter(Number.isFinite);
  if (knownValues.length < MIN_VALUE_COUNT_PER_MONTH) return NaN;
  return knownValues.reduce((sum, value) => sum + value, 0) / knownValues.length;
}

function roundToTenth(value) {
  return Math.round(value * 10) / 10;
}

/**
 * Computes twelve months of normals from `[{ date, tMean, tMax, precipMm }]`, ignoring null
 * values. Returns null if a month has fewer than 28 known values of a variable.
 */
export function computeNormals(archiveDays) {
  const normals = MONTH_LENGTHS.map((monthLength, index) => {
    const month = index + 1;
    const days = archiveDays.filter(({ date }) => getCalendarMonth(date) === month);
    const rainFlags = days
      .filter(({ precipMm }) => precipMm !== null)
      .map(({ precipMm }) => Number(precipMm >= RAIN_DAY_THRESHOLD_MM));
    return {
      month,
      avgT: roundToTenth(computeMean(days.map(({ tMean }) => tMean))),
      avgTMax: roundToTenth(computeMean(days.map(({ tMax }) => tMax))),
      rainDays: roundToTenth(computeMean(rainFlags) * monthLength),
    };
  });
  return normals.flatMap(Object.values).every(Number.isFinite) ? normals : null;
}

/** Returns the ClimateMonth of each month's normals, scored for a place of `category`. */
export function scoreClimateMonths(category, normals) {
  return normals.map((normal) => {
    const wetness = normal.rainDays / MONTH_LENGTHS[normal.month - 1];
    const comfort = computeComfort(category, { topTemperature: normal.avgTMax, wetness });
    return { ...normal, score: Math.round(100 * comfort) };
  });
}

/** Rates each month `best` (within 15% of the top score), else `fair` or, under 40, `avoid`. */
export function rateClimateMonths(months) {
  const minBestScore = BEST_SEASON_SCORE_RATIO * Math.max(...months.map(({ score }) => score));
  return months.map(({ score }) => {
    if (score > 0 && score >= minBestScore) return 'best';
    return score >= MIN_FAIR_SCORE ? 'fair' : 'avoid';
  });
}

/** Groups month numbers into `{ startMonth, endMonth }` runs, which may cross the new year. */
function groupMonthRanges(monthNumbers) {
  if (monthNumbers.length === 12) return [{ startMonth: 1, endMonth: 12 }];
  const getNextMonth = (month) => (month % 12) + 1;
  return monthNumbers
    .filter((month) => !monthNumbers.some((other) => getNextMonth(other) === month))
    .map((startMonth) => {
      let endMonth = startMonth;
      while (monthNumbers.includes(getNextMonth(endMonth))) endMonth = getNextMonth(endMonth);
      return { startMonth, endMonth };
    });
}

/** Returns `{ bestSeasons, monthsToAvoid }`, each a list of `{ startMonth, endMonth }`. */
export function summarizeClimate(months) {
  const ratings = rateClimateMonths(months);
  const listRanges = (rating) =>
    groupMonthRanges(
      months.filter((_, index) => ratings[index] === rating).map(({ month }) => month),
    );
  return { bestSeasons: listRanges('best'), monthsToAvoid: listRanges('avoid') };
}
