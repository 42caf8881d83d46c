import { stitchRoute } from './stitchRoute.js';

/** A node id gives its position on a grid of about 110 m: 307 is in row 3 and column 7. */
function createWay(...nodeIds) {
  const coordinates = nodeIds.map((id) => ({
    lat: Math.floor(id / 100) / 1000,
    lon: (id % 100) / 1000,
  }));
  return { nodeIds, coordinates, tags: {} };
}

function stitchNodeIds(...nodeIdLists) {
  const { segments } = stitchRoute(nodeIdLists.map((nodeIds) => createWay(...nodeIds)));
  return segments.map((points) => points.map(({ lat, lon }) => Math.round(lat * 1e5 + lon * 1e3)));
}

describe('stitchRoute', () => {
  it('reverses the ways that are drawn against the route', () => {
    expect(stitchNodeIds([2, 1], [2, 3], [5, 4, 3])).toEqual([[1, 2, 3, 4, 5]]);
  });

  it('orders shuffled ways from the end nearest the first member', () => {
    expect(stitchNodeIds([7, 9], [1, 3], [7, 5], [3, 5])).toEqual([[9, 7, 5, 3, 1]]);
  });

  it('walks a way twice when the relation lists it twice', () => {
    expect(stitchNodeIds([1, 2], [2, 103, 3], [3, 2], [1, 2])).toEqual([[1, 2, 103, 3, 2, 1]]);
  });

  it('starts a shuffled loop at its first member', () => {
    const [loop] = stitchNodeIds([0, 2], [202, 200], [2, 202], [0, 200]);

    expect([loop[0], loop[2], loop[4]]).toEqual([0, 202, 0]);
  });

  it('keeps a real gap as a segment break', () => {
    expect(stitchNodeIds([1, 2], [21, 20], [11, 10])).toEqual([
      [1, 2],
      [10, 11],
      [20, 21],
    ]);
  });

  it('bridges a gap of a few metres', () => {
    const farSide = createWay(900, 5);
    farSide.coordinates[0] = { lat: 0.0001, lon: 0.002 };

    expect(stitchRoute([createWay(1, 2), farSide]).segments).toHaveLength(1);
  });

  it('turns at the middle of a way and drops the overshoot', () => {
    expect(stitchNodeIds([0, 5, 6], [5, 505])).toEqual([[0, 5, 505]]);
  });

  it('takes one side of a roundabout', () => {
    expect(stitchNodeIds([0, 5], [5, 6, 7, 106, 5], [7, 12])).toEqual([[0, 5, 6, 7, 12]]);
  });

  it('keeps a long branch as a segment of its own', () => {
    expect(stitchNodeIds([0, 20, 40], [20, 920])).toHaveLength(2);
  });
});
