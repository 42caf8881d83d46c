import { stat } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { UsageError } from '../UsageError.js';
import { listModuleNames } from './listModuleNames.js';
import { runProcess } from './startProcess.js';

const WORKER_PATH = fileURLToPath(new URL('./dataTaskWorker.js', import.meta.url));

async function resolveDataDirectory(directory) {
  if (!directory) throw new UsageError('Expected the arguments DIRECTORY [NAME...].');
  // npm runs scripts in the repository root, and INIT_CWD is where the command was typed.
  const dataDirectory = path.resolve(process.env.INIT_CWD ?? '.', directory);
  const stats = await stat(dataDirectory).catch(() => null);
  if (!stats?.isDirectory()) throw new UsageError(`${dataDirectory} is not a directory.`);
  return dataDirectory;
}

/**
 * Runs the data checks or benchmarks that the command line `DIRECTORY [NAME...]` selects. Each has
 * a process of its own, and a new backend if it exports `needsEmulators`, so that none inherits
 * the heap, caches or documents of another.
 */
export async function runDataTasks(scope, { directoryUrl, exportName }) {
  const [directory, ...requestedNames] = process.argv.slice(2);
  const dataDirectory = await resolveDataDirectory(directory);
  const names = await listModuleNames(directoryUrl, requestedNames);

  const failedNames = [];
  for (const name of names) {
    console.log(`\n## ${name}`);
    const moduleUrl = new URL(`${name}.js`, directoryUrl).href;
    const command = [
      process.execPath,
      '--expose-gc',
      WORKER_PATH,
      moduleUrl,
      exportName,
      dataDirectory,
    ];
    const { failed } = await runProcess(scope, command, { stdio: 'inherit' });
    if (failed) failedNames.push(name);
  }
  console.log(`\n${names.length - failedNames.length} of ${names.length} passed.`);
  if (failedNames.length > 0) throw new UsageError(`Failed: ${failedNames.join(', ')}.`);
}
