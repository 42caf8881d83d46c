import { hasSightingExpired } from '@embellie/domain/community/dangers';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { useServices } from '../../../services/ServicesContext.js';
import { Banner } from '../../../ui/Banner.js';

/** Says how a draft of a danger seen at `seenAt` will be dated when it is sent again. */
export function SightingNotice({ seenAt }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const now = useServices().clock.now();
  const age = formatAge(now - seenAt);

  return hasSightingExpired(seenAt, now) ? (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      message={t('dangers.draft.expired', { age })}
    />
  ) : (
    <Banner icon="clock-outline" message={t('dangers.draft.seen', { age })} />
  );
}
