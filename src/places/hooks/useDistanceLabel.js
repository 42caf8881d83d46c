import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters.js';

const NO_BREAK_SPACE = '\u00a0';

/** Says how far a place is, or returns null. Beside a trail, a bare figure would read as its length. */
export function useDistanceLabel({ category, distanceKm }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();

  if (!Number.isFinite(distanceKm)) return null;
  const distance = formatLength(distanceKm * 1000);
  const label = category === 'trail' ? t('trails.away', { distance }) : distance;
  return label.replaceAll(' ', NO_BREAK_SPACE);
}
