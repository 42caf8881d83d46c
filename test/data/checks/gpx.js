import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseGpx, writeGpx } from '@embellie/domain/gpx';
import { computeTrailStats } from '@embellie/domain/trail';

const TOLERANCE = 0.01;

/** Asserts that each expected figure is met within 1%, and returns the largest relative error. */
function assertFigures(label, segments, expectedFigures) {
  const stats = computeTrailStats(segments);
  const errors = Object.entries(expectedFigures).map(([figure, expected]) => {
    const error = Math.abs(stats[figure] / expected - 1);
    assert.ok(error <= TOLERANCE, `${label}: ${figure} is ${stats[figure]}, expected ${expected}.`);
    return error;
  });
  return Math.max(...errors);
}

export async function runCheck({ dataDirectory }) {
  const readBytes = (fileName) => readFile(join(dataDirectory, 'gpx', fileName));
  const readTrack = async (fileName) => parseGpx(await readBytes(fileName));
  const expectations = Object.entries(JSON.parse(await readBytes('expected.json')));

  let largestError = 0;
  for (const [fileName, expected] of expectations) {
    const { segments } = await readTrack(fileName);
    largestError = Math.max(largestError, assertFigures(fileName, segments, expected));
    const exported = parseGpx(Buffer.from(writeGpx({ name: fileName, segments })));
    assertFigures(`${fileName}, exported`, exported.segments, expected);
  }
  console.log(
    `${expectations.length} files match; largest error ${(largestError * 100).toFixed(2)}%`,
  );

  const countPoints = async (fileName) => (await readTrack(fileName)).segments.flat().length;
  assert.equal(await countPoints('garmin-etrex32x-verdon.gpx'), 1548);
  assert.equal(await countPoints('visorando-lac-blanc.gpx'), 80);
  assert.equal(await countPoints('geotrek-disjoint-segments-no-elevation.gpx'), 26);

  const { segments } = await readTrack('partial-elevation.gpx');
  assertFigures('partial-elevation.gpx', segments, { ascentM: 994 });
  for (const fileName of ['utf8-bom.gpx', 'iso-8859-1-accents.gpx']) {
    assert.equal((await readTrack(fileName)).name, 'Randonnée des Écrins, côté forêt');
  }
  await assert.rejects(readTrack('gdal-waypoints-only-pyrenees.gpx'), /waypoints but no track/);
}
