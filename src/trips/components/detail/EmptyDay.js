import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/Banner.js';
import { Button } from '../../../ui/Button.js';
import { colors } from '../../../ui/theme.js';
import { useRegeneration } from '../../hooks/useRegeneration.js';
import { useTripCandidates } from '../../hooks/useTripCandidates.js';

/** Stands in for a day's stops. When the whole trip is empty, it offers to plan it. */
export function EmptyDay({ trip }) {
  const { t } = useTranslation();
  const { places } = useTripCandidates(trip);
  const { regenerate, isRegenerating } = useRegeneration(trip);
  const isTripEmpty = trip.stops.length === 0;
  const isPlannable = isTripEmpty && places?.length > 0;
  // The offer of a wider radius, below, already explains this case.
  if (isTripEmpty && places?.length === 0) return null;

  return (
    <Banner
      icon="calendar-blank-outline"
      iconColor={colors.muted}
      title={isTripEmpty ? t('trips.day.noProgramme') : t('trips.freeDay')}
      message={isTripEmpty ? undefined : t('trips.day.empty')}
      action={
        isPlannable && (
          <Button label={t('trips.day.plan')} isLoading={isRegenerating} onPress={regenerate} />
        )
      }
    />
  );
}
