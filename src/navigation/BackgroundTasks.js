import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useUserDocumentSync } from '../account/hooks/useUserDocumentSync.js';
import { watchSession } from '../account/services/session.js';
import { useGuestChecklistAdoption } from '../checklists/hooks/useGuestChecklistAdoption.js';
import { useContributorSync } from '../community/hooks/useContributorSync.js';
import { useOfflineTasks } from '../offline/hooks/useOfflineTasks.js';
import { useReminders } from '../reminders/hooks/useReminders.js';
import { useServices } from '../services/ServicesContext.js';
import { useForegroundEffect } from '../services/useForegroundEffect.js';
import { api } from '../store/api.js';
import { startSync } from '../store/startSync.js';
import { useTripSync } from '../trips/hooks/useTripSync.js';
import { useDeepLinks } from './useDeepLinks.js';
import { useNoticeToasts } from './useNoticeToasts.js';

/** Runs the work that belongs to no screen. It mounts once navigation is ready. */
export function BackgroundTasks() {
  const store = useStore();
  const services = useServices();

  useEffect(() => watchSession(store, services), [store, services]);
  useEffect(() => startSync(store, services), [store, services]);
  // Refetches the queries that set `refetchOnFocus`.
  useForegroundEffect(() => store.dispatch(api.internalActions.onFocus()));
  useUserDocumentSync();
  useContributorSync();
  useTripSync();
  useGuestChecklistAdoption();
  useOfflineTasks();
  useReminders();
  useNoticeToasts();
  useDeepLinks();
  return null;
}
