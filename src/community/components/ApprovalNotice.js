import { APPROVALS_TO_PUBLISH } from '@embellie/domain/community/votes';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/Banner.js';

export function ApprovalNotice() {
  const { t } = useTranslation();
  return (
    <Banner
      tone="info"
      icon="check-decagram-outline"
      message={t('votes.notice', { approvalCount: APPROVALS_TO_PUBLISH })}
    />
  );
}
