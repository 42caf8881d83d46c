import { createCellReader } from './cellReader.js';

/** Returns a reader with room for two of the store's 1,000-byte cells. */
function createReader(readCell = async () => new Uint8Array(1000)) {
  const cellStore = { readCell: jest.fn(readCell) };
  const decode = (bytes, key) => `${key}:${bytes.length}`;
  const reader = createCellReader({ cellStore, layer: 'map', maxBytes: 2500, decode });
  const listLoadedKeys = () => cellStore.readCell.mock.calls.map(([{ key }]) => key);
  return { ...reader, listLoadedKeys };
}

describe('createCellReader', () => {
  it('shares one load between concurrent reads', async () => {
    const { readCell, listLoadedKeys } = createReader();

    const cells = await Promise.all([readCell('v1', 'a'), readCell('v1', 'a')]);

    expect(cells).toEqual(['a:1000', 'a:1000']);
    expect(listLoadedKeys()).toEqual(['a']);
  });

  it('evicts the least recently used cell', async () => {
    const { readCell, listLoadedKeys } = createReader();

    for (const key of ['a', 'b', 'a', 'c', 'a', 'b']) await readCell('v1', key);

    expect(listLoadedKeys()).toEqual(['a', 'b', 'c', 'b']);
  });

  it('answers more concurrent reads than the cache holds', async () => {
    const { readCell } = createReader();

    const cells = await Promise.all([...'abcde'].map((key) => readCell('v1', key)));

    expect(cells).toEqual(['a:1000', 'b:1000', 'c:1000', 'd:1000', 'e:1000']);
  });

  it('keeps versions apart', async () => {
    const { readCell, listLoadedKeys } = createReader();

    for (const version of ['v1', 'v2']) await readCell(version, 'a');

    expect(listLoadedKeys()).toEqual(['a', 'a']);
  });

  it('remembers that a cell is missing', async () => {
    const { readCell, listLoadedKeys } = createReader(async () => null);

    expect([await readCell('v1', 'a'), await readCell('v1', 'a')]).toEqual([null, null]);
    expect(listLoadedKeys()).toEqual(['a']);
  });

  it('loads again after a failure', async () => {
    const load = jest.fn().mockRejectedValueOnce(new Error('unavailable'));
    const { readCell } = createReader(load.mockResolvedValue(new Uint8Array(3)));

    await expect(readCell('v1', 'a')).rejects.toThrow('unavailable');
    await expect(readCell('v1', 'a')).resolves.toBe('a:3');
  });
});
