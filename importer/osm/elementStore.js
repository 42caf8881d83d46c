import { createNodeStore } from './nodeStore.js';
import { createRecordStore } from './recordStore.js';

/**
 * Keeps every element of a run on disk and resolves the references between them.
 *
 * @param openFile returns a new scratch file.
 * @param isNetworkWay selects, by tags, the ways whose shared nodes are junctions.
 */
export function createElementStore({ openFile, isNetworkWay }) {
  const nodes = createNodeStore(openFile());
  const taggedNodes = createRecordStore(openFile());
  const ways = createRecordStore(openFile());
  const relations = createRecordStore(openFile());

  function addElement(element) {
    const { type, id, tags = {} } = element;
    if (type === 'node') {
      nodes.addNode(element);
      if (element.tags) taggedNodes.addRecord({ id, tags });
    } else if (type === 'way') {
      ways.addRecord({ id, tags, refs: element.refs });
      if (isNetworkWay(tags)) element.refs.forEach(nodes.addNetworkUse);
    } else {
      const members = element.members.map(({ type, ref, role = '' }) => ({ type, id: ref, role }));
      relations.addRecord({ id, tags, members });
    }
  }

  const getNodeTags = (id, node) => (node.isTagged ? taggedNodes.getRecord(id).tags : undefined);

  /** Returns the runs of at least two consecutive known nodes: one run for a complete way. */
  function resolveWay({ id, tags, refs }) {
    const needsNodeTags = isNetworkWay(tags);
    const runs = [];
    let run = null;
    for (const nodeId of refs) {
      const node = nodes.getNode(nodeId);
      if (!node) {
        run = null;
        continue;
      }
      if (!run) {
        run = { id, tags, nodeIds: [], coordinates: [], isJunction: [], nodeTags: [] };
        runs.push(run);
      }
      run.nodeIds.push(nodeId);
      run.coordinates.push({ lat: node.lat, lon: node.lon });
      run.isJunction.push(node.isJunction);
      run.nodeTags.push(needsNodeTags ? getNodeTags(nodeId, node) : undefined);
    }
    return runs.filter(({ nodeIds }) => nodeIds.length > 1);
  }

  const memberResolvers = {
    node(id) {
      const node = nodes.getNode(id);
      return node && { id, lat: node.lat, lon: node.lon, tags: getNodeTags(id, node) };
    },
    way(id) {
      const record = ways.getRecord(id);
      return record && resolveWay(record).find((run) => run.nodeIds.length === record.refs.length);
    },
    relation: relations.getRecord,
  };

  /** Adds a `node`, `way` or `relation` property to each member that the extracts hold whole. */
  function resolveRelation({ id, tags, members }) {
    const resolvedMembers = members.map((member) => ({
      ...member,
      [member.type]: memberResolvers[member.type](member.id),
    }));
    return { id, tags, members: resolvedMembers };
  }

  return { addElement, resolveWay, resolveRelation, ways, relations };
}
