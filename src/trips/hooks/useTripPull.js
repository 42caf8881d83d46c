import { skipToken } from '@reduxjs/toolkit/query';
import { useSelector } from 'react-redux';
import { selectUid } from '../../store/sessionSlice.js';
import { usePullTripsQuery } from '../services/tripsApi.js';

const PULL_MAX_AGE_S = 60;

/** Pulls the account's trips unless a recent pull exists, and returns the query's state. */
export function useTripPull() {
  const uid = useSelector(selectUid);
  return usePullTripsQuery(uid ?? skipToken, { refetchOnMountOrArgChange: PULL_MAX_AGE_S });
}
