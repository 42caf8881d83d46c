import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button.js';
import { ErrorState } from '../../ui/ErrorState.js';
import { LoadingState } from '../../ui/LoadingState.js';

/** The loading or error state of a live `list`, or else its Show more button. */
export function ListStatus({ list, isCompact }) {
  const { t } = useTranslation();
  const { error, isLoaded, isFetching, items } = list;

  if (error) {
    return (
      <ErrorState
        isCompact={isCompact || items.length > 0}
        isOffline={error.code === 'offline'}
        onRetry={list.refetch}
      />
    );
  }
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
