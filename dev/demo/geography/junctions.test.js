import { insertJunctions, listConnectedWays } from './junctions.js';

const createWay = (...pairs) => ({ line: pairs.map(([lat, lon]) => ({ lat, lon })) });

test('gives two crossing ways a shared coordinate', () => {
  const ways = insertJunctions([createWay([0, 1], [2, 1]), createWay([1, 0], [1, 2])]);

  expect(ways).toEqual([createWay([0, 1], [1, 1], [2, 1]), createWay([1, 0], [1, 1], [1, 2])]);
});

test('leaves ways that only share an end unchanged', () => {
  const ways = [createWay([0, 0], [1, 1]), createWay([1, 1], [0, 2])];

  expect(insertJunctions(ways)).toEqual(ways);
});

test('leaves out a way that does not connect', () => {
  const road = createWay([0, 0], [1, 1]);
  const street = createWay([1, 1], [2, 2]);
  const isolatedStreet = createWay([5, 5], [6, 6]);

  expect(listConnectedWays([road, street, isolatedStreet], [road])).toEqual([road, street]);
});
