import { assembleMultipolygon } from './assembleMultipolygon.js';
import { joinWays } from './joinWays.js';
import { findInteriorPoint, isInRing } from './polygons.js';

/** A node id gives its position: 37 is at latitude 3 and longitude 7. */
function createWay(...nodeIds) {
  return {
    nodeIds,
    coordinates: nodeIds.map((id) => ({ lat: Math.floor(id / 10), lon: id % 10 })),
  };
}

const outer = (...nodeIds) => ({ type: 'way', role: 'outer', way: createWay(...nodeIds) });
const inner = (...nodeIds) => ({ type: 'way', role: 'inner', way: createWay(...nodeIds) });
const assemble = (...members) => assembleMultipolygon({ id: 1, tags: {}, members });
const listFirstVertices = ({ polygons }) =>
  polygons.map((rings) => rings.map(([{ lat, lon }]) => lat * 10 + lon));

describe('assembleMultipolygon', () => {
  it('closes a ring from ways in any order and direction', () => {
    const area = assemble(outer(0, 9), outer(99, 90, 0), outer(99, 9));

    expect(area.polygons[0][0]).toHaveLength(5);
    expect(area.isComplete).toBe(true);
  });

  it('gives each hole to the smallest outer ring around it', () => {
    const area = assemble(
      inner(44, 45, 55, 44),
      outer(0, 9, 99, 90, 0),
      inner(11, 18, 88, 81, 11),
      outer(22, 27, 77, 72, 22),
    );

    expect(listFirstVertices(area)).toEqual([
      [0, 11],
      [22, 44],
    ]);
  });

  it('leaves out a ring that the extract cuts', () => {
    const area = assemble(outer(0, 2, 22, 0), outer(55, 59, 99), { type: 'way', role: 'outer' });

    expect(listFirstVertices(area)).toEqual([[0]]);
    expect(area.isComplete).toBe(false);
  });

  it('gives no area when no ring closes', () => {
    expect(assemble(outer(0, 9, 99))).toBeNull();
  });
});

describe('joinWays', () => {
  it('joins only head to tail when direction matters', () => {
    const ways = [createWay(2, 3), createWay(1, 2), createWay(4, 3)];

    const chains = joinWays(ways, { keepsDirection: true });

    expect(chains.map(({ nodeIds }) => nodeIds)).toEqual([
      [1, 2, 3],
      [4, 3],
    ]);
  });
});

describe('findInteriorPoint', () => {
  it('stays inside a U-shaped polygon', () => {
    const ring = createWay(0, 9, 99, 96, 26, 22, 92, 90, 0).coordinates;

    expect(isInRing(findInteriorPoint([ring]), ring)).toBe(true);
  });
});
