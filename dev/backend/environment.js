import { FUNCTIONS_REGION } from '@embellie/domain/region';
import { LOOPBACK_HOST, PROJECT_ID } from '../project.js';
import { STAND_INS } from '../standIns/index.js';

/** Returns the variables that point the Admin SDK, the functions and the tests at `ports`. */
export function getBackendEnvironment(ports) {
  const standInSettings = STAND_INS.map(({ name, getSettings }) =>
    getSettings(`http://${LOOPBACK_HOST}:${ports[name]}`),
  );
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FUNCTIONS_HOST: `${LOOPBACK_HOST}:${ports.functions}`,
    PUBLIC_FUNCTIONS_URL: `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
    // Without it, the Admin SDK probes for a Google Cloud metadata server.
    METADATA_SERVER_DETECTION: 'none',
    ...Object.assign({}, ...standInSettings),
  };
}
