import fc from 'fast-check';
import { buildAsciiMap } from '../../test/support/routing/asciiMap.js';

const ROWS = ['ABCD', 'EFGH', 'IJKL', 'MNOP'];
const NODES = [...ROWS.join('')];
const STREET_LENGTH_M = 300;
const STREETS = NODES.flatMap((node, index) => [
  ...(index % 4 < 3 ? [node + NODES[index + 1]] : []),
  ...(index < 12 ? [node + NODES[index + 4]] : []),
]);

/** The reference: a breadth-first search over the streets, which all have the same length. */
function countFewestStreets(streets, from, to) {
  const counts = new Map([[from, 0]]);
  for (const [node, count] of counts) {
    for (const street of streets.filter((candidate) => candidate.includes(node))) {
      const neighbour = street.replace(node, '');
      if (!counts.has(neighbour)) counts.set(neighbour, count + 1);
    }
  }
  return counts.get(to);
}

it('walks the shortest way through any street grid, wherever the cell borders fall', async () => {
  const property = fc.asyncProperty(
    fc.subarray(STREETS, { minLength: 15 }),
    fc.constantFrom(...NODES),
    fc.constantFrom(...NODES),
    fc.record({ north: fc.nat(80), west: fc.nat(110) }),
    async (streets, from, to, { north, west }) => {
      const streetCount = countFewestStreets(streets, from, to);
      fc.pre(streetCount > 0);
      const { walk } = await buildAsciiMap({
        map: ROWS.join('\n'),
        gridSizeM: STREET_LENGTH_M,
        northWest: { lat: 46 + north / 10_000, lon: 6 - west / 10_000 },
        ways: Object.fromEntries(streets.map((street) => [street, {}])),
      });
      expect((await walk(from, to)).distanceM).toBeCloseTo(streetCount * STREET_LENGTH_M, -1);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
