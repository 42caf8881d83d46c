import { traceTerrainPath } from './terrainPath.js';

const TYPICAL_TRAIL_SLOPE = 0.16;

/** Returns a way for each section of the trail `place`. Each starts where the previous one ends. */
export function buildTrailWays(terrain, place, trailSections) {
  const sections = trailSections.filter(({ name }) => name === place.name);
  return sections.map(({ surface, sac_scale, shape, waypoints }, index) => {
    const start = index === 0 ? place : sections[index - 1].waypoints.at(-1);
    return {
      line: traceTerrainPath(terrain, [start, ...waypoints], TYPICAL_TRAIL_SLOPE),
      tags: { highway: 'path', surface, sac_scale },
      trail: { id: place.id, shape },
    };
  });
}

/** Adds the hiking relation of `place`. An out-and-back route lists each of its ways twice. */
export function addTrailRelation(builder, place, ways) {
  const outward = ways.filter(({ trail }) => trail?.id === place.id);
  const isOutAndBack = outward[0].trail.shape === 'outAndBack';
  const route = isOutAndBack ? [...outward, ...outward.toReversed()] : outward;
  builder.addRelation(
    route.map(({ id }) => ({ type: 'way', ref: id })),
    {
      type: 'route',
      route: 'hiking',
      network: 'lwn',
      roundtrip: 'yes',
      name: place.name,
      'name:en': place.name_en,
      'description:fr': place.description_fr,
      'description:en': place.description_en,
    },
  );
}
