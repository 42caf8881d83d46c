import { FUNCTIONS_REGION } from '@embellie/domain/region';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClients } from '../src/platform/firebase.js';

const PROJECT_ID = 'demo-embellie';

/** Returns the ports that the launcher hands to the bundlers, each increased by `offset`. */
export function getBundledPorts(offset = 0) {
  return {
    auth: Number(process.env.EXPO_PUBLIC_AUTH_PORT) + offset,
    firestore: Number(process.env.EXPO_PUBLIC_FIRESTORE_PORT) + offset,
    functions: Number(process.env.EXPO_PUBLIC_FUNCTIONS_PORT) + offset,
  };
}

/** Returns the backend services, pointed at the emulators on `host`. */
export function createEmulatorServices({ host, ports, persistence, appName }) {
  const options = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };
  const firebase = createFirebaseClients({ options, persistence, appName });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return {
    firebase,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
    errorReporter: { report: (error) => console.error(error) },
    contactEmail: 'contact@example.com',
  };
}
