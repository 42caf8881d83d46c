import { useFormatters } from '../../i18n/useFormatters.js';

const MAX_DECIMAL_DISTANCE_KM = 100;

/** Adds `formatTrailKm` to the app's formatters: on foot, tenths of a kilometre matter. */
export function useTrailFormatters() {
  const formatters = useFormatters();
  const formatTrailKm = (distanceKm) =>
    `${formatters.formatNumber(distanceKm, distanceKm < MAX_DECIMAL_DISTANCE_KM ? 1 : 0)} km`;

  return { ...formatters, formatTrailKm };
}
