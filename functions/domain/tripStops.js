// A stop is `{ dayIndex, order, place }`, and a place appears once in `trip.stops`. Each edit
// returns a new trip in which the stops that it leaves alone keep their identity.
import { countDaysBetween } from './calendar.js';
import { countTripDays } from './trip.js';

export const STOP_PLACE_FIELDS = [
  'name',
  'names',
  'category',
  'lat',
  'lon',
  'popularity',
  'durationMin',
  'thumbnailId',
];

/** Copies what a trip needs to show `place` offline, without translations equal to its name. */
export function toStopPlace(place) {
  const translations = Object.entries(place.names ?? {}).filter(([, name]) => name !== place.name);
  const source = { ...place, names: translations.length ? Object.fromEntries(translations) : null };
  const entries = STOP_PLACE_FIELDS.map((field) => [field, source[field] ?? null]);
  return { id: place.id, ...Object.fromEntries(entries.filter(([, value]) => value !== null)) };
}

function compareStops(a, b) {
  return a.dayIndex - b.dayIndex || a.order - b.order || (a.place.id < b.place.id ? -1 : 1);
}

/**
 * Returns the ordered stops of every day. A stop past the last day, which one device can add while
 * another shortens the trip, is listed on the last day.
 */
export function groupStopsByDay(trip) {
  const days = Array.from({ length: countTripDays(trip) }, () => []);
  for (const stop of [...trip.stops].sort(compareStops)) {
    days[Math.min(stop.dayIndex, days.length - 1)].push(stop);
  }
  return days;
}

function listDayStops(trip, dayIndex) {
  return groupStopsByDay(trip)[dayIndex] ?? [];
}

export function listDayPlaces(trip, dayIndex) {
  return listDayStops(trip, dayIndex).map((stop) => stop.place);
}

export function findStop(trip, placeId) {
  return trip.stops.find((stop) => stop.place.id === placeId);
}

export function removeStops(trip, placeIds) {
  return { ...trip, stops: trip.stops.filter((stop) => !placeIds.includes(stop.place.id)) };
}

function putStops(trip, stops) {
  const placeIds = stops.map((stop) => stop.place.id);
  return { ...trip, stops: [...removeStops(trip, placeIds).stops, ...stops] };
}

function createStop(trip, place, dayIndex, order) {
  const stop = findStop(trip, place.id);
  if (stop?.dayIndex === dayIndex && stop.order === order) return stop;
  return { dayIndex, order, place: stop?.place ?? toStopPlace(place) };
}

/** Puts `place` last on the day, moving its stop if the trip already has one. */
export function appendStop(trip, place, dayIndex) {
  const orders = listDayStops(trip, dayIndex).map((stop) => stop.order);
  return putStops(trip, [createStop(trip, place, dayIndex, Math.max(-1, ...orders) + 1)]);
}

/** Replaces the stops of each `{ dayIndex, places }` with `places`, in that order. */
export function arrangeDays(trip, days) {
  const stops = days.flatMap(({ dayIndex, places }) =>
    places.map((place, order) => createStop(trip, place, dayIndex, order)),
  );
  const stopsByDay = groupStopsByDay(trip);
  const replacedIds = days
    .flatMap(({ dayIndex }) => stopsByDay[dayIndex] ?? [])
    .map((stop) => stop.place.id);
  return putStops(removeStops(trip, replacedIds), stops);
}

export function reorderDay(trip, dayIndex, fromIndex, toIndex) {
  const places = listDayPlaces(trip, dayIndex);
  places.splice(toIndex, 0, ...places.splice(fromIndex, 1));
  return arrangeDays(trip, [{ dayIndex, places }]);
}

/** Lists the stops that differ between two versions of a trip as `{ placeId, before, after }`. */
export function listStopChanges(previousTrip, nextTrip) {
  const indexStops = (trip) => new Map(trip.stops.map((stop) => [stop.place.id, stop]));
  const previousStops = indexStops(previousTrip);
  const nextStops = indexStops(nextTrip);
  return [...new Set([...previousStops.keys(), ...nextStops.keys()])]
    .map((id) => ({ placeId: id, before: previousStops.get(id), after: nextStops.get(id) }))
    .filter(({ before, after }) => before !== after);
}

/** Undoes the `changes` of `listStopChanges` and keeps every other edit made since. */
export function revertStopChanges(trip, changes) {
  const placeIds = changes.map((change) => change.placeId);
  const restoredStops = changes.map((change) => change.before).filter(Boolean);
  return putStops(removeStops(trip, placeIds), restoredStops);
}

/** Stops keep their date when a trip is only extended or shortened, and otherwise their day number. */
function computeDayShift(trip, dates) {
  const contains = (outer, inner) =>
    outer.startDate <= inner.startDate && inner.endDate <= outer.endDate;
  const isResized = contains(trip, dates) || contains(dates, trip);
  return isResized ? countDaysBetween(dates.startDate, trip.startDate) : 0;
}

/** Lists the stops whose day no longer exists with `dates` (`{ startDate, endDate }`). */
export function listDisplacedStops(trip, dates) {
  const dayShift = computeDayShift(trip, dates);
  const dayCount = countTripDays(dates);
  return groupStopsByDay(trip)
    .filter((_, dayIndex) => dayIndex + dayShift < 0 || dayIndex + dayShift >= dayCount)
    .flat();
}

/** Changes the dates and keeps every stop: a displaced one joins the nearest remaining day. */
export function changeTripDates(trip, { startDate, endDate }) {
  const dates = { startDate, endDate };
  const dayShift = computeDayShift(trip, dates);
  const lastDayIndex = countTripDays(dates) - 1;
  const displacedStops = listDisplacedStops(trip, dates);
  const stops = groupStopsByDay(trip)
    .flatMap((dayStops, dayIndex) =>
      dayStops.map((stop) => ({ stop, dayIndex: dayIndex + dayShift })),
    )
    .filter(({ stop }) => !displacedStops.includes(stop))
    .map(({ stop, dayIndex }) => createStop(trip, stop.place, dayIndex, stop.order));

  return displacedStops.reduce(
    (result, stop) =>
      appendStop(result, stop.place, stop.dayIndex + dayShift < 0 ? 0 : lastDayIndex),
    { ...trip, ...dates, stops },
  );
}
