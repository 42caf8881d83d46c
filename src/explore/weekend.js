import { parseCalendarDate } from '@embellie/domain/calendar';
import { computeDayScore, findBestDay } from '@embellie/domain/weather';

const SUNDAY = 0;

/** Returns this weekend's days of a forecast that starts today; on a Sunday, only that day. */
export function listWeekendDays(days) {
  const sundayIndex = days.findIndex(({ date }) => parseCalendarDate(date).getDay() === SUNDAY);
  return days.slice(Math.max(0, sundayIndex - 1), sundayIndex + 1);
}

export function findBestWeekendDay(days, place) {
  return findBestDay(place.category, listWeekendDays(days));
}

/** Orders `places` by popularity times the score of their best day; none without a forecast. */
export function rankWeekendPlaces(places, days) {
  return places
    .map((place) => ({ place, day: findBestWeekendDay(days, place) }))
    .filter(({ day }) => day !== null)
    .map(({ place, day }) => ({
      place,
      score: place.popularity * computeDayScore(place.category, day),
    }))
    .sort((first, second) => second.score - first.score)
    .map(({ place }) => place);
}
