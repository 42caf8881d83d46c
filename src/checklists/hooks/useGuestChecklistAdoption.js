import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectUid } from '../../store/sessionSlice.js';
import { adoptGuestChecklists } from '../store/checklistActions.js';

export function useGuestChecklistAdoption() {
  const dispatch = useDispatch();
  const uid = useSelector(selectUid);

  useEffect(() => {
    if (uid) dispatch(adoptGuestChecklists());
  }, [uid, dispatch]);
}
