import { useCallback, useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useForegroundEffect } from '../services/useForegroundEffect.js';
import { selectUnsentEntryCount } from './writeQueueSlice.js';

/**
 * Repeats the RTK Query `pull`, whose data is the result of `pullRecords`, when the app returns to
 * the foreground, and when the write queue is empty after a pull that had to skip records.
 */
export function usePullSchedule(pull) {
  const isQueueEmpty = useSelector((state) => selectUnsentEntryCount(state) === 0);
  const isPullDue = isQueueEmpty && !pull.isError && pull.currentData?.isComplete === false;
  const { isUninitialized, refetch } = pull;
  const pullAgain = useCallback(() => {
    if (!isUninitialized) refetch();
  }, [isUninitialized, refetch]);

  useEffect(() => {
    if (isPullDue) pullAgain();
  }, [isPullDue, pull.fulfilledTimeStamp, pullAgain]);

  useForegroundEffect(pullAgain);
}
