import { computeBearing, computeDistanceM, RADIANS_PER_DEGREE } from '@embellie/domain/geo';
import { sampleLine } from '@embellie/domain/guidance/line';

// In points. The label's box starts beside its coordinate and includes the line's width.
const LABEL_BOX = { near: 14, far: 182, halfHeight: 18 };
const SAMPLE_SPACING = 8;
const SAMPLES_PER_DIRECTION = 30;
const USER_MARKER_RADIUS = 44;

/** Returns the screen offset from `origin` to `target` in points, with `y` upwards. */
function computeOffset(origin, target, { heading, metresPerPoint }) {
  const length = computeDistanceM(origin, target) / metresPerPoint;
  const angle = (computeBearing(origin, target) - heading) * RADIANS_PER_DEGREE;
  return { x: length * Math.sin(angle), y: length * Math.cos(angle) };
}

function listLineOffsets(line, pointIndex, view) {
  return Array.from({ length: 2 * SAMPLES_PER_DIRECTION + 1 }, (_, index) => {
    const shiftM = (index - SAMPLES_PER_DIRECTION) * SAMPLE_SPACING * view.metresPerPoint;
    const sample = sampleLine(line, line.distances[pointIndex] + shiftM);
    return computeOffset(line.points[pointIndex], sample, view);
  });
}

/**
 * Chooses the side of `line.points[pointIndex]` on which a label covers neither the line nor the
 * user, and is not under the controls: `left`, `right`, or null when there is none.
 *
 * @param view `{ userCoordinate, heading, metresPerPoint, controlsTop }`. The controls are at the
 *   right edge, and end `controlsTop` points above the user.
 */
export function chooseLabelSide(line, pointIndex, view) {
  const position = computeOffset(view.userCoordinate, line.points[pointIndex], view);
  if (Math.abs(position.y) < USER_MARKER_RADIUS) return null;

  const lineOffsets = listLineOffsets(line, pointIndex, view);
  const isClearOfLine = (sign) =>
    !lineOffsets.some(
      ({ x, y }) =>
        sign * x > LABEL_BOX.near && sign * x < LABEL_BOX.far && Math.abs(y) < LABEL_BOX.halfHeight,
    );
  const isAboveControls = position.y - LABEL_BOX.halfHeight > view.controlsTop;
  if (isClearOfLine(-1)) return 'left';
  return isAboveControls && isClearOfLine(1) ? 'right' : null;
}
