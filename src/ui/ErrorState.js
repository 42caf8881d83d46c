import { useTranslation } from 'react-i18next';

import { Banner } from './Banner.js';
import { EmptyState } from './EmptyState.js';
import { TextLink } from './TextLink.js';
import { colors } from './theme.js';

/** A failed read with Retry. `isCompact` fits it in a section instead of filling the screen. */
export function ErrorState({ error, isCompact, title, message, onRetry, ...props }) {
  const { isOffline = error?.code === 'offline' } = props;
  const { t } = useTranslation();
  const cause = isOffline ? 'offline' : 'error';
  const content = {
    icon: isOffline ? 'cloud-off-outline' : 'alert-circle-outline',
    title: title ?? t(`common.${cause}.title`),
    message: message ?? t(`common.${cause}.message`),
  };

  if (isCompact) {
    const retryLink = onRetry && <TextLink label={t('common.retry')} onPress={() => onRetry()} />;
    return <Banner {...content} iconColor={colors.muted} action={retryLink} />;
  }
  return (
    <EmptyState
      {...content}
      actionLabel={t('common.retry')}
      actionIcon="refresh"
      onAction={onRetry}
    />
  );
}
