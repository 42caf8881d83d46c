import { MAX_TILE_ZOOM, projectToWorld } from '@embellie/domain/tiles';
import polylabel from 'polylabel';
import simplify from 'simplify-js';
import { listTownLabels } from '../../functions/tiles/baseTowns.js';
import { computeRingArea, getPointSize, toPairs } from './geometry.js';

const MAX_NAME_LENGTH = 60;
const MIN_LABELLED_AREA_SQUARE_POINTS = 500;
const STRAIGHTNESS_TOLERANCE_POINTS = 3;
const MIN_RUN_LENGTH_POINTS = 40;
const TOWN_MATCH_RADIUS = 50 * getPointSize(10);
const NAME_COLLATOR = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

/** Returns the first language of a name such as "Biel / Bienne" or "Bruxelles - Brussel". */
function cleanName(name) {
  const [firstName] = name.split(/;| [/-] /);
  return firstName.replace(/\s+/g, ' ').trim().slice(0, MAX_NAME_LENGTH);
}

/** Returns the first zoom at which `area`, in world units, covers `squarePoints` on screen. */
export function findZoomForArea(area, squarePoints) {
  return Math.ceil(Math.log2(squarePoints * (getPointSize(0) ** 2 / area)) / 2);
}

export function createNodeLabel(node, { kind, minZoom, rank }) {
  const label = { kind, minZoom, rank, text: cleanName(node.tags.name), ...projectToWorld(node) };
  if (kind !== 'peak') return label;
  const elevationM = Math.round(Number(/^\d+(?:\.\d+)?(?= ?m?$)/.exec(node.tags.ele ?? '')?.[0]));
  const peakLabel = { ...label, minZoom: node.tags.wikipedia ? minZoom - 1 : minZoom };
  if (Number.isNaN(elevationM)) return peakLabel;
  return { ...peakLabel, text: `${label.text}\n${elevationM} m`, rank: elevationM };
}

/** Returns a label at the point of the largest polygon that is farthest from its outline. */
export function createAreaLabel(kind, name, polygons) {
  const { rings, area } = polygons
    .map((polygon) => ({ rings: polygon, area: Math.abs(computeRingArea(polygon[0])) }))
    .reduce((largest, polygon) => (polygon.area > largest.area ? polygon : largest));
  const minZoom = findZoomForArea(area, MIN_LABELLED_AREA_SQUARE_POINTS);
  if (minZoom > MAX_TILE_ZOOM) return undefined;
  const [x, y] = polylabel(rings.map(toPairs), Math.sqrt(area) / 50);
  return { kind, minZoom, rank: Math.round(Math.log2(area)), text: cleanName(name), x, y };
}

/** Returns a label for each straight run of `line` that is long enough to carry text. */
export function createLineLabels({ kind, minZoom }, name, line) {
  const corners = simplify(line, STRAIGHTNESS_TOLERANCE_POINTS * getPointSize(minZoom));
  const minLength = MIN_RUN_LENGTH_POINTS * getPointSize(Math.min(minZoom + 1, MAX_TILE_ZOOM));
  return corners.slice(1).flatMap((to, index) => {
    const from = corners[index];
    const maxLength = Math.hypot(to.x - from.x, to.y - from.y);
    if (maxLength < minLength) return [];
    return {
      kind,
      minZoom,
      rank: Math.round(maxLength / getPointSize(MAX_TILE_ZOOM)),
      text: cleanName(name),
      x: (from.x + to.x) / 2,
      y: (from.y + to.y) / 2,
      // The arctangent stays within 90 degrees of horizontal, so the text is never upside down.
      angleDegrees: Math.round((Math.atan((to.y - from.y) / (to.x - from.x)) * 180) / Math.PI),
      maxLength,
    };
  });
}

/** Returns whether the base map already labels this settlement, from GeoNames. */
export function isBaseTown(label) {
  return listTownLabels(label, TOWN_MATCH_RADIUS).some(
    ({ text }) => NAME_COLLATOR.compare(text, label.text) === 0,
  );
}
