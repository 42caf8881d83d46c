import { listPlaceFiles } from './demoPlaces.js';

/** Returns the paths of the demo files, to be imported in one run. */
export async function prepareDemoFiles() {
  return listPlaceFiles();
}
