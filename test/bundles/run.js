// `npm run check:bundles`: exports the production entry and checks which modules it contains.
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { EXPO_ENVIRONMENT } from '../../dev/preview/bundlers.js';
import { runCommand } from '../../dev/processes/runCommand.js';
import { runProcess } from '../../dev/processes/startProcess.js';
import { ROOT_DIRECTORY } from '../../dev/project.js';
import { UsageError } from '../../dev/UsageError.js';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev-data', 'bundles');
// Source maps name modules from the repository root.
const APP_MODULE = '/src/App.js';
const FORBIDDEN_MODULE_PATTERN =
  /^\/(dev|test|benchmarks|importer|functions(?!\/domain\/|\/node_modules\/))\/|\/react-native-web\//;
const RELEASE_SETTINGS = {
  FIREBASE_API_KEY: 'bundle-check',
  FIREBASE_PROJECT_ID: 'demo-bundle-check',
  FIREBASE_APP_ID: 'bundle-check',
  CONTACT_EMAIL: 'contact@example.com',
};

async function exportBundles(scope) {
  const command = [
    ...['expo', 'export', '--no-bytecode', '--source-maps', `--output-dir=${OUTPUT_DIRECTORY}`],
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
  ];
  const env = { ...EXPO_ENVIRONMENT, ...RELEASE_SETTINGS };
  const options = { cwd: ROOT_DIRECTORY, preferLocal: true, all: true, env };
  const { failed, all } = await runProcess(scope, command, options);
  if (failed) throw new UsageError(`${all}\nThe production entry failed to bundle.`);
}

async function checkBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo', 'static', 'js', platform);
  const bundleName = (await readdir(directory)).find((name) => name.endsWith('.js'));
  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));

  // If the form of the paths changed, the pattern would match nothing and the check would pass.
  if (!sources.includes(APP_MODULE)) {
    throw new UsageError(`The ${platform} source map does not list ${APP_MODULE}.`);
  }
  const forbiddenModules = sources.filter((source) => FORBIDDEN_MODULE_PATTERN.test(source));
  if (forbiddenModules.length > 0) {
    throw new UsageError(`The ${platform} bundle contains ${forbiddenModules.join(', ')}.`);
  }
  const sizeMb = ((await stat(bundlePath)).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sizeMb} MB, ${sources.length} modules, none from dev/ or the server`);
}

await runCommand(async (scope) => {
  console.log(`Exporting the production entry for ${PLATFORMS.join(' and ')}`);
  await exportBundles(scope);
  for (const platform of PLATFORMS) await checkBundle(platform);
});
