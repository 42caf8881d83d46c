import { estimateTotal } from './estimateTotal.js';

const measure = async (item) => item;

test('is exact when the sample covers every item', async () => {
  expect(await estimateTotal([5, 70, 900], 10, measure)).toBe(975);
});

test('is zero without items', async () => {
  expect(await estimateTotal([], 10, measure)).toBe(0);
});

test('weighs each run of similar items by its length', async () => {
  const items = [...Array(300).fill(1), ...Array(100).fill(50)];
  expect(await estimateTotal(items, 8, measure)).toBe(5300);
});

test('measures no more items than the sample count', async () => {
  const measureSpy = jest.fn(measure);
  await estimateTotal(Array(1000).fill(1), 8, measureSpy);
  expect(measureSpy).toHaveBeenCalledTimes(8);
});
