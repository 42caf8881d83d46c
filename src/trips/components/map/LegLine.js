import { memo } from 'react';
import { RouteLine } from '../../../directions/components/RouteLine.js';
import { useLegRoute } from '../../../directions/hooks/useLegRoute.js';
import { MapLine } from '../../../map/MapLine.js';

const LINE_WIDTH = 3;

/** Joins two stops along the roads, or with a dotted line without a route. */
export const LegLine = memo(function LegLine({ from, to, color }) {
  const route = useLegRoute(from, to);

  if (route) return <RouteLine route={route} color={color} width={LINE_WIDTH} />;
  return <MapLine isDashed coordinates={[from, to]} color={color} width={LINE_WIDTH} />;
});
