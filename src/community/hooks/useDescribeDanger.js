import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters.js';

/** Returns a function that gives the `title` and the `detail` line of a danger at the time `now`. */
export function useDescribeDanger() {
  const { t } = useTranslation();
  const { formatAge, formatNumber } = useFormatters();

  return ({ type, distanceM, createdAt, confirmCount, isUnsent }, now) => {
    const typeName = t(`dangers.types.${type}`);
    const details = [
      formatAge(now - createdAt),
      confirmCount > 0 && t('dangers.confirmedBy', { count: confirmCount }),
      isUnsent && t('dangers.unsent'),
    ];
    return {
      title: Number.isFinite(distanceM)
        ? t('dangers.atDistance', { typeName, km: formatNumber(distanceM / 1000, 1) })
        : typeName,
      detail: details.filter(Boolean).join(' · '),
    };
  };
}
