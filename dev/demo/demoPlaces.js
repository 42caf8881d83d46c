import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Papa from 'papaparse';

const PLACES_DIRECTORY = fileURLToPath(new URL('./places', import.meta.url));

export async function listPlaceFiles() {
  const fileNames = await readdir(PLACES_DIRECTORY);
  return fileNames
    .filter((name) => name.endsWith('.csv'))
    .map((name) => join(PLACES_DIRECTORY, name));
}

/** Returns the rows of a demo CSV file, with numbers parsed and empty cells as null. */
export async function readDemoCsv(path) {
  const options = { header: true, dynamicTyping: true, skipEmptyLines: true };
  return Papa.parse(await readFile(path, 'utf8'), options).data;
}

export async function readDemoPlaces() {
  const paths = await listPlaceFiles();
  return (await Promise.all(paths.map(readDemoCsv))).flat();
}
