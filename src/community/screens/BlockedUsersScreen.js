import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EmptyState } from '../../ui/EmptyState.js';
import { ListGroup } from '../../ui/ListGroup.js';
import { ListRow } from '../../ui/ListRow.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { Text } from '../../ui/Text.js';
import { TextLink } from '../../ui/TextLink.js';
import { colors } from '../../ui/theme.js';
import { useItemText } from '../hooks/useItemText.js';
import { unblockUser } from '../store/contributionActions.js';
import { selectBlocks } from '../store/contributorSlice.js';

export function BlockedUsersScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const blocks = useSelector(selectBlocks);
  const { formatCreation } = useItemText();

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('community.block.title')} onBack={navigation.goBack} />}
    >
      {blocks.length === 0 ? (
        <EmptyState
          icon="account-check-outline"
          title={t('community.block.emptyTitle')}
          message={t('community.block.emptyMessage')}
        />
      ) : (
        <>
          <Text color={colors.muted}>{t('community.block.explanation')}</Text>
          <ListGroup>
            {blocks.map((block) => (
              <ListRow
                key={block.id}
                icon="account-outline"
                title={block.blockedName || t('community.anonymous')}
                subtitle={formatCreation(block)}
                trailing={
                  <TextLink
                    label={t('community.block.unblock')}
                    onPress={() => dispatch(unblockUser(block.blockedUserId))}
                  />
                }
              />
            ))}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
