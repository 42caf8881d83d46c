import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { createEmulatorServices } from '../../dev/createEmulatorServices.js';
import { createSimulatedLocation } from '../../dev/standIns/createSimulatedLocation.js';
import { createSimulatedNotifications } from '../../dev/standIns/createSimulatedNotifications.js';
import { createSimulatedOutputs } from '../../dev/standIns/createSimulatedOutputs.js';
import { createFakeConnectivity } from './createFakeConnectivity.js';
import { createFakeFiles } from './createFakeFiles.js';
import { createFakeLinking } from './createFakeLinking.js';
import { createFakeMap } from './createFakeMap.js';
import { createFakePicker } from './createFakePicker.js';
import { createMemoryStorage } from './createMemoryStorage.js';

export const EMULATOR_HOST = '127.0.0.1';
const ANNECY = { lat: 45.8992, lon: 6.1294 };
const openClients = [];

const readPort = (variableName) => Number(process.env[variableName].split(':').at(-1));

export const getEmulatorPorts = () => ({
  auth: readPort('FIREBASE_AUTH_EMULATOR_HOST'),
  firestore: readPort('FIRESTORE_EMULATOR_HOST'),
  functions: readPort('FUNCTIONS_HOST'),
});

/** Returns the services of one simulated phone, connected to the test emulators on `ports`. */
export function createTestServices({ ports = getEmulatorPorts(), ...overrides } = {}) {
  const emulatorServices = createEmulatorServices({
    host: EMULATOR_HOST,
    ports,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  openClients.push(emulatorServices.firebase);

  return {
    ...emulatorServices,
    ...createSimulatedOutputs(),
    clock: { now: () => Date.now() },
    connectivity: createFakeConnectivity(),
    files: createFakeFiles(),
    ids: { createUuid: randomUUID },
    linking: createFakeLinking(),
    locale: { language: 'en' },
    location: createSimulatedLocation({ position: ANNECY }),
    map: createFakeMap(),
    notifications: createSimulatedNotifications(),
    picker: createFakePicker(),
    sharing: { shareText: jest.fn(async () => {}), shareTextFile: jest.fn(async () => {}) },
    storage: createMemoryStorage(),
    ...overrides,
  };
}

afterAll(async () => {
  for (const { db } of openClients) {
    await terminate(db);
    await deleteApp(db.app);
  }
});
