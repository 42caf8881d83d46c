import { once } from 'node:events';
import { connect } from 'node:net';
import { FUNCTIONS_REGION } from '@embellie/domain/region';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { ImportError } from './ImportError.js';

const EMULATOR_PROJECT_ID = 'demo-embellie';
const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

function getEmulatorHost(name, { EMBELLIE_PORT_OFFSET } = process.env) {
  if (!/^\d{0,5}$/.test(EMBELLIE_PORT_OFFSET ?? '')) {
    throw new ImportError(
      `EMBELLIE_PORT_OFFSET must be a port offset; received "${EMBELLIE_PORT_OFFSET}".`,
    );
  }
  return `127.0.0.1:${EMULATOR_PORTS[name] + Number(EMBELLIE_PORT_OFFSET ?? 0)}`;
}

function selectEmulators(projectId) {
  process.env.FIRESTORE_EMULATOR_HOST ||= getEmulatorHost('firestore');
  process.env.FIREBASE_AUTH_EMULATOR_HOST ||= getEmulatorHost('auth');
  process.env.PUBLIC_FUNCTIONS_URL ||= `http://${getEmulatorHost('functions')}/${projectId}/${FUNCTIONS_REGION}`;
  // Without it, the Admin SDK probes for a Google Cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
}

/** The Admin SDK would retry a refused connection for minutes without a message. */
async function assertEmulatorIsRunning(host) {
  try {
    const { hostname, port } = new URL(`http://${host}`);
    const socket = connect({ host: hostname, port });
    await once(socket, 'connect');
    socket.destroy();
  } catch (error) {
    throw new ImportError(
      `No Firestore emulator answers at ${host} (${error.code}). Start it with ` +
        '"npm run dev", or name a real project with --project.',
    );
  }
}

/**
 * Returns `{ database, description }` for `projectId`. Without one, or with a Firebase "demo-"
 * project, the database is the local emulator.
 */
export async function connectDatabase(projectId = EMULATOR_PROJECT_ID) {
  process.env.GCLOUD_PROJECT = projectId;
  if (projectId.startsWith('demo-')) selectEmulators(projectId);
  const emulatorHost = process.env.FIRESTORE_EMULATOR_HOST;
  if (emulatorHost) await assertEmulatorIsRunning(emulatorHost);
  return {
    database: getFirestore(initializeApp({ projectId })),
    description: emulatorHost ? `the emulator at ${emulatorHost}` : `project ${projectId}`,
  };
}
