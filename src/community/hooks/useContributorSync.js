import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useServices } from '../../services/ServicesContext.js';
import { selectUid } from '../../store/sessionSlice.js';
import { watchContributor } from '../services/watchContributor.js';
import { selectDraft } from '../store/submissionDraftSlice.js';

/** Follows the account's ban, role and blocks, and deletes the picked photos of no draft. */
export function useContributorSync() {
  const services = useServices();
  const store = useStore();
  const uid = useSelector(selectUid);

  useEffect(() => {
    if (uid) return watchContributor(services, uid, store.dispatch);
  }, [services, store, uid]);

  useEffect(() => {
    services.picker.deletePhotosExcept(selectDraft(store.getState()).photos.map(({ id }) => id));
  }, [services, store, uid]);
}
