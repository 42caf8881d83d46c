import { isDangerActive } from '@embellie/domain/community/dangers';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectUnsentWrites } from '../../store/writeQueueSlice.js';
import { locateOnTrail } from '../locateOnTrail.js';
import { applyUnsentWrites } from '../store/applyUnsentWrites.js';
import { useLiveList } from './useLiveList.js';
import { useNow } from './useNow.js';

/**
 * The active dangers of a trail, newest first, including those still queued. With the trail's
 * `profile`, each has its `distanceM` from the start.
 */
export function useTrailDangers(placeId, profile) {
  const list = useLiveList('trailDangers', { placeId });
  const writes = useSelector(selectUnsentWrites);
  const reports = useMemo(
    () =>
      applyUnsentWrites(list.items, writes, 'dangerReports')
        .filter((report) => report.placeId === placeId)
        .map((report) => ({
          ...report,
          distanceM: profile && locateOnTrail(profile, report).distanceM,
        }))
        .sort((first, second) => second.createdAt - first.createdAt),
    [list.items, writes, placeId, profile],
  );
  const now = useNow(reports.map(({ expiresAt }) => expiresAt));

  return { ...list, placeId, now, items: reports.filter((report) => isDangerActive(report, now)) };
}
