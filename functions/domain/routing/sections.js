import { getArcFraction, getEdge, getTailNode, isForwardArc, readEdgeCoordinates } from './arcs.js';
import { DECIMETRES_PER_METRE, DECISECONDS_PER_SECOND } from './cellFormat.js';
import { computeTurnCost, measureTurn } from './turnRules.js';

/** A snap at a node leaves an empty first or last arc, which must not produce a turn. */
const MIN_END_SECTION_LENGTH_M = 1;

function computeTurnDuration(label, mode) {
  const { parent } = label;
  if (!mode.hasTurnRules || parent === null) return 0;
  const tailNode = getTailNode(label.cell, label.arc);
  return computeTurnCost(measureTurn(parent, label), label.cell.nodeFlags[tailNode]);
}

function createSection(label, mode) {
  const { cell, arc, start, end } = label;
  const edge = getEdge(arc);
  const share = (end ? getArcFraction(arc, end) : 1) - (start ? getArcFraction(arc, start) : 0);
  const duration = mode.getDurations(cell)[arc] * share + computeTurnDuration(label, mode);
  return {
    cell,
    arc,
    start,
    end,
    streetName: cell.names[cell.edgeNames[edge]],
    flags: cell.edgeFlags[edge],
    distanceM: (cell.edgeLengths[edge] * share) / DECIMETRES_PER_METRE,
    durationS: duration / DECISECONDS_PER_SECOND,
  };
}

/** Turns the labels of a path into sections: the travelled part of each arc, with its figures. */
export function createSections(path, mode) {
  const sections = path.map((label) => createSection(label, mode));
  if (sections.length > 1 && sections[0].distanceM < MIN_END_SECTION_LENGTH_M) sections.shift();
  if (sections.length > 1 && sections.at(-1).distanceM < MIN_END_SECTION_LENGTH_M) sections.pop();
  return sections;
}

export function readSectionCoordinates({ cell, arc, start, end }) {
  const isForward = isForwardArc(arc);
  const lowerSnap = isForward ? start : end;
  const upperSnap = isForward ? end : start;
  const coordinates = readEdgeCoordinates(cell, getEdge(arc));
  if (upperSnap) coordinates.splice(upperSnap.segmentIndex + 1, Infinity, upperSnap.coordinate);
  if (lowerSnap) coordinates.splice(0, lowerSnap.segmentIndex + 1, lowerSnap.coordinate);
  return isForward ? coordinates : coordinates.reverse();
}

export function getFirstCoordinate(sections) {
  return readSectionCoordinates(sections[0])[0];
}

export function getLastCoordinate(sections) {
  return readSectionCoordinates(sections.at(-1)).at(-1);
}

export function sumDistanceM(parts) {
  return parts.reduce((sum, { distanceM }) => sum + distanceM, 0);
}

export function sumDurationS(parts) {
  return parts.reduce((sum, { durationS }) => sum + durationS, 0);
}
