import path from 'node:path';
import { getPortOffset, getPorts } from '../ports.js';
import { assertEmulatorsInstalled, assertPortsFree } from '../processes/prerequisites.js';
import { startHttpServer } from '../processes/startHttpServer.js';
import { LOOPBACK_HOST, ROOT_DIRECTORY } from '../project.js';
import { STAND_INS } from '../standIns/index.js';
import { getBackendEnvironment } from './environment.js';
import { startEmulators } from './startEmulators.js';

const EMULATOR_PORT_NAMES = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'websocket',
  'eventarc',
  'tasks',
  'inspector',
];

/** Returns the ignored directory that holds the logs and saved data of the set `setName`. */
export function getWorkingDirectory(setName) {
  const offset = getPortOffset();
  return path.join(ROOT_DIRECTORY, '.dev-data', offset === 0 ? setName : `${setName}-${offset}`);
}

/** Points this process and its future children at the backend of the set `setName`. */
export function selectBackend(setName) {
  Object.assign(process.env, getBackendEnvironment(getPorts(setName)));
}

export async function assertBackendCanStart(setName) {
  await assertEmulatorsInstalled();
  const standInNames = STAND_INS.map(({ name }) => name);
  await assertPortsFree(getPorts(setName), [...EMULATOR_PORT_NAMES, ...standInNames]);
}

/** Starts and selects the stand-ins and emulators of the set `setName`, until `scope` ends. */
export async function startBackend(scope, setName, { host = LOOPBACK_HOST, ...options } = {}) {
  await assertBackendCanStart(setName);
  const ports = getPorts(setName);
  for (const { name, createHandler } of STAND_INS) {
    await startHttpServer(scope, ports[name], createHandler());
  }
  const workingDirectory = getWorkingDirectory(setName);
  await startEmulators(scope, { ports, host, workingDirectory, ...options });
  selectBackend(setName);
}
