import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { startProcess } from '../processes/startProcess.js';
import { PROJECT_ID } from '../project.js';
import { UsageError } from '../UsageError.js';
import { writeCliPreferences, writeEmulatorConfig, writeLocalSecrets } from './emulatorConfig.js';
import { getBackendEnvironment } from './environment.js';

const DISCOVERY_TIMEOUT_S = 120;
// The emulator holds every document in memory. The heap starts small and grows only with the data.
const JAVA_OPTIONS = '-Xms64m -XX:+UseSerialGC';

function buildNodeOptions(isSequential) {
  const preloadNames = [
    'disableIdleTimeout.cjs',
    ...(isSequential ? ['disableKeepAlive.cjs'] : []),
  ];
  return preloadNames
    .map((name) => `--require=${JSON.stringify(fileURLToPath(new URL(name, import.meta.url)))}`)
    .join(' ');
}

function createCliEnvironment(ports, temporaryDirectory) {
  return {
    // Function workers inherit these, so sets with different settings share no .env file.
    ...getBackendEnvironment(ports),
    // The hub's locator file is named after the project alone, so each set needs its own directory.
    TMPDIR: temporaryDirectory,
    XDG_CONFIG_HOME: temporaryDirectory,
    // Discovery through a file, instead of a server on a random port of every interface.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: String(DISCOVERY_TIMEOUT_S),
    JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? JAVA_OPTIONS,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
  };
}

/**
 * Starts the Auth, Firestore and Functions emulators, which log to `workingDirectory`.
 * With `dataDirectory`, they load their data from it and save to it when they stop.
 * With `isSequential`, one process runs every function, one call at a time. Otherwise each
 * concurrent call starts a process of its own, which costs about 2 s of CPU.
 */
export async function startEmulators(scope, options) {
  const { ports, host, workingDirectory, dataDirectory, isSequential, onLine } = options;
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'embellie-'));
  scope.defer(() => rm(temporaryDirectory, { recursive: true, force: true }));
  await writeEmulatorConfig({ workingDirectory, ports, host });
  await writeCliPreferences(temporaryDirectory);
  await writeLocalSecrets();

  const logPath = path.join(workingDirectory, 'emulators.log');
  const log = createWriteStream(logPath);
  const dataArguments = dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : [];
  const modeArguments = isSequential ? [`--inspect-functions=${ports.inspector}`] : [];
  let hasLoadFailed = false;
  await startProcess(scope, {
    name: 'The Firebase CLI',
    command: [
      'firebase',
      'emulators:start',
      '--project',
      PROJECT_ID,
      ...dataArguments,
      ...modeArguments,
    ],
    cwd: workingDirectory,
    env: {
      ...createCliEnvironment(ports, temporaryDirectory),
      NODE_OPTIONS: buildNodeOptions(isSequential),
    },
    readyPattern: /All emulators ready/,
    onLine(line) {
      log.write(`${line}\n`);
      hasLoadFailed ||= line.includes('Failed to load function definition');
      onLine?.(line);
    },
  });
  if (hasLoadFailed) throw new UsageError(`functions/index.js failed to load; see ${logPath}.`);
}
