import { getEdge, getTailNode, listOutgoingArcs, U_TURN_ANGLE } from './arcs.js';
import { EDGE_FLAGS, NODE_FLAGS } from './cellFormat.js';
import { LOCAL_LEVEL } from './cellGrid.js';
import { measureTurn } from './turnRules.js';

export const STEP_TYPES = [
  'depart',
  'turn',
  'continue',
  'fork',
  'ramp',
  'merge',
  'roundabout',
  'ferry',
  'walk',
  'straightLine',
  'arrive',
];

export const TURN_DIRECTIONS = [
  'straight',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
  'uTurn',
];

const SLIGHT_TURN_ANGLE = 20;
const MIN_TURN_ANGLE = 45;
const SHARP_TURN_ANGLE = 135;

/** Branches closer than this form a fork, unless the route is the straighter by this margin. */
const FORK_ANGLE = 40;
const STRAIGHTER_MARGIN = 20;

/** A name that lasts less, such as a bridge's, is not worth an instruction. */
const MIN_NAMED_DISTANCE_M = 200;

function classifyAngle(angle) {
  const magnitude = Math.abs(angle);
  if (angle === U_TURN_ANGLE) return 'uTurn';
  if (magnitude < SLIGHT_TURN_ANGLE) return 'straight';
  if (magnitude < MIN_TURN_ANGLE) return angle < 0 ? 'slightLeft' : 'slightRight';
  if (magnitude < SHARP_TURN_ANGLE) return angle < 0 ? 'left' : 'right';
  return angle < 0 ? 'sharpLeft' : 'sharpRight';
}

function hasFlag(section, flag) {
  return (section.flags & flag) !== 0;
}

function getTailFlags({ cell, arc }) {
  return cell.nodeFlags[getTailNode(cell, arc)];
}

/** Describes the node between two sections: the turn taken and the other ways out. */
function describeJunction(previous, section, mode) {
  const { cell } = section;
  const costs = mode.getCosts(cell);
  const branches = [];
  for (const arc of listOutgoingArcs(cell, getTailNode(cell, section.arc))) {
    if (arc === section.arc || costs[arc] === 0) continue;
    const angle = measureTurn(previous, { cell, arc });
    if (angle === U_TURN_ANGLE) continue;
    const edge = getEdge(arc);
    branches.push({ angle, level: cell.edgeLevels[edge], flags: cell.edgeFlags[edge] });
  }
  const hasHiddenBranches =
    cell.level > LOCAL_LEVEL && (getTailFlags(section) & NODE_FLAGS.carJunction) !== 0;
  return { previous, section, angle: measureTurn(previous, section), branches, hasHiddenBranches };
}

function isSameStreet({ previous, section }) {
  return section.streetName !== '' && section.streetName === previous.streetName;
}

function getForkDirection(angle, branch) {
  return angle < branch.angle ? 'slightLeft' : 'slightRight';
}

function detectFerry({ previous, section }) {
  const isFerry = hasFlag(section, EDGE_FLAGS.ferry);
  if (isFerry === hasFlag(previous, EDGE_FLAGS.ferry)) return null;
  return { type: isFerry ? 'ferry' : 'continue', direction: 'straight' };
}

function detectRamp({ previous, section, angle, branches }) {
  const isEntering = hasFlag(section, EDGE_FLAGS.ramp) && !hasFlag(previous, EDGE_FLAGS.ramp);
  if (!isEntering || branches.length === 0) return null;
  const isShallow = Math.abs(angle) < MIN_TURN_ANGLE;
  const direction = isShallow ? getForkDirection(angle, branches[0]) : classifyAngle(angle);
  return { type: 'ramp', direction };
}

function detectMerge({ previous, section }) {
  const isMotorway = hasFlag(section, EDGE_FLAGS.motorway) && !hasFlag(section, EDGE_FLAGS.ramp);
  const isMerging = isMotorway && hasFlag(previous, EDGE_FLAGS.ramp);
  return isMerging ? { type: 'merge', direction: 'straight' } : null;
}

function detectTurn(junction) {
  const { angle, branches, hasHiddenBranches } = junction;
  if (Math.abs(angle) < MIN_TURN_ANGLE) return null;
  // A street that bends needs no instruction unless another way is about as straight.
  const maxRivalAngle = isSameStreet(junction) ? Math.abs(angle) + STRAIGHTER_MARGIN : Infinity;
  const hasRival = branches.some((branch) => Math.abs(branch.angle) < maxRivalAngle);
  const isTurn = hasRival || hasHiddenBranches || angle === U_TURN_ANGLE;
  return isTurn ? { type: 'turn', direction: classifyAngle(angle) } : null;
}

function isMinorBranch(branch, { cell, arc, flags }) {
  const minorFlags = EDGE_FLAGS.ramp | EDGE_FLAGS.service;
  return branch.level < cell.edgeLevels[getEdge(arc)] || (branch.flags & ~flags & minorFlags) !== 0;
}

function detectFork({ section, angle, branches }) {
  const rival = branches.find(
    (branch) =>
      !isMinorBranch(branch, section) &&
      Math.abs(branch.angle) < Math.max(FORK_ANGLE, Math.abs(angle)) &&
      Math.abs(branch.angle) < Math.abs(angle) + STRAIGHTER_MARGIN,
  );
  return rival ? { type: 'fork', direction: getForkDirection(angle, rival) } : null;
}

const DETECTORS = [detectFerry, detectRamp, detectMerge, detectTurn, detectFork];

function detectManoeuvre(junction) {
  for (const detect of DETECTORS) {
    const manoeuvre = detect(junction);
    if (manoeuvre) return manoeuvre;
  }
  return null;
}

function isLastingName(sections, startIndex) {
  const { streetName } = sections[startIndex];
  let distanceM = 0;
  for (let index = startIndex; sections[index]?.streetName === streetName; index += 1) {
    distanceM += sections[index].distanceM;
    if (distanceM >= MIN_NAMED_DISTANCE_M) return true;
  }
  return false;
}

function detectNameChange(sections, index, announcedName) {
  const { streetName } = sections[index];
  const isNewName = streetName !== '' && streetName !== announcedName;
  return isNewName && isLastingName(sections, index)
    ? { type: 'continue', direction: 'straight' }
    : null;
}

/** Describes the passage through the roundabout that the path is on at `entryIndex`. */
function describeRoundabout(sections, entryIndex) {
  let exitNumber = 0;
  for (let index = entryIndex + 1; index < sections.length; index += 1) {
    const section = sections[index];
    if (!hasFlag(section, EDGE_FLAGS.roundabout)) {
      const angle = measureTurn(sections[entryIndex - 1], section);
      return {
        direction: classifyAngle(angle),
        streetName: section.streetName,
        exitNumber: exitNumber + 1,
        exitSectionIndex: index,
      };
    }
    if (getTailFlags(section) & NODE_FLAGS.roundaboutExit) exitNumber += 1;
  }
  return { direction: 'straight' };
}

function describeTransition(sections, index, mode, announcedName) {
  const previous = sections[index - 1];
  const section = sections[index];
  if (mode.hasTurnRules && hasFlag(section, EDGE_FLAGS.roundabout)) {
    if (hasFlag(previous, EDGE_FLAGS.roundabout)) return null;
    return { type: 'roundabout', ...describeRoundabout(sections, index) };
  }
  return (
    detectManoeuvre(describeJunction(previous, section, mode)) ??
    detectNameChange(sections, index, announcedName)
  );
}

/**
 * Lists the instructions along `sections`, the departure first. Each is
 * `{ type, direction, streetName, sectionIndex, exitNumber?, exitSectionIndex? }`.
 */
export function listManoeuvres(sections, mode) {
  const manoeuvres = [
    { type: 'depart', direction: 'straight', streetName: sections[0].streetName, sectionIndex: 0 },
  ];
  for (let index = 1; index < sections.length; index += 1) {
    const { streetName, exitSectionIndex } = manoeuvres.at(-1);
    if (index === exitSectionIndex) continue;
    const manoeuvre = describeTransition(sections, index, mode, streetName);
    if (manoeuvre) {
      manoeuvres.push({
        streetName: sections[index].streetName,
        sectionIndex: index,
        ...manoeuvre,
      });
    }
  }
  return manoeuvres;
}
