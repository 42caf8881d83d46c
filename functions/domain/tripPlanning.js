// Applies the planner to a stored trip. Days before `today` never change.
import { computeDistanceKm } from './geo.js';
import {
  computeStopScore,
  computeSuitability,
  findWeatherDay,
  planItinerary,
  STOPS_PER_DAY,
  sumStopScores,
} from './itinerary.js';
import { computeLittleKnownWeight } from './littleKnown.js';
import { countElapsedDays, getTripDestination, listTripDates } from './trip.js';
import { arrangeDays, groupStopsByDay } from './tripStops.js';
import { isHeavyRainExpected } from './weather.js';

/** A rearrangement is offered when it raises the score of the two days by at least this share. */
const MIN_REARRANGEMENT_GAIN = 0.1;

/** At this distance from a day's stops, a suggestion counts for half of its score. */
const SUGGESTION_HALF_SCORE_KM = 5;

/** Lists each day as `{ dayIndex, date, weather, places }`; `weather` may be undefined. */
export function listTripDays(trip, forecastDays) {
  const stopsByDay = groupStopsByDay(trip);
  return listTripDates(trip).map((date, dayIndex) => ({
    dayIndex,
    date,
    weather: findWeatherDay(forecastDays, date),
    places: stopsByDay[dayIndex].map((stop) => stop.place),
  }));
}

function listRemainingDays(trip, forecastDays, today) {
  return listTripDays(trip, forecastDays).slice(countElapsedDays(trip, today));
}

/** Returns `place` as the planner should score it for this trip. */
function applyPreference(trip, place) {
  return trip.preferLittleKnown ? { ...place, popularity: computeLittleKnownWeight(place) } : place;
}

function planDays(trip, days, candidates) {
  const placesById = new Map(candidates.map((place) => [place.id, place]));
  const itinerary = planItinerary({
    destination: getTripDestination(trip),
    dates: days.map((day) => day.date),
    candidates: candidates.map((place) => applyPreference(trip, place)),
    forecastDays: days.map((day) => day.weather).filter(Boolean),
  });
  return days.map((day, index) => ({
    ...day,
    places: itinerary[index].placeIds.map((placeId) => placesById.get(placeId)),
  }));
}

/** Replaces the stops from `today` on with a new programme that repeats no past stop. */
export function planTrip(trip, { candidates, forecastDays, today }) {
  const pastDays = listTripDays(trip).slice(0, countElapsedDays(trip, today));
  const visitedIds = new Set(pastDays.flatMap((day) => day.places).map((place) => place.id));
  const unvisited = candidates.filter((place) => !visitedIds.has(place.id));
  return arrangeDays(trip, planDays(trip, listRemainingDays(trip, forecastDays, today), unvisited));
}

const listPlaces = (days) => days.flatMap((day) => day.places);
const sumDayScores = (days) =>
  days.reduce((sum, day) => sum + sumStopScores(day.places, day.weather), 0);

const REARRANGEMENTS = {
  swap: (trip, [wetDay, dryDay]) => [
    { ...wetDay, places: dryDay.places },
    { ...dryDay, places: wetDay.places },
  ],
  regroup: (trip, days) => planDays(trip, days, listPlaces(days)),
};

function evaluateRearrangement(trip, type, days) {
  const [wetDay, dryDay] = REARRANGEMENTS[type](trip, days);
  const gain = sumDayScores([wetDay, dryDay]) - sumDayScores(days);
  const isWorthOffering =
    listPlaces([wetDay, dryDay]).length === listPlaces(days).length &&
    gain > 0 &&
    gain >= MIN_REARRANGEMENT_GAIN * sumDayScores(days);
  return { type, wetDay, dryDay, gain, isWorthOffering };
}

/**
 * Finds a clearly better arrangement of one wet day and one day forecast to be dry, or returns
 * undefined. A 'swap' exchanges the two programmes; a 'regroup', tried only when no swap helps,
 * exchanges single stops. `wetDay` and `dryDay` hold the proposed places.
 */
export function findRearrangement(trip, { forecastDays, today }) {
  const days = listRemainingDays(trip, forecastDays, today);
  const wetDays = days.filter((day) => isHeavyRainExpected(day.weather));
  const dryDays = days.filter(
    (day) => Number.isFinite(day.weather?.precipMm) && !isHeavyRainExpected(day.weather),
  );
  const pairs = wetDays.flatMap((wetDay) => dryDays.map((dryDay) => [wetDay, dryDay]));

  const findBest = (type) =>
    pairs
      .map((pair) => evaluateRearrangement(trip, type, pair))
      .filter((rearrangement) => rearrangement.isWorthOffering)
      .sort((a, b) => b.gain - a.gain)[0];
  return findBest('swap') ?? findBest('regroup');
}

function computeDistanceToDayKm(trip, day, place) {
  const anchors = day.places.length > 0 ? day.places : [getTripDestination(trip)];
  return Math.min(...anchors.map((anchor) => computeDistanceKm(anchor, place)));
}

/**
 * Returns the index of the best remaining day for `place`: suitable weather first, then a day with
 * room, then the day whose stops are nearest. Returns undefined for a past trip.
 */
export function findBestDayIndex(trip, place, { forecastDays, today }) {
  const [best] = listRemainingDays(trip, forecastDays, today)
    .map((day) => ({
      dayIndex: day.dayIndex,
      suitability: computeSuitability(place.category, day.weather),
      excessStopCount: Math.max(0, day.places.length + 1 - STOPS_PER_DAY),
      distanceKm: computeDistanceToDayKm(trip, day, place),
    }))
    .sort(
      (a, b) =>
        b.suitability - a.suitability ||
        a.excessStopCount - b.excessStopCount ||
        a.distanceKm - b.distanceKm,
    );
  return best?.dayIndex;
}

/** Ranks the candidates that the trip lacks for `day`, as `{ place, distanceKm }`, best first. */
export function rankSuggestions(trip, day, candidates) {
  const plannedIds = new Set(trip.stops.map((stop) => stop.place.id));
  const computeRank = ({ place, distanceKm }) =>
    computeStopScore(applyPreference(trip, place), day.weather) /
    (1 + distanceKm / SUGGESTION_HALF_SCORE_KM);
  return candidates
    .filter((place) => !plannedIds.has(place.id))
    .map((place) => ({ place, distanceKm: computeDistanceToDayKm(trip, day, place) }))
    .sort((a, b) => computeRank(b) - computeRank(a));
}
