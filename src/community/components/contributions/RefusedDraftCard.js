import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Card } from '../../../ui/Card.js';
import { Text } from '../../../ui/Text.js';
import { usePlaceName } from '../../hooks/usePlaceName.js';
import { refusedDraftDiscarded } from '../../store/refusedDraftsSlice.js';
import { cardStyles } from '../cardStyles.js';
import { ItemHeading } from '../ItemHeading.js';
import { OwnItemMenu } from './OwnItemMenu.js';
import { StateBadge } from './StateBadge.js';

/**
 * The frame of a `draft` that the server refused, under `title` or else the name of its place.
 * `children` show its content, and `causes` lists the likely reasons for the refusal.
 */
export function RefusedDraftCard({ draft, leading, title, detail, causes, onEdit, children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const placeName = usePlaceName(draft.placeId);

  return (
    <Card style={cardStyles.card}>
      <ItemHeading
        leading={leading}
        title={title ?? placeName}
        detail={[detail, t('contributions.draft.detail')]}
      >
        <OwnItemMenu
          targetType={draft.targetType}
          onEdit={onEdit}
          onDelete={() => dispatch(refusedDraftDiscarded(draft.id))}
        />
      </ItemHeading>
      {children}
      <StateBadge item={draft} state="refused" />
      <Text variant="secondary">{causes}</Text>
    </Card>
  );
}
