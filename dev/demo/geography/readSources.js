import { greatest, group } from 'd3-array';
import { readDemoCsv } from '../demoPlaces.js';
import { findNearest } from './lines.js';

const COORDINATE_PATTERN = /^(-?[\d.]+) (-?[\d.]+)(?: (\d+))?(?: (.+))?$/;

function parseWaypoint(text, previous, townsByName) {
  const [, lat, lon, ele, name] = COORDINATE_PATTERN.exec(text) ?? [];
  if (lat) return { lat: Number(lat), lon: Number(lon), ele: Number(ele), name };

  const homonyms = townsByName.get(text);
  if (!homonyms) {
    throw new Error(`Waypoint "${text}" is neither a coordinate nor a GeoNames town.`);
  }
  return previous ? findNearest(homonyms, previous) : greatest(homonyms, (town) => town.population);
}

/**
 * Parses a semicolon-separated list of `lat lon [ele] [name]` and town names. Of several towns
 * with one name, the nearest to the previous waypoint is taken, or else the largest.
 */
function parseWaypoints(text, townsByName) {
  const waypoints = [];
  for (const item of text.split('; '))
    waypoints.push(parseWaypoint(item, waypoints.at(-1), townsByName));
  return waypoints;
}

/** Returns the rows of each file in `sources/`, with the `waypoints` column parsed. */
export async function readSources(towns) {
  const townsByName = group(towns, ({ name }) => name);
  const readRows = (name) => readDemoCsv(new URL(`./sources/${name}.csv`, import.meta.url));
  const readLines = async (name) =>
    (await readRows(name)).map((row) => ({
      ...row,
      waypoints: parseWaypoints(row.waypoints, townsByName),
    }));

  return {
    accessPoints: await readRows('access-points'),
    areas: await readLines('areas'),
    lakes: await readLines('lakes'),
    ridges: await readLines('ridges'),
    roads: await readLines('roads'),
    roundabouts: await readRows('roundabouts'),
    trailSections: await readLines('trails'),
    valleys: await readLines('valleys'),
  };
}
