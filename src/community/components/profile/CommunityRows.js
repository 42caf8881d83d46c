import { getChallenge } from '@embellie/domain/community/challenges';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUid } from '../../../store/sessionSlice.js';
import { Banner } from '../../../ui/Banner.js';
import { ListGroup } from '../../../ui/ListGroup.js';
import { ListRow } from '../../../ui/ListRow.js';
import { useOpenContributionForm } from '../../hooks/useContributorAction.js';
import { useNow } from '../../hooks/useNow.js';
import { selectContributor } from '../../store/contributorSlice.js';
import { hasDraftContent, selectDraft } from '../../store/submissionDraftSlice.js';
import { CommunityReviewRow } from './CommunityReviewRow.js';
import { ModerationRow } from './ModerationRow.js';
import { MyContributionsRow } from './MyContributionsRow.js';

/** The community's rows of Profile, followed by the rows `children`. */
export function CommunityRows({ children }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const uid = useSelector(selectUid);
  const { isBanned, isModerator } = useSelector(selectContributor);
  const hasDraft = hasDraftContent(useSelector(selectDraft));
  const openSubmitPlace = useOpenContributionForm('SubmitPlace');
  const { theme } = getChallenge(useNow());

  return (
    <>
      {isBanned && (
        <Banner
          tone="danger"
          icon="account-cancel-outline"
          title={t('community.suspended.title')}
          message={t('community.suspended.summary')}
          onPress={() => navigation.navigate('AccountSuspended')}
        />
      )}
      <ListGroup>
        <ListRow
          icon="map-marker-plus-outline"
          title={t('submissions.title')}
          value={hasDraft && t('submissions.draft')}
          onPress={() => openSubmitPlace()}
        />
        {uid && <MyContributionsRow />}
        {uid && !isBanned && <CommunityReviewRow uid={uid} />}
        <ListRow
          icon="trophy-outline"
          title={t('challenges.title')}
          value={theme[i18n.language]}
          onPress={() => navigation.navigate('Challenges')}
        />
        {isModerator && <ModerationRow />}
        {children}
      </ListGroup>
    </>
  );
}
