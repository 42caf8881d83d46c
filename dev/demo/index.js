import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { writeOsmPbf } from '../osm/writeOsmPbf.js';
import { listPlaceFiles } from './demoPlaces.js';
import { buildGeography } from './geography/buildGeography.js';
import { writeElevationFiles } from './geography/writeElevationFiles.js';

/** Generates the demo geography in `outputDirectory`, and returns the paths to import in one run. */
export async function prepareDemoFiles(outputDirectory) {
  const { extract, elevations } = await buildGeography();
  await mkdir(outputDirectory, { recursive: true });
  const extractPath = join(outputDirectory, 'demo.osm.pbf');
  await writeOsmPbf(extractPath, extract);
  const elevationPaths = await writeElevationFiles(outputDirectory, elevations);
  return [...elevationPaths, extractPath, ...(await listPlaceFiles())];
}
