import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const IMPORTER_PATH = fileURLToPath(new URL('../../importer/index.js', import.meta.url));

/** Runs `npm run import` with `commandArguments` and returns `{ status, stdout, stderr }`. */
export function runImporter(commandArguments) {
  return spawnSync(process.execPath, [IMPORTER_PATH, ...commandArguments], {
    encoding: 'utf8',
    env: process.env,
  });
}
