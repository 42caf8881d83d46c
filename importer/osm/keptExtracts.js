import { resolve } from 'node:path';
import { ImportError } from '../ImportError.js';
import { getExtractName } from './readPbfExtract.js';

function quoteForShell(argument) {
  return /^[\w./-]+$/.test(argument) ? argument : `'${argument.replaceAll("'", "'\\''")}'`;
}

/** Returns the command line that imports `paths` into the same project as this run. */
export function formatImportCommand(paths, { project, replace }) {
  const flags = [...(project ? ['--project', project] : []), ...(replace ? ['--replace'] : [])];
  const commandArguments = [...flags, ...paths.map((path) => resolve(path))];
  return `npm run import -- ${commandArguments.map(quoteForShell).join(' ')}`;
}

function listDroppedExtracts(activeDataset, extractPaths) {
  const names = extractPaths.map(getExtractName);
  return (activeDataset?.extracts ?? []).filter(({ name }) => !names.includes(name));
}

/**
 * Refuses a run whose extracts leave out one of the active dataset, unless `options.replace` is set.
 *
 * @param runPaths every file of the run, for the commands that the refusal suggests.
 */
export function assertExtractsKept({ activeDataset, extractPaths, runPaths, options }) {
  const droppedExtracts = listDroppedExtracts(activeDataset, extractPaths);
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
