import { findExceededStorageLimit } from './storageLimits.js';

test('allows a download that brings the total to exactly 2 GB', () => {
  expect(findExceededStorageLimit({ addedBytes: 5e8, usedBytes: 15e8, freeBytes: 9e9 })).toBeNull();
});

test('refuses one byte more than 2 GB in total', () => {
  const sizes = { addedBytes: 5e8 + 1, usedBytes: 15e8, freeBytes: 9e9 };
  expect(findExceededStorageLimit(sizes)).toBe('total');
});

test('refuses a download that would leave the device under 100 MB', () => {
  expect(findExceededStorageLimit({ addedBytes: 6e7, usedBytes: 0, freeBytes: 15e7 })).toBe(
    'device',
  );
});
