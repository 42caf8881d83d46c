import { buildDangerConfirmation } from '@embellie/domain/community/dangers';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectUid } from '../../../store/sessionSlice.js';
import { Button } from '../../../ui/Button.js';
import { IconText } from '../../../ui/IconText.js';
import { colors } from '../../../ui/theme.js';
import { useLiveList } from '../../hooks/useLiveList.js';
import { useVote } from '../../hooks/useVote.js';

const buildConfirmation = (voter, reportId) => buildDangerConfirmation({ ...voter, reportId });

export function ConfirmDangerButton({ reportId }) {
  const { t } = useTranslation();
  const uid = useSelector(selectUid);
  const isConfirmed = useLiveList('ownConfirmation', uid && { uid, reportId }).items.length > 0;
  const { castVote, isVoting } = useVote(buildConfirmation);

  if (isConfirmed) {
    return (
      <IconText icon="check-circle" variant="label" color={colors.success}>
        {t('dangers.confirmed')}
      </IconText>
    );
  }
  return (
    <Button
      icon="eye-check-outline"
      label={t('dangers.confirm')}
      isLoading={isVoting}
      onPress={() => castVote(reportId)}
    />
  );
}
