import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { computeBounds, isInBounds } from '@embellie/domain/geo';
import { group } from 'd3-array';
import { createOSMStream } from 'osm-pbf-parser-node';
import { createElevationSampler } from '../../importer/elevation/elevationSampler.js';
import { isInRing } from '../../importer/osm/polygons.js';
import { getCoordinateKey } from '../osm/createExtractBuilder.js';
import { readDemoCsv, readDemoPlaces } from './demoPlaces.js';
import { listConnectedWays } from './geography/junctions.js';

const FOOT_HIGHWAY = 'path';

let outputDirectory;
let paths;
let places;
let relations;
let ways;

/** Uses a child process, because numeric code runs several times slower in Jest's sandbox. */
function runPrepareDemoFiles() {
  const script = `
    import { prepareDemoFiles } from '${new URL('./index.js', import.meta.url)}';
    console.log(JSON.stringify(await prepareDemoFiles(process.argv[1])));`;
  const nodeArguments = ['--input-type=module', '--eval', script, outputDirectory];
  return JSON.parse(execFileSync(process.execPath, nodeArguments));
}

async function readElements(path) {
  const elements = [];
  for await (const element of createOSMStream(path)) elements.push(element);
  return group(elements, ({ type }) => type);
}

beforeAll(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'embellie-demo-'));
  paths = runPrepareDemoFiles();
  places = await readDemoPlaces();
  const elementsByType = await readElements(paths.find((path) => path.endsWith('.osm.pbf')));
  const nodesById = new Map(elementsByType.get('node').map((node) => [node.id, node]));
  relations = elementsByType.get('relation');
  ways = elementsByType.get('way').map(({ refs, tags = {} }) => ({
    tags,
    line: refs.map((ref) => nodesById.get(ref)),
  }));
});

afterAll(() => rm(outputDirectory, { recursive: true }));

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
  const accessPoints = await readDemoCsv(
    new URL('./geography/sources/access-points.csv', import.meta.url),
  );
  const nodeKeys = new Set(listHighways().flatMap(({ line }) => line.map(getCoordinateKey)));
  const unreachedPlaces = places
    .map((place) => accessPoints.find(({ name }) => name === place.name) ?? place)
    .filter((target) => !nodeKeys.has(getCoordinateKey(target)));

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
  const { sampleElevation } = createElevationSampler(paths.filter((path) => path.endsWith('.hgt')));

  expect(sampleElevation({ lat, lon })).toBeCloseTo(expectedEle, -1);
});
