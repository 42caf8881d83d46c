import { COUNTRY_CODES } from '@embellie/domain/countries';
import { isInBounds } from '@embellie/domain/geo';
import { readTowns } from '../../../importer/towns/readTowns.js';
import { createExtractBuilder } from '../../osm/createExtractBuilder.js';
import { readDemoPlaces } from '../demoPlaces.js';
import { REGION_BOUNDS } from './grid.js';
import { scoreLandCover, tracePolygons } from './landCover.js';
import { interpolateCurve, interpolateRing } from './lines.js';
import { buildNetwork } from './network.js';
import { readSources } from './readSources.js';
import { buildTerrain } from './terrain.js';
import { addTrailRelation } from './trails.js';

// Far above the ids in use in OpenStreetMap, so that a demo element never matches a real one.
const FIRST_ELEMENT_ID = 100_000_000_000;

const LAND_COVER_TAGS = {
  builtUp: { landuse: 'residential' },
  forest: { landuse: 'forest' },
  pasture: { natural: 'grassland' },
  rock: { natural: 'bare_rock' },
};

/** Adds a smooth `ring` to each lake and area, and a meandering `line` to each valley. */
function interpolateSources({ lakes, areas, valleys, ...otherSources }) {
  const addRing = (row) => ({
    ...row,
    ring: interpolateRing(row.waypoints, { stepM: 30, sinuosity: 0.05 }),
  });
  const addLine = (row) => ({
    ...row,
    line: interpolateCurve(row.waypoints, { stepM: 40, sinuosity: 0.1 }),
  });
  return {
    ...otherSources,
    lakes: lakes.map(addRing),
    areas: areas.map(addRing),
    valleys: valleys.map(addLine),
  };
}

function addLandCover(builder, landCover) {
  for (const [cover, tags] of Object.entries(LAND_COVER_TAGS)) {
    for (const rings of tracePolygons(landCover[cover])) {
      const members = rings.map((ring, index) => ({
        type: 'way',
        ref: builder.addWay(ring),
        role: index === 0 ? 'outer' : 'inner',
      }));
      builder.addRelation(members, { type: 'multipolygon', ...tags });
    }
  }
}

function addSourceFeatures(builder, { lakes, areas, valleys, ridges }) {
  for (const { ring, name, wikidata } of lakes) {
    builder.addWay(ring, { natural: 'water', water: 'lake', name, wikidata });
  }
  for (const { ring, key, value } of areas) builder.addWay(ring, { [key]: value });
  for (const { line, name, waterway } of valleys) {
    if (waterway) builder.addWay(line, { waterway, name });
  }
  for (const { name, ele, lat, lon } of ridges.flatMap(({ waypoints }) => waypoints)) {
    if (name) builder.addNode({ lat, lon }, { natural: 'peak', name, ele });
  }
}

/** Returns the demo's OpenStreetMap `extract` and the grid of `elevations` around Annecy. */
export async function buildGeography() {
  const places = await readDemoPlaces();
  const allTowns = (await readTowns(COUNTRY_CODES)).filter(({ isDistrict }) => !isDistrict);
  const towns = allTowns.filter((town) => isInBounds(town, REGION_BOUNDS));
  const sources = interpolateSources(await readSources(allTowns));
  const terrain = buildTerrain({ ...sources, towns });
  const landCover = scoreLandCover(terrain, towns);
  const network = buildNetwork({ sources, terrain, builtUp: landCover.builtUp, towns, places });

  const builder = createExtractBuilder({ firstId: FIRST_ELEMENT_ID });
  addLandCover(builder, landCover);
  addSourceFeatures(builder, sources);
  const ways = network.map((way) => ({ ...way, id: builder.addWay(way.line, way.tags) }));
  for (const place of places) {
    if (place.category === 'trail') addTrailRelation(builder, place, ways);
  }
  return { extract: builder.buildExtract(), elevations: terrain.elevations };
}
