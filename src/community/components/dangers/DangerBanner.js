import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters.js';
import { Badge } from '../../../ui/Badge.js';
import { Banner } from '../../../ui/Banner.js';
import { ErrorState } from '../../../ui/ErrorState.js';
import { OfflineNotice } from '../../../ui/OfflineNotice.js';
import { colors } from '../../../ui/theme.js';
import { useDescribeDanger } from '../../hooks/useDescribeDanger.js';
import { useRefusedDrafts } from '../../hooks/useRefusedDrafts.js';

/**
 * The latest of a trail's `dangers`, and a link to the user's refused reports. A failed or stored
 * read is never shown as "no dangers".
 */
export function DangerBanner({ dangers }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeDanger = useDescribeDanger();
  const { formatAge } = useFormatters();
  const { items, placeId, now, error, staleSince } = dangers;
  const latest = items[0] && describeDanger(items[0], now);
  const otherCount = items.length - 1;
  const draftCount = useRefusedDrafts('dangerReport', placeId).length;
  const openDangers = () => navigation.navigate('TrailDangers', { placeId });

  return (
    <>
      {latest && (
        <Banner
          tone="danger"
          icon="alert"
          iconColor={colors.danger}
          title={latest.title}
          message={latest.detail}
          action={otherCount > 0 && <Badge label={`+${otherCount}`} />}
          onPress={openDangers}
        />
      )}
      {draftCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-alert-outline"
          title={t('dangers.draft.bannerTitle', { count: draftCount })}
          message={t('dangers.draft.bannerMessage', { count: draftCount })}
          onPress={openDangers}
        />
      )}
      {staleSince && (
        <OfflineNotice message={t('dangers.lastChecked', { age: formatAge(now - staleSince) })} />
      )}
      {error && !staleSince && (
        <ErrorState
          isCompact
          error={error}
          title={t('dangers.uncheckedTitle')}
          message={t('dangers.uncheckedMessage')}
          onRetry={dangers.refetch}
        />
      )}
    </>
  );
}
