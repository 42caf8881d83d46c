import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LOOPBACK_HOST, ROOT_DIRECTORY } from '../project.js';
import { STAND_INS } from '../standIns/index.js';

async function writeJson(filePath, value) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value, null, 2));
}

/** Writes a copy of firebase.json with this set's ports, which the CLI takes from no other source. */
export async function writeEmulatorConfig({ workingDirectory, ports, host }) {
  const { firestore, functions } = JSON.parse(
    await readFile(path.join(ROOT_DIRECTORY, 'firebase.json'), 'utf8'),
  );
  const functionsDirectory = path.join(ROOT_DIRECTORY, functions.source);
  await writeJson(path.join(workingDirectory, 'firebase.json'), {
    firestore: { rules: path.join(ROOT_DIRECTORY, firestore.rules) },
    functions: { ...functions, source: path.relative(workingDirectory, functionsDirectory) },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
}

/** Writes CLI preferences with no login, no analytics and no message of the day to download. */
export async function writeCliPreferences(configDirectory) {
  await writeJson(path.join(configDirectory, 'configstore', 'firebase-tools.json'), {
    motd: { fetched: Date.now() },
    usage: false,
  });
}

/** Writes the stand-ins' secrets. The emulator asks Secret Manager for any that the file lacks. */
export async function writeLocalSecrets() {
  const lines = STAND_INS.flatMap(({ secrets = {} }) =>
    Object.entries(secrets).map(([name, value]) => `${name}=${value}\n`),
  );
  await writeFile(path.join(ROOT_DIRECTORY, 'functions', '.secret.local'), lines.join(''));
}
