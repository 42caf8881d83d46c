import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { pipeline } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';
import { ImportError } from '../ImportError.js';

const SIGNATURE = 'OSMHeader';
const SIGNATURE_SEARCH_BYTES = 32;
const NANODEGREES_PER_DEGREE = 1e9;

/** Reports malformed input as a stream error; `OSMTransform` throws it as an uncaught exception. */
class CheckedOsmTransform extends OSMTransform {
  _transform(chunk, encoding, callback) {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error);
    }
  }
}

async function assertPbfSignature(path) {
  const file = await open(path);
  try {
    const { buffer } = await file.read(Buffer.alloc(SIGNATURE_SEARCH_BYTES));
    if (!buffer.includes(SIGNATURE)) {
      throw new ImportError(
        `${path} is not an OpenStreetMap PBF file: it has no ${SIGNATURE} block.`,
      );
    }
  } finally {
    await file.close();
  }
}

async function* readBlocks(path, fileStream) {
  const transform = new CheckedOsmTransform({ withTags: true }, { readableHighWaterMark: 1 });
  // The pipeline destroys the transform with any error, so the iteration below throws it.
  pipeline(fileStream, transform, () => {});
  try {
    yield* transform;
  } catch (cause) {
    throw new ImportError(
      `${path} is truncated or corrupt (${cause.message}). Download it again.`,
      {
        cause,
      },
    );
  }
}

function toBounds(bbox) {
  if (!bbox) return undefined;
  return [bbox.left, bbox.bottom, bbox.right, bbox.top].map((n) => n / NANODEGREES_PER_DEGREE);
}

/**
 * Returns the name that identifies an extract across downloads: `france-latest.osm.pbf` and
 * `france-270110.osm.pbf` are both `france`.
 */
export function getExtractName(path) {
  return basename(path)
    .toLowerCase()
    .replace(/(-latest|-\d{6,8})?( \(\d+\))?\.osm\.pbf$/, '');
}

/** Opens a PBF file as `{ name, path, bounds, batches, byteCount, getBytesRead, close }`. */
export async function readPbfExtract(path) {
  await assertPbfSignature(path);
  const fileStream = createReadStream(path);
  const batches = readBlocks(path, fileStream);
  const { value: headerBlock } = await batches.next();
  return {
    name: getExtractName(path),
    path: resolve(path),
    bounds: toBounds(headerBlock[0].bbox),
    batches,
    byteCount: (await stat(path)).size,
    getBytesRead: () => fileStream.bytesRead,
    close: () => fileStream.destroy(),
  };
}
