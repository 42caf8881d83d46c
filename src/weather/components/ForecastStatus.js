import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters.js';
import { useServices } from '../../services/ServicesContext.js';
import { ErrorState } from '../../ui/ErrorState.js';
import { IconText } from '../../ui/IconText.js';
import { OfflineNotice } from '../../ui/OfflineNotice.js';

/** Says why the result of `useForecast` is old or missing; nothing when it is current. */
export function ForecastStatus({ forecast }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatAge } = useFormatters();
  const { days, fetchedAt, isError, isOffline, isStale, refetch } = forecast;

  if (days.length > 0) {
    if (!isOffline && !isStale) return null;
    const message = t('weather.updated', { age: formatAge(clock.now() - fetchedAt) });
    if (isStale) return <OfflineNotice message={message} />;
    return <IconText icon="clock-outline">{message}</IconText>;
  }
  if (!isError && !isStale) return null;
  return (
    <ErrorState
      isCompact
      isOffline={isOffline}
      title={isOffline ? t('weather.unavailableOffline') : t('weather.unavailable')}
      message=""
      onRetry={refetch}
    />
  );
}
