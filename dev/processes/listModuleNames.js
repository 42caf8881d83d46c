import { readdir } from 'node:fs/promises';
import { UsageError } from '../UsageError.js';

/** Lists the `.js` modules of `directoryUrl` whose name contains one of `filters` (all if none). */
export async function listModuleNames(directoryUrl, filters) {
  const names = (await readdir(directoryUrl))
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => fileName.slice(0, -'.js'.length));
  const unmatchedFilter = filters.find((filter) => !names.some((name) => name.includes(filter)));
  if (unmatchedFilter) {
    throw new UsageError(`"${unmatchedFilter}" matches none of: ${names.join(', ')}.`);
  }
  if (filters.length === 0) return names;
  return names.filter((name) => filters.some((filter) => name.includes(filter)));
}
