import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { createInstance } from 'i18next';
import { ROOT_DIRECTORY } from '../project.js';

/** Returns the app's `t`. It reads the JSON files, whose imports in src/ only a bundler accepts. */
export async function createTranslator(language) {
  const directory = path.join(ROOT_DIRECTORY, 'src', 'i18n', language);
  const translation = {};
  for (const fileName of await readdir(directory)) {
    const text = await readFile(path.join(directory, fileName), 'utf8');
    translation[path.basename(fileName, '.json')] = JSON.parse(text);
  }
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
  });
}
