// `npm test`: starts what the selected test files need, then runs Jest with the given arguments.
import path from 'node:path';
import { getBackendEnvironment } from '../dev/backend/environment.js';
import { getWorkingDirectory } from '../dev/backend/startBackend.js';
import { getPorts } from '../dev/ports.js';
import { serveStaticPreview } from '../dev/preview/bundlers.js';
import { findChromium } from '../dev/preview/chromium.js';
import { assertServerRunning } from '../dev/processes/prerequisites.js';
import { runCommand } from '../dev/processes/runCommand.js';
import { runProcess } from '../dev/processes/startProcess.js';
import { ROOT_DIRECTORY } from '../dev/project.js';
import { startTestBackends, TEST_SET_NAMES } from './support/testBackends.js';

const REUSE_OPTION = '--reuse-backend';
const IN_BAND_OPTIONS = ['-i', '--runInBand'];
// The preview is bundled with this set's ports, and reaches another set through `portOffset`.
const [PREVIEW_SET_NAME] = TEST_SET_NAMES;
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

/** Returns the variables that point a Jest worker at the backend of the set `setName`. */
function getWorkerEnvironment(setName) {
  const ports = getPorts(setName);
  const portOffset = ports.firestore - getPorts(PREVIEW_SET_NAME).firestore;
  return { ...getBackendEnvironment(ports), PREVIEW_PORT_OFFSET: String(portOffset) };
}

async function prepareBackends(scope, setNames) {
  if (process.argv.includes(REUSE_OPTION)) {
    await assertServerRunning(getPorts(setNames[0]).functions, 'npm run test:backend');
  } else {
    console.log(
      `Starting the test backends (logs in ${setNames.map(getWorkingDirectory).join(', ')})`,
    );
    await startTestBackends(scope, setNames);
  }
}

async function preparePreview(scope, testFiles) {
  if (!testFiles.some((file) => file.startsWith('test/browser/'))) return;
  await findChromium();
  console.log('Bundling the browser preview');
  process.env.PREVIEW_URL = await serveStaticPreview(scope, PREVIEW_SET_NAME);
}

await runCommand(async (scope) => {
  const jestArguments = process.argv.slice(2).filter((argument) => argument !== REUSE_OPTION);
  const testFiles = await listTestFiles(scope, jestArguments);
  const isInBand = jestArguments.some((argument) => IN_BAND_OPTIONS.includes(argument));
  const setNames = TEST_SET_NAMES.slice(0, isInBand ? 1 : TEST_SET_NAMES.length);
  if (testFiles.some((file) => file.startsWith('test/'))) {
    await Promise.all([prepareBackends(scope, setNames), preparePreview(scope, testFiles)]);
  }

  const workerArguments = isInBand ? [] : [`--maxWorkers=${setNames.length}`];
  const { exitCode } = await runProcess(scope, ['jest', ...workerArguments, ...jestArguments], {
    ...JEST_OPTIONS,
    env: { TEST_BACKEND_ENVIRONMENTS: JSON.stringify(setNames.map(getWorkerEnvironment)) },
    stdio: 'inherit',
  });
  return exitCode ?? 1;
});
