import { FUNCTIONS_REGION } from '@embellie/domain/region';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** Creates the clients on one app instance, so that Firestore and functions see the user. */
export function createFirebaseClients({ options, persistence, appName }) {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    db: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
