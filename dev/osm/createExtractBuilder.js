import { computeBounds } from '@embellie/domain/geo';

/** Returns a key that is equal for coordinates that the PBF format cannot tell apart. */
export function getCoordinateKey({ lat, lon }) {
  return `${Math.round(lat * 1e7)},${Math.round(lon * 1e7)}`;
}

/**
 * Collects OpenStreetMap elements for `writeOsmPbf` and assigns their ids in ascending order.
 * Ways that pass through the same coordinate share its node, which makes a junction.
 */
export function createExtractBuilder({ firstId = 1 } = {}) {
  const nodesByCoordinate = new Map();
  const ways = [];
  const relations = [];

  function addNode({ lat, lon }, tags) {
    const key = getCoordinateKey({ lat, lon });
    const node = nodesByCoordinate.get(key) ?? { id: firstId + nodesByCoordinate.size, lat, lon };
    if (tags) node.tags = { ...node.tags, ...tags };
    nodesByCoordinate.set(key, node);
    return node.id;
  }

  function addWay(coordinates, tags) {
    const id = firstId + ways.length;
    ways.push({ id, refs: coordinates.map((coordinate) => addNode(coordinate)), tags });
    return id;
  }

  function addRelation(members, tags) {
    const id = firstId + relations.length;
    relations.push({ id, members, tags });
    return id;
  }

  function buildExtract() {
    const nodes = [...nodesByCoordinate.values()];
    return { bounds: computeBounds(nodes), nodes, ways, relations };
  }

  return { addNode, addWay, addRelation, buildExtract };
}
