import { computeDistanceKm } from '../geo.js';
import { isTrail } from './score.js';

/** Returns a node for each place, with its distance to every other one by node `index`. */
export function createNodes(places) {
  const nodes = places.map((place, index) => ({
    place,
    index,
    isTrail: isTrail(place),
    distancesKm: new Float64Array(places.length),
  }));
  for (const node of nodes) {
    for (let index = 0; index < node.index; index++) {
      const distanceKm = computeDistanceKm(node.place, places[index]);
      node.distancesKm[index] = distanceKm;
      nodes[index].distancesKm[node.index] = distanceKm;
    }
  }
  return nodes;
}

/** Orders `nodes` by going to the nearest unvisited one each time, starting from `origin`. */
export function orderByNearestNeighbour(origin, nodes) {
  const path = nodes.slice();
  for (let position = 0; position < path.length - 1; position++) {
    const { distancesKm } = position === 0 ? origin : path[position - 1];
    for (let later = position + 1; later < path.length; later++) {
      const node = path[later];
      if (distancesKm[node.index] >= distancesKm[path[position].index]) continue;
      path[later] = path[position];
      path[position] = node;
    }
  }
  return path;
}

/** Returns the distance from the first to the last of `nodes`, in nearest-neighbour order. */
export function measurePathKm(origin, nodes) {
  const path = orderByNearestNeighbour(origin, nodes);
  let lengthKm = 0;
  for (let position = 1; position < path.length; position++) {
    lengthKm += path[position - 1].distancesKm[path[position].index];
  }
  return lengthKm;
}
