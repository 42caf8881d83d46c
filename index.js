import { FUNCTIONS_REGION } from '@embellie/domain/region';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './src/App.js';
import { authPersistence } from './src/platform/authPersistence.js';
import { createDeviceServices } from './src/platform/createDeviceServices.js';
import { createErrorReporter } from './src/platform/errorReporter.js';
import { createFirebaseClients } from './src/platform/firebase.js';

const { firebaseOptions, sentryDsn, contactEmail } = Constants.expoConfig.extra;

const services = {
  errorReporter: createErrorReporter(sentryDsn),
  ...createDeviceServices(),
  firebase: createFirebaseClients({ options: firebaseOptions, persistence: authPersistence }),
  functionsUrl: `https://${FUNCTIONS_REGION}-${firebaseOptions.projectId}.cloudfunctions.net`,
  contactEmail,
};

registerRootComponent(() => <App services={services} />);
