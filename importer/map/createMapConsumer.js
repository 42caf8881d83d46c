import { projectToWorld } from '@embellie/domain/tiles';
import { polygonHull } from 'd3-polygon';
import {
  classifyArea,
  classifyAreaLabel,
  classifyLine,
  classifyNode,
  isBay,
  isCoastline,
} from './classifyTags.js';
import { AREA, createCellBuilder, LINE } from './createCellBuilder.js';
import { createCoastBuilder } from './createCoastBuilder.js';
import { createLineLabelBuilder } from './createLineLabelBuilder.js';
import { computeRingArea, projectBounds, toPairs, toPoints } from './geometry.js';
import { createAreaLabel, createNodeLabel, findZoomForArea, isBaseTown } from './labels.js';
import { addRelief } from './relief.js';

const MIN_VISIBLE_AREA_SQUARE_POINTS = 3;
const BAY_CLASS = { kind: 'bay', minZoom: 9 };
const BAY_LAND_CLASS = { kind: 'bayLand', minZoom: 9 };
// One tile at zoom 10, about 700 square kilometres.
const MAX_BAY_AREA = 4 ** -10;

/** Returns the feature for `[outerRing, ...holes]`, hidden at zooms where it would be a speck. */
function createAreaFeature(rings, { kind, minZoom }) {
  const areas = rings.map(computeRingArea);
  const parts = rings.map((ring, index) => {
    const isClockwise = areas[index] > 0;
    return isClockwise === (index === 0) ? ring : ring.toReversed();
  });
  const visibleZoom = findZoomForArea(Math.abs(areas[0]), MIN_VISIBLE_AREA_SQUARE_POINTS);
  return { shape: AREA, kind, minZoom: Math.max(minZoom, visibleZoom), parts };
}

/**
 * An extract holds the whole outline of a bay that it touches, which corrects the base map beyond
 * the extract's bounds: the rest of the outline's convex hull is shores and islands. The outline
 * of a large gulf often leaves out its islands, so it is not drawn.
 */
function listBayFeatures(rings) {
  const [outline] = rings;
  if (Math.abs(computeRingArea(outline)) > MAX_BAY_AREA) return [];
  const hull = toPoints(polygonHull(toPairs(outline)));
  return [
    createAreaFeature([[...hull, hull[0]]], BAY_LAND_CLASS),
    createAreaFeature(rings, BAY_CLASS),
  ];
}

/** Creates the consumer that turns OpenStreetMap elements into the cells that `getTile` draws. */
export function createMapConsumer({ sampleElevation, hasElevation, createSpill, writeCell }) {
  const cellBuilder = createCellBuilder(createSpill());
  const coastBuilder = createCoastBuilder(createSpill());
  const lineLabelBuilder = createLineLabelBuilder(createSpill());

  function onNode(node) {
    const labelClass = node.tags.name && classifyNode(node.tags);
    if (!labelClass) return;
    const label = createNodeLabel(node, labelClass);
    if (!node.tags.place || !isBaseTown(label)) cellBuilder.addLabel(label);
  }

  function onWay({ tags, coordinates }) {
    if (isCoastline(tags)) coastBuilder.addCoastline(coordinates);
    const lineClass = classifyLine(tags);
    if (!lineClass) return;
    const { kind, minZoom, label } = lineClass;
    const line = coordinates.map(projectToWorld);
    cellBuilder.addFeature({ shape: LINE, kind, minZoom, parts: [line] });
    if (label && tags.name) lineLabelBuilder.addNamedLine(label, tags.name, line);
  }

  function onArea({ tags, polygons }) {
    const worldPolygons = polygons.map((rings) => rings.map((ring) => ring.map(projectToWorld)));
    const areaClass = classifyArea(tags);
    if (areaClass) {
      for (const rings of worldPolygons)
        cellBuilder.addFeature(createAreaFeature(rings, areaClass));
    }
    if (isBay(tags)) worldPolygons.flatMap(listBayFeatures).forEach(cellBuilder.addFeature);
    const labelKind = classifyAreaLabel(tags);
    const label = labelKind && createAreaLabel(labelKind, tags.name, worldPolygons);
    if (label) cellBuilder.addLabel(label);
  }

  function finish({ extracts }) {
    coastBuilder.addPatches(cellBuilder, extracts);
    lineLabelBuilder.addLabels(cellBuilder);
    const extractBoxes = extracts.map(({ bounds }) => projectBounds(bounds));
    addRelief(cellBuilder, extractBoxes, { sampleElevation, hasElevation });
    return cellBuilder.writeCells(writeCell);
  }

  return {
    onNode,
    acceptsWay: (tags) => isCoastline(tags) || Boolean(classifyLine(tags)),
    onWay,
    acceptsArea: (tags) => isBay(tags) || Boolean(classifyArea(tags) ?? classifyAreaLabel(tags)),
    onArea,
    finish,
  };
}
