import { MAP_LAND_COLOR } from '@embellie/domain/tiles';

export const COLORS = {
  land: MAP_LAND_COLOR,
  water: '#AFD4E6',
  builtUp: '#EAE6DC',
  grass: '#E0EACB',
  wetland: '#C5DFE8',
  forest: '#CBDFB8',
  sand: '#F4E8C4',
  rock: '#E4E1DA',
  glacier: '#F4F8FA',
  building: '#DCD6C9',
  shore: '#93C0D8',
  border: '#A99FB8',
  railway: '#B4B2AE',
  road: '#FFFFFF',
  roadCasing: '#D3CCBC',
  majorRoad: '#FBE3A6',
  majorRoadCasing: '#DDBF7C',
  path: '#A08562',
  contour: '#A39A72',
  shade: '#3F5247',
  label: '#4A5260',
  minorLabel: '#6B7280',
  waterLabel: '#27587A',
  terrainLabel: '#75613F',
};

/** Hill shading is a stack of nested polygons, each of which darkens the ground by this opacity. */
export const SHADE_OPACITY = 0.04;
export const SHADE_KINDS = ['shade1', 'shade2', 'shade3', 'shade4', 'shade5'];

// A width is a number of points, or a list of [zoom, points] stops.
const MAJOR_ROAD_WIDTHS = [[6, 0.9], [10, 2.4], [13, 3.5], [16, 13]]; // prettier-ignore
const SECONDARY_ROAD_WIDTHS = [[9, 1], [11, 1.7], [13, 2.6], [16, 10]]; // prettier-ignore
const MINOR_ROAD_WIDTHS = [[11, 0.7], [13, 1.3], [16, 7]]; // prettier-ignore
const SERVICE_ROAD_WIDTHS = [[14, 1], [16, 3.5]]; // prettier-ignore
const CASING_WIDTHS = [[11, 0.7], [13, 1], [16, 1.4]]; // prettier-ignore
const PATH_WIDTHS = [[12, 0.6], [13, 0.8], [16, 1.4]]; // prettier-ignore
const RIVER_WIDTHS = [[8, 1], [12, 2], [16, 7]]; // prettier-ignore
const STREAM_WIDTHS = [[12, 0.6], [14, 0.9], [16, 1.8]]; // prettier-ignore
const RAILWAY_WIDTHS = [[11, 0.6], [16, 1.6]]; // prettier-ignore
const INDEX_CONTOUR_WIDTHS = [[11, 0.5], [13, 1]]; // prettier-ignore
const CONTOUR_WIDTHS = [[12, 0.35], [13, 0.5]]; // prettier-ignore
const SHORE_WIDTHS = [[8, 0.5], [12, 1]]; // prettier-ignore

const ROADS = [
  { kind: 'serviceRoad', width: SERVICE_ROAD_WIDTHS, color: COLORS.road },
  { kind: 'minorRoad', width: MINOR_ROAD_WIDTHS, color: COLORS.road },
  { kind: 'majorLink', width: MINOR_ROAD_WIDTHS, color: COLORS.majorRoad },
  { kind: 'secondaryRoad', width: SECONDARY_ROAD_WIDTHS, color: COLORS.road },
  { kind: 'majorRoad', width: MAJOR_ROAD_WIDTHS, color: COLORS.majorRoad },
];
const ROAD_CASINGS = ROADS.map((road) => ({
  ...road,
  color: road.color === COLORS.majorRoad ? COLORS.majorRoadCasing : COLORS.roadCasing,
  extraWidth: CASING_WIDTHS,
}));

/**
 * The layers in drawing order, over a water background. A layer with a `width` strokes the
 * features of its `kind`; the others fill them. The `base` kinds come from Natural Earth. Bays
 * paint over them, and `coastLand` and `sea` over both where an extract has an exact coastline.
 */
export const LAYERS = [
  { kind: 'baseLand', color: COLORS.land },
  { kind: 'baseLand', color: COLORS.shore, width: SHORE_WIDTHS },
  { kind: 'bayLand', color: COLORS.land },
  { kind: 'bay', color: COLORS.water },
  { kind: 'coastLand', color: COLORS.land },
  { kind: 'sea', color: COLORS.water },
  { kind: 'builtUp', color: COLORS.builtUp },
  { kind: 'grass', color: COLORS.grass },
  { kind: 'wetland', color: COLORS.wetland },
  { kind: 'forest', color: COLORS.forest },
  { kind: 'sand', color: COLORS.sand },
  { kind: 'rock', color: COLORS.rock },
  { kind: 'glacier', color: COLORS.glacier },
  ...SHADE_KINDS.map((kind) => ({ kind, color: COLORS.shade, opacity: SHADE_OPACITY })),
  { kind: 'contour', color: COLORS.contour, opacity: 0.5, width: CONTOUR_WIDTHS },
  { kind: 'indexContour', color: COLORS.contour, opacity: 0.5, width: INDEX_CONTOUR_WIDTHS },
  { kind: 'stream', color: COLORS.shore, width: STREAM_WIDTHS },
  { kind: 'river', color: COLORS.water, width: RIVER_WIDTHS },
  { kind: 'water', color: COLORS.shore, width: SHORE_WIDTHS, extraWidth: 0.5 },
  { kind: 'water', color: COLORS.water },
  { kind: 'coastline', color: COLORS.shore, width: SHORE_WIDTHS },
  { kind: 'baseBorder', color: COLORS.border, width: 1, dash: [4, 2], maxZoom: 10 },
  { kind: 'border', color: COLORS.border, width: 1.2, dash: [6, 3] },
  { kind: 'building', color: COLORS.building },
  { kind: 'railway', color: COLORS.railway, width: RAILWAY_WIDTHS },
  { kind: 'path', color: COLORS.path, opacity: 0.7, width: PATH_WIDTHS, dash: [3, 2] },
  ...ROAD_CASINGS,
  ...ROADS,
];

export const LABEL_HALO_WIDTH = 3;

/** Label styles by kind. Of two labels that overlap, the one with the higher priority is drawn. */
export const LABEL_STYLES = {
  city: { priority: 9, size: 14, weight: 700, color: COLORS.label },
  town: { priority: 8, size: 12.5, weight: 600, color: COLORS.label },
  water: { priority: 7, size: 11.5, weight: 600, color: COLORS.waterLabel, halo: COLORS.water },
  village: { priority: 6, size: 11, weight: 600, color: COLORS.label },
  peak: { priority: 5, size: 10.5, weight: 600, color: COLORS.terrainLabel, hasSummitMark: true },
  island: { priority: 4, size: 11, weight: 600, color: COLORS.label },
  district: { priority: 3, size: 10.5, weight: 600, color: COLORS.minorLabel },
  river: { priority: 2, size: 10, weight: 600, color: COLORS.waterLabel },
  street: { priority: 1, size: 9, weight: 600, color: COLORS.minorLabel, halo: COLORS.road },
  contour: { priority: 0, size: 8, weight: 600, color: COLORS.terrainLabel },
};

/** Returns a style's width at `zoom`. Widths grow geometrically between two stops. */
export function interpolateWidth(width, zoom) {
  if (typeof width === 'number') return width;
  const upperIndex = width.findIndex(([stopZoom]) => stopZoom >= zoom);
  if (upperIndex <= 0) return width.at(upperIndex)[1];
  const [[lowerZoom, lowerWidth], [upperZoom, upperWidth]] = width.slice(upperIndex - 1);
  return lowerWidth * (upperWidth / lowerWidth) ** ((zoom - lowerZoom) / (upperZoom - lowerZoom));
}
