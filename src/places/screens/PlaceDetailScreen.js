import { useTranslation } from 'react-i18next';
import { PlaceNotice } from '../components/PlaceNotice.js';
import { PlacePage } from '../components/PlacePage.js';
import { PlacePlaceholder } from '../components/PlacePlaceholder.js';
import { useGetPlaceQuery } from '../services/placesApi.js';

// The rules refuse to read a place that is not published.
const REMOVED_ERROR_CODES = new Set(['not-found', 'permission-denied']);

/** Route params: `placeId`, and optionally the place's `summary` to show at once. */
export function PlaceDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { placeId, summary } = route.params;
  const query = useGetPlaceQuery(placeId, { refetchOnMountOrArgChange: true });
  const error = query.isFetching ? undefined : query.error;
  const isRemoved = REMOVED_ERROR_CODES.has(error?.code);
  const place = query.currentData ?? summary;

  if (!place || isRemoved) {
    return (
      <PlacePlaceholder
        title={t('places.title')}
        error={error}
        missingMessage={isRemoved && t('places.removed')}
        onRetry={query.refetch}
        onBack={navigation.goBack}
      />
    );
  }

  const notice = <PlaceNotice error={error} storedAt={place.storedAt} onRetry={query.refetch} />;
  return <PlacePage key={placeId} place={place} notice={notice} onBack={navigation.goBack} />;
}
