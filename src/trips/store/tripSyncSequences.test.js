// Two devices run the real store, persistence and write queue against one in-memory server. Each
// edits only its own places, checklist items and trip field, so the last edit of every item must survive.
import { appendStop, removeStops, reorderDay, revertStopChanges } from '@embellie/domain/tripStops';
import fc from 'fast-check';
import { createMemoryStorage } from '../../../test/support/createMemoryStorage.js';
import { createMemoryTripServer } from '../../../test/support/createMemoryTripServer.js';
import { restoreSignedInStore } from '../../../test/support/restoreSignedInStore.js';
import {
  createStopPlace,
  createTripFixture,
  listPlaceIdsByDay,
} from '../../../test/support/tripFixtures.js';
import { editItem, pullChecklist } from '../../checklists/store/checklistActions.js';
import { selectStoredItems } from '../../checklists/store/checklistSlices.js';
import { createRequestError } from '../../services/requestErrors.js';
import { connectivityChanged } from '../../store/connectivitySlice.js';
import { startWriteQueue } from '../../store/startWriteQueue.js';
import { selectUnsentEntryCount } from '../../store/writeQueueSlice.js';
import { pullTrips } from './pullTrips.js';
import { addTrip, editTrip, removeTrip } from './tripActions.js';
import { selectTrips } from './tripsSlice.js';

const SEQUENCE_COUNT = 500;
const CHECKLIST_ID = 'place_beach';
const MAX_RETRY_DELAY_MS = 60_000;

const flushPromises = () => new Promise(setImmediate);

async function startDevice(device) {
  device.stopQueue?.();
  device.request = null;
  device.finishPull = null;
  device.store = await restoreSignedInStore(device.storage);
  device.stopQueue = startWriteQueue({
    store: device.store,
    flush: () => device.store.dispatch((dispatch, getState, extra) => extra.recordWriter.flush()),
    commit: (uid, writes) =>
      new Promise((resolve, reject) => {
        device.request = { uid, writes, resolve, reject };
      }),
  });
}

/** Ends the device's request in flight, if it has one. */
function settleRequest({ device, server }, { isReceived, isAcknowledged }) {
  const { request } = device;
  if (!request) return;
  device.request = null;
  const refusal = isReceived && commitRequest(server, request);
  if (!isAcknowledged) request.reject(createRequestError('unavailable', 'Connection lost'));
  else if (refusal) request.reject(refusal);
  else request.resolve();
}

/** Returns the server's refusal, or null. */
function commitRequest(server, { uid, writes }) {
  try {
    server.commit(uid, writes);
    return null;
  } catch (error) {
    return error;
  }
}

const getPlaceId = ({ device, value }) => `${device.name}${value % 4}`;

/** Wraps a command on one of the trips that the device shows; `expected` is that trip's model. */
function withTrip(runCommand) {
  return (context) => {
    const trips = selectTrips(context.device.store.getState());
    const trip = trips[context.tripIndex % trips.length];
    if (!trip) return;
    const edit = (applyEdit) => context.device.store.dispatch(editTrip(trip.id, applyEdit));
    const expected = context.model.get(trip.id) ?? { dayByPlaceId: {} };
    runCommand({ ...context, trip, edit, expected });
  };
}

const COMMANDS = {
  addTrip({ device, model }) {
    const placeIds = [`${device.name}0`, `${device.name}1`];
    const draft = createTripFixture([placeIds]);
    const dayByPlaceId = Object.fromEntries(placeIds.map((placeId) => [placeId, 0]));
    const tripId = device.store.dispatch(addTrip(draft));
    model.set(tripId, { name: draft.name, radiusKm: draft.radiusKm, dayByPlaceId });
  },
  removeTrip: withTrip(({ device, model, trip }) => {
    device.store.dispatch(removeTrip(trip.id));
    model.delete(trip.id);
  }),
  editField: withTrip(({ device, edit, expected, value }) => {
    const fields =
      device.name === 'a' ? { name: `Trip ${value}` } : { radiusKm: [5, 50][value % 2] };
    edit((trip) => ({ ...trip, ...fields }));
    Object.assign(expected, fields);
  }),
  addOrMoveStop: withTrip(({ edit, expected, ...context }) => {
    const dayIndex = context.value % 3;
    edit((trip) => appendStop(trip, createStopPlace(getPlaceId(context)), dayIndex));
    expected.dayByPlaceId[getPlaceId(context)] = dayIndex;
  }),
  removeStop: withTrip(({ edit, expected, ...context }) => {
    edit((trip) => removeStops(trip, [getPlaceId(context)]));
    delete expected.dayByPlaceId[getPlaceId(context)];
  }),
  removeStopAndUndo: withTrip(({ edit, ...context }) => {
    const changes = edit((trip) => removeStops(trip, [getPlaceId(context)]));
    edit((trip) => revertStopChanges(trip, changes));
  }),
  reorderFirstDay: withTrip(({ edit }) => edit((trip) => reorderDay(trip, 0, 0, 1))),
  editChecklistItem({ device, checklistModel, value }) {
    const item = { itemId: `${device.name}${value % 3}`, source: 'custom', label: 'Kite' };
    const changes = { [value < 6 ? 'checked' : 'isDeleted']: value % 2 === 0 };
    device.store.dispatch(editItem(CHECKLIST_ID, item, changes));
    const { itemId, ...fields } = item;
    checklistModel[itemId] = { ...checklistModel[itemId], ...fields, ...changes };
  },

  acknowledge: (context) => settleRequest(context, { isReceived: true, isAcknowledged: true }),
  loseAcknowledgement: (context) => settleRequest(context, { isReceived: true }),
  loseRequest: (context) => settleRequest(context, {}),
  disconnect: ({ device }) => device.store.dispatch(connectivityChanged(false)),
  reconnect({ device }) {
    device.store.dispatch(connectivityChanged(true));
    jest.advanceTimersByTime(MAX_RETRY_DELAY_MS);
  },
  restart: ({ device }) => startDevice(device),

  pull: ({ device, server }) => device.store.dispatch(pullTrips(server)),
  pullChecklist: ({ device, server }) =>
    device.store.dispatch(pullChecklist(CHECKLIST_ID, server.readItems)),
  /** Reads the server now; the response arrives at `finishPull`, after any commands in between. */
  startPull({ device, server }) {
    const stops = server.listDocuments('tripStops');
    const trips = server.listDocuments('trips');
    device.store.dispatch(
      pullTrips({
        readTrips: () => new Promise((resolve) => (device.finishPull = () => resolve(trips))),
        readStops: async (uid, tripId) => stops.filter((stop) => stop.tripId === tripId),
      }),
    );
  },
  finishPull: ({ device }) => device.finishPull?.(),
  async sendAll(context) {
    while (selectUnsentEntryCount(context.device.store.getState()) > 0) {
      COMMANDS.reconnect(context);
      await flushPromises();
      COMMANDS.acknowledge(context);
      await flushPromises();
    }
  },
};

function summariseTrips(device) {
  const summaries = selectTrips(device.store.getState()).map(({ id, name, radiusKm, stops }) => {
    const dayByPlaceId = Object.fromEntries(stops.map((stop) => [stop.place.id, stop.dayIndex]));
    expect(stops).toHaveLength(Object.keys(dayByPlaceId).length);
    return [id, { name, radiusKm, dayByPlaceId }];
  });
  return new Map(summaries);
}

const getChecklist = (device) => selectStoredItems(device.store.getState(), CHECKLIST_ID);

function listProgrammes(device) {
  return selectTrips(device.store.getState()).map(listPlaceIdsByDay);
}

async function runSequence(steps) {
  const server = createMemoryTripServer();
  const model = new Map();
  const checklistModel = {};
  const devices = ['a', 'b'].map((name) => ({ name, storage: createMemoryStorage() }));

  async function runStep({ command, deviceIndex, ...parameters }) {
    await COMMANDS[command]({
      server,
      model,
      checklistModel,
      device: devices[deviceIndex],
      ...parameters,
    });
    await flushPromises();
  }
  async function runOnBothDevices(...commands) {
    for (const command of commands) {
      await runStep({ command, deviceIndex: 0 });
      await runStep({ command, deviceIndex: 1 });
    }
  }

  await runOnBothDevices('restart', 'addTrip', 'sendAll', 'pull');
  for (const step of steps) await runStep(step);
  await runOnBothDevices('sendAll', 'pull', 'pullChecklist', 'restart');
  devices.forEach((device) => device.stopQueue());
  return { server, model, checklistModel, devices };
}

beforeAll(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterAll(() => jest.useRealTimers());

test('edits, disconnections, restarts and lost acknowledgements lose and duplicate nothing', async () => {
  const stepArbitrary = fc.record({
    command: fc.constantFrom(...Object.keys(COMMANDS)),
    deviceIndex: fc.nat(1),
    tripIndex: fc.nat(2),
    value: fc.nat(11),
  });
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 80, size: 'max' });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { server, model, checklistModel, devices } = await runSequence(steps);
    const expectedStops = [...model.values()].flatMap((trip) => Object.keys(trip.dayByPlaceId));

    expect(devices.map(summariseTrips)).toEqual([model, model]);
    expect(devices.map(getChecklist)).toEqual([checklistModel, checklistModel]);
    expect(listProgrammes(devices[0])).toEqual(listProgrammes(devices[1]));
    expect(server.listDocuments('tripStops')).toHaveLength(expectedStops.length);
  });
  await fc.assert(property, { seed: 2027, numRuns: SEQUENCE_COUNT });
});
