import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button.js';
import { useOpenContributionForm } from '../../hooks/useContributorAction.js';

export function ReportDangerButton({ placeId, style }) {
  const { t } = useTranslation();
  const openReportDanger = useOpenContributionForm('ReportDanger');

  return (
    <Button
      variant="secondary"
      icon="alert-outline"
      label={t('dangers.report')}
      onPress={() => openReportDanger({ placeId })}
      style={style}
    />
  );
}
