import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { selectUid } from '../../store/sessionSlice.js';
import { usePullTripsQuery } from '../services/tripsApi.js';

const PULL_MAX_AGE_S = 60;

/** Returns the state of the account's trip pull, reusing a recent one unless `isForced`. */
export function useTripPull({ isForced = false } = {}) {
  const uid = useSelector(selectUid);
  return usePullTripsQuery(uid ?? skipToken, {
    refetchOnMountOrArgChange: isForced || PULL_MAX_AGE_S,
  });
}
