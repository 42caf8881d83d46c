import { computeBearing, computeDistanceM } from '@embellie/domain/geo';
import { computeRelativeBearing } from '@embellie/domain/guidance/compass';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters.js';
import { describeBearing } from '../instructions.js';
import { GuidanceBanner } from './GuidanceBanner.js';

/** The distance and compass bearing from `pose` to `target`, with an arrow that points at it. */
export function BearingBanner({ pose, target, ...bannerProps }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const bearing = computeBearing(pose.coordinate, target);

  return (
    <GuidanceBanner
      icon="navigation"
      iconRotation={computeRelativeBearing(pose.heading, bearing)}
      headline={formatLength(computeDistanceM(pose.coordinate, target))}
      title={t('directions.bearing', {
        compass: describeBearing(t, bearing),
        degrees: Math.round(bearing) % 360,
      })}
      {...bannerProps}
    />
  );
}
