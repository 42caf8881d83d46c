import { useTranslation } from 'react-i18next';
import { DEFAULT_SEARCH_CENTER } from '../../../explore/defaultSearchCenter.js';
import { useSearchPlacesInfiniteQuery } from '../../../explore/services/searchApi.js';
import { useDescribeLocality } from '../../../places/hooks/useDescribeLocality.js';
import { ListGroup } from '../../../ui/ListGroup.js';
import { ListRow } from '../../../ui/ListRow.js';
import { Text } from '../../../ui/Text.js';
import { categoryStyles, colors } from '../../../ui/theme.js';

const MAX_PLACE_COUNT = 3;
// With a small radius, the matches beyond it come from the whole catalogue.
const SEARCH_AREA = { center: DEFAULT_SEARCH_CENTER, radiusKm: 5, sortBy: 'popularity' };

/** The places named like `query`, for a destination such as Mont-Saint-Michel that is no town. */
export function PlaceDestinations({ query, onSelect }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const describeLocality = useDescribeLocality();
  const { currentData } = useSearchPlacesInfiniteQuery({ ...SEARCH_AREA, query, language });
  const { places = [], outOfRadiusPlaces = [] } = currentData?.pages[0] ?? {};
  const matches = [...outOfRadiusPlaces, ...places].slice(0, MAX_PLACE_COUNT);
  if (matches.length === 0) return null;

  const describePlace = (place) =>
    [t(`categories.${place.category}`), describeLocality(place)].filter(Boolean).join(' · ');

  return (
    <>
      <Text role="heading" variant="label" color={colors.muted}>
        {t('trips.form.placeDestinations')}
      </Text>
      <ListGroup>
        {matches.map((place) => (
          <ListRow
            key={place.id}
            icon={categoryStyles[place.category].icon}
            title={place.name}
            subtitle={describePlace(place)}
            onPress={() => onSelect(place)}
          />
        ))}
      </ListGroup>
    </>
  );
}
