import { addCalendarDays, parseCalendarDate } from './calendar.js';

const REMINDER_LEAD_DAY_COUNT = 2;
const REMINDER_HOUR = 9;

/**
 * Returns 09:00 in the device's time zone two calendar days before `startDate`, or null when that
 * is not after `now` (a Date or epoch milliseconds).
 */
export function computeReminderTime({ startDate, now }) {
  const reminderTime = parseCalendarDate(addCalendarDays(startDate, -REMINDER_LEAD_DAY_COUNT));
  reminderTime.setHours(REMINDER_HOUR, 0, 0, 0);
  return reminderTime > now ? reminderTime : null;
}
