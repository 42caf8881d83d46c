// Routes on real extracts, and to every demo place.
import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { computeDistanceM } from '@embellie/domain/geo';
import { decodeRouteGeometry } from '@embellie/domain/routing/geometry';
import { computeRoute } from '@embellie/domain/routing/router';
import { readDemoPlaces } from '../../../dev/demo/demoPlaces.js';
import { prepareDemoFiles } from '../../../dev/demo/index.js';
import { buildGraph } from '../../support/routing/buildGraph.js';
import {
  compareWithReference,
  readAndorraReference,
} from '../../support/routing/compareWithReference.js';
import { getRegionInputs } from '../../support/routing/regions.js';

const ANNECY = { lat: 45.8992, lon: 6.1294 };
const VANNES_CATHEDRAL = { lat: 47.6578, lon: -2.7571 };
const CONLEAU_BEACH = { lat: 47.6286, lon: -2.7783 };
const MAX_LENGTH_MISMATCH = 0.005;

/** Asserts that the geometry has the stated length and that the steps follow it in order. */
function assertConsistentRoute({ polyline, steps, distanceM }) {
  const points = decodeRouteGeometry(polyline);
  const lengthM = points
    .slice(1)
    .reduce((sum, point, index) => sum + computeDistanceM(points[index], point), 0);
  assert.ok(Math.abs(lengthM / distanceM - 1) < MAX_LENGTH_MISMATCH, `${lengthM} ≠ ${distanceM}`);
  const pointIndexes = steps.map(({ pointIndex }) => pointIndex);
  assert.deepEqual(
    pointIndexes,
    pointIndexes.toSorted((first, second) => first - second),
  );
  assert.equal(pointIndexes.at(-1), points.length - 1);
}

async function checkAndorra(dataDirectory) {
  const { source } = await buildGraph(getRegionInputs(dataDirectory, 'Andorra'));
  const pairs = await readAndorraReference(dataDirectory);
  await compareWithReference('Andorra', pairs, source);
  for (const pair of pairs) assertConsistentRoute(await computeRoute(pair, source));
}

async function checkVannes(dataDirectory) {
  const { source } = await buildGraph(getRegionInputs(dataDirectory, 'Vannes'));
  const request = { origin: VANNES_CATHEDRAL, destination: CONLEAU_BEACH, travelMode: 'foot' };
  const route = await computeRoute(request, source);
  const detourRatio = route.distanceM / computeDistanceM(VANNES_CATHEDRAL, CONLEAU_BEACH);
  console.log(`Vannes, foot: ${route.distanceM} m in ${route.steps.length} steps to Conleau`);
  assertConsistentRoute(route);
  assert.ok(detourRatio < 1.4, `The walk is ${detourRatio} times the straight line.`);
}

async function buildDemoGraph() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'embellie-demo-'));
  try {
    const paths = await prepareDemoFiles(outputDirectory);
    return await buildGraph({
      extractPaths: paths.filter((path) => path.endsWith('.osm.pbf')),
      elevationPaths: paths.filter((path) => path.endsWith('.hgt')),
    });
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

async function checkDemo() {
  const { source } = await buildDemoGraph();
  // The demo has no Channel crossing.
  const places = (await readDemoPlaces()).filter(({ country }) => country !== 'GB');
  const failures = [];
  for (const place of places) {
    await computeRoute({ origin: ANNECY, destination: place, travelMode: 'car' }, source).catch(
      (error) => failures.push(`${place.name}: ${error.message}`),
    );
  }
  console.log(`Demo: ${places.length - failures.length} of ${places.length} drives from Annecy`);
  assert.deepEqual(failures, []);
}

export async function runCheck({ dataDirectory }) {
  await checkAndorra(dataDirectory);
  await checkVannes(dataDirectory);
  await checkDemo();
}
