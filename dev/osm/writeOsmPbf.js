// Field numbers follow fileformat.proto and osmformat.proto of the OpenStreetMap PBF format.
import { writeFile } from 'node:fs/promises';
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import { encodePrimitiveBlock } from './encodePrimitiveBlock.js';

const ELEMENTS_PER_BLOCK = 8000;
const NANODEGREES_PER_DEGREE = 1e9;

function writeBounds([west, south, east, north], writer) {
  [west, east, north, south].forEach((degrees, index) => {
    writer.writeSVarintField(index + 1, Math.round(degrees * NANODEGREES_PER_DEGREE));
  });
}

function encodeHeaderBlock(bounds) {
  const writer = new PbfWriter();
  if (bounds) writer.writeMessage(1, writeBounds, bounds);
  writer.writeStringField(4, 'OsmSchema-V0.6');
  writer.writeStringField(4, 'DenseNodes');
  return writer.finish();
}

function encodeFileBlock(type, content) {
  const blobWriter = new PbfWriter();
  blobWriter.writeVarintField(2, content.length);
  blobWriter.writeBytesField(3, deflateSync(content));
  const blob = blobWriter.finish();

  const headerWriter = new PbfWriter();
  headerWriter.writeStringField(1, type);
  headerWriter.writeVarintField(3, blob.length);
  const header = headerWriter.finish();

  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function* splitIntoBatches(elements) {
  let batch = [];
  for (const element of elements) {
    batch.push(element);
    if (batch.length === ELEMENTS_PER_BLOCK) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

function* encodeFileBlocks({ bounds, nodes = [], ways = [], relations = [] }) {
  yield encodeFileBlock('OSMHeader', encodeHeaderBlock(bounds));
  for (const [kind, elements] of Object.entries({ nodes, ways, relations })) {
    for (const batch of splitIntoBatches(elements)) {
      yield encodeFileBlock('OSMData', encodePrimitiveBlock({ [kind]: batch }));
    }
  }
}

/**
 * Writes an OpenStreetMap extract to `path`, one block in memory at a time.
 *
 * `bounds` is an optional `[west, south, east, north]`. The rest are iterables, written in order:
 * `nodes` of `{ id, lat, lon, tags? }`, `ways` of `{ id, refs, tags? }` and `relations` of
 * `{ id, members: [{ type, ref, role? }], tags? }`. Null and undefined tags are omitted.
 */
export async function writeOsmPbf(path, extract) {
  await writeFile(path, encodeFileBlocks(extract));
}
