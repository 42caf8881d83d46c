import { getChallenge } from '@embellie/domain/community/challenges';
import { getVoteId } from '@embellie/domain/community/votes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUid } from '../../store/sessionSlice.js';
import { Banner } from '../../ui/Banner.js';
import { Screen } from '../../ui/Screen.js';
import { ScreenHeader } from '../../ui/ScreenHeader.js';
import { SectionTitle } from '../../ui/SectionTitle.js';
import { colors } from '../../ui/theme.js';
import { EntryTile } from '../components/challenges/EntryTile.js';
import { PastWinners } from '../components/challenges/PastWinners.js';
import { ThemeCard } from '../components/challenges/ThemeCard.js';
import { LiveList } from '../components/LiveList.js';
import { useLiveList } from '../hooks/useLiveList.js';
import { useNow } from '../hooks/useNow.js';
import { usePublicList } from '../hooks/usePublicList.js';

export function ChallengesScreen({ navigation }) {
  const { t } = useTranslation();
  const uid = useSelector(selectUid);
  const now = useNow();
  const challenge = getChallenge(now);
  const [isByVotes, setIsByVotes] = useState(true);
  const list = usePublicList('challengeEntries', { challengeId: challenge.id, isByVotes });
  const votes = useLiveList('ownVotes', uid && { uid, since: Date.parse(challenge.month) });
  const voteIds = new Set(votes.items.map(({ id }) => id));
  const entryCount = list.items.length;

  return (
    <Screen header={<ScreenHeader title={t('challenges.title')} onBack={navigation.goBack} />}>
      <LiveList
        list={list}
        numColumns={2}
        columnWrapperStyle={styles.columns}
        renderItem={(entry, index) => (
          <EntryTile
            entries={list.items}
            index={index}
            isLiked={voteIds.has(getVoteId(uid, 'entry', entry.id))}
          />
        )}
        header={
          <>
            <ThemeCard challenge={challenge} now={now} />
            <SectionTitle
              title={
                entryCount > 0 && !list.hasMore
                  ? t('challenges.entryCount', { count: entryCount })
                  : t('challenges.entries')
              }
              actionLabel={isByVotes ? t('challenges.mostVoted') : t('challenges.newest')}
              onAction={() => setIsByVotes(!isByVotes)}
            />
          </>
        }
        empty={
          <Banner
            icon="image-multiple-outline"
            iconColor={colors.link}
            title={t('challenges.emptyTitle')}
            message={t('challenges.emptyMessage')}
          />
        }
        footer={<PastWinners />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { justifyContent: 'space-between' },
});
