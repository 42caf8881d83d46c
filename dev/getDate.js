import { addCalendarDays } from '@embellie/domain/calendar';

/** Returns the date `dayOffset` days from today in France, where the preview and forecasts are. */
export function getDate(dayOffset) {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/Paris' });
  return addCalendarDays(today, dayOffset);
}
