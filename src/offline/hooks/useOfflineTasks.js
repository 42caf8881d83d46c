import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useServices } from '../../services/ServicesContext.js';
import { useIsOnline } from '../../store/useIsOnline.js';
import { startDownloads } from '../download/startDownloads.js';
import { createAreaClient } from '../services/createAreaClient.js';
import { watchBackend } from '../services/watchBackend.js';
import { selectSavedAreas } from '../store/areasSlice.js';

/** Runs the downloads, and watches for a weak signal when there are saved areas to fall back on. */
export function useOfflineTasks() {
  const store = useStore();
  const services = useServices();
  const hasSavedAreas = useSelector((state) => selectSavedAreas(state).length > 0);
  const shouldWatchBackend = useIsOnline() && hasSavedAreas;

  useEffect(() => {
    const createClient = (signal) => store.dispatch(createAreaClient(signal));
    return startDownloads({ store, services, createClient });
  }, [store, services]);

  useEffect(
    () => (shouldWatchBackend ? watchBackend(store, services) : undefined),
    [store, services, shouldWatchBackend],
  );
}
