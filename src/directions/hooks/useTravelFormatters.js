import { useFormatters } from '../../i18n/useFormatters.js';
import { useServices } from '../../services/ServicesContext.js';

/** Adds `formatTravelTime` (at least a minute) and `formatArrivalTime` to the app's formatters. */
export function useTravelFormatters() {
  const formatters = useFormatters();
  const { clock } = useServices();

  return {
    ...formatters,
    formatTravelTime: (durationS) => formatters.formatMinutes(Math.max(1, durationS / 60)),
    formatArrivalTime: (durationS) => formatters.formatTime(clock.now() + durationS * 1000),
  };
}
