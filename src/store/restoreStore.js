import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api } from './api.js';
import { createPersistenceMiddleware } from './createPersistenceMiddleware.js';
import { createRecordWriter } from './createRecordWriter.js';
import { createStoredCopies } from './createStoredCopies.js';
import { accountChanged, selectUid } from './sessionSlice.js';
import { ACCOUNT_SLICES, DEVICE_SLICES, MEMORY_SLICES } from './slices.js';
import { DEVICE_OWNER, loadRecords, migrateStorage } from './storageFormat.js';

const combinedReducer = combineSlices(api, ...DEVICE_SLICES, ...ACCOUNT_SLICES, ...MEMORY_SLICES);

function buildSliceStates(slices, records) {
  return Object.fromEntries(
    slices.map((slice) => [slice.name, { ...slice.getInitialState(), ...records[slice.name] }]),
  );
}

function rootReducer(state, action) {
  const nextState = combinedReducer(state, action);
  if (!accountChanged.match(action)) return nextState;
  return { ...nextState, ...buildSliceStates(ACCOUNT_SLICES, action.payload.records) };
}

async function loadState(storage) {
  await migrateStorage(storage);
  const deviceState = buildSliceStates(DEVICE_SLICES, await loadRecords(storage, DEVICE_OWNER));
  const uid = selectUid(deviceState);
  const accountRecords = uid ? await loadRecords(storage, uid) : {};
  return { ...deviceState, ...buildSliceStates(ACCOUNT_SLICES, accountRecords) };
}

/**
 * Creates the store from the records on the device. Thunks receive
 * `{ services, storedCopies, recordWriter }` as their extra argument.
 */
export async function restoreStore(services) {
  const extraArgument = {
    services,
    storedCopies: createStoredCopies(services),
    recordWriter: createRecordWriter(services.storage),
  };
  return configureStore({
    reducer: rootReducer,
    preloadedState: await loadState(services.storage),
    // The two development checks walk the whole state, which holds tracks and trips, per action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, createPersistenceMiddleware(extraArgument)),
  });
}
