import { listRangeTiles } from '@embellie/domain/tiles';
import fc from 'fast-check';
import { placeLabels } from './placeLabels.js';

const ZOOM = 2;
const WORLD_SIZE = 1024;
const FIRST_TILE = { z: ZOOM, x: 0, y: 0 };
const TILES = listRangeTiles({ z: ZOOM, minX: 0, minY: 0, maxX: 3, maxY: 3 });

const measureText = (text) => text.length * 7;

function createLabel(text, x, y, fields) {
  const position = { x: x / WORLD_SIZE, y: y / WORLD_SIZE };
  return { kind: 'village', text, minZoom: 0, rank: 0, ...position, ...fields };
}

function listTexts(candidates, tile = FIRST_TILE) {
  return placeLabels(candidates, tile, measureText).map(({ text }) => text);
}

test('shows the more populous of two towns that overlap', () => {
  const candidates = [createLabel('Séné', 100, 100), createLabel('Theix', 110, 104, { rank: 9 })];
  expect(listTexts(candidates)).toEqual(['Theix']);
});

test('hides a label below its minimum zoom', () => {
  expect(listTexts([createLabel('Séné', 100, 100, { minZoom: ZOOM + 1 })])).toEqual([]);
});

test('does not repeat a name nearby', () => {
  expect(listTexts([createLabel('Rhin', 20, 20), createLabel('Rhin', 120, 120)])).toEqual(['Rhin']);
});

test('hides a street name that is longer than its street', () => {
  const fields = { kind: 'street', angle: 0, maxLength: 40 / WORLD_SIZE };
  expect(listTexts([createLabel('Rue du Port', 100, 100, fields)])).toEqual([]);
});

test('wraps a long name near its middle', () => {
  const [label] = placeLabels(
    [createLabel('Menthon-Saint-Bernard', 99, 99)],
    FIRST_TILE,
    measureText,
  );
  expect(label.lines).toEqual(['Menthon-', 'Saint-Bernard']);
});

describe('over neighbouring tiles', () => {
  const positionArbitrary = fc.integer({ min: 0, max: WORLD_SIZE });
  const candidatesArbitrary = fc
    .array(fc.tuple(fc.integer({ min: 1, max: 19 }), positionArbitrary, positionArbitrary), {
      minLength: 300,
      maxLength: 300,
    })
    .map((entries) =>
      entries.map(([length, x, y], rank) =>
        createLabel(String(rank).padEnd(length, 'x'), x, y, { rank }),
      ),
    );

  function checkPlacements(assertPlacements) {
    const property = fc.property(candidatesArbitrary, (candidates) => {
      const placements = TILES.flatMap((tile) =>
        placeLabels(candidates, tile, measureText).map((label) => ({
          ...label,
          tile,
          x: label.x + tile.x * 256,
          y: label.y + tile.y * 256,
        })),
      );
      assertPlacements(placements);
    });
    fc.assert(property, { seed: 1, numRuns: 15 });
  }

  function overlaps(label, { x, y, halfWidth, halfHeight }) {
    return (
      Math.abs(label.x - x) < label.halfWidth + halfWidth &&
      Math.abs(label.y - y) < label.halfHeight + halfHeight
    );
  }

  test('a label is drawn on every tile that it reaches', () => {
    const toBox = ({ x, y }) => ({
      x: x * 256 + 128,
      y: y * 256 + 128,
      halfWidth: 128,
      halfHeight: 128,
    });
    checkPlacements((placements) => {
      for (const label of placements) {
        const drawnTiles = placements
          .filter(({ text }) => text === label.text)
          .map(({ tile }) => tile);
        const reachedTiles = TILES.filter((tile) => overlaps(label, toBox(tile)));
        expect(drawnTiles).toEqual(expect.arrayContaining(reachedTiles));
      }
    });
  });

  test('no two labels overlap', () => {
    checkPlacements((placements) => {
      const hasCollision = (label) =>
        placements.some((other) => other.text !== label.text && overlaps(label, other));
      expect(placements.filter(hasCollision)).toEqual([]);
    });
  });
});
