import { array, boolean, number, object, string } from 'yup';
import { countDaysBetween, isCalendarDate, listCalendarDates } from './calendar.js';
import { CATEGORIES } from './categories.js';
import { latitudeSchema, longitudeSchema } from './schemas.js';

export const MAX_TRIP_DAYS = 30;
export const MAX_TRIP_NAME_LENGTH = 80;
export const MAX_DESTINATION_NAME_LENGTH = 200;
export const TRIP_RADII_KM = [5, 10, 25, 50];
export const DEFAULT_TRIP_RADIUS_KM = 25;

export function countTripDays({ startDate, endDate }) {
  return countDaysBetween(startDate, endDate) + 1;
}

export function listTripDates({ startDate, endDate }) {
  return listCalendarDates(startDate, endDate);
}

export function getTripDestination({ destLat, destLon }) {
  return { lat: destLat, lon: destLon };
}

/** Returns 'upcoming', 'current' or 'past' for the calendar date `today`. */
export function getTripPhase({ startDate, endDate }, today) {
  if (today < startDate) return 'upcoming';
  return today <= endDate ? 'current' : 'past';
}

/** Returns how many days of the trip are before `today`: the index of its first day still ahead. */
export function countElapsedDays(trip, today) {
  return Math.min(Math.max(countDaysBetween(trip.startDate, today), 0), countTripDays(trip));
}

/** Returns the next radius above `radiusKm`, or undefined when it is the widest. */
export function findWiderRadiusKm(radiusKm) {
  return TRIP_RADII_KM.find((candidateKm) => candidateKm > radiusKm);
}

const dateSchema = string().required('dateRequired').test('date', 'dateRequired', isCalendarDate);

/** Validates the fields that a user enters. Each message is a code that the app translates. */
export const tripSchema = object({
  name: string().trim().required('nameRequired').max(MAX_TRIP_NAME_LENGTH, 'nameTooLong'),
  destName: string().required('destinationRequired').max(MAX_DESTINATION_NAME_LENGTH),
  destLat: latitudeSchema,
  destLon: longitudeSchema,
  startDate: dateSchema,
  endDate: dateSchema.test('range', (endDate, { parent: { startDate }, createError }) => {
    if (!isCalendarDate(startDate) || !isCalendarDate(endDate)) return true;
    if (endDate < startDate) return createError({ message: 'endBeforeStart' });
    if (countTripDays({ startDate, endDate }) > MAX_TRIP_DAYS) {
      return createError({ message: 'tooManyDays' });
    }
    return true;
  }),
  radiusKm: number().required().oneOf(TRIP_RADII_KM),
  categories: array(string().oneOf(CATEGORIES)).default([]),
  preferLittleKnown: boolean().default(false),
});
