import { useTranslation } from 'react-i18next';
import { PlacePlaceholder } from '../../places/components/PlacePlaceholder.js';

/** A trail's screen without a track to show: loading, absent or failed. */
export function TrailPlaceholder({ error, onRetry, onBack }) {
  const { t } = useTranslation();

  return (
    <PlacePlaceholder
      title={t('trails.title')}
      error={error}
      missingMessage={error?.code === 'not-found' && t('trails.noTrack')}
      onRetry={onRetry}
      onBack={onBack}
    />
  );
}
