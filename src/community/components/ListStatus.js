import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button.js';
import { ErrorState } from '../../ui/ErrorState.js';
import { IconText } from '../../ui/IconText.js';
import { LoadingState } from '../../ui/LoadingState.js';

function ListError({ list: { error, items, refetch }, isCompact }) {
  const { t } = useTranslation();
  // A section needs no Retry, since a reconnection loads it again.
  if (isCompact && error.code === 'offline') {
    return <IconText icon="cloud-off-outline">{t('community.unavailableOffline')}</IconText>;
  }
  return <ErrorState isCompact={isCompact || items.length > 0} error={error} onRetry={refetch} />;
}

/** The loading or error state of a live `list`, or else its Show more button. */
export function ListStatus({ list, isCompact }) {
  const { t } = useTranslation();
  const { error, isLoaded, isFetching } = list;

  if (error) return <ListError list={list} isCompact={isCompact} />;
  if (!isLoaded) return <LoadingState rowCount={isCompact ? 1 : 4} />;
  if (!list.hasMore && !isFetching) return null;
  return (
    <Button
      variant="secondary"
      label={t('community.showMore')}
      isLoading={isFetching}
      onPress={list.loadMore}
    />
  );
}
