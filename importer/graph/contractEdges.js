import { computeTurnAngle } from '@embellie/domain/routing/arcs';
import { NODE_FLAGS } from '@embellie/domain/routing/cellFormat';
import { computeTurnCost } from '@embellie/domain/routing/turnRules';
import { getFarNode } from './cellNodes.js';

/** Half the local radius, so that a search cannot jump over the surroundings of its destination. */
const MAX_CONTRACTED_LENGTH_M = 4000;

const PINNING_FLAGS =
  NODE_FLAGS.carBlocked | NODE_FLAGS.turnRestriction | NODE_FLAGS.roundaboutExit;

function reverseEdge(edge) {
  return {
    ...edge,
    coordinates: edge.coordinates.toReversed(),
    bearings: edge.bearings.toReversed(),
    car: { costs: edge.car.costs.toReversed(), durations: edge.car.durations.toReversed() },
  };
}

function joinEdges(arrival, departure) {
  const addPairs = (name) =>
    arrival.car[name].map((value, side) => value + departure.car[name][side]);
  return {
    ...arrival,
    coordinates: [...arrival.coordinates, ...departure.coordinates.slice(1)],
    lengthM: arrival.lengthM + departure.lengthM,
    bearings: [arrival.bearings[0], departure.bearings[1]],
    car: { costs: addPairs('costs'), durations: addPairs('durations') },
  };
}

function isSameRoad(first, second) {
  const isOpen = ({ edge, side }, direction) => edge.car.costs[side ^ direction] > 0;
  return (
    ['name', 'level', 'flags'].every((name) => first.edge[name] === second.edge[name]) &&
    isOpen(first, 0) === isOpen(second, 1) &&
    isOpen(first, 1) === isOpen(second, 0)
  );
}

/** A node can go if passing it needs no cost, rule or instruction, and no other cell names it. */
function isContractible(nodes, node) {
  if (!node.isInner || node.arcs.length !== 2 || node.flags & PINNING_FLAGS) return false;
  const [first, second] = node.arcs;
  const angle = computeTurnAngle(...node.arcs.map(({ edge, side }) => edge.bearings[side]));
  return (
    first.edge !== second.edge &&
    first.edge.lengthM + second.edge.lengthM <= MAX_CONTRACTED_LENGTH_M &&
    isSameRoad(first, second) &&
    computeTurnCost(angle, node.flags) === 0 &&
    node.arcs.every((arc) => getFarNode(nodes, arc).isInner)
  );
}

/** Removes from `nodes` those in the middle of a road, joining the edges on either side. */
export function contractEdges(nodes) {
  for (const [key, node] of nodes) {
    if (!isContractible(nodes, node)) continue;
    const [first, second] = node.arcs;
    const edge = joinEdges(
      first.side === 0 ? reverseEdge(first.edge) : first.edge,
      second.side === 0 ? second.edge : reverseEdge(second.edge),
    );
    node.arcs.forEach((arc, side) => {
      const { arcs } = getFarNode(nodes, arc);
      arcs[arcs.findIndex((farArc) => farArc.edge === arc.edge)] = { edge, side };
    });
    nodes.delete(key);
  }
}
