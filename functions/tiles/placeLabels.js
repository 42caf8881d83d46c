import { TILE_POINT_SIZE } from '@embellie/domain/tiles';
import { LABEL_STYLES } from './style.js';

// Every tile must reach the same decision about a label, or the label breaks at a tile edge. So a
// label is shown unless it conflicts with a higher-ranked candidate, whether or not that one is
// shown. The decision then depends only on the candidates within LABEL_MARGIN_POINTS of the tile.
const MAX_TEXT_WIDTH = 150;
const PADDING = 5;
const REPEAT_DISTANCE = MAX_TEXT_WIDTH;
export const LABEL_MARGIN_POINTS = TILE_POINT_SIZE;

const WRAP_LENGTH = 18;
export const LINE_HEIGHT = 1.15;
export const SUMMIT_MARK_HEIGHT = 7;

/** Splits long text into two lines, at the space or hyphen nearest to its middle. */
function wrapText(text) {
  const middle = text.length / 2;
  const [breakIndex] = [...text.matchAll(/[ -]/g)]
    .map(({ index }) => index + 1)
    .sort((first, second) => Math.abs(first - middle) - Math.abs(second - middle));
  if (text.length <= WRAP_LENGTH || breakIndex === undefined) return [text];
  return [text.slice(0, breakIndex).trimEnd(), text.slice(breakIndex)];
}

/** Positions a candidate in points from the world's origin, which are the same for every tile. */
function layOutLabel(candidate, worldSize, measureText) {
  const { kind, text, rank, angle = 0, maxLength = Infinity } = candidate;
  const style = LABEL_STYLES[kind];
  const lines = candidate.angle === undefined ? text.split('\n').flatMap(wrapText) : [text];
  const width = Math.max(...lines.map((line) => measureText(line, style)));
  const markHeight = style.hasSummitMark ? SUMMIT_MARK_HEIGHT : 0;
  const height = lines.length * style.size * LINE_HEIGHT + markHeight;
  const [cosine, sine] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  return {
    text,
    lines,
    style,
    rank,
    angle,
    height,
    x: candidate.x * worldSize,
    y: candidate.y * worldSize + (style.hasSummitMark ? (height - markHeight) / 2 : 0),
    halfWidth: (width * cosine + height * sine) / 2 + PADDING,
    halfHeight: (width * sine + height * cosine) / 2 + PADDING,
    isFitting: width <= Math.min(MAX_TEXT_WIDTH, maxLength * worldSize) && lines.length <= 3,
  };
}

function compareLabels(first, second) {
  return (
    second.style.priority - first.style.priority ||
    second.rank - first.rank ||
    first.x - second.x ||
    first.y - second.y ||
    first.text.localeCompare(second.text)
  );
}

function hasConflict(first, second) {
  const distanceX = Math.abs(first.x - second.x);
  const distanceY = Math.abs(first.y - second.y);
  if (first.text === second.text && Math.max(distanceX, distanceY) < REPEAT_DISTANCE) return true;
  return (
    distanceX < first.halfWidth + second.halfWidth &&
    distanceY < first.halfHeight + second.halfHeight
  );
}

/**
 * Returns the labels to draw on `tile`, centred on `x` and `y` in points from the tile's corner.
 *
 * @param candidates `{ kind, text, x, y, minZoom, rank }` in world units, including every
 *   candidate within LABEL_MARGIN_POINTS of the tile. A label along a line adds its `angle` in
 *   radians and the `maxLength` that its text must fit in.
 * @param measureText returns the width in points of `(text, style)`.
 */
export function placeLabels(candidates, tile, measureText) {
  const worldSize = 2 ** tile.z * TILE_POINT_SIZE;
  const halfSize = TILE_POINT_SIZE / 2;
  const [left, top] = [tile.x * TILE_POINT_SIZE, tile.y * TILE_POINT_SIZE];
  const isNearTile = (x, y, marginX, marginY) =>
    Math.abs(x - left - halfSize) <= halfSize + marginX &&
    Math.abs(y - top - halfSize) <= halfSize + marginY;

  const labels = candidates
    .filter(({ minZoom }) => minZoom <= tile.z)
    .filter(({ x, y }) =>
      isNearTile(x * worldSize, y * worldSize, LABEL_MARGIN_POINTS, LABEL_MARGIN_POINTS),
    )
    .map((candidate) => layOutLabel(candidate, worldSize, measureText))
    .filter(({ isFitting }) => isFitting)
    .sort(compareLabels);
  return labels
    .filter(
      (label, index) =>
        isNearTile(label.x, label.y, label.halfWidth, label.halfHeight) &&
        !labels.slice(0, index).some((higherLabel) => hasConflict(label, higherLabel)),
    )
    .map((label) => ({ ...label, x: label.x - left, y: label.y - top }));
}
