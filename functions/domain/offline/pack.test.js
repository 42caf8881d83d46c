import { CorruptPackError, decodeJson, decodePack, encodeJson, encodePack } from './pack.js';

const FILES = [
  { name: '12/2016/1429', bytes: Uint8Array.of(1, 2, 3) },
  { name: 'graph/0/1/2', bytes: Uint8Array.of() },
  { name: 'towns.json', bytes: encodeJson([{ name: 'Séné' }]) },
];

test('decodes the files that it encoded', () => {
  expect(decodePack(encodePack(FILES))).toEqual(FILES);
});

test('decodes a pack without files', () => {
  expect(decodePack(encodePack([]))).toEqual([]);
});

test('decodes a pack that starts in the middle of its buffer', () => {
  expect(decodePack(Uint8Array.of(9, ...encodePack(FILES)).subarray(1))).toEqual(FILES);
});

test('keeps accents in a JSON file', () => {
  expect(decodeJson(decodePack(encodePack(FILES))[2].bytes)).toEqual([{ name: 'Séné' }]);
});

test('rejects a change to any byte', () => {
  const pack = encodePack(FILES);
  pack.forEach((byte, index) => {
    expect(() => decodePack(pack.with(index, byte ^ 1))).toThrow(CorruptPackError);
  });
});

test('rejects a pack that is cut at any length', () => {
  const pack = encodePack(FILES);
  pack.forEach((_, length) => {
    expect(() => decodePack(pack.subarray(0, length))).toThrow(CorruptPackError);
  });
});

test('rejects the login page of a captive portal', () => {
  const page = new TextEncoder().encode('<!doctype html><title>Wi-Fi login</title>');
  expect(() => decodePack(page)).toThrow('do not start with a pack header');
});

test('rejects a file name that leaves its directory', () => {
  const pack = encodePack([{ name: '../trips', bytes: Uint8Array.of(1) }]);
  expect(() => decodePack(pack)).toThrow('"../trips" is not a plain relative path');
});
