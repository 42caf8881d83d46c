import { getCellKey, LEVELS, LOCAL_LEVEL } from '@embellie/domain/routing/cellGrid';
import { CAR_MODE, FOOT_MODE } from '@embellie/domain/routing/travelModes';
import { collectNodes, computeNodeFlags, getNodeKey } from './cellNodes.js';
import { contractEdges } from './contractEdges.js';
import { markDeadEnds } from './deadEnds.js';
import { encodeCell, listEdges } from './encodeCell.js';
import { promoteFerryAccess } from './ferryAccess.js';
import { measureEdge } from './measureEdge.js';
import { groupByCell, packEdge, packSpan, unpackEdge, unpackSpan } from './spillRecords.js';
import { splitWay } from './splitWay.js';
import { isCarRestriction, resolveRestrictions } from './turnRestrictions.js';
import { createWayProfile } from './wayProfile.js';

/**
 * Builds the routing graph of an import. Ways are cut into edges and spilled by cell; `finish`
 * then builds one cell at a time, level by level, so memory depends on the largest cell only.
 */
export function createGraphConsumer({ sampleElevation, createSpill, writeCell }) {
  const spills = LEVELS.map((_, level) => ({
    edges: createSpill(`graph-edges-${level}`),
    nodes: createSpill(`graph-nodes-${level}`),
  }));
  const metadata = { edgeCount: 0, cellCount: 0, byteCount: 0 };

  function spillNode(level, { coordinate, flags, restrictions }) {
    spills[level].nodes.append(getCellKey(level, coordinate), { coordinate, flags, restrictions });
  }

  function readEdges(level, cellKey) {
    const records = spills[level].edges.read(cellKey);
    if (level !== LOCAL_LEVEL) return records.map(unpackEdge);
    return records.flatMap(({ profile, spans }) =>
      spans.map((span) => measureEdge(unpackSpan(span), profile, sampleElevation)),
    );
  }

  function readNodes(level, cellKey) {
    const nodes = collectNodes(level, cellKey, readEdges(level, cellKey));
    for (const { coordinate, flags, restrictions } of spills[level].nodes.read(cellKey)) {
      const node = nodes.get(getNodeKey(coordinate));
      if (!node) continue;
      node.flags |= flags;
      node.restrictions.push(...restrictions);
    }
    return nodes;
  }

  /** Hands the major roads of a cell to the next level, each edge from the cell of its start. */
  function promoteRoads(level, nodes) {
    const isMajor = (edge) => edge.level > level;
    const majorNodes = nodes.filter(
      ({ isInner, arcs }) => isInner && arcs.some(({ edge }) => isMajor(edge)),
    );
    for (const node of majorNodes) spillNode(level + 1, node);
    for (const [cellKey, edges] of groupByCell(level + 1, listEdges(majorNodes).filter(isMajor))) {
      for (const edge of edges) spills[level + 1].edges.append(cellKey, packEdge(edge));
    }
  }

  async function buildCell(level, cellKey) {
    const nodesByKey = readNodes(level, cellKey);
    if (level === LOCAL_LEVEL) {
      for (const node of nodesByKey.values()) {
        if (node.isInner) node.flags = computeNodeFlags(node);
      }
      markDeadEnds(nodesByKey, CAR_MODE);
      markDeadEnds(nodesByKey, FOOT_MODE);
      promoteFerryAccess(nodesByKey);
    } else {
      contractEdges(nodesByKey);
    }
    const nodes = [...nodesByKey.values()];
    promoteRoads(level, nodes);
    const bytes = encodeCell(level, nodes);
    await writeCell(cellKey, bytes);
    metadata.cellCount += 1;
    metadata.byteCount += bytes.length;
  }

  const isRoutable = (tags) => createWayProfile(tags) !== null;

  return {
    isNetworkWay: isRoutable,
    acceptsWay: isRoutable,
    acceptsRelation: isCarRestriction,

    onRelation(relation) {
      for (const { node, ...restriction } of resolveRestrictions(relation)) {
        spillNode(LOCAL_LEVEL, { coordinate: node, flags: 0, restrictions: [restriction] });
      }
    },

    onWay(way) {
      const profile = createWayProfile(way.tags);
      const spans = splitWay(way, profile);
      for (const [cellKey, cellSpans] of groupByCell(LOCAL_LEVEL, spans)) {
        spills[LOCAL_LEVEL].edges.append(cellKey, { profile, spans: cellSpans.map(packSpan) });
      }
      metadata.edgeCount += spans.length;
    },

    async finish() {
      for (const [level, { edges }] of spills.entries()) {
        for (const cellKey of edges.listKeys()) await buildCell(level, cellKey);
      }
      return metadata;
    },
  };
}
