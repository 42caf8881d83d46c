import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../ui/Badge.js';
import { Icon } from '../../../ui/Icon.js';
import { ListRow } from '../../../ui/ListRow.js';
import { colors, spacing } from '../../../ui/theme.js';
import { useOwnList } from '../../hooks/useOwnList.js';
import { useSubmissionDecisions } from '../../hooks/useSubmissionDecisions.js';

export function MyContributionsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unseenCount } = useSubmissionDecisions(useOwnList('ownSubmissions').items);

  return (
    <ListRow
      icon="map-marker-check-outline"
      title={t('contributions.title')}
      trailing={
        <>
          {unseenCount > 0 && (
            <Badge tone="success" label={t('contributions.newCount', { count: unseenCount })} />
          )}
          <Icon name="chevron-right" size={22} color={colors.muted} style={styles.chevron} />
        </>
      }
      onPress={() => navigation.navigate('MyContributions')}
    />
  );
}

const styles = StyleSheet.create({
  chevron: { marginHorizontal: -spacing.xs },
});
