export const LANGUAGES = ['fr', 'en'];
export const DEFAULT_LANGUAGE = 'en';

/** Returns the place's name in `language`, or its source name when it has no translation. */
export function getLocalizedName(place, language) {
  return place.names?.[language] ?? place.name;
}

export function getLocalizedDescription(place, language) {
  return place.descriptions?.[language] ?? place.description;
}
