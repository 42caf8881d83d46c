import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Text } from '../../ui/Text.js';
import { addAreas } from '../store/areaActions.js';
import { selectAreas } from '../store/areasSlice.js';
import { areAllStopsCovered, listTripAreas, planTripAreas } from '../tripAreas.js';
import { AreaCard } from './AreaCard.js';
import { DownloadButtons } from './DownloadButtons.js';
import { DownloadProgress } from './DownloadProgress.js';
import { StatusIcon } from './StatusIcon.js';
import { TripReadyCard } from './TripReadyCard.js';

/** Saves a trip for offline use in one tap, then shows the download and its result. */
export function TripOfflineCard({ trip }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const areas = listTripAreas(useSelector(selectAreas), trip.id);
  const unfinishedAreas = areas.filter(({ download }) => download).reverse();
  const hasAreas = areas.length > 0;

  if (unfinishedAreas.length > 0) {
    return (
      <AreaCard
        picture={<StatusIcon name="download-circle-outline" tone="info" />}
        title={t('offline.trip.saving')}
        actions={<DownloadButtons areas={unfinishedAreas} />}
      >
        <DownloadProgress area={unfinishedAreas[0]} />
      </AreaCard>
    );
  }
  if (hasAreas && areAllStopsCovered(trip, areas)) {
    return <TripReadyCard trip={trip} areas={areas} />;
  }
  return (
    <AreaCard
      picture={<StatusIcon name="download-circle-outline" tone={hasAreas ? 'warning' : 'info'} />}
      title={hasAreas ? t('offline.trip.update') : t('offline.trip.save')}
      onPress={() => dispatch(addAreas(planTripAreas(trip)))}
    >
      <Text variant="secondary">
        {hasAreas ? t('offline.trip.updateHint') : t('offline.trip.saveHint')}
      </Text>
    </AreaCard>
  );
}
