import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeOsmPbf } from '../../dev/osm/writeOsmPbf.js';
import { createMemoryCellStore } from '../../functions/datasets/memoryCellStore.js';
import { buildDataset } from './buildDataset.js';

const ROAD = { highway: 'residential' };
const createNode = (id, tags) => ({ type: 'node', id, lat: 45 + id / 1000, lon: 6, tags });
const createWay = (id, refs, tags = ROAD) => ({ type: 'way', id, refs, tags });
const NODES = [1, 2, 3, 4, 5].map((id) => createNode(id));

/** Builds a dataset with one consumer that accepts and records everything. */
async function recordElements(sources) {
  const received = { nodes: [], ways: [], areas: [], relations: [] };
  const createConsumer = () => ({
    isNetworkWay: (tags) => Boolean(tags.highway),
    acceptsWay: () => true,
    acceptsArea: () => true,
    acceptsRelation: () => true,
    onNode: (node) => received.nodes.push(node),
    onWay: (way) => received.ways.push(way),
    onArea: (area) => received.areas.push(area),
    onRelation: (relation) => received.relations.push(relation),
  });
  const cellStore = createMemoryCellStore();
  const layers = { test: createConsumer };
  const dataset = await buildDataset({ ...sources, layers, cellStore, version: 'v1' });
  return { ...received, dataset };
}

const recordExtracts = (...elementLists) =>
  recordElements({
    extracts: elementLists.map((elements, index) => ({ name: `extract${index}`, elements })),
  });

describe('ways', () => {
  it('resolves the coordinates of a way', async () => {
    const { ways } = await recordExtracts([...NODES, createWay(1, [3, 1])]);

    expect(ways[0].coordinates).toEqual([
      { lat: 45.003, lon: 6 },
      { lat: 45.001, lon: 6 },
    ]);
  });

  it('flags the nodes that network ways share, and no others', async () => {
    const fence = createWay(3, [3, 5], { barrier: 'fence' });

    const { ways } = await recordExtracts([
      ...NODES,
      createWay(1, [1, 2, 3]),
      createWay(2, [2, 4]),
      fence,
    ]);

    expect(ways[0].isJunction).toEqual([false, true, false]);
  });

  it("gives a network way its nodes' tags", async () => {
    const elements = [createNode(1), createNode(2, { barrier: 'gate' }), createWay(1, [1, 2])];

    const { ways } = await recordExtracts(elements);

    expect(ways[0].nodeTags).toEqual([undefined, { barrier: 'gate' }]);
  });

  it('splits a way at a node that the extract lacks', async () => {
    const { ways } = await recordExtracts([...NODES, createWay(1, [1, 2, 99, 3, 4])]);

    expect(ways.map(({ nodeIds }) => nodeIds)).toEqual([
      [1, 2],
      [3, 4],
    ]);
  });

  it('gives only a closed way as an area', async () => {
    const { areas } = await recordExtracts([
      ...NODES,
      createWay(1, [1, 2, 3]),
      createWay(2, [1, 2, 3, 1]),
    ]);

    expect(areas.map(({ osmId }) => osmId)).toEqual(['way/2']);
  });
});

describe('several extracts', () => {
  const sharedWay = createWay(2, [2, 3]);
  const sharedNode = createNode(2, { name: 'Border' });
  const west = [NODES[0], sharedNode, NODES[2], createWay(1, [1, 2]), sharedWay];
  const east = [sharedNode, NODES[2], NODES[3], sharedWay, createWay(3, [3, 4])];

  it('gives an element that both hold once', async () => {
    const { nodes, ways } = await recordExtracts(west, east);

    expect(nodes.map(({ id }) => id)).toEqual([2]);
    expect(ways.map(({ id }) => id)).toEqual([1, 2, 3]);
  });

  it('does not take the copies of one way for a junction', async () => {
    const extract = [...NODES, createWay(1, [1, 2, 3])];

    const { ways } = await recordExtracts(extract, extract);

    expect(ways[0].isJunction).toEqual([false, false, false]);
  });

  it("resolves a relation's members from every extract", async () => {
    const members = [1, 3, 99].map((ref) => ({ type: 'way', ref, role: '' }));

    const { relations } = await recordExtracts(
      [...west, { type: 'relation', id: 1, members }],
      east,
    );

    expect(relations[0].members.map(({ way }) => way?.nodeIds)).toEqual([
      [1, 2],
      [3, 4],
      undefined,
    ]);
  });

  it('measures the bounds of each', async () => {
    const { dataset } = await recordExtracts(west, east);

    expect(dataset.extracts.map(({ bounds }) => bounds)).toEqual([
      [6, 45.001, 6, 45.003],
      [6, 45.002, 6, 45.004],
    ]);
  });

  it('rejects an extract that is not sorted', async () => {
    await expect(recordExtracts([NODES[1], NODES[0]])).rejects.toThrow(
      'extract0 is not sorted by type and id at node 1',
    );
  });
});

describe('PBF files', () => {
  let directory;
  let path;

  beforeEach(async () => {
    directory = await mkdtemp(join(tmpdir(), 'embellie-test-'));
    path = join(directory, 'Savoie-latest.osm.pbf');
    const ways = [createWay(1, [1, 2])];
    await writeOsmPbf(path, { bounds: [5, 44, 7, 46], nodes: NODES, ways, relations: [] });
  });
  afterEach(() => rm(directory, { recursive: true }));

  it("takes the extract's name from the file and its bounds from the header", async () => {
    const { dataset } = await recordElements({ extractPaths: [path] });

    expect(dataset.extracts).toMatchObject([{ name: 'savoie', bounds: [5, 44, 7, 46] }]);
  });

  it.each([
    ['cut in its header', (bytes) => bytes.subarray(0, 24), /is truncated or corrupt/],
    ['cut in its last block', (bytes) => bytes.subarray(0, -5), /is truncated or corrupt/],
    [
      'with a corrupt block',
      (bytes) => bytes.fill(7, bytes.length - 20),
      /is truncated or corrupt/,
    ],
    ['that is empty', () => '', /is not an OpenStreetMap PBF file/],
    ['that is a web page', () => '<html>Not found</html>', /is not an OpenStreetMap PBF file/],
  ])('rejects a file %s', async (_description, damage, expected) => {
    await writeFile(path, damage(await readFile(path)));

    await expect(recordElements({ extractPaths: [path] })).rejects.toThrow(expected);
  });
});
