/** Creates a cell store held in memory, for building and reading a dataset without a database. */
export function createMemoryCellStore() {
  const cells = new Map();
  const toCellId = ({ version, layer, key }) => `${version}/${layer}/${key}`;

  return {
    readCell: async (address) => cells.get(toCellId(address))?.bytes ?? null,
    createWriter: (version) => ({
      async writeCell(layer, key, bytes) {
        const cell = { version, layer, key, bytes: new Uint8Array(bytes) };
        cells.set(toCellId(cell), cell);
      },
      async close() {},
    }),
    listCells: () => [...cells.values()],
  };
}
