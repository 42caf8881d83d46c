import { computeTrailProgress } from '@embellie/domain/guidance/trailProgress';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlerts } from './useAlerts.js';

/** Follows `fix` along a result of `prepareTrail`, with one alert on leaving it or finishing. */
export function useTrailProgress(trail, fix) {
  const { t } = useTranslation();
  const emitAlert = useAlerts();
  const [latest, setLatest] = useState(() => ({ fix, progress: computeTrailProgress(trail, fix) }));
  if (latest.fix !== fix) {
    setLatest({ fix, progress: computeTrailProgress(trail, fix, latest.progress) });
  }
  const { status } = latest.progress;

  const announceStatus = useEffectEvent(() => {
    if (status === 'offTrack') emitAlert(t('directions.trail.offTrack'), 'warning');
    if (status === 'finished') emitAlert(t('directions.trail.finished'), 'success');
  });
  useEffect(() => announceStatus(), [status]);

  return latest.progress;
}
