import { computeBounds, computeDistanceM, isInBounds } from '@embellie/domain/geo';
import { isInRing } from '../../../importer/osm/polygons.js';
import { readDemoCsv, readDemoPlaces } from '../demoPlaces.js';
import { buildGeography } from './buildGeography.js';
import { getCellIndex } from './grid.js';
import { listConnectedWays } from './junctions.js';
import { findNearest } from './lines.js';

const GENERATION_TIMEOUT_MS = 180_000;
const FOOT_HIGHWAY = 'path';

let places;
let elevations;
let relations;
let ways;

beforeAll(async () => {
  places = await readDemoPlaces();
  const geography = await buildGeography();
  const nodesById = new Map(geography.extract.nodes.map((node) => [node.id, node]));
  elevations = geography.elevations;
  relations = geography.extract.relations;
  ways = geography.extract.ways.map(({ id, refs, tags = {} }) => ({
    id,
    tags,
    line: refs.map((ref) => nodesById.get(ref)),
  }));
}, GENERATION_TIMEOUT_MS);

const findWay = (name) => ways.find(({ tags }) => tags.name === name);
const listHighways = () => ways.filter(({ tags }) => tags.highway);
const listHikingRoutes = () => relations.filter(({ tags }) => tags.route === 'hiking');

/** Lists the names of the `roads` that connect to neither Annecy nor London. */
function listIsolatedNames(roads) {
  const startWays = [findWay('Quai Eustache Chappuis'), findWay('Great North Road')];
  const connectedWays = new Set(listConnectedWays(roads, startWays));
  return roads.filter((way) => !connectedWays.has(way)).map(({ tags }) => tags.name);
}

test('connects the primary roads on their own', () => {
  expect(listIsolatedNames(ways.filter(({ tags }) => tags.highway === 'primary'))).toEqual([]);
});

test('connects every road without using a footpath', () => {
  const roads = listHighways().filter(({ tags }) => tags.highway !== FOOT_HIGHWAY);

  expect(listIsolatedNames(roads)).toEqual([]);
});

test('connects every footpath', () => {
  expect(listIsolatedNames(listHighways())).toEqual([]);
});

test('brings a way to every place or to its access point', async () => {
  const accessPoints = await readDemoCsv(new URL('./sources/access-points.csv', import.meta.url));
  const wayNodes = listHighways().flatMap(({ line }) => line);
  const unreachedPlaces = places
    .map((place) => accessPoints.find(({ name }) => name === place.name) ?? place)
    .filter((target) => computeDistanceM(findNearest(wayNodes, target), target) > 10);

  expect(unreachedPlaces.map(({ name }) => name)).toEqual([]);
});

test.each(["Lac d'Annecy", 'Lac du Bourget', 'Léman'])('keeps every way out of %s', (name) => {
  const ring = findWay(name).line;
  const bounds = computeBounds(ring);
  const isInLake = (node) => isInBounds(node, bounds) && isInRing(node, ring);
  const waysInLake = listHighways().filter(({ line }) => line.some(isInLake));

  expect(waysInLake.map(({ tags, line }) => [tags.name, line.find(isInLake)])).toEqual([]);
});

test('has a hiking route for each trail place', () => {
  const trailNames = places.filter(({ category }) => category === 'trail').map(({ name }) => name);

  expect(listHikingRoutes().map(({ tags }) => tags.name)).toEqual(trailNames);
});

test('marks every hiking route as demo content', () => {
  const prefixes = listHikingRoutes().map(({ tags }) => tags['description:en'].split(':')[0]);

  expect(prefixes).toEqual(Array(8).fill('Demo track'));
});

test.each([
  ['the north of Lake Annecy', 45.89, 6.15, 447],
  ['the south of Lake Annecy', 45.81, 6.22, 447],
  ['La Tournette', 45.8272, 6.2865, 2351],
  ['the Semnoz', 45.7972, 6.1047, 1699],
])('gives %s its real elevation', (_, lat, lon, expectedEle) => {
  expect(elevations[getCellIndex({ lat, lon })]).toBeCloseTo(expectedEle, -1);
});
