import { interpolateGrid } from './interpolateGrid.js';

test('fills the cells between two known values with an even slope', () => {
  const values = interpolateGrid(Float32Array.of(100, NaN, NaN, NaN, 500), 5);

  expect(Array.from(values, (value) => Math.round(value / 10) * 10)).toEqual([
    100, 200, 300, 400, 500,
  ]);
});
