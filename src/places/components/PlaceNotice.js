import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../ui/ErrorState.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';

/** Says when Place Detail shows only a summary after `error`, or a copy stored at `storedAt`. */
export function PlaceNotice({ error, storedAt, onRetry }) {
  const { t } = useTranslation();

  if (error?.code === 'offline') return <OfflineNotice message={t('places.incompleteOffline')} />;
  if (error) return <ErrorState isCompact message={t('places.incomplete')} onRetry={onRetry} />;
  return storedAt ? <OfflineNotice storedAt={storedAt} /> : null;
}
