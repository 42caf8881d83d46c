import { TILE_POINT_SIZE } from '@embellie/domain/tiles';
import { DOMMatrix, Path2D } from '@napi-rs/canvas';
import { STROKE_MARGIN_POINTS } from './cell.js';
import { interpolateWidth, LAYERS } from './style.js';

const CLIP_MIN = -STROKE_MARGIN_POINTS;
const CLIP_MAX = TILE_POINT_SIZE + STROKE_MARGIN_POINTS;
const MIN_STEP_POINTS = 1.5;

// Round caps and joins slow a stroke down, and do not show on a narrower one.
const MIN_ROUNDED_WIDTH_POINTS = 2.3;

// Path data holds integers, which are much faster to format than fractions.
const PATH_UNITS_PER_POINT = 16;
const PATH_TRANSFORM = new DOMMatrix().scale(1 / PATH_UNITS_PER_POINT);

/** Returns the Cohen-Sutherland outcode: one bit for each tile edge that the point is beyond. */
function computeOutcode(x, y) {
  return (x < CLIP_MIN) | ((x > CLIP_MAX) << 1) | ((y < CLIP_MIN) << 2) | ((y > CLIP_MAX) << 3);
}

function formatVertex(x, y) {
  return `${Math.round(x * PATH_UNITS_PER_POINT)} ${Math.round(y * PATH_UNITS_PER_POINT)} `;
}

/**
 * Returns a ring as SVG path data. It leaves out a vertex that is too close to the previous one to
 * show, or that lies beyond one tile edge together with both of its neighbours.
 */
function formatRing(ring, { scale, offsetX, offsetY }) {
  const getX = (index) => ring[index] * scale - offsetX;
  const getY = (index) => ring[index + 1] * scale - offsetY;
  const lastIndex = ring.length - 2;
  let [previousX, previousY] = [getX(0), getY(0)];
  let pathData = `M${formatVertex(previousX, previousY)}`;
  for (let index = 2; index < lastIndex; index += 2) {
    const x = getX(index);
    const y = getY(index);
    const sharedOutcode =
      computeOutcode(previousX, previousY) &
      computeOutcode(x, y) &
      computeOutcode(getX(index + 2), getY(index + 2));
    const step = Math.abs(x - previousX) + Math.abs(y - previousY);
    if (sharedOutcode !== 0 || step < MIN_STEP_POINTS) continue;
    pathData += formatVertex(x, y);
    previousX = x;
    previousY = y;
  }
  return pathData + formatVertex(getX(lastIndex), getY(lastIndex));
}

/** Builds the path from text, because a native call for each vertex costs several times more. */
function createPath({ transform, features }) {
  let pathData = '';
  for (const { rings } of features) {
    for (const ring of rings) pathData += formatRing(ring, transform);
  }
  return new Path2D(pathData).transform(PATH_TRANSFORM);
}

function strokePath(context, path, { color, width, extraWidth = 0, dash }, zoom) {
  context.strokeStyle = color;
  const innerWidth = interpolateWidth(width, zoom);
  const isRounded = innerWidth >= MIN_ROUNDED_WIDTH_POINTS;
  context.lineWidth = innerWidth + interpolateWidth(extraWidth, zoom);
  context.lineCap = isRounded && !dash ? 'round' : 'butt';
  context.lineJoin = isRounded ? 'round' : 'bevel';
  context.setLineDash(dash ?? []);
  context.stroke(path);
}

/** Draws the feature groups from `groupVisibleFeatures` in the order of the style's layers. */
export function drawLayers(context, groups, zoom) {
  const paths = new Map([...groups].map(([kind, group]) => [kind, createPath(group)]));
  context.save();
  for (const layer of LAYERS) {
    const path = paths.get(layer.kind);
    if (!path || zoom > layer.maxZoom) continue;
    context.globalAlpha = layer.opacity ?? 1;
    if (layer.width) {
      strokePath(context, path, layer, zoom);
    } else {
      context.fillStyle = layer.color;
      context.fill(path);
    }
  }
  context.restore();
}
