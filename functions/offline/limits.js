/** An area with more places than this holds the most popular ones. */
export const MAX_AREA_PLACE_COUNT = 10_000;
export const PLACES_PER_PACK = 400;
export const MAX_PACK_GRAPH_CELL_COUNT = 24;
