// A calendar date is a `YYYY-MM-DD` string. It has no time zone, and compares with `<` and `>`.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

export function isCalendarDate(value) {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value));
}

/** Returns the calendar date of `instant` (a Date or epoch milliseconds) in the local time zone. */
export function toCalendarDate(instant) {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the local time zone. */
export function parseCalendarDate(date) {
  return parseISO(date);
}

/** Returns the month of `date`, from 1 to 12. */
export function getCalendarMonth(date) {
  return Number(date.slice(5, 7));
}

export function addCalendarDays(date, dayCount) {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Returns the number of days from `startDate` to `endDate`: 0 when equal, negative if reversed. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listCalendarDates(startDate, endDate) {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(startDate, index));
}
