import { APPROVALS_TO_PUBLISH } from '@embellie/domain/community/votes';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { Text } from '../../ui/Text.js';
import { colors } from '../../ui/theme.js';
import { LiveList } from '../components/LiveList.js';
import { VoteCard } from '../components/reviews/VoteCard.js';
import { useReviewQueue } from '../hooks/useReviewQueue.js';

export function CommunityReviewScreen({ account, navigation }) {
  const { t } = useTranslation();
  const list = useReviewQueue(account.uid);

  return (
    <Screen header={<ScreenHeader title={t('votes.title')} onBack={navigation.goBack} />}>
      <LiveList
        list={list}
        renderItem={(item) => <VoteCard item={item} />}
        header={
          <>
            <Text color={colors.muted}>
              {t('votes.introduction', { approvalCount: APPROVALS_TO_PUBLISH })}
            </Text>
            {!account.isEmailVerified && (
              <Banner
                tone="warning"
                icon="email-check-outline"
                title={t('verification.title')}
                message={t('votes.verifyFirst')}
                onPress={() => navigation.navigate('VerifyEmail')}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="check-all"
            title={t('votes.emptyTitle')}
            message={t('votes.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
