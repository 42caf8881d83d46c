import { promisify } from 'node:util';
import { constants, crc32, deflate } from 'node:zlib';
import { PALETTE, quantizePixels } from './palette.js';

const SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const BIT_DEPTH = 8;
const INDEXED_COLOR_TYPE = 3;
// On map tiles, run-length matching is four times as fast as the default, for 12% more bytes.
// One output chunk holds a whole tile, which saves a wait for the thread pool per 16 kB.
const DEFLATE_OPTIONS = { strategy: constants.Z_RLE, chunkSize: 192 * 1024 };

const deflateAsync = promisify(deflate);

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** Returns the rows of palette indexes, each after the zero byte that selects no PNG filter. */
function createScanlines(rgbaBytes, size) {
  const pixels = new Uint32Array(rgbaBytes.buffer, rgbaBytes.byteOffset, size * size);
  const scanlines = new Uint8Array(size * (size + 1));
  for (let row = 0; row < size; row += 1) {
    const rowPixels = pixels.subarray(row * size, (row + 1) * size);
    quantizePixels(rowPixels, scanlines.subarray(row * (size + 1) + 1));
  }
  return scanlines;
}

/**
 * Encodes an opaque square image as a PNG with the map's fixed palette. The canvas encodes only
 * true colour, and sharp cannot be given a palette.
 */
export async function encodePng(rgbaBytes, size) {
  const format = Buffer.from([BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0]);
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeUint32(size), encodeUint32(size), format])),
    encodeChunk('PLTE', Buffer.from(PALETTE.flat())),
    encodeChunk('IDAT', await deflateAsync(createScanlines(rgbaBytes, size), DEFLATE_OPTIONS)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
