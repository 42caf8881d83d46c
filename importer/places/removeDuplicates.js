import { isSamePlace } from '@embellie/domain/search/similarNames';

// Wider than the 500 m of `isSamePlace` up to latitude 63, so that 3 x 3 cells cover its reach.
const CELLS_PER_DEGREE = 100;
const NEIGHBOUR_OFFSETS = [-1, 0, 1];

function getCellKey({ lat, lon }, rowOffset = 0, columnOffset = 0) {
  const row = Math.floor(lat * CELLS_PER_DEGREE) + rowOffset;
  return `${row}/${Math.floor(lon * CELLS_PER_DEGREE) + columnOffset}`;
}

/** Keeps the most popular of the records that describe one place, such as its node and its area. */
export function removeDuplicates(places) {
  const keptPlacesByCell = new Map();
  const keptWikidataIds = new Set();
  const listNeighbours = (place) =>
    NEIGHBOUR_OFFSETS.flatMap((row) =>
      NEIGHBOUR_OFFSETS.flatMap(
        (column) => keptPlacesByCell.get(getCellKey(place, row, column)) ?? [],
      ),
    );

  for (const place of places.toSorted((first, second) => second.popularity - first.popularity)) {
    if (keptWikidataIds.has(place.wikidataId)) continue;
    if (listNeighbours(place).some((neighbour) => isSamePlace(place, neighbour))) continue;
    if (place.wikidataId) keptWikidataIds.add(place.wikidataId);
    const key = getCellKey(place);
    keptPlacesByCell.set(key, [...(keptPlacesByCell.get(key) ?? []), place]);
  }
  return [...keptPlacesByCell.values()].flat();
}
