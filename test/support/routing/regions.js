import { join } from 'node:path';

const REGIONS = {
  Andorra: { extracts: ['osm/ad-andorra.osm.pbf'], elevations: ['dem/N42E001.hgt.gz'] },
  Liechtenstein: {
    extracts: ['osm/li-liechtenstein.osm.pbf'],
    elevations: ['dem/N47E009.hgt.gz'],
  },
  Vannes: { extracts: ['osm/fr-vannes.osm.pbf'], elevations: [] },
};

/** Returns the `buildGraph` inputs of a region of the outside data. */
export function getRegionInputs(dataDirectory, regionName) {
  const { extracts, elevations } = REGIONS[regionName];
  return {
    extractPaths: extracts.map((path) => join(dataDirectory, path)),
    elevationPaths: elevations.map((path) => join(dataDirectory, path)),
  };
}
