import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sirv from 'sirv';
import { getWorkingDirectory } from '../backend/startBackend.js';
import { getPorts } from '../ports.js';
import { assertPortsFree } from '../processes/prerequisites.js';
import { startHttpServer } from '../processes/startHttpServer.js';
import { runProcess, startProcess } from '../processes/startProcess.js';
import { LOOPBACK_HOST, ROOT_DIRECTORY } from '../project.js';
import { UsageError } from '../UsageError.js';

// Bundling results, the app's console output, and the code frame of a syntax error.
const PRINTED_LINE_PATTERN = /Bundl|Error|Unable|^\s*(LOG|WARN|ERROR)|^[\s>]+\d* \|/;

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // No download of the desktop debugger and no announcement on the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
};

function createExpoOptions(ports) {
  return {
    cwd: ROOT_DIRECTORY,
    preferLocal: true,
    env: {
      EXPO_PUBLIC_AUTH_PORT: String(ports.auth),
      EXPO_PUBLIC_FIRESTORE_PORT: String(ports.firestore),
      EXPO_PUBLIC_FUNCTIONS_PORT: String(ports.functions),
      ...EXPO_ENVIRONMENT,
    },
  };
}

function startMetro(scope, entryName, expoArguments) {
  const ports = getPorts('dev');
  return startProcess(scope, {
    name: `The ${entryName} bundler`,
    command: ['expo', 'start', `dev/${entryName}`, `--port=${ports[entryName]}`, ...expoArguments],
    readyPattern: /Waiting on/,
    onLine(line) {
      if (PRINTED_LINE_PATTERN.test(line)) console.log(`${entryName}: ${line}`);
    },
    ...createExpoOptions(ports),
  });
}

export function startPhoneBundler(scope, { isLan }) {
  return startMetro(scope, 'phone', ['--dev-client', isLan ? '--lan' : '--localhost']);
}

export function getDevPreviewUrl() {
  return `http://${LOOPBACK_HOST}:${getPorts('dev').browser}`;
}

/** Starts the preview with hot reloading and builds its bundle, so that the first visit is quick. */
export async function startPreviewBundler(scope) {
  await startMetro(scope, 'browser', ['--localhost']);
  const html = await (await fetch(getDevPreviewUrl())).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await (await fetch(new URL(bundlePath, getDevPreviewUrl()))).arrayBuffer();
}

/**
 * Bundles the preview once for the backend of the set `setName`, serves the files and returns the
 * URL. It is a development bundle, so that React's warnings reach the console.
 */
export async function serveStaticPreview(scope, setName) {
  const ports = getPorts(setName);
  await assertPortsFree(ports, ['browser']);
  const outputDirectory = path.join(getWorkingDirectory(setName), 'preview');
  const { failed, all } = await runProcess(
    scope,
    [
      'expo',
      'export',
      '--dev',
      '--no-minify',
      '--platform=web',
      `--output-dir=${outputDirectory}`,
      'dev/browser',
    ],
    { ...createExpoOptions(ports), all: true },
  );
  if (failed) throw new UsageError(`${all}\nThe browser preview failed to bundle.`);
  // The export has no icon, and Chromium logs an error when its request for one fails.
  await writeFile(path.join(outputDirectory, 'favicon.ico'), '');
  return startHttpServer(scope, ports.browser, sirv(outputDirectory));
}
