// `npm run screenshots -- [FEATURE[/SCENE]...]`
import path from 'node:path';
import { LANGUAGES } from '@embellie/domain/languages';
import { Option, program } from 'commander';
import { selectBackend, startBackend } from '../backend/startBackend.js';
import { warmFunctions } from '../backend/warmFunctions.js';
import { seedBackend } from '../launcher/seedBackend.js';
import { getPorts } from '../ports.js';
import { getDevPreviewUrl, serveStaticPreview } from '../preview/bundlers.js';
import { findChromium, launchChromium } from '../preview/chromium.js';
import { PHONE_VIEWPORT } from '../preview/createPreview.js';
import { listModuleNames } from '../processes/listModuleNames.js';
import { assertServerRunning } from '../processes/prerequisites.js';
import { runCommand } from '../processes/runCommand.js';
import { ROOT_DIRECTORY } from '../project.js';
import { UsageError } from '../UsageError.js';
import { captureScene } from './captureScene.js';
import { writeContactSheets } from './writeContactSheets.js';

const SCENES_URL = new URL('./scenes/', import.meta.url);
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_TEXT_SCALE = 1.3;

function parseOptions() {
  program
    .name('npm run screenshots --')
    .argument('[filters...]', 'FEATURE or FEATURE/SCENE; a part of a name is enough')
    .addOption(new Option('--language <code>', 'one language only').choices(LANGUAGES))
    .option('--small', 'a 360x640 screen instead of 390x844')
    .option('--large-text', 'text at 130%')
    .option('--retina', 'two pixels per point')
    .option('--reuse', 'use the running "npm run dev" and its data')
    .parse();
  const { language, small, largeText, retina, reuse } = program.opts();
  return {
    filters: program.args.map((filter) => filter.split('/')),
    languages: language ? [language] : LANGUAGES,
    viewport: small ? SMALL_VIEWPORT : PHONE_VIEWPORT,
    textScale: largeText ? LARGE_TEXT_SCALE : 1,
    deviceScaleFactor: retina ? 2 : 1,
    variantSuffix: `${small ? '-small' : ''}${largeText ? '-large-text' : ''}`,
    shouldReuse: Boolean(reuse),
  };
}

async function loadScenes(featureName, filters) {
  const { scenes } = await import(new URL(`${featureName}.js`, SCENES_URL));
  const isSelected = (sceneName) =>
    filters.length === 0 ||
    filters.some(
      ([feature, scene = '']) => featureName.includes(feature) && sceneName.includes(scene),
    );
  const selectedNames = Object.keys(scenes).filter(isSelected);
  if (selectedNames.length === 0) {
    throw new UsageError(`No scene matches; ${featureName} has ${Object.keys(scenes).join(', ')}.`);
  }
  return selectedNames.map((sceneName) => ({ sceneName, playScene: scenes[sceneName] }));
}

async function startSeededBackend(scope) {
  await startBackend(scope, 'scratch');
  await seedBackend(scope, 'scratch');
  await warmFunctions();
}

/** Returns the URL of a preview whose backend holds the demo data. */
async function preparePreview(scope, { shouldReuse }) {
  if (shouldReuse) {
    await assertServerRunning(getPorts('dev').browser, 'npm run dev -- --no-phone');
    selectBackend('dev');
    return getDevPreviewUrl();
  }
  console.log('Starting a backend and bundling the preview');
  const [url] = await Promise.all([
    serveStaticPreview(scope, 'scratch'),
    startSeededBackend(scope),
  ]);
  return url;
}

/** Captures a feature's scenes in one language and returns the number of problems. */
async function captureFeature(browser, { featureName, scenes }, options) {
  const variantName = `${options.language}${options.variantSuffix}`;
  const outputDirectory = path.join(OUTPUT_DIRECTORY, variantName, featureName);
  const results = [];
  for (const scene of scenes) {
    const result = await captureScene(browser, scene, { ...options, outputDirectory });
    const status = result.problems.length > 0 ? 'FAILED' : 'ok';
    console.log(`${status} ${variantName} ${featureName}/${scene.sceneName}`);
    for (const problem of result.problems) console.error(problem);
    results.push(result);
  }
  await writeContactSheets(
    browser,
    results.flatMap(({ captures }) => captures),
    {
      pathPrefix: path.join(OUTPUT_DIRECTORY, `${featureName}-${variantName}`),
      imageWidth: options.viewport.width,
    },
  );
  return results.flatMap(({ problems }) => problems).length;
}

await runCommand(async (scope) => {
  const options = parseOptions();
  const featureFilters = options.filters.map(([feature]) => feature);
  const features = [];
  for (const featureName of await listModuleNames(SCENES_URL, featureFilters)) {
    features.push({ featureName, scenes: await loadScenes(featureName, options.filters) });
  }
  await findChromium();
  const url = await preparePreview(scope, options);
  const browser = await launchChromium();
  scope.defer(() => browser.close());

  let problemCount = 0;
  for (const feature of features) {
    for (const language of options.languages) {
      problemCount += await captureFeature(browser, feature, { ...options, url, language });
    }
  }
  if (problemCount > 0) throw new UsageError(`The scenes reported ${problemCount} problem(s).`);
});
