import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useServices } from '../../services/ServicesContext.js';
import { useIsOnline } from '../../store/useIsOnline.js';
import { createNavigationSession } from '../createNavigationSession.js';
import { describeAnnouncement } from '../instructions.js';
import { routeApi, toRouteRequest } from '../services/routeApi.js';
import { useAlerts } from './useAlerts.js';

const REQUEST_OPTIONS = { subscribe: false, forceRefetch: true };

/** Runs a navigation session on `fix`, and returns its state and `recalculate`. */
export function useNavigationSession({ journey, fix, destinationName }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const dispatch = useDispatch();
  const emitAlert = useAlerts();
  const isOnline = useIsOnline();
  const [session] = useState(() =>
    createNavigationSession({
      journey,
      now: () => clock.now(),
      requestRoute: (request) =>
        dispatch(routeApi.endpoints.findRoute.initiate(toRouteRequest(request), REQUEST_OPTIONS)),
    }),
  );

  const announceEvent = useEffectEvent((event) => {
    if (event.type === 'manoeuvre') emitAlert(describeAnnouncement(t, event), 'impact');
    if (event.type === 'recalculation') emitAlert(t('directions.recalculating'), 'warning');
    if (event.type === 'arrival') {
      emitAlert(t('directions.voice.arrival', { name: destinationName }), 'success');
    }
  });

  useEffect(() => session.subscribe((event) => event && announceEvent(event)), [session]);
  useEffect(() => {
    session.handleFix(fix);
  }, [session, fix]);
  useEffect(() => {
    if (isOnline && session.getState().error?.code === 'offline') session.recalculate();
  }, [session, isOnline]);

  const state = useSyncExternalStore(session.subscribe, session.getState);
  return { ...state, recalculate: session.recalculate };
}
