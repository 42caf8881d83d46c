import { TILE_POINT_SIZE } from '@embellie/domain/tiles';
import { Path2D } from '@napi-rs/canvas';
import { STROKE_MARGIN_POINTS } from './cell.js';
import { interpolateWidth, LAYERS } from './style.js';

const CLIP_MIN = -STROKE_MARGIN_POINTS;
const CLIP_MAX = TILE_POINT_SIZE + STROKE_MARGIN_POINTS;

/** Returns the Cohen-Sutherland outcode: one bit for each tile edge that the point is beyond. */
function computeOutcode(x, y) {
  return (x < CLIP_MIN) | ((x > CLIP_MAX) << 1) | ((y < CLIP_MIN) << 2) | ((y > CLIP_MAX) << 3);
}

/** Adds a ring to `path`, without the vertices that lie beyond one edge with both neighbours. */
function traceRing(path, ring, { scale, offsetX, offsetY }) {
  let x = ring[0] * scale - offsetX;
  let y = ring[1] * scale - offsetY;
  let tracedOutcode = computeOutcode(x, y);
  let outcode = tracedOutcode;
  path.moveTo(x, y);
  for (let index = 2; index < ring.length; index += 2) {
    const nextX = ring[index] * scale - offsetX;
    const nextY = ring[index + 1] * scale - offsetY;
    const nextOutcode = computeOutcode(nextX, nextY);
    if (index > 2 && (tracedOutcode & outcode & nextOutcode) === 0) {
      path.lineTo(x, y);
      tracedOutcode = outcode;
    }
    x = nextX;
    y = nextY;
    outcode = nextOutcode;
  }
  path.lineTo(x, y);
}

function createPath({ transform, features }) {
  const path = new Path2D();
  for (const { rings } of features) {
    for (const ring of rings) traceRing(path, ring, transform);
  }
  return path;
}

function strokePath(context, path, { color, width, extraWidth = 0, dash }, zoom) {
  context.strokeStyle = color;
  context.lineWidth = interpolateWidth(width, zoom) + interpolateWidth(extraWidth, zoom);
  context.lineCap = dash ? 'butt' : 'round';
  context.lineJoin = 'round';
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
