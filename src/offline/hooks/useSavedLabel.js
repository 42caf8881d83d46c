import { toCalendarDate } from '@embellie/domain/calendar';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';

/** Returns a function that words `{ sizeBytes, downloadedAt }` as "116 MB · saved 28 May". */
export function useSavedLabel() {
  const { t } = useTranslation();
  const { formatBytes, formatDate } = useFormatters();

  return ({ sizeBytes, downloadedAt }) =>
    t('offline.savedSummary', {
      size: formatBytes(sizeBytes),
      date: formatDate(toCalendarDate(downloadedAt), 'dayMonth'),
    });
}
