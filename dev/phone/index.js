import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '../../src/App.js';
import { authPersistence } from '../../src/platform/authPersistence.js';
import { createDeviceServices } from '../../src/platform/createDeviceServices.js';
import { createEmulatorServices, getBundledPorts } from '../createEmulatorServices.js';

// The emulators run on the machine that serves the bundle.
const [host] = Constants.expoConfig.hostUri.split(':');

const services = {
  ...createDeviceServices(),
  ...createEmulatorServices({ host, ports: getBundledPorts(), persistence: authPersistence }),
};

registerRootComponent(() => <App services={services} />);
