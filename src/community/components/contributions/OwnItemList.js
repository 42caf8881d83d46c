import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/EmptyState.js';
import { useOpenContributionForm } from '../../hooks/useContributorAction.js';
import { useOwnList } from '../../hooks/useOwnList.js';
import { useRefusedDrafts } from '../../hooks/useRefusedDrafts.js';
import { LiveList } from '../LiveList.js';
import { OwnDangerCard } from './OwnDangerCard.js';
import { OwnPhotoCard } from './OwnPhotoCard.js';
import { OwnReviewCard } from './OwnReviewCard.js';
import { OwnSubmissionCard } from './OwnSubmissionCard.js';
import { RefusedDangerCard } from './RefusedDangerCard.js';
import { RefusedReviewCard } from './RefusedReviewCard.js';

const KINDS = {
  ownSubmissions: {
    icon: 'map-marker-plus-outline',
    renderItem: (submission) => <OwnSubmissionCard submission={submission} />,
  },
  ownReviews: {
    icon: 'star-outline',
    renderItem: (review) => <OwnReviewCard review={review} />,
    draftType: 'review',
    renderDraft: (draft) => <RefusedReviewCard key={draft.id} draft={draft} />,
  },
  ownPhotos: { icon: 'camera-outline', renderItem: (photo) => <OwnPhotoCard photo={photo} /> },
  ownDangers: {
    icon: 'alert-outline',
    renderItem: (report) => <OwnDangerCard report={report} />,
    draftType: 'dangerReport',
    renderDraft: (draft) => <RefusedDangerCard key={draft.id} draft={draft} />,
  },
};

export const OWN_LIST_NAMES = Object.keys(KINDS);

export function OwnItemList({ listName }) {
  const { t } = useTranslation();
  const list = useOwnList(listName);
  const openSubmitPlace = useOpenContributionForm('SubmitPlace');
  const { icon, renderItem, draftType, renderDraft } = KINDS[listName];
  const drafts = useRefusedDrafts(draftType);
  // The photos of a submission follow its state, and are shown with it.
  const items = list.items.filter(({ source }) => source !== 'submission');

  return (
    <LiveList
      list={{ ...list, items }}
      renderItem={renderItem}
      header={drafts.map((draft) => renderDraft(draft))}
      empty={
        drafts.length === 0 && (
          <EmptyState
            icon={icon}
            title={t(`contributions.${listName}.emptyTitle`)}
            message={t(`contributions.${listName}.emptyMessage`)}
            actionLabel={t('submissions.title')}
            onAction={listName === 'ownSubmissions' && openSubmitPlace}
          />
        )
      }
    />
  );
}
