import { isInRing } from '../../../importer/osm/polygons.js';
import { insertJunctions, listConnectedWays } from './junctions.js';
import { buildMainRoad, buildRoundabout, cutAtRoundabouts } from './roads.js';
import { buildSpurs } from './spurs.js';
import { buildStreets } from './streets.js';
import { buildTrailWays } from './trails.js';

const FOOT_CATEGORIES = new Set([
  'beach',
  'cave',
  'lake',
  'natural_site',
  'viewpoint',
  'waterfall',
]);

function createVillageTarget({ name, lat, lon }) {
  return { lat, lon, tags: { highway: 'tertiary', name: `Route communale (${name})` } };
}

/** An island or a summit without a road has an access point, such as its pier, as its target. */
function createPlaceTarget(place, accessPoints) {
  const { lat, lon } = accessPoints.find(({ name }) => name === place.name) ?? place;
  const tags = { highway: 'unclassified', name: `Accès ${place.name}` };
  return { lat, lon, tags, isReachedOnFoot: FOOT_CATEGORIES.has(place.category) };
}

/** Returns `roads` with those of `streets` that connect to them, cut at the roundabouts. */
function addConnectedStreets(roads, streets, roundabouts) {
  const ways = insertJunctions([...roads, ...streets, ...roundabouts.map(buildRoundabout)]).flatMap(
    (way) => cutAtRoundabouts(way, roundabouts),
  );
  const primaryRoads = ways.filter(({ tags }) => tags.highway === 'primary');
  return listConnectedWays(ways, primaryRoads);
}

/** Returns every road, street and path as `{ line, tags, trail? }`, with junctions inserted. */
export function buildNetwork({ sources, terrain, builtUp, towns, places }) {
  const lakeRings = sources.lakes.map(({ ring }) => ring);
  const isOnLand = (target) => !lakeRings.some((ring) => isInRing(target, ring));

  const mainRoads = sources.roads.map((road) => buildMainRoad(road, terrain));
  const villageTargets = towns.map(createVillageTarget).filter(isOnLand);
  const villageRoads = buildSpurs(terrain, mainRoads, villageTargets);
  const rivers = sources.valleys.filter(({ waterway }) => waterway === 'river');
  const streets = buildStreets(builtUp, { ...sources, rivers });
  const roads = addConnectedStreets([...mainRoads, ...villageRoads], streets, sources.roundabouts);

  const placeTargets = places.map((place) => createPlaceTarget(place, sources.accessPoints));
  const placeSpurs = buildSpurs(terrain, roads, placeTargets.filter(isOnLand));
  const trailWays = places.flatMap((place) =>
    buildTrailWays(terrain, place, sources.trailSections),
  );
  return insertJunctions([...roads, ...placeSpurs, ...trailWays]);
}
