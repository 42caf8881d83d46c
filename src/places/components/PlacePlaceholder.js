import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/EmptyState.js';
import { ErrorState } from '../../ui/ErrorState.js';
import { LoadingState } from '../../ui/LoadingState.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';

/** Place Detail without a place to show: loading, removed or failed. */
export function PlacePlaceholder({ error, isRemoved, onRetry, onBack }) {
  const { t } = useTranslation();

  return (
    <Screen isScrollable header={<ScreenHeader title={t('places.title')} onBack={onBack} />}>
      {!error && <LoadingState />}
      {isRemoved && (
        <EmptyState
          icon="map-marker-off-outline"
          title={t('places.removed')}
          actionLabel={t('places.goBack')}
          onAction={onBack}
        />
      )}
      {error && !isRemoved && <ErrorState error={error} onRetry={onRetry} />}
    </Screen>
  );
}
