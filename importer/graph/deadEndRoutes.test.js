import { NODE_FLAGS } from '@embellie/domain/routing/cellFormat';
import { getCellKey, LOCAL_LEVEL } from '@embellie/domain/routing/cellGrid';
import { toMicrodegrees } from '@embellie/domain/routing/geometry';
import { buildAsciiMap } from '../../test/support/routing/asciiMap.js';

// The road from A to C crosses a cell border on each side of the loop.
const GRID_SIZE_M = 200;
const MAP = `
                  E-F
                  | |
                  D-G
                  |
  A---------------B-H---------------C
`;
const WAYS = { ABHC: {}, BD: {}, DEFGD: {} };
const NORTH_WEST = { lat: 45.98, lon: 5.997 };

function buildTown(extraWays) {
  const ways = { ...WAYS, ...extraWays };
  return buildAsciiMap({ map: MAP, ways, gridSizeM: GRID_SIZE_M, northWest: NORTH_WEST });
}

/** Returns whether D, the node where the loop begins, has `flag`. */
async function isLoopFlagged({ source, positions }, flag) {
  const cell = await source.loadCell(getCellKey(LOCAL_LEVEL, positions.D));
  const node = cell.nodeLats.findIndex(
    (lat, index) =>
      lat === toMicrodegrees(positions.D.lat) &&
      cell.nodeLons[index] === toMicrodegrees(positions.D.lon),
  );
  expect(node).not.toBe(-1);
  return (cell.nodeFlags[node] & flag) !== 0;
}

it('flags a loop that one street joins to the road', async () => {
  expect(await isLoopFlagged(await buildTown(), NODE_FLAGS.carDeadEnd)).toBe(true);
});

it('does not flag a loop that two streets join to the road', async () => {
  expect(await isLoopFlagged(await buildTown({ GH: {} }), NODE_FLAGS.carDeadEnd)).toBe(false);
});

it('flags a loop for cars only when its second way in is a footway', async () => {
  const town = await buildTown({ GH: { highway: 'footway' } });
  expect(await isLoopFlagged(town, NODE_FLAGS.carDeadEnd)).toBe(true);
  expect(await isLoopFlagged(town, NODE_FLAGS.footDeadEnd)).toBe(false);
});

it.each(['AF', 'FA'])('drives %s, between a distant place and a dead end', async ([from, to]) => {
  const { drive } = await buildTown();
  expect((await drive(from, to)).distanceM).toBeCloseTo(4400, -2);
});
