import { mkdtemp, rm, truncate } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeHgtFile } from '../../test/support/hgtFiles.js';
import { createElevationSampler } from './elevationSampler.js';
import { VOID_ELEVATION as VOID } from './fillVoids.js';
import { readHgtGrid } from './hgtFile.js';

const SLOPE = [
  [300, 400],
  [100, 200],
];

let directory;

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), 'embellie-test-'));
});
afterEach(() => rm(directory, { recursive: true }));

async function createSampler(fileName, rows) {
  return createElevationSampler([await writeHgtFile(join(directory, fileName), rows)]);
}

describe('sampleElevation', () => {
  it.each(['N45E006.hgt', 'n45e006.SRTMGL3.hgt.gz'])('interpolates within %s', async (name) => {
    const { sampleElevation } = await createSampler(name, SLOPE);

    expect(sampleElevation({ lat: 45.25, lon: 6.5 })).toBe(200);
  });

  it('places a western tile by its south-west corner', async () => {
    const { sampleElevation } = await createSampler('N47W003.hgt', SLOPE);

    expect(sampleElevation({ lat: 47, lon: -3 })).toBe(100);
  });

  it('returns null outside every tile', async () => {
    const { sampleElevation } = await createSampler('N45E006.hgt', SLOPE);

    expect(sampleElevation({ lat: 45.5, lon: 7.1 })).toBeNull();
  });

  it('fills a void from the samples around it', async () => {
    const rows = [
      [300, 300, 300],
      [200, VOID, 200],
      [100, 100, 100],
    ];
    const { sampleElevation } = await createSampler('N45E006.hgt', rows);

    expect(sampleElevation({ lat: 45.5, lon: 6.5 })).toBe(200);
  });

  it('fills a void whose whole row and column are void', async () => {
    const rows = [
      [250, VOID],
      [VOID, VOID],
    ];
    const { sampleElevation } = await createSampler('N45E006.hgt', rows);

    expect(sampleElevation({ lat: 45, lon: 6.99 })).toBe(250);
  });
});

describe('hasElevation', () => {
  it('tells whether a box meets a tile', async () => {
    const { hasElevation } = await createSampler('N45E006.hgt', SLOPE);

    expect(hasElevation([5.9, 45.9, 6.1, 46.1])).toBe(true);
    expect(hasElevation([7.1, 45, 8, 46])).toBe(false);
  });
});

describe('invalid tiles', () => {
  it('rejects a name that gives no position', async () => {
    await expect(createSampler('alps.hgt', SLOPE)).rejects.toThrow(/such as N45E006.hgt/);
  });

  it.each(['N45E006.hgt', 'N45E006.hgt.gz'])('rejects a truncated %s', async (name) => {
    const path = await writeHgtFile(join(directory, name), SLOPE);
    await truncate(path, 6);

    expect(() => readHgtGrid(path)).toThrow(/is truncated/);
  });

  it('rejects a tile that is entirely void', async () => {
    const path = await writeHgtFile(join(directory, 'N45E006.hgt'), Array(4).fill(VOID));

    expect(() => readHgtGrid(path)).toThrow(/every sample is void/);
  });
});
