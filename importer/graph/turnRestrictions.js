import { splitTagValues } from './access.js';
import { roundCoordinate, subdivideSegment } from './splitWay.js';

const RESTRICTION_KEYS = ['restriction:motorcar', 'restriction:motor_vehicle', 'restriction'];
const EXEMPT_CAR_VALUES = ['motorcar', 'motor_vehicle'];

function getRestrictionValue(tags) {
  return RESTRICTION_KEYS.map((key) => tags[key]).find(Boolean) ?? '';
}

export function isCarRestriction(tags) {
  return (
    /^restriction(:motorcar)?$/.test(tags.type ?? '') &&
    /^(no|only)_/.test(getRestrictionValue(tags)) &&
    !splitTagValues(tags.except).some((value) => EXEMPT_CAR_VALUES.includes(value))
  );
}

/** Returns `way` in the direction that starts at `nodeId`, or null if it does not end there. */
function orientWay({ nodeIds, coordinates }, nodeId) {
  if (nodeIds[0] === nodeId) return { endNodeId: nodeIds.at(-1), coordinates };
  if (nodeIds.at(-1) !== nodeId) return null;
  return { endNodeId: nodeIds[0], coordinates: coordinates.toReversed() };
}

/** Lists the points of the graph's geometry after the first of `coordinates`. */
function listFollowingPoints(coordinates) {
  return coordinates.slice(1).flatMap((to, index) => subdivideSegment(coordinates[index], to));
}

/** Follows the members from the node where the "from" way ends; null if they do not connect. */
function traceManoeuvre({ fromWay, viaWays, toWay }, firstNodeId) {
  const from = orientWay(fromWay, firstNodeId);
  if (!from) return null;
  const points = [listFollowingPoints(from.coordinates)[0], roundCoordinate(from.coordinates[0])];
  let nodeId = firstNodeId;
  for (const viaWay of viaWays) {
    const via = orientWay(viaWay, nodeId);
    if (!via) return null;
    points.push(...listFollowingPoints(via.coordinates));
    nodeId = via.endNodeId;
  }
  const to = orientWay(toWay, nodeId);
  const exit = to && listFollowingPoints(to.coordinates)[0];
  return exit && points[0] ? { approach: points.slice(0, -1), node: points.at(-1), exit } : null;
}

/**
 * Resolves a restriction relation, with a via node or via ways, into points of the graph:
 * `[{ node, approach, exit, isMandatory }]`. A broken or incomplete relation gives none.
 */
export function resolveRestrictions({ tags, members }) {
  const listWays = (role) =>
    members.filter((member) => member.role === role && member.type === 'way').map(({ way }) => way);
  const viaWays = listWays('via');
  const viaNode = members.find(({ role, type }) => role === 'via' && type === 'node');
  if (viaWays.includes(undefined) || (!viaNode && viaWays.length === 0)) return [];

  const firstNodeIds = viaNode ? [viaNode.id] : [viaWays[0].nodeIds[0], viaWays[0].nodeIds.at(-1)];
  const isMandatory = getRestrictionValue(tags).startsWith('only_');
  const toWays = listWays('to').filter(Boolean);
  return listWays('from')
    .filter(Boolean)
    .flatMap((fromWay) => toWays.map((toWay) => ({ fromWay, viaWays, toWay })))
    .flatMap((ways) => firstNodeIds.map((nodeId) => traceManoeuvre(ways, nodeId)))
    .filter(Boolean)
    .map((manoeuvre) => ({ ...manoeuvre, isMandatory }));
}
