import { isInBounds } from '@embellie/domain/geo';
import { formatTileKey, parseTileKey, projectToWorld } from '@embellie/domain/tiles';
import { DETAIL_LEVEL, REGIONAL_LEVEL } from '../../functions/tiles/cellFormat.js';
import { closeCoastline, isRing, projectOnBoundary } from './closeCoastline.js';
import { AREA, LINE } from './createCellBuilder.js';
import {
  clipLines,
  clipRings,
  computeBox,
  computeBoxRange,
  getTileBox,
  intersectBoxes,
  joinLines,
  listCorners,
  projectBounds,
  sliceIntoTiles,
  toPairs,
  toPoints,
} from './geometry.js';

// The base map's coast is off by up to a few kilometres, so cells next to the coast are patched too.
const NEIGHBORHOOD_MARGIN = 2 ** -DETAIL_LEVEL.zoom;

/** Joins after clipping, because clipping splits a ring at its first point too. */
function clipCoastline(lines, box) {
  return joinLines(
    clipLines(lines, box).filter((line) => line.length > 2 || !isRing(line)),
    { keepsDirection: true },
  );
}

function hasLooseEnd(line, box) {
  const ends = [line[0], line.at(-1)];
  return !isRing(line) && ends.some((end) => projectOnBoundary(end, box).distance > 0);
}

function computeNodeArea({ nodeBounds: [west, south, east, north] }) {
  return (east - west) * (north - south);
}

/**
 * Returns the boxes of the extracts that the coastline comes from, taking each way to come from the
 * smallest extract that holds it. The box of any other extract says nothing about the sea.
 */
function listCoastalBoxes(extracts, wayStarts) {
  const bySize = extracts.toSorted(
    (first, second) => computeNodeArea(first) - computeNodeArea(second),
  );
  const sources = new Set(
    wayStarts.map((start) => bySize.find(({ nodeBounds }) => isInBounds(start, nodeBounds))),
  );
  return extracts
    .filter((extract) => sources.has(extract))
    .map(({ bounds }) => projectBounds(bounds));
}

/** Returns the part of `box` that the extracts cover, or null. */
function clipToExtracts(box, extractBoxes) {
  const overlaps = extractBoxes.map((other) => intersectBoxes(box, other)).filter(Boolean);
  return overlaps.length > 0 ? computeBox(overlaps.flatMap(listCorners)) : null;
}

/**
 * Returns the coastline that decides where the sea is in a cell, with the box that it spans. Where
 * an extract's border cuts the coastline, the far side is unknown, so only the cell itself counts.
 */
function selectCoastline(lines, cellBox, neighborhoodBox) {
  const neighborhoodLines = clipCoastline(lines, neighborhoodBox);
  if (neighborhoodLines.some((line) => hasLooseEnd(line, neighborhoodBox))) {
    return { lines: clipCoastline(lines, cellBox), box: cellBox };
  }
  return { lines: neighborhoodLines, box: neighborhoodBox };
}

function listCoastFeatures(cellTile, nearbyLines, extractBoxes) {
  const cellBox = clipToExtracts(getTileBox(cellTile), extractBoxes);
  if (!cellBox) return [];
  const neighborhoodBox = clipToExtracts(getTileBox(cellTile, NEIGHBORHOOD_MARGIN), extractBoxes);
  const { lines, box } = selectCoastline(nearbyLines, cellBox, neighborhoodBox);
  if (lines.length === 0) return [];
  const reversedLines = lines.map((line) => line.toReversed());
  return [
    { shape: AREA, kind: 'sea', parts: clipRings(closeCoastline(lines, box), cellBox) },
    {
      shape: AREA,
      kind: 'coastLand',
      parts: clipRings(closeCoastline(reversedLines, box), cellBox),
    },
    { shape: LINE, kind: 'coastline', parts: clipLines(lines, cellBox) },
  ];
}

/** Turns coastline ways into patches of sea and land, one detail cell at a time. */
export function createCoastBuilder(spill) {
  const wayStarts = [];

  function addCoastline(coordinates) {
    wayStarts.push(coordinates[0]);
    const line = coordinates.map(projectToWorld);
    const range = computeBoxRange(computeBox(line), DETAIL_LEVEL.zoom, NEIGHBORHOOD_MARGIN);
    for (const { tile, parts } of sliceIntoTiles([line], range, NEIGHBORHOOD_MARGIN, clipLines)) {
      for (const part of parts) spill.append(formatTileKey(tile), toPairs(part));
    }
  }

  function addPatches(cellBuilder, extracts) {
    const extractBoxes = listCoastalBoxes(extracts, wayStarts);
    for (const key of spill.listKeys()) {
      const lines = spill.read(key).map(toPoints);
      for (const feature of listCoastFeatures(parseTileKey(key), lines, extractBoxes)) {
        cellBuilder.addFeature({ ...feature, minZoom: REGIONAL_LEVEL.minZoom });
      }
    }
  }

  return { addCoastline, addPatches };
}
