import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@embellie/domain/geo';
import { computeRoute } from '@embellie/domain/routing/router';
import { buildGraph } from './buildGraph.js';

/** Well inside one local cell, whose north-west corner is at 46° N, 6° E. */
const DEFAULT_NORTH_WEST = { lat: 45.98, lon: 6.02 };

function parsePositions(map, gridSizeM, northWest) {
  const latStep = gridSizeM / METRES_PER_DEGREE;
  const lonStep = latStep / Math.cos(northWest.lat * RADIANS_PER_DEGREE);
  const rows = map.split('\n').filter((row) => row.trim() !== '');
  const indent = Math.min(...rows.map((row) => row.search(/\S/)));
  return Object.fromEntries(
    rows.flatMap((row, rowIndex) =>
      [...row.matchAll(/\w/g)].map(({ 0: name, index }) => [
        name,
        {
          lat: northWest.lat - rowIndex * latStep,
          lon: northWest.lon + (index - indent) * lonStep,
        },
      ]),
    ),
  );
}

function getNodeId(name) {
  return name.charCodeAt(0);
}

function createRestriction({ from, via, to, ...tags }, index, getWayId) {
  const viaMember =
    via.length === 1 ? { type: 'node', ref: getNodeId(via) } : { type: 'way', ref: getWayId(via) };
  return {
    type: 'relation',
    id: index + 1,
    tags: { type: 'restriction', ...tags },
    members: [
      { type: 'way', ref: getWayId(from), role: 'from' },
      { ...viaMember, role: 'via' },
      { type: 'way', ref: getWayId(to), role: 'to' },
    ],
  };
}

/**
 * Turns a drawing into OpenStreetMap extracts. Each letter or digit of `map` is a position, and
 * one character spans `gridSizeM` in both directions.
 *
 * @param ways tags by node sequence, as in `{ ABC: { highway: 'primary' } }`; a way is a
 *   residential street named after its nodes unless its tags say otherwise.
 * @param nodes tags by node.
 * @param restrictions `{ from, via, to, ...tags }`, naming ways and a via node or way.
 * @param extractWays the ways of each extract; by default one extract has them all.
 */
export function parseAsciiMap({
  map,
  ways,
  nodes = {},
  restrictions = [],
  gridSizeM = 100,
  northWest = DEFAULT_NORTH_WEST,
  extractWays = [Object.keys(ways)],
}) {
  const positions = parsePositions(map, gridSizeM, northWest);
  const getWayId = (name) => Object.keys(ways).indexOf(name) + 1;
  const createNode = (name) => ({
    type: 'node',
    id: getNodeId(name),
    ...positions[name],
    tags: nodes[name],
  });
  const createWay = (name) => ({
    type: 'way',
    id: getWayId(name),
    refs: [...name].map(getNodeId),
    tags: { highway: 'residential', name, ...ways[name] },
  });
  const extracts = extractWays.map((wayNames, index) => ({
    name: `map-${index}`,
    elements: [
      ...[...new Set(wayNames.join(''))].sort().map(createNode),
      ...wayNames.map(createWay),
      ...restrictions.map((restriction, index) => createRestriction(restriction, index, getWayId)),
    ],
  }));
  return { positions, extracts };
}

/** Imports a drawing, and returns `drive(from, to)` and `walk(from, to)` between its positions. */
export async function buildAsciiMap(description, overrides) {
  const { positions, extracts } = parseAsciiMap(description);
  const graph = await buildGraph({ extracts }, overrides);
  const createRouter =
    (travelMode) =>
    (from, to, { headingDegrees, ...source } = {}) =>
      computeRoute(
        { origin: positions[from], destination: positions[to], travelMode, headingDegrees },
        { ...graph.source, ...source },
      );
  return { ...graph, positions, drive: createRouter('car'), walk: createRouter('foot') };
}

/** Lists the streets that a route follows, in order. */
export function listStreets({ steps }) {
  return steps
    .map(({ streetName }) => streetName)
    .filter((name, index, names) => name !== '' && name !== names[index - 1]);
}

/** Lists the steps of a route as `type direction`. */
export function listInstructions({ steps }) {
  return steps.map(({ type, direction }) =>
    direction === 'straight' ? type : `${type} ${direction}`,
  );
}
