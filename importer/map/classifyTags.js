/** Builds a look-up from `[classification, { tagKey: [values] }]` rules; the first key wins. */
function createClassifier(rules) {
  const classesByKey = new Map();
  for (const [classification, valuesByKey] of rules) {
    for (const [key, values] of Object.entries(valuesByKey)) {
      if (!classesByKey.has(key)) classesByKey.set(key, new Map());
      for (const value of values) classesByKey.get(key).set(value, classification);
    }
  }
  return (tags) => {
    for (const [key, classes] of classesByKey) {
      if (classes.has(tags[key])) return classes.get(tags[key]);
    }
    return undefined;
  };
}

const STREET_LABEL = { kind: 'street', minZoom: 15 };
const RIVER_LABEL = { kind: 'river', minZoom: 13 };
const STREAM_LABEL = { kind: 'river', minZoom: 15 };
const createRoadClass = (kind, minZoom) => ({ kind, minZoom, label: STREET_LABEL });

const findLineClass = createClassifier([
  [createRoadClass('majorRoad', 7), { highway: ['motorway', 'trunk'] }],
  [createRoadClass('majorRoad', 8), { highway: ['primary'] }],
  [
    { kind: 'majorLink', minZoom: 12 },
    { highway: ['motorway_link', 'trunk_link', 'primary_link'] },
  ],
  [createRoadClass('secondaryRoad', 9), { highway: ['secondary'] }],
  [createRoadClass('secondaryRoad', 11), { highway: ['tertiary'] }],
  [
    createRoadClass('minorRoad', 12),
    {
      highway: ['unclassified', 'residential', 'living_street', 'secondary_link', 'tertiary_link'],
    },
  ],
  [createRoadClass('serviceRoad', 14), { highway: ['service', 'pedestrian'] }],
  [{ kind: 'path', minZoom: 12 }, { highway: ['path', 'bridleway', 'via_ferrata'] }],
  [{ kind: 'path', minZoom: 13 }, { highway: ['track', 'footway', 'cycleway', 'steps'] }],
  [{ kind: 'railway', minZoom: 11 }, { railway: ['rail', 'narrow_gauge', 'funicular'] }],
  [{ kind: 'river', minZoom: 8, label: RIVER_LABEL }, { waterway: ['river'] }],
  [{ kind: 'stream', minZoom: 11, label: RIVER_LABEL }, { waterway: ['canal'] }],
  [{ kind: 'stream', minZoom: 12, label: STREAM_LABEL }, { waterway: ['stream'] }],
]);

const findGroundClass = createClassifier([
  [
    { kind: 'water', minZoom: 7 },
    { natural: ['water'], waterway: ['riverbank', 'dock'], landuse: ['reservoir', 'basin'] },
  ],
  [
    { kind: 'forest', minZoom: 8 },
    { natural: ['wood'], landuse: ['forest'] },
  ],
  [{ kind: 'glacier', minZoom: 8 }, { natural: ['glacier'] }],
  [
    { kind: 'wetland', minZoom: 9 },
    { natural: ['wetland', 'mud'], landuse: ['salt_pond'] },
  ],
  [{ kind: 'sand', minZoom: 10 }, { natural: ['beach', 'sand', 'dune'] }],
  [
    { kind: 'rock', minZoom: 9 },
    { natural: ['bare_rock', 'scree', 'shingle'], landuse: ['quarry'] },
  ],
  [
    { kind: 'grass', minZoom: 9 },
    {
      natural: ['grassland', 'heath', 'scrub', 'fell'],
      landuse: ['grass', 'meadow', 'vineyard', 'orchard', 'cemetery', 'allotments'],
      leisure: ['park', 'garden', 'golf_course', 'pitch'],
    },
  ],
  [
    { kind: 'builtUp', minZoom: 8 },
    { landuse: ['residential', 'commercial', 'industrial', 'retail'] },
  ],
]);

const BUILDING_CLASS = { kind: 'building', minZoom: 15 };
const BORDER_CLASS = { kind: 'border', minZoom: 11 };
const MINOR_SERVICES = new Set(['parking_aisle', 'driveway', 'siding', 'yard', 'spur']);
const ROADSIDE_FOOTWAYS = new Set(['sidewalk', 'crossing']);

const isSet = (value) => value !== undefined && value !== 'no';

function isLandBorder(tags) {
  return tags.boundary === 'administrative' && tags.admin_level === '2' && !isSet(tags.maritime);
}

/** Returns `{ kind, minZoom, label? }` for a way that the map draws as a line. */
export function classifyLine(tags) {
  const isClutter = MINOR_SERVICES.has(tags.service) || ROADSIDE_FOOTWAYS.has(tags.footway);
  const isUnderground = isSet(tags.tunnel) && !tags.highway;
  if (isClutter || isUnderground || tags.area === 'yes') return undefined;
  return findLineClass(tags) ?? (isLandBorder(tags) ? BORDER_CLASS : undefined);
}

/** Returns `{ kind, minZoom }` for an area that the map fills. */
export function classifyArea(tags) {
  return isSet(tags.building) ? BUILDING_CLASS : findGroundClass(tags);
}

/** Returns `{ kind, minZoom, rank }` for a node that the map labels. */
export const classifyNode = createClassifier([
  [{ kind: 'town', minZoom: 9, rank: 0 }, { place: ['city', 'town'] }],
  [{ kind: 'village', minZoom: 12, rank: 0 }, { place: ['village'] }],
  [{ kind: 'island', minZoom: 13, rank: 0 }, { place: ['island', 'islet'] }],
  [{ kind: 'district', minZoom: 13, rank: 2 }, { place: ['suburb'] }],
  [{ kind: 'district', minZoom: 14, rank: 1 }, { place: ['hamlet', 'quarter'] }],
  [{ kind: 'district', minZoom: 15, rank: 0 }, { place: ['neighbourhood'] }],
  [{ kind: 'water', minZoom: 13, rank: 0 }, { natural: ['bay'] }],
  [{ kind: 'peak', minZoom: 12, rank: 0 }, { natural: ['peak', 'volcano'] }],
  [{ kind: 'peak', minZoom: 14, rank: 0 }, { natural: ['hill'] }],
]);

/** Returns the label kind of a named area, if the map labels it. */
export function classifyAreaLabel(tags) {
  if (!tags.name) return undefined;
  if (tags.place === 'island' || tags.place === 'islet') return 'island';
  const isStillWater = tags.natural === 'water' && !['river', 'canal'].includes(tags.water);
  return isStillWater || isBay(tags) ? 'water' : undefined;
}

export function isCoastline(tags) {
  return tags.natural === 'coastline';
}

export function isBay(tags) {
  return tags.natural === 'bay';
}
