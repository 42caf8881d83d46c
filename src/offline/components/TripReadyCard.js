import { toCalendarDate } from '@embellie/domain/calendar';
import { useTranslation } from 'react-i18next';
import { isBeyondForecast } from '../../trips/hooks/useTripForecast.js';
import { Text } from '../../ui/Text.js';
import { colors } from '../../ui/theme.js';
import { sumBytes } from '../download/inventory.js';
import { useSavedLabel } from '../hooks/useSavedLabel.js';
import { AreaCard } from './AreaCard.js';
import { SavedAreaButtons } from './SavedAreaButtons.js';
import { StatusIcon } from './StatusIcon.js';

export function TripReadyCard({ trip, areas }) {
  const { t } = useTranslation();
  const getSavedLabel = useSavedLabel();
  const [{ saved }] = areas;
  const sizeBytes = sumBytes(areas.map((area) => area.saved.sizeBytes));
  const hasForecast =
    saved.hasForecast && !isBeyondForecast(trip.startDate, toCalendarDate(saved.downloadedAt));

  return (
    <AreaCard
      picture={<StatusIcon name="check-circle" tone="success" />}
      title={t('offline.trip.ready')}
      actions={<SavedAreaButtons areas={areas} />}
    >
      <Text variant="secondary">{getSavedLabel({ ...saved, sizeBytes })}</Text>
      {!hasForecast && (
        <Text variant="caption" color={colors.warning}>
          {t('offline.trip.noForecast')}
        </Text>
      )}
    </AreaCard>
  );
}
