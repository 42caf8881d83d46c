import { MAX_QUERY_LENGTH, SEARCH_RADII_KM } from '@embellie/domain/search/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_SEARCH_CENTER } from '../../explore/defaultSearchCenter.js';
import { usePlaceSearch } from '../../explore/hooks/usePlaceSearch.js';
import { useSearchOrigin } from '../../explore/hooks/useSearchOrigin.js';
import { useSearchQuery } from '../../explore/hooks/useSearchQuery.js';
import { PlaceRow } from '../../places/components/PlaceRow.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { SearchField } from '../../ui/SearchField.js';
import { LiveList } from '../components/LiveList.js';

const RESULT_COUNT = 20;

/** Asks where the photo of a challenge entry was taken. Route params: `challengeId`. */
export function EntryPlaceScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const { origin } = useSearchOrigin();
  const [text, setText] = useState('');
  const query = useSearchQuery(text);
  const results = usePlaceSearch({
    // Without an origin, the search beyond the radius still finds any place by its name.
    center: origin?.center ?? DEFAULT_SEARCH_CENTER,
    radiusKm: SEARCH_RADII_KM.at(-1),
    sortBy: 'distance',
    language: i18n.language,
    limit: RESULT_COUNT,
    ...(query && { query }),
  });
  const items = [...results.places, ...(results.firstPage?.outOfRadiusPlaces ?? [])];
  const choosePlace = ({ id }) => navigation.replace('AddPhoto', { ...route.params, placeId: id });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('challenges.enter')}
          subtitle={t('challenges.whereTaken')}
          backIcon="close"
          onBack={navigation.goBack}
        />
      }
    >
      <LiveList
        list={{ ...results, items, isLoaded: !results.isLoading, hasMore: results.canLoadMore }}
        renderItem={(place) => (
          <PlaceRow
            place={origin ? place : { ...place, distanceKm: undefined }}
            coverSize={56}
            onPress={choosePlace}
          />
        )}
        header={
          <SearchField
            value={text}
            onChangeText={setText}
            placeholder={t('challenges.searchPlace')}
            maxLength={MAX_QUERY_LENGTH}
          />
        }
        empty={
          <EmptyState
            icon="map-search-outline"
            title={t('challenges.noPlaceTitle')}
            message={t('challenges.noPlaceMessage')}
          />
        }
      />
    </Screen>
  );
}
