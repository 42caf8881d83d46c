import { createReadStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OSMTransform } from 'osm-pbf-parser-node';
import { writeOsmPbf } from './writeOsmPbf.js';

let directory;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'embellie-pbf-'));
});

afterAll(() => rm(directory, { recursive: true }));

async function writeAndParse(extract) {
  const path = join(directory, 'extract.osm.pbf');
  await writeOsmPbf(path, extract);
  const batches = await createReadStream(path).pipe(new OSMTransform()).toArray();
  const [header, ...elements] = batches.flat();
  return { header, elements };
}

test('writes the bounds in the header', async () => {
  const { header } = await writeAndParse({ bounds: [-2.5, 47, 6, 48] });

  expect(header.bbox).toEqual({ left: -2.5e9, bottom: 47e9, right: 6e9, top: 48e9 });
});

test('writes nodes with their coordinates and tags', async () => {
  const { elements } = await writeAndParse({
    nodes: [
      { id: 7, lat: 47.5, lon: -2.75 },
      { id: 12_000_000_000, lat: 45.8, lon: 6.1, tags: { name: 'Crêt', ele: 1699 } },
    ],
  });

  expect(elements).toMatchObject([
    { id: 7, lat: expect.closeTo(47.5, 7), lon: expect.closeTo(-2.75, 7) },
    { id: 12_000_000_000, tags: { name: 'Crêt', ele: '1699' } },
  ]);
});

test('writes ways with their node ids', async () => {
  const way = { id: 3, refs: [9, 4, 9], tags: { highway: 'path' } };

  expect((await writeAndParse({ ways: [way] })).elements).toMatchObject([way]);
});

test('writes relations with their members', async () => {
  const members = [
    { type: 'way', ref: 8, role: 'outer' },
    { type: 'node', ref: 2, role: '' },
  ];
  const relation = { id: 5, members, tags: { type: 'multipolygon' } };

  expect((await writeAndParse({ relations: [relation] })).elements).toMatchObject([relation]);
});

test('writes an iterable that spans several blocks', async () => {
  function* generateNodes() {
    for (let id = 1; id <= 8001; id += 1) yield { id, lat: 45, lon: 6 };
  }

  const { elements } = await writeAndParse({ nodes: generateNodes() });

  expect(elements.slice(-2).map(({ id }) => id)).toEqual([8000, 8001]);
});
