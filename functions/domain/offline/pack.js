// A pack carries named files in one response. All integers are big-endian.
//
//   4 bytes  "EMB" and the format version
//   4 bytes  CRC-32 of everything after it
//   4 bytes  length of the index
//   index    UTF-8 JSON: [[name, byteCount], ...]
//   files    their bytes, in the order of the index
import crc32 from 'crc-32';

const SIGNATURE = 0x454d4201;
const CHECKSUM_OFFSET = 4;
const INDEX_LENGTH_OFFSET = 8;
const HEADER_LENGTH = 12;

/** A name is a relative path that cannot leave the directory that the pack is saved in. */
const NAME_PATTERN = /^[\w-]+(\/[\w-]+)*(\.\w+)?$/;

export class CorruptPackError extends Error {
  name = 'CorruptPackError';
}

function computeChecksum(packBytes) {
  return crc32.buf(packBytes.subarray(INDEX_LENGTH_OFFSET));
}

export function encodeJson(value) {
  return new TextEncoder().encode(JSON.stringify(value));
}

export function decodeJson(bytes) {
  return JSON.parse(new TextDecoder().decode(bytes));
}

/** Encodes `[{ name, bytes }]` as a pack. */
export function encodePack(files) {
  const index = encodeJson(files.map(({ name, bytes }) => [name, bytes.length]));
  const parts = [index, ...files.map(({ bytes }) => bytes)];
  const packBytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, HEADER_LENGTH));
  let offset = HEADER_LENGTH;
  for (const part of parts) {
    packBytes.set(part, offset);
    offset += part.length;
  }
  const header = new DataView(packBytes.buffer);
  header.setUint32(0, SIGNATURE);
  header.setUint32(INDEX_LENGTH_OFFSET, index.length);
  header.setInt32(CHECKSUM_OFFSET, computeChecksum(packBytes));
  return packBytes;
}

/**
 * Returns the `[{ name, bytes }]` of a pack, as views on `packBytes`. Throws CorruptPackError
 * unless the whole pack is intact.
 */
export function decodePack(packBytes) {
  const header = new DataView(packBytes.buffer, packBytes.byteOffset, packBytes.length);
  if (packBytes.length < HEADER_LENGTH || header.getUint32(0) !== SIGNATURE) {
    throw new CorruptPackError(`The ${packBytes.length} bytes do not start with a pack header.`);
  }
  if (header.getInt32(CHECKSUM_OFFSET) !== computeChecksum(packBytes)) {
    throw new CorruptPackError(`The pack of ${packBytes.length} bytes fails its checksum.`);
  }
  let offset = HEADER_LENGTH + header.getUint32(INDEX_LENGTH_OFFSET);
  return decodeJson(packBytes.subarray(HEADER_LENGTH, offset)).map(([name, byteCount]) => {
    if (!NAME_PATTERN.test(name)) {
      throw new CorruptPackError(`The file name "${name}" is not a plain relative path.`);
    }
    offset += byteCount;
    return { name, bytes: packBytes.subarray(offset - byteCount, offset) };
  });
}
