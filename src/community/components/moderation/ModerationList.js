import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/EmptyState.js';
import { useLiveList } from '../../hooks/useLiveList.js';
import { LiveList } from '../LiveList.js';
import { ActionRow } from './ActionRow.js';
import { QueueCard } from './QueueCard.js';

const ITEM_RENDERERS = {
  moderationQueue: (entry) => <QueueCard entry={entry} />,
  moderationActions: (record) => <ActionRow record={record} />,
};

export const MODERATION_LIST_NAMES = Object.keys(ITEM_RENDERERS);

export function ModerationList({ listName }) {
  const { t } = useTranslation();

  return (
    <LiveList
      list={useLiveList(listName, {})}
      renderItem={ITEM_RENDERERS[listName]}
      initialNumToRender={3}
      empty={
        <EmptyState
          icon="shield-check-outline"
          title={t(`moderation.${listName}.emptyTitle`)}
          message={t(`moderation.${listName}.emptyMessage`)}
        />
      }
    />
  );
}
