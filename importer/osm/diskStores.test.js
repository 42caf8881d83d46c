import { createNodeStore } from './nodeStore.js';
import { createRecordStore } from './recordStore.js';
import { openScratchFile } from './scratchFile.js';
import { createSpill } from './spill.js';

let file;

beforeEach(() => {
  file = openScratchFile();
});
afterEach(() => file.close());

describe('createNodeStore', () => {
  const FIRST_ID = 12_000_000_000;

  /** Stores 2,000 nodes with even ids, on eight pages of which two fit in the cache. */
  function createFilledStore() {
    const store = createNodeStore(file, 2);
    for (let index = 0; index < 2000; index += 1) {
      store.addNode({ id: FIRST_ID + index * 2, lat: index / 100, lon: -2.7654321 });
    }
    return store;
  }

  it('reads nodes back from evicted pages', () => {
    const store = createFilledStore();

    const nodes = [0, 3998, 1024, 510, 512].map((offset) => store.getNode(FIRST_ID + offset));

    expect(nodes.map(({ lat }) => lat)).toEqual([0, 19.99, 5.12, 2.55, 2.56]);
    expect(nodes[0].lon).toBe(-2.7654321);
  });

  it.each([-1, 1, 4000])('finds no node at the unused id offset %d', (offset) => {
    expect(createFilledStore().getNode(FIRST_ID + offset)).toBeUndefined();
  });

  it('remembers a network use across an eviction', () => {
    const store = createFilledStore();

    for (const offset of [0, 1024, 0, 1026]) store.addNetworkUse(FIRST_ID + offset);

    expect(store.getNode(FIRST_ID).isJunction).toBe(true);
    expect(store.getNode(FIRST_ID + 1024).isJunction).toBe(false);
  });
});

describe('createRecordStore', () => {
  const RECORDS = Array.from({ length: 100 }, (_, index) => ({ id: index * 3, name: `é${index}` }));

  function createFilledStore() {
    const store = createRecordStore(file);
    RECORDS.forEach(store.addRecord);
    return store;
  }

  it('finds records by id, on disk and in the unfinished block', () => {
    const records = [0, 96, 297, 100].map(createFilledStore().getRecord);

    expect(records.map((record) => record?.name)).toEqual(['é0', 'é32', 'é99', undefined]);
  });

  it('replays every record in order', () => {
    expect([...createFilledStore().readRecords()]).toEqual(RECORDS);
  });
});

describe('createSpill', () => {
  it('groups records by key, in order, across flushes', () => {
    const spill = createSpill(file, 10);

    for (let index = 0; index < 9; index += 1) spill.append(index % 2 ? 'odd' : 'even', [index]);

    expect(file.getSize()).toBeGreaterThan(0);
    expect(spill.listKeys()).toEqual(['even', 'odd']);
    expect(spill.read('even')).toEqual([[0], [2], [4], [6], [8]]);
  });

  it('reads an unknown key as empty', () => {
    expect(createSpill(file).read('none')).toEqual([]);
  });
});
