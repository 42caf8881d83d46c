const SUMMARY_FIELDS = [
  'id',
  'name',
  'names',
  'alternateNames',
  'category',
  'lat',
  'lon',
  'locality',
  'localityNames',
  'isOutsideLocality',
  'popularity',
  'ratingAvg',
  'ratingCount',
  'thumbnailId',
  'durationMin',
  'trailPreview',
];

/** Returns the fields of a place that lists, markers and the planner need. */
export function toPlaceSummary(place) {
  const presentFields = SUMMARY_FIELDS.filter((field) => place[field] !== undefined);
  return Object.fromEntries(presentFields.map((field) => [field, place[field]]));
}

/** Returns the name of the place's town in `language`, or undefined when no town is near. */
export function getLocalizedLocality(place, language) {
  return place.localityNames?.[language] ?? place.locality;
}
