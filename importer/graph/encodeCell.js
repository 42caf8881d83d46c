import { computeBounds } from '@embellie/domain/geo';
import { DECIMETRES_PER_METRE, encodeGraphCell } from '@embellie/domain/routing/cellFormat';
import { LOCAL_LEVEL } from '@embellie/domain/routing/cellGrid';
import { toMicrodegrees } from '@embellie/domain/routing/geometry';
import Flatbush from 'flatbush';

const MAX_WEIGHT = 0xffff;
const INDEX_NODE_SIZE = 16;

function compareNodes(first, second) {
  return (
    second.isInner - first.isInner ||
    first.coordinate.lat - second.coordinate.lat ||
    first.coordinate.lon - second.coordinate.lon
  );
}

function listOffsets(lists) {
  const offsets = [0];
  for (const list of lists) offsets.push(offsets.at(-1) + list.length);
  return offsets;
}

function listShapeDeltas({ coordinates }) {
  const deltas = [];
  for (let index = 1; index < coordinates.length - 1; index += 1) {
    const [from, to] = [coordinates[index - 1], coordinates[index]];
    deltas.push(toMicrodegrees(to.lat - from.lat), toMicrodegrees(to.lon - from.lon));
  }
  return deltas;
}

function buildSpatialIndex(edges) {
  const index = new Flatbush(edges.length, INDEX_NODE_SIZE, Int32Array);
  for (const { coordinates } of edges) index.add(...computeBounds(coordinates).map(toMicrodegrees));
  index.finish();
  return new Uint8Array(index.data);
}

/** Like `lists.flat()`, which is several times slower. */
function concatenate(lists) {
  const values = [];
  for (const list of lists) values.push(...list);
  return values;
}

function listWeights(edges, mode, name) {
  const weights = concatenate(edges.map((edge) => edge[mode][name]));
  return weights.map((weight) => Math.min(MAX_WEIGHT, weight));
}

function buildTopology(nodes, edges) {
  const edgeIndexes = new Map(edges.map((edge, index) => [edge, index]));
  const arcHeads = new Uint32Array(2 * edges.length);
  const arcsByNode = nodes.map(({ arcs }, nodeIndex) =>
    arcs.map(({ edge, side }) => {
      arcHeads[2 * edgeIndexes.get(edge) + 1 - side] = nodeIndex;
      return 2 * edgeIndexes.get(edge) + side;
    }),
  );
  return { arcHeads, nodeArcOffsets: listOffsets(arcsByNode), nodeArcs: concatenate(arcsByNode) };
}

export function listEdges(nodes) {
  return concatenate(nodes.map(({ arcs }) => arcs))
    .filter(({ side }) => side === 0)
    .map(({ edge }) => edge);
}

/** Returns the bytes of the cell of `level` that holds `cellNodes` and their edges. */
export function encodeCell(level, cellNodes) {
  const nodes = cellNodes.toSorted(compareNodes);
  const edges = listEdges(nodes);
  const localEdges = level === LOCAL_LEVEL ? edges : [];
  const names = [...new Set(edges.map(({ name }) => name))];
  const nameIndexes = new Map(names.map((name, index) => [name, index]));
  const shapes = edges.map(listShapeDeltas);
  return encodeGraphCell({
    level,
    innerNodeCount: nodes.filter(({ isInner }) => isInner).length,
    names,
    restrictions: Object.fromEntries(
      nodes.flatMap(({ restrictions }, index) =>
        restrictions.length > 0 ? [[index, restrictions]] : [],
      ),
    ),
    arrays: {
      ...buildTopology(nodes, edges),
      nodeLats: nodes.map(({ coordinate }) => toMicrodegrees(coordinate.lat)),
      nodeLons: nodes.map(({ coordinate }) => toMicrodegrees(coordinate.lon)),
      nodeFlags: nodes.map(({ flags }) => flags),
      arcBearings: concatenate(edges.map(({ bearings }) => bearings)),
      carCosts: listWeights(edges, 'car', 'costs'),
      carDurations: listWeights(edges, 'car', 'durations'),
      footCosts: listWeights(localEdges, 'foot', 'costs'),
      footDurations: listWeights(localEdges, 'foot', 'durations'),
      edgeLengths: edges.map(({ lengthM }) => Math.round(lengthM * DECIMETRES_PER_METRE)),
      edgeLevels: edges.map((edge) => edge.level),
      edgeFlags: edges.map(({ flags }) => flags),
      edgeNames: edges.map(({ name }) => nameIndexes.get(name)),
      edgeShapeOffsets: listOffsets(shapes),
      shapeDeltas: concatenate(shapes),
      spatialIndex: level === LOCAL_LEVEL ? buildSpatialIndex(edges) : [],
    },
  });
}
