import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button.js';
import { useOpenContributionForm } from '../../hooks/useContributorAction.js';

/** `isCompact` shortens the label to share a row with another button. */
export function ReportDangerButton({ placeId, isCompact, style }) {
  const { t } = useTranslation();
  const openReportDanger = useOpenContributionForm('ReportDanger');

  return (
    <Button
      variant="secondary"
      icon="alert-outline"
      label={isCompact ? t('dangers.reportShort') : t('dangers.report')}
      accessibilityLabel={t('dangers.report')}
      onPress={() => openReportDanger({ placeId })}
      style={style}
    />
  );
}
