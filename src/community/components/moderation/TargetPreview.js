import { useTranslation } from 'react-i18next';
import { cardStyles } from '../cardStyles.js';
import { DangerIcon } from '../dangers/DangerIcon.js';
import { ItemHeading } from '../ItemHeading.js';
import { PhotoButton } from '../photos/PhotoButton.js';
import { ReviewBody } from '../reviews/ReviewBody.js';
import { SubmissionPreview } from './SubmissionPreview.js';

export function TargetPreview({ targetType, target }) {
  const { t } = useTranslation();

  switch (targetType) {
    case 'photo':
      return <PhotoButton photos={[target]} style={cardStyles.photo} />;
    case 'review':
      return <ReviewBody review={target} />;
    case 'dangerReport':
      return (
        <ItemHeading
          leading={<DangerIcon type={target.type} />}
          title={t(`dangers.types.${target.type}`)}
          detail={[target.note]}
        />
      );
    default:
      return <SubmissionPreview submission={target} />;
  }
}
