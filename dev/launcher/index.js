// `npm run dev` and `npm run dev:backend`.
import { mkdir, rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { program } from 'commander';
import { getFunctionsUrl } from '../backend/functionsClient.js';
import {
  assertBackendCanStart,
  getWorkingDirectory,
  startBackend,
} from '../backend/startBackend.js';
import { warmFunctions } from '../backend/warmFunctions.js';
import { getPorts } from '../ports.js';
import { getDevPreviewUrl, startPhoneBundler, startPreviewBundler } from '../preview/bundlers.js';
import { assertPortsFree } from '../processes/prerequisites.js';
import { runCommand, waitUntilStopped } from '../processes/runCommand.js';
import { LOOPBACK_HOST } from '../project.js';
import { DEMO_LOGIN, MODERATOR_LOGIN } from './demoLogin.js';
import { startJobs } from './jobs.js';
import { seedBackend } from './seedBackend.js';

// Function output (>), problems, and the links that the Auth emulator prints instead of emailing.
const PRINTED_LINE_PATTERN = /^>|^[⚠⬢]\s+(functions|firestore)|To reset the password/;
const ROUTINE_LINE_PATTERN = /Callable request verification|from host|Env variable override/;

function parseOptions() {
  const { backendOnly, phone, lan, reset } = program
    .name('npm run dev --')
    .option('--lan', 'open the emulators and the phone bundler to the local network')
    .option('--reset', 'delete the saved data and seed again')
    .option('--no-phone', 'start no phone bundler')
    .option('--backend-only', 'start no bundler')
    .parse()
    .opts();
  return {
    hasPreview: !backendOnly,
    hasPhone: phone && !backendOnly,
    isLan: Boolean(lan),
    shouldReset: Boolean(reset),
  };
}

function printEmulatorLine(line) {
  if (PRINTED_LINE_PATTERN.test(line) && !ROUTINE_LINE_PATTERN.test(line)) console.log(line);
}

async function startSeededBackend(scope, { isLan, shouldReset }) {
  const dataDirectory = path.join(getWorkingDirectory('dev'), 'data');
  if (shouldReset) await rm(dataDirectory, { recursive: true, force: true });
  await mkdir(dataDirectory, { recursive: true });
  const host = isLan ? '0.0.0.0' : LOOPBACK_HOST;
  await startBackend(scope, 'dev', { host, dataDirectory, onLine: printEmulatorLine });
  scope.defer(() => console.log('Saving the data and stopping'));
  await seedBackend(scope, 'dev');
  await warmFunctions();
  startJobs(scope);
}

function listLanAddresses() {
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function printSummary({ hasPreview, hasPhone, isLan }) {
  const phoneHosts = isLan ? listLanAddresses() : [LOOPBACK_HOST];
  const phoneUrls = phoneHosts.map((host) => `http://${host}:${getPorts('dev').phone}`);
  const lines = [
    '\nEmbellie is ready',
    hasPreview && `  Browser preview  ${getDevPreviewUrl()}`,
    hasPhone && `  Phone bundler    ${phoneUrls.join(' or ')}`,
    `  Functions        ${getFunctionsUrl()}`,
    `  Demo login       ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}`,
    `  Moderator login  ${MODERATOR_LOGIN.email} / ${MODERATOR_LOGIN.password}`,
    `  Data and logs    ${getWorkingDirectory('dev')}`,
    `Press Ctrl-C (process ${process.pid}) to save the data and stop.\n`,
  ];
  console.log(lines.filter(Boolean).join('\n'));
}

await runCommand(async (scope) => {
  const options = parseOptions();
  await assertBackendCanStart('dev');
  if (options.hasPreview) await assertPortsFree(getPorts('dev'), ['browser']);
  if (options.hasPhone) await assertPortsFree(getPorts('dev'), ['phone']);

  console.log('Starting Embellie. The first start imports the demo data and takes longer.');
  await Promise.all([
    startSeededBackend(scope, options),
    options.hasPreview && startPreviewBundler(scope),
    options.hasPhone && startPhoneBundler(scope, options),
  ]);
  printSummary(options);
  await waitUntilStopped();
});
