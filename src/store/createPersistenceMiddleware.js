import { noticeRaised } from './noticesSlice.js';
import { accountChanged, selectUid } from './sessionSlice.js';
import { ACCOUNT_SLICES, DEVICE_SLICES } from './slices.js';
import { buildStorageKey, DEVICE_OWNER } from './storageFormat.js';

function listChangedRecords(owner, slices, previousState, state) {
  return slices
    .filter(({ name }) => previousState[name] !== state[name])
    .flatMap(({ name }) =>
      Object.keys({ ...previousState[name], ...state[name] })
        .filter((recordKey) => previousState[name][recordKey] !== state[name][recordKey])
        .map((recordKey) => [buildStorageKey(owner, name, recordKey), state[name][recordKey]]),
    );
}

/** Saves each top-level key of a persisted slice as its own record, whenever that key changes. */
export function createPersistenceMiddleware({ recordWriter, services }) {
  return (store) => (next) => (action) => {
    const previousState = store.getState();
    const result = next(action);
    const state = store.getState();

    const changedRecords = listChangedRecords(DEVICE_OWNER, DEVICE_SLICES, previousState, state);
    const uid = selectUid(state);
    if (uid && !accountChanged.match(action)) {
      changedRecords.push(...listChangedRecords(uid, ACCOUNT_SLICES, previousState, state));
    }
    if (changedRecords.length === 0) return result;

    for (const [key, value] of changedRecords) recordWriter.stage(key, value);
    recordWriter.flush().catch((error) => {
      services.errorReporter.report(error);
      store.dispatch(noticeRaised('storageFailed'));
    });
    return result;
  };
}
