import { computeDistanceM } from '@embellie/domain/geo';
import { useTranslation } from 'react-i18next';
import { DirectionsLink } from '../../../directions/components/DirectionsLink.js';
import { TRAVEL_MODE_ICONS } from '../../../directions/components/TravelModeTile.js';
import { useLegRoute } from '../../../directions/hooks/useLegRoute.js';
import { useTravelFormatters } from '../../../directions/hooks/useTravelFormatters.js';

/** The travel time and distance from one stop to the next, or the straight line without a route. */
export function StopLeg({ from, to }) {
  const { t } = useTranslation();
  const { formatLength, formatTravelTime } = useTravelFormatters();
  const route = useLegRoute(from, to);

  if (!route) {
    const distance = formatLength(computeDistanceM(from, to));
    const text = t('trips.stop.straightLine', { distance });
    return <DirectionsLink place={to} icon="map-marker-distance" text={text} />;
  }
  const text = `${formatTravelTime(route.durationS)}, ${formatLength(route.distanceM)}`;
  return <DirectionsLink place={to} icon={TRAVEL_MODE_ICONS[route.travelMode]} text={text} />;
}
