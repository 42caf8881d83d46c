import { createExtractBuilder } from './createExtractBuilder.js';

const WEST = { lat: 45, lon: 6 };
const JUNCTION = { lat: 45, lon: 6.1 };
const NORTH = { lat: 45.1, lon: 6.1 };

test('shares the node of a coordinate between ways', () => {
  const builder = createExtractBuilder();
  builder.addWay([WEST, JUNCTION]);
  builder.addWay([JUNCTION, NORTH]);

  expect(builder.buildExtract().ways.map(({ refs }) => refs)).toEqual([
    [1, 2],
    [2, 3],
  ]);
});

test('keeps the tags of a node that a way reuses', () => {
  const builder = createExtractBuilder();
  builder.addNode(WEST, { natural: 'peak' });
  builder.addWay([WEST, JUNCTION]);

  expect(builder.buildExtract().nodes[0].tags).toEqual({ natural: 'peak' });
});
