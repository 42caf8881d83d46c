/** Published place summaries by position. */
export const PLACE_INDEX = 'places';
/** Published places by the words of their names. */
export const PLACE_NAME_INDEX = 'placeNames';
/** The towns that can be the locality of a place, by position. */
export const TOWN_INDEX = 'towns';
/** Towns by the words of their names. */
export const TOWN_NAME_INDEX = 'townNames';
