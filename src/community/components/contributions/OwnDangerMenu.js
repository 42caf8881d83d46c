import { isDangerEditable } from '@embellie/domain/community/dangers';
import { useOpenContributionForm } from '../../hooks/useContributorAction.js';
import { OwnItemMenu } from './OwnItemMenu.js';

export function OwnDangerMenu({ report }) {
  const openReportDanger = useOpenContributionForm('ReportDanger');
  const editReport = () => openReportDanger({ placeId: report.placeId, report });

  return (
    <OwnItemMenu
      targetType="dangerReport"
      item={report}
      onEdit={isDangerEditable(report) && editReport}
    />
  );
}
