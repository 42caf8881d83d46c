import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { Text } from '../../../ui/Text.js';
import { colors, spacing } from '../../../ui/theme.js';
import { useCountPublishedQuery } from '../../services/listsApi.js';

const COUNTED_LISTS = ['ownSubmissions', 'ownReviews', 'ownPhotos'];

function ContributionCount({ listName, uid }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { data: count } = useCountPublishedQuery(
    { listName, uid },
    { skip: !useIsFocused(), refetchOnMountOrArgChange: true },
  );

  return (
    <View accessible style={styles.count}>
      <Text variant="section">{formatNumber(count)}</Text>
      <Text variant="secondary">{t(`community.counts.${listName}`, { count: count ?? 0 })}</Text>
    </View>
  );
}

/** The numbers of published places, reviews and photos, read whenever Profile comes into view. */
export function ContributionCounts({ uid }) {
  return (
    <View style={styles.row}>
      {COUNTED_LISTS.map((listName) => (
        <ContributionCount key={listName} listName={listName} uid={uid} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  count: { flex: 1, alignItems: 'center' },
});
