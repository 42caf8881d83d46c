import { APPROVALS_TO_PUBLISH } from '@embellie/domain/community/votes';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../ui/Badge.js';

const STATE_STYLES = {
  unsent: { tone: 'neutral', icon: 'cloud-upload-outline' },
  refused: { tone: 'warning', icon: 'cloud-alert-outline' },
  checking: { tone: 'info', icon: 'progress-clock' },
  pending: { tone: 'info', icon: 'account-group-outline' },
  inModeration: { tone: 'warning', icon: 'shield-search' },
  appealed: { tone: 'warning', icon: 'scale-balance' },
  published: { tone: 'success', icon: 'check' },
  rejected: { tone: 'danger', icon: 'close' },
  active: { tone: 'warning', icon: 'alert' },
  ended: { tone: 'neutral', icon: 'timer-sand-complete' },
};

/** The `state` of an own `item`. A queued change takes precedence. */
export function StateBadge({ item, state = item.status }) {
  const { t } = useTranslation();
  const shownState = item.isUnsent ? 'unsent' : state;
  const counts = { voteCount: item.approveVotes, approvalCount: APPROVALS_TO_PUBLISH };

  return (
    <Badge
      {...STATE_STYLES[shownState]}
      label={t(`contributions.states.${shownState}`, counts)}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});
