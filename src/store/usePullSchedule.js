import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUnsentEntryCount } from './writeQueueSlice.js';

/**
 * Repeats the RTK Query `pull`, whose data is the result of `pullRecords`, when the app returns to
 * the foreground, and when the write queue is empty after a pull that had to skip records.
 */
export function usePullSchedule(pull) {
  const isQueueEmpty = useSelector((state) => selectUnsentEntryCount(state) === 0);
  const isPullDue = isQueueEmpty && !pull.isError && pull.currentData?.isComplete === false;
  const pullAgain = useEffectEvent(() => {
    if (!pull.isUninitialized) pull.refetch();
  });

  useEffect(() => {
    if (isPullDue) pullAgain();
  }, [isPullDue, pull.fulfilledTimeStamp]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') pullAgain();
    });
    return () => subscription.remove();
  }, []);
}
