import { commitWrites } from '../services/commitWrites.js';
import { api } from './api.js';
import { connectivityChanged, selectIsOnline } from './connectivitySlice.js';
import { startWriteQueue } from './startWriteQueue.js';

/** A thunk that resolves once every change so far is stored on the device. */
export const flushRecords = () => (dispatch, getState, extra) => extra.recordWriter.flush();

/** Tracks connectivity and runs the write queue. Returns a function that stops both. */
export function startSync(store, services) {
  const stopConnectivity = services.connectivity.subscribe((isOnline) => {
    if (isOnline === selectIsOnline(store.getState())) return;
    store.dispatch(connectivityChanged(isOnline));
    const { onOnline, onOffline } = api.internalActions;
    store.dispatch(isOnline ? onOnline() : onOffline());
  });
  const stopWriteQueue = startWriteQueue({
    store,
    commit: (uid, writes) => commitWrites(services.firebase, uid, writes),
    flush: () => store.dispatch(flushRecords()),
  });
  return () => {
    stopConnectivity();
    stopWriteQueue();
  };
}
