// `npm run check:functions`: installs a copy of functions/ outside the workspace, as a deployment
// does, so that a package which only the root package.json declares fails to load.
import { cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getBackendEnvironment } from '../../dev/backend/environment.js';
import { getPorts } from '../../dev/ports.js';
import { runCommand } from '../../dev/processes/runCommand.js';
import { runProcess } from '../../dev/processes/startProcess.js';
import { UsageError } from '../../dev/UsageError.js';
import { FUNCTIONS_DIRECTORY } from '../support/functionSources.js';

// The `ignore` list of firebase.json.
const IGNORED_PATH_PATTERN = /(\/node_modules|\.test\.js|\.local|\.log)$/;
const INSTALL_COMMAND = ['npm', 'install', '--no-audit', '--no-fund', '--prefer-offline'];

/** Rendering a base map tile also reads the data packages, which no module imports. */
function createLoadScript(modulePaths) {
  return `
    for (const modulePath of ${JSON.stringify(modulePaths)}) await import('./' + modulePath);
    const { tileRenderer } = await import('./tiles/services.js');
    await tileRenderer.renderTile({ z: 6, x: 32, y: 22 }, null);
  `;
}

await runCommand(async (scope) => {
  const cwd = await mkdtemp(path.join(tmpdir(), 'embellie-functions-'));
  scope.defer(() => rm(cwd, { recursive: true, force: true }));
  const filter = (sourcePath) => !IGNORED_PATH_PATTERN.test(sourcePath);
  await cp(FUNCTIONS_DIRECTORY, cwd, { recursive: true, filter });
  const filePaths = await readdir(cwd, { recursive: true });
  const modulePaths = filePaths.filter((filePath) => filePath.endsWith('.js'));

  const env = getBackendEnvironment(getPorts('scratch'));
  const loadCommand = [
    process.execPath,
    '--input-type=module',
    '-e',
    createLoadScript(modulePaths),
  ];
  for (const command of [INSTALL_COMMAND, loadCommand]) {
    const { failed, all } = await runProcess(scope, command, { cwd, env, all: true });
    if (failed) throw new UsageError(`${all}\nfunctions/ does not work outside the workspace.`);
  }
  console.log(`functions/ installs on its own, and its ${modulePaths.length} modules load`);
});
