/** The middle of France, for a search by name that has no origin. */
export const DEFAULT_SEARCH_CENTER = { lat: 46.6, lon: 2.4 };
