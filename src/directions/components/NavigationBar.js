import { computeDistanceM } from '@embellie/domain/geo';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '../../ui/ProgressBar.js';
import { colors } from '../../ui/theme.js';
import { useTravelFormatters } from '../hooks/useTravelFormatters.js';
import { GuidanceBar } from './GuidanceBar.js';

/** What remains of a navigation `session`: along its route or, without one, in a straight line. */
export function NavigationBar({ session: { fix, progress, completedM, error }, ...barProps }) {
  const { t } = useTranslation();
  const { formatLength, formatTravelTime, formatArrivalTime } = useTravelFormatters();

  if (error) {
    const distance = formatLength(computeDistanceM(fix, barProps.destination));
    return (
      <GuidanceBar
        {...barProps}
        position={fix}
        headline={distance}
        detail={t('directions.straightLine')}
      />
    );
  }
  const { remainingM, remainingS, match } = progress;
  const travelledM = completedM + match.alongM;
  return (
    <GuidanceBar
      {...barProps}
      position={fix}
      headline={formatTravelTime(remainingS)}
      detail={`${formatLength(remainingM)} · ${formatArrivalTime(remainingS)}`}
    >
      <ProgressBar
        progress={travelledM / Math.max(1, travelledM + remainingM)}
        color={colors.route}
        accessibilityLabel={t('directions.progress')}
      />
    </GuidanceBar>
  );
}
