export function isClosed({ nodeIds }) {
  return nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1);
}

/** Returns a map from node id to the ways that start or end there, in their given order. */
function indexWaysByEndNode(ways) {
  const waysByEndNode = new Map();
  for (const way of ways) {
    for (const nodeId of [way.nodeIds[0], way.nodeIds.at(-1)]) {
      if (waysByEndNode.has(nodeId)) waysByEndNode.get(nodeId).push(way);
      else waysByEndNode.set(nodeId, [way]);
    }
  }
  return waysByEndNode;
}

function reverseChain(chain) {
  chain.nodeIds.reverse();
  chain.coordinates.reverse();
}

/**
 * Joins ways that share an end node into chains of `{ nodeIds, coordinates }`. A chain ends where
 * it closes or where no unused way continues it.
 *
 * @param keepsDirection joins only the end of one way to the start of another, as for coastlines.
 */
export function joinWays(ways, { keepsDirection = false } = {}) {
  const waysByEndNode = indexWaysByEndNode(ways);
  const unusedWays = new Set(ways);

  function extendChain(chain, isChainReversed) {
    while (!isClosed(chain)) {
      const endId = chain.nodeIds.at(-1);
      const keepsItsDirection = (way) => way.nodeIds.at(isChainReversed ? -1 : 0) === endId;
      const way = waysByEndNode
        .get(endId)
        .find((other) => unusedWays.has(other) && (!keepsDirection || keepsItsDirection(other)));
      if (!way) return;
      unusedWays.delete(way);
      const orient = (values) => (way.nodeIds[0] === endId ? values : values.toReversed());
      chain.nodeIds.push(...orient(way.nodeIds).slice(1));
      chain.coordinates.push(...orient(way.coordinates).slice(1));
    }
  }

  const chains = [];
  for (const way of unusedWays) {
    unusedWays.delete(way);
    const chain = { nodeIds: [...way.nodeIds], coordinates: [...way.coordinates] };
    extendChain(chain, false);
    reverseChain(chain);
    extendChain(chain, true);
    reverseChain(chain);
    chains.push(chain);
  }
  return chains;
}
