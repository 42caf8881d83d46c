import { useTranslation } from 'react-i18next';
import { Text } from '../../../ui/Text.js';
import { colors } from '../../../ui/theme.js';
import { useOpenContributionForm } from '../../hooks/useContributorAction.js';
import { DangerIcon } from '../dangers/DangerIcon.js';
import { RefusedDraftCard } from './RefusedDraftCard.js';

export function RefusedDangerCard({ draft, title }) {
  const { t } = useTranslation();
  const openReportDanger = useOpenContributionForm('ReportDanger');

  return (
    <RefusedDraftCard
      draft={draft}
      leading={<DangerIcon type={draft.type} />}
      title={title}
      detail={t(`dangers.types.${draft.type}`)}
      causes={t('dangers.draft.causes')}
      onEdit={() => openReportDanger({ placeId: draft.placeId, draft })}
    >
      {Boolean(draft.note) && <Text color={colors.cloud}>{draft.note}</Text>}
    </RefusedDraftCard>
  );
}
