import { MODERATION_ACTIONS } from '@embellie/domain/community/moderation';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../ui/Card.js';
import { ListRow } from '../../../ui/ListRow.js';
import { colors } from '../../../ui/theme.js';
import { useItemText } from '../../hooks/useItemText.js';

const ACTION_ICONS = {
  publish: { icon: 'check', iconColor: colors.success },
  reject: { icon: 'close', iconColor: colors.dangerText },
  ban: { icon: 'account-cancel-outline', iconColor: colors.dangerText },
  unban: { icon: 'account-check-outline' },
  grantModerator: { icon: 'shield-plus-outline' },
  revokeModerator: { icon: 'shield-remove-outline' },
};

/** One recorded decision of a moderator. */
export function ActionRow({ record }) {
  const { t } = useTranslation();
  const { formatCreation } = useItemText();
  const { action, targetType, note } = record;
  const details = [
    MODERATION_ACTIONS.includes(action) && t(`community.targets.${targetType}`),
    formatCreation(record),
    note,
  ];

  return (
    <Card isPadded={false}>
      <ListRow
        {...ACTION_ICONS[action]}
        title={t(`moderation.actions.${action}`)}
        subtitle={details.filter(Boolean).join(' · ')}
      />
    </Card>
  );
}
