import { summarizeClimate } from '@embellie/domain/climate';

/** Returns a calendar date in `month` (1 to 12), for the date formatters. */
export const toMonthDate = (month) => `2000-${String(month).padStart(2, '0')}-01`;

/** Returns the heading of a climate chart, such as "Best May–September, avoid January". */
export function describeSeasons(months, { t, format }) {
  const { bestSeasons, monthsToAvoid } = summarizeClimate(months);
  const formatMonth = (month) => format.formatDate(toMonthDate(month), 'month');
  const formatRange = ({ startMonth, endMonth }) =>
    [...new Set([startMonth, endMonth])].map(formatMonth).join('–');
  const formatRanges = (ranges) => ranges.map(formatRange).join(t('climate.rangeSeparator'));

  if (bestSeasons.length === 0) return t('climate.noBestSeason');
  const best = formatRanges(bestSeasons);
  if (monthsToAvoid.length === 0) return t('climate.best', { best });
  return t('climate.bestAndAvoid', { best, avoid: formatRanges(monthsToAvoid) });
}
