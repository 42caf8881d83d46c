// `npm test`: starts what the selected test files need, then runs Jest with the given arguments.
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { getWorkingDirectory, selectBackend, startBackend } from '../dev/backend/startBackend.js';
import { getPorts } from '../dev/ports.js';
import { serveStaticPreview } from '../dev/preview/bundlers.js';
import { findChromium } from '../dev/preview/chromium.js';
import { assertServerRunning } from '../dev/processes/prerequisites.js';
import { runCommand } from '../dev/processes/runCommand.js';
import { runProcess } from '../dev/processes/startProcess.js';
import { ROOT_DIRECTORY } from '../dev/project.js';
import { activateSharedDataset } from './support/sharedDataset.js';

const REUSE_OPTION = '--reuse-backend';
const WORKER_OPTION_PATTERN = /^(-i$|-w|--runInBand|--maxWorkers)/;
// Each worker holds a React Native module graph, and all of them share one set of emulators.
const MAX_WORKER_COUNT = 4;
const JEST_OPTIONS = { cwd: ROOT_DIRECTORY, preferLocal: true };

/** Lists the test files that `jestArguments` select, relative to the repository. */
async function listTestFiles(scope, jestArguments) {
  const command = [
    'jest',
    ...jestArguments,
    '--listTests',
    '--json',
    '--no-watch',
    '--no-watchAll',
  ];
  const { stdout } = await runProcess(scope, command, JEST_OPTIONS);
  return JSON.parse(stdout).map((filePath) => path.relative(ROOT_DIRECTORY, filePath));
}

function listWorkerArguments(jestArguments) {
  if (jestArguments.some((argument) => WORKER_OPTION_PATTERN.test(argument))) return [];
  return [`--maxWorkers=${Math.min(MAX_WORKER_COUNT, availableParallelism())}`];
}

async function prepareBackend(scope, testFiles) {
  selectBackend('test');
  if (process.argv.includes(REUSE_OPTION)) {
    await assertServerRunning(getPorts('test').functions, 'npm run test:backend');
  } else if (testFiles.some((file) => file.startsWith('test/'))) {
    console.log(`Starting the test backend (logs in ${getWorkingDirectory('test')})`);
    await startBackend(scope, 'test');
    await activateSharedDataset();
  }
}

async function preparePreview(scope, testFiles) {
  if (!testFiles.some((file) => file.startsWith('test/browser/'))) return;
  await findChromium();
  console.log('Bundling the browser preview');
  process.env.PREVIEW_URL = await serveStaticPreview(scope, 'test');
}

await runCommand(async (scope) => {
  const jestArguments = process.argv.slice(2).filter((argument) => argument !== REUSE_OPTION);
  const testFiles = await listTestFiles(scope, jestArguments);
  await Promise.all([prepareBackend(scope, testFiles), preparePreview(scope, testFiles)]);

  const command = ['jest', ...listWorkerArguments(jestArguments), ...jestArguments];
  const { exitCode } = await runProcess(scope, command, { ...JEST_OPTIONS, stdio: 'inherit' });
  return exitCode ?? 1;
});
