import { getLocalizedName } from '@embellie/domain/languages';
import { listTripDays } from '@embellie/domain/tripPlanning';

/** Returns the trip's programme as plain text, one paragraph a day. */
export function buildProgrammeText(trip, { t, format }) {
  const formatStop = (place, index) =>
    `${index + 1}. ${getLocalizedName(place, format.language)} (${t(`categories.${place.category}`)})`;
  const paragraphs = listTripDays(trip).map(({ date, places }) => {
    const lines = places.length > 0 ? places.map(formatStop) : [t('trips.freeDay')];
    return [format.formatDate(date, 'full'), ...lines].join('\n');
  });
  return [`${trip.name}\n${describeTrip(trip, { t, format })}`, ...paragraphs].join('\n\n');
}

/** Returns the trip's dates and area in one line, without a destination that repeats its name. */
export function describeTrip(trip, { t, format }) {
  return t(trip.name === trip.destName ? 'trips.shortSummary' : 'trips.summary', {
    dates: format.formatDateRange(trip.startDate, trip.endDate),
    radius: trip.radiusKm,
    destination: trip.destName,
  });
}
