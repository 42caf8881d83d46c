import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { TownSearch } from '../../../explore/components/TownSearch.js';
import { EmptyState } from '../../../ui/EmptyState.js';
import { ListGroup } from '../../../ui/ListGroup.js';
import { ListRow } from '../../../ui/ListRow.js';
import { Text } from '../../../ui/Text.js';
import { colors } from '../../../ui/theme.js';
import { selectTrips } from '../../store/tripsSlice.js';
import { PlaceDestinations } from './PlaceDestinations.js';

const MAX_RECENT_COUNT = 5;

function listRecentDestinations(trips) {
  const entries = [...trips]
    .sort((a, b) => b.createdAt - a.createdAt)
    .map((trip) => [trip.destName, { name: trip.destName, lat: trip.destLat, lon: trip.destLon }]);
  return [...new Map(entries).values()].slice(0, MAX_RECENT_COUNT);
}

/** Searches for a town or a place, and offers earlier destinations while the field is empty. */
export function DestinationField({ onSelect }) {
  const { t } = useTranslation();
  const recentDestinations = listRecentDestinations(useSelector(selectTrips));

  return (
    <TownSearch
      autoFocus
      placeholder={t('trips.form.searchTown')}
      onSelect={onSelect}
      renderOtherResults={(query) => <PlaceDestinations query={query} onSelect={onSelect} />}
    >
      {recentDestinations.length === 0 ? (
        <EmptyState
          icon="map-search-outline"
          title={t('trips.form.coverageTitle')}
          message={t('trips.form.coverage')}
        />
      ) : (
        <>
          <Text role="heading" variant="label" color={colors.muted}>
            {t('trips.form.recentDestinations')}
          </Text>
          <ListGroup>
            {recentDestinations.map((town) => (
              <ListRow
                key={town.name}
                icon="history"
                title={town.name}
                onPress={() => onSelect(town)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </TownSearch>
  );
}
