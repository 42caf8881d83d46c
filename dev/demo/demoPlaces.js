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

/** Returns the rows of every demo place file, with numeric columns as numbers. */
export async function readDemoPlaces() {
  const texts = await Promise.all((await listPlaceFiles()).map((path) => readFile(path, 'utf8')));
  const options = { header: true, dynamicTyping: true, skipEmptyLines: true };
  return texts.flatMap((text) => Papa.parse(text, options).data);
}
