import { computeDistanceM } from '@embellie/domain/geo';
import FlatQueue from 'flatqueue';

/**
 * Builds an undirected graph with one vertex per node of `ways`. A vertex is
 * `{ lat, lon, edges }`, and `edges` maps each neighbouring vertex to `{ lengthM, tags }`.
 *
 * @returns the vertices by node id.
 */
export function buildRouteGraph(ways) {
  const vertices = new Map();
  for (const { nodeIds, coordinates, tags } of ways) {
    let previous = null;
    nodeIds.forEach((nodeId, index) => {
      if (!vertices.has(nodeId)) vertices.set(nodeId, { ...coordinates[index], edges: new Map() });
      const vertex = vertices.get(nodeId);
      if (previous && previous !== vertex) {
        const edge = { lengthM: computeDistanceM(previous, vertex), tags };
        previous.edges.set(vertex, edge);
        vertex.edges.set(previous, edge);
      }
      previous = vertex;
    });
  }
  return vertices;
}

/** Runs Dijkstra over unused edges and returns the path from `source` to the farthest vertex. */
function findPathToFarthest(source, usedEdges) {
  const previousVertices = new Map();
  const queue = new FlatQueue();
  let farthest = source;
  let lengthM = 0;
  queue.push([source, null], 0);
  while (queue.length > 0) {
    const distanceM = queue.peekValue();
    const [vertex, previous] = queue.pop();
    if (previousVertices.has(vertex)) continue;
    previousVertices.set(vertex, previous);
    farthest = vertex;
    lengthM = distanceM;
    for (const [neighbour, edge] of vertex.edges) {
      if (!usedEdges.has(edge)) queue.push([neighbour, vertex], distanceM + edge.lengthM);
    }
  }
  const vertices = [];
  for (let vertex = farthest; vertex; vertex = previousVertices.get(vertex)) vertices.push(vertex);
  return { vertices, lengthM };
}

export function listEdges(vertices) {
  return vertices.slice(1).map((vertex, index) => vertex.edges.get(vertices[index]));
}

/**
 * Covers the graph with paths that share no edge, as `{ vertices, lengthM }`. Each is the diameter
 * of what remains of its component, so a component's main line comes before its branches.
 */
export function coverWithPaths(graph) {
  const usedEdges = new Set();
  const paths = [];
  for (const vertex of graph.values()) {
    while ([...vertex.edges.values()].some((edge) => !usedEdges.has(edge))) {
      const [farthest] = findPathToFarthest(vertex, usedEdges).vertices;
      const path = findPathToFarthest(farthest, usedEdges);
      for (const edge of listEdges(path.vertices)) usedEdges.add(edge);
      paths.push(path);
    }
  }
  return paths;
}
