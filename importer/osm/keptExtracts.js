import { resolve } from 'node:path';
import { isInBounds } from '@embellie/domain/geo';
import { ImportError } from '../ImportError.js';
import { readPbfExtract } from './readPbfExtract.js';

function quoteForShell(argument) {
  return /^[\w./-]+$/.test(argument) ? argument : `'${argument.replaceAll("'", "'\\''")}'`;
}

/** Returns the command line that imports `paths` into the same project as this run. */
export function formatImportCommand(paths, { project, replace }) {
  const flags = [...(project ? ['--project', project] : []), ...(replace ? ['--replace'] : [])];
  const commandArguments = [...flags, ...paths.map((path) => resolve(path))];
  return `npm run import -- ${commandArguments.map(quoteForShell).join(' ')}`;
}

/** Two regions can share a file name such as `export.osm.pbf`, so the header's box must agree too. */
function isNewerCopy(extract, { name, bounds: [west, south, east, north] }) {
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  return extract.name === name && (!extract.bounds || isInBounds(center, extract.bounds));
}

async function listDroppedExtracts(activeDataset, extractPaths) {
  const extracts = [];
  for (const path of extractPaths) {
    extracts.push(await readPbfExtract(path));
    extracts.at(-1).close();
  }
  return (activeDataset?.extracts ?? []).filter(
    (activeExtract) => !extracts.some((extract) => isNewerCopy(extract, activeExtract)),
  );
}

/**
 * Refuses a run whose extracts leave out one of the active dataset, unless `options.replace` is set.
 *
 * @param runPaths every file of the run, for the commands that the refusal suggests.
 */
export async function assertExtractsKept({ activeDataset, extractPaths, runPaths, options }) {
  const droppedExtracts = await listDroppedExtracts(activeDataset, extractPaths);
  if (options.replace || droppedExtracts.length === 0) return;
  const names = droppedExtracts.map(({ name }) => name).join(', ');
  const droppedPaths = droppedExtracts.map(({ path }) => path);
  throw new ImportError(
    [
      `This import would remove the map and roads of: ${names}. Nothing was changed.`,
      'To keep them, import every extract in one run:',
      `  ${formatImportCommand([...droppedPaths, ...runPaths], options)}`,
      'To remove them (their places and trails stay in the catalogue):',
      `  ${formatImportCommand(runPaths, { ...options, replace: true })}`,
    ].join('\n'),
  );
}
