import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../ui/ListGroup.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';
import { SectionTitle } from '../../ui/SectionTitle.js';
import { spacing } from '../../ui/theme.js';
import { BrowseHeader } from './BrowseHeader.js';
import { TownRow } from './TownRow.js';

export function ResultListHeader({ explore, towns }) {
  const { t } = useTranslation();
  const { filters, query, results, chooseTown } = explore;
  const { storedAt, totalCount, isFromSavedAreas } = results.firstPage ?? {};
  const noticeMessage = isFromSavedAreas ? t('offline.searchNotice') : undefined;

  return (
    <View style={styles.header}>
      {storedAt && <OfflineNotice storedAt={storedAt} message={noticeMessage} />}
      {!query && <BrowseHeader explore={explore} />}
      {towns.length > 0 && (
        <>
          <SectionTitle title={t('explore.towns')} />
          <ListGroup>
            {towns.map((town) => (
              <TownRow key={town.id} town={town} onPress={chooseTown} />
            ))}
          </ListGroup>
        </>
      )}
      {results.places.length > 0 && (
        <SectionTitle
          title={query ? t('explore.matches') : t(`explore.sortTitles.${filters.sortBy}`)}
          detail={totalCount > 0 && t('explore.placeCount', { count: totalCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap },
});
