import { getLocalizedName } from '@embellie/domain/languages';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useFormatters } from '../../i18n/useFormatters.js';
import { layout } from '../../ui/layout.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import { SectionTitle } from '../../ui/SectionTitle.js';
import { categoryStyles } from '../../ui/theme.js';
import { recentSearchesCleared, selectRecentSearches } from '../exploreSlice.js';
import { TownRow } from './TownRow.js';

/** The suggestions under an empty search field. */
export function RecentSearches({ explore }) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const dispatch = useDispatch();
  const recentSearches = useSelector(selectRecentSearches);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.page}>
      <ListGroup>
        <ListRow
          icon="crosshairs-gps"
          title={t('explore.myLocation')}
          onPress={explore.choosePosition}
        />
      </ListGroup>
      {recentSearches.length > 0 && (
        <>
          <SectionTitle
            title={t('explore.recent')}
            actionLabel={t('explore.clear')}
            onAction={() => dispatch(recentSearchesCleared())}
          />
          <ListGroup>
            {recentSearches.map(({ id, town, place }) =>
              town ? (
                <TownRow key={id} town={town} onPress={explore.chooseTown} />
              ) : (
                <ListRow
                  key={id}
                  icon={categoryStyles[place.category].icon}
                  title={getLocalizedName(place, language)}
                  subtitle={t(`categories.${place.category}`)}
                  onPress={() => explore.openPlace(place)}
                />
              ),
            )}
          </ListGroup>
        </>
      )}
    </ScrollView>
  );
}
