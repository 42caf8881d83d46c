import Flatbush from 'flatbush';

const FORMAT_VERSION = 1;
const PREAMBLE_BYTES = 8;
const ALIGNMENT_BYTES = 8;

export const DECISECONDS_PER_SECOND = 10;
export const DECIMETRES_PER_METRE = 10;

export const NODE_FLAGS = {
  // No path continues through the node: it is a barrier or a dead end.
  carBlocked: 1,
  footBlocked: 2,
  // A junction of the drivable roads, those of lower levels included.
  carJunction: 4,
  roundaboutExit: 8,
  turnRestriction: 16,
  // The node is in a small part of the network that one edge joins to the rest.
  carDeadEnd: 32,
  footDeadEnd: 64,
};

export const EDGE_FLAGS = {
  roundabout: 1,
  ramp: 2,
  motorway: 4,
  ferry: 8,
  tunnel: 16,
  service: 32,
};

/**
 * The arrays of a cell, in storage order.
 *
 * An edge has two arcs: `2 * edge` follows its geometry and `2 * edge + 1` opposes it. The nodes
 * inside the cell come first, sorted by coordinate; the far ends of edges that leave it follow.
 * A node's coordinate identifies it across cells and levels.
 */
const ARRAY_TYPES = {
  nodeLats: Int32Array, // microdegrees
  nodeLons: Int32Array,
  nodeFlags: Uint8Array,
  nodeArcOffsets: Uint32Array, // range of `nodeArcs` per node
  nodeArcs: Uint32Array, // outgoing arcs
  arcHeads: Uint32Array, // end node
  arcBearings: Uint8Array, // on departure, in 256ths of a turn
  carCosts: Uint16Array, // per arc, weighted deciseconds; 0 without access
  carDurations: Uint16Array, // per arc, deciseconds
  footCosts: Uint16Array, // local level only
  footDurations: Uint16Array,
  edgeLengths: Uint16Array, // decimetres
  edgeLevels: Uint8Array,
  edgeFlags: Uint8Array,
  edgeNames: Uint32Array, // index into `names`
  edgeShapeOffsets: Uint32Array, // range of `shapeDeltas` per edge
  shapeDeltas: Int16Array, // latitude and longitude steps to each interior point
  spatialIndex: Uint8Array, // Flatbush of the edges' boxes; local level only
};

function alignOffset(byteOffset) {
  return Math.ceil(byteOffset / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

function computeLayout(headerByteLength, arrayLengths) {
  let byteLength = PREAMBLE_BYTES + headerByteLength;
  const sections = Object.entries(ARRAY_TYPES).map(([name, ArrayType], index) => {
    const byteOffset = alignOffset(byteLength);
    byteLength = byteOffset + arrayLengths[index] * ArrayType.BYTES_PER_ELEMENT;
    return { name, ArrayType, byteOffset, length: arrayLengths[index] };
  });
  return { sections, byteLength };
}

/**
 * Serialises a cell: format version, header length, JSON header, then the aligned arrays.
 *
 * @param restrictions turn restrictions by node index.
 * @param arrays an array of numbers for each name in `ARRAY_TYPES`.
 */
export function encodeGraphCell({ level, innerNodeCount, names, restrictions, arrays }) {
  const arrayLengths = Object.keys(ARRAY_TYPES).map((name) => arrays[name].length);
  const header = new TextEncoder().encode(
    JSON.stringify({ level, innerNodeCount, names, restrictions, arrayLengths }),
  );
  const { sections, byteLength } = computeLayout(header.length, arrayLengths);
  const bytes = new Uint8Array(byteLength);
  new Uint32Array(bytes.buffer, 0, 2).set([FORMAT_VERSION, header.length]);
  bytes.set(header, PREAMBLE_BYTES);
  for (const { name, ArrayType, byteOffset, length } of sections) {
    new ArrayType(bytes.buffer, byteOffset, length).set(arrays[name]);
  }
  return bytes;
}

/** Returns the cell in `bytes`. Its arrays are views, so the time does not grow with the edges. */
export function decodeGraphCell(bytes) {
  const alignedBytes = bytes.byteOffset % ALIGNMENT_BYTES === 0 ? bytes : new Uint8Array(bytes);
  const { buffer, byteOffset: start } = alignedBytes;
  const [version, headerByteLength] = new Uint32Array(buffer, start, 2);
  if (version !== FORMAT_VERSION) {
    throw new Error(`Graph cell has format version ${version}; expected ${FORMAT_VERSION}`);
  }
  const header = alignedBytes.subarray(PREAMBLE_BYTES, PREAMBLE_BYTES + headerByteLength);
  const { level, innerNodeCount, names, restrictions, arrayLengths } = JSON.parse(
    new TextDecoder().decode(header),
  );
  const { sections, byteLength } = computeLayout(headerByteLength, arrayLengths);
  if (byteLength !== bytes.length) {
    throw new Error(`Graph cell has ${bytes.length} bytes; expected ${byteLength}`);
  }
  const arrays = Object.fromEntries(
    sections.map(({ name, ArrayType, byteOffset, length }) => [
      name,
      new ArrayType(buffer, start + byteOffset, length),
    ]),
  );
  const { spatialIndex } = arrays;
  const edgeIndex = spatialIndex.length > 0 ? Flatbush.from(buffer, spatialIndex.byteOffset) : null;
  // A leading spread would give each cell its own hidden class, which halves the search speed.
  return { level, innerNodeCount, names, restrictions, edgeIndex, ...arrays };
}
