import { getTargetPath } from '@embellie/domain/community/moderation';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../ui/Badge.js';
import { Card } from '../../../ui/Card.js';
import { useItemText } from '../../hooks/useItemText.js';
import { usePlaceName } from '../../hooks/usePlaceName.js';
import { useGetDocumentQuery } from '../../services/listsApi.js';
import { cardStyles } from '../cardStyles.js';
import { ItemHeading } from '../ItemHeading.js';
import { ListStatus } from '../ListStatus.js';
import { DecisionButtons } from './DecisionButtons.js';
import { ReportNotes } from './ReportNotes.js';
import { TargetPreview } from './TargetPreview.js';

export function QueueCard({ entry }) {
  const { t } = useTranslation();
  const { formatCreation } = useItemText();
  const { targetType, targetId, placeId, cause, reportCount } = entry;
  const query = useGetDocumentQuery(getTargetPath(targetType, targetId));
  const target = query.currentData;
  // A submission has no place yet.
  const placeName = usePlaceName(targetType === 'submission' ? null : placeId);

  return (
    <Card style={cardStyles.card}>
      <ItemHeading
        title={target?.name ?? placeName}
        detail={[t(`community.targets.${targetType}`), target?.authorName, formatCreation(entry)]}
      >
        <Badge
          tone={cause === 'reported' ? 'danger' : 'warning'}
          label={t(`moderation.causes.${cause}`, { count: reportCount })}
        />
      </ItemHeading>
      {target ? (
        <>
          <TargetPreview targetType={targetType} target={target} />
          {cause === 'reported' && <ReportNotes entry={entry} />}
          <DecisionButtons entry={entry} revision={target.revision} />
        </>
      ) : (
        <ListStatus isCompact list={{ ...query, items: [] }} />
      )}
    </Card>
  );
}
