import { toCalendarDate } from '@embellie/domain/calendar';
import { millisecondsInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';
import { useServices } from '../../services/ServicesContext.js';

const MAX_RELATIVE_AGE_MS = 30 * millisecondsInDay;

/** Returns the formatters of a contribution's author and age. */
export function useItemText() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatAge, formatDate } = useFormatters();

  function formatCreation({ createdAt }) {
    const ageMs = createdAt ? clock.now() - createdAt : 0;
    if (ageMs < MAX_RELATIVE_AGE_MS) return formatAge(ageMs);
    return formatDate(toCalendarDate(createdAt), 'long');
  }

  return {
    formatAuthor: ({ authorName, credit }) => credit || authorName || t('community.anonymous'),
    formatCreation,
  };
}
