// Processes real camera files as an upload would.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { computeMedian, measureDuration } from '../../../benchmarks/support/timing.js';
import { processImage } from '../../../functions/photos/processImage.js';
import { listMetadataSegments } from '../../support/photoFiles.js';

const UPRIGHT_FILE = 'exif/orientation-1.jpg';
const ROTATED_FILES = [
  'exif/orientation-3.jpg',
  'exif/orientation-6.jpg',
  'exif/orientation-8.jpg',
  'exif/derived-orientation-6-gps-xmp.jpg',
];
// Mean difference per pixel, out of 255. The files differ by a printed digit.
const MAX_PIXEL_DIFFERENCE = 3;

async function computePixelDifference(...jpegs) {
  const [first, second] = await Promise.all(
    jpegs.map((jpeg) => sharp(jpeg).resize(60, 40).greyscale().raw().toBuffer()),
  );
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length
  );
}

export async function runCheck({ dataDirectory }) {
  const directory = path.join(dataDirectory, 'photos');
  const readPhoto = (name) => readFile(path.join(directory, name));
  const names = (await readdir(directory, { recursive: true })).filter((name) =>
    /\.(jpg|png)$/.test(name),
  );

  const results = new Map();
  const durationsMs = [];
  for (const name of names) {
    const bytes = await readPhoto(name);
    const { result, durationMs } = await measureDuration(() => processImage(bytes));
    assert.deepEqual([result.display, result.thumbnail].flatMap(listMetadataSegments), [], name);
    assert.ok(Math.max(result.width, result.height) <= 1600, name);
    results.set(name, result);
    durationsMs.push(durationMs);
  }

  const upright = results.get(UPRIGHT_FILE);
  for (const name of ROTATED_FILES) {
    const { width, height, display } = results.get(name);
    assert.deepEqual([width, height], [upright.width, upright.height], name);
    const difference = await computePixelDifference(upright.display, display);
    assert.ok(difference < MAX_PIXEL_DIFFERENCE, `${name} differs by ${difference} per pixel`);
  }
  await assert.rejects(processImage(await readPhoto('exif/iphone.heic')), /HEIC/);

  const formatMedianKb = (size) =>
    `${Math.round(computeMedian([...results.values()].map((image) => image[size].length)) / 1000)} KB`;
  console.log(`${names.length} photos without metadata, ${ROTATED_FILES.length} turned upright`);
  console.log(
    `Median: ${Math.round(computeMedian(durationsMs))} ms, display ${formatMedianKb('display')}, ` +
      `thumbnail ${formatMedianKb('thumbnail')}`,
  );
}
