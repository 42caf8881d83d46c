import { groupStopsByDay } from '@embellie/domain/tripStops';

const VANNES = { lat: 47.658, lon: -2.76 };

/** Trip Detail opens on today's tab, so a test on the real clock needs a trip that has not begun. */
export const FUTURE_DATES = { startDate: '2099-06-18', endDate: '2099-06-20' };

export function createStopPlace(id, category = 'village', overrides = {}) {
  return { id, name: id, category, popularity: 50, ...VANNES, ...overrides };
}

/** Builds a trip on 18 to 20 June 2027. `days` lists each day's places, or their ids. */
export function createTripFixture(days = [], overrides = {}) {
  return {
    id: 'trip-1',
    name: 'Gulf of Morbihan',
    destName: 'Vannes',
    destLat: VANNES.lat,
    destLon: VANNES.lon,
    startDate: '2027-06-18',
    endDate: '2027-06-20',
    radiusKm: 10,
    categories: [],
    preferLittleKnown: false,
    createdAt: Date.UTC(2027, 5, 1),
    stops: days.flatMap((places, dayIndex) =>
      places.map((place, order) => ({
        dayIndex,
        order,
        place: typeof place === 'string' ? createStopPlace(place) : place,
      })),
    ),
    ...overrides,
  };
}

export function listPlaceIdsByDay(trip) {
  return groupStopsByDay(trip).map((stops) => stops.map((stop) => stop.place.id));
}
