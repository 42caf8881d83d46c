// Downloads Vannes with the app's own code, then restarts it without a backend.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { createEmulatorServices } from '../../../dev/createEmulatorServices.js';
import { getPorts } from '../../../dev/ports.js';
import { LOOPBACK_HOST } from '../../../dev/project.js';
import { routeApi, toRouteRequest } from '../../../src/directions/services/routeApi.js';
import { searchApi } from '../../../src/explore/services/searchApi.js';
import { startDownloads } from '../../../src/offline/download/startDownloads.js';
import { createAreaClient } from '../../../src/offline/services/createAreaClient.js';
import { watchBackend } from '../../../src/offline/services/watchBackend.js';
import { addAreas } from '../../../src/offline/store/areaActions.js';
import { selectAreas, selectDownloadingArea } from '../../../src/offline/store/areasSlice.js';
import { selectIsCleanupDue } from '../../../src/offline/store/storageSlice.js';
import { placesApi } from '../../../src/places/services/placesApi.js';
import { api } from '../../../src/store/api.js';
import { selectIsBackendReachable } from '../../../src/store/connectivitySlice.js';
import { restoreStore } from '../../../src/store/restoreStore.js';
import { flushRecords } from '../../../src/store/startSync.js';
import { createFakeFiles } from '../../support/createFakeFiles.js';
import { createMemoryStorage } from '../../support/createMemoryStorage.js';
import { runImporter } from '../../support/runImporter.js';
import { waitForState } from '../../support/waitForState.js';

export const needsEmulators = true;

const AREA = { name: 'Vannes', bounds: [-2.805, 47.577, -2.679, 47.667], detailLevel: 'standard' };
const CATHEDRAL = { lat: 47.6578, lon: -2.7571 };
const SEARCH = { center: CATHEDRAL, radiusKm: 10, sortBy: 'distance' };

/** Runs `runTask(store, services)` in an app that starts on `device`, with a backend at `ports`. */
async function runApp(device, ports, runTask) {
  const backend = { host: LOOPBACK_HOST, ports, persistence: inMemoryPersistence };
  const services = {
    ...createEmulatorServices({ ...backend, appName: randomUUID() }),
    ...device,
    clock: { now: Date.now },
    ids: { createUuid: randomUUID },
  };
  const store = await restoreStore(services);
  try {
    return await runTask(store, services);
  } finally {
    await store.dispatch(flushRecords());
    store.dispatch(api.util.resetApiState());
    await deleteApp(services.firebase.db.app);
  }
}

async function downloadVannes(store, services) {
  const createClient = (signal) => store.dispatch(createAreaClient(signal));
  const stopDownloads = startDownloads({ store, services, createClient });
  store.dispatch(addAreas([AREA]));
  await waitForState(store, (state) => !selectDownloadingArea(state) && !selectIsCleanupDue(state));
  stopDownloads();
  const [{ saved, download }] = selectAreas(store.getState());
  assert.ok(saved, `The download failed: ${download?.failure}`);
  console.log(`Saved ${services.files.contents.size} files, ${saved.sizeBytes} bytes.`);
}

/** Searches for the nearest beach by name, opens it and walks there, as the screens do. */
async function walkToBeach(store) {
  const query = (endpoint, argument) => store.dispatch(endpoint.initiate(argument)).unwrap();
  const findFirstPlace = async (request) =>
    (await query(searchApi.endpoints.searchPlaces, request)).pages[0].places[0];
  const { name } = await findFirstPlace({ ...SEARCH, categories: ['beach'] });
  const { id } = await findFirstPlace({ ...SEARCH, query: name });
  const { storedAt, ...beach } = await query(placesApi.endpoints.getPlace, id);
  const request = toRouteRequest({ origin: CATHEDRAL, destination: beach, travelMode: 'foot' });
  return { beach, route: await query(routeApi.endpoints.findRoute, request) };
}

/** The device believes that it is online, but every connection is dropped. */
async function walkWithoutBackend(device) {
  const server = createServer((socket) => socket.destroy()).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address();
  const ports = { auth: port, firestore: port, functions: port };
  return runApp(device, ports, async (store, services) => {
    const stopWatching = watchBackend(store, services);
    await waitForState(store, (state) => !selectIsBackendReachable(state));
    return walkToBeach(store).finally(stopWatching);
  }).finally(() => server.close());
}

export async function runCheck({ dataDirectory }) {
  const { status, stderr } = runImporter([join(dataDirectory, 'osm/fr-vannes.osm.pbf')]);
  assert.equal(status, 0, stderr);

  // The online walk uses another device, so that this one has no stored copy of its responses.
  const createDevice = () => ({ files: createFakeFiles(), storage: createMemoryStorage() });
  const device = createDevice();
  await runApp(device, getPorts('scratch'), downloadVannes);
  const online = await runApp(createDevice(), getPorts('scratch'), walkToBeach);
  const offline = await walkWithoutBackend(device);

  assert.equal(offline.beach.category, 'beach');
  assert.deepEqual(offline, online);
  const { beach, route } = offline;
  console.log(`${beach.name}: ${route.distanceM} m in ${route.steps.length} steps, as online.`);
}
