import pLimit from 'p-limit';

const CONCURRENCY = 4;

/**
 * Estimates the sum of `measure(item)` over `items` from at most `sampleCount` evenly spaced
 * items. With similar items next to each other, this is a stratified sample.
 */
export async function estimateTotal(items, sampleCount, measure) {
  const stride = Math.max(1, items.length / sampleCount);
  const samples = Array.from(
    { length: Math.min(sampleCount, items.length) },
    (_, index) => items[Math.floor((index + 0.5) * stride)],
  );
  const measurements = await pLimit(CONCURRENCY).map(samples, (item) => measure(item));
  return Math.round(stride * measurements.reduce((sum, measurement) => sum + measurement, 0));
}
