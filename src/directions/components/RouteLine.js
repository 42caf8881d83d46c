import { decodeRouteGeometry } from '@embellie/domain/routing/geometry';
import { memo, useMemo } from 'react';

import { MapLine } from '../../map/MapLine.js';

/** The width of the line that the user is following. */
export const GUIDANCE_LINE_WIDTH = 9;

/** A route on a map. Its straight legs, and the walk that ends a drive, are dotted. */
export const RouteLine = memo(function RouteLine({ route, ...lineProps }) {
  const legs = useMemo(() => {
    const points = decodeRouteGeometry(route.polyline);
    return route.legs.map(({ type, startIndex, endIndex }) => ({
      coordinates: points.slice(startIndex, endIndex + 1),
      isDashed: type !== route.travelMode,
    }));
  }, [route]);

  // The key changes with the style, since a native line keeps a dash pattern that is removed.
  return legs.map((leg, index) => (
    <MapLine key={`${index}/${leg.isDashed}`} {...leg} {...lineProps} />
  ));
});
