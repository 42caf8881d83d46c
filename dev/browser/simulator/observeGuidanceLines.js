import { useEffect } from 'react';
import { GUIDANCE_LINE_WIDTH } from '../../../src/directions/components/RouteLine.js';
import { fromLatLng } from '../../../src/map/regions.js';
import { colors } from '../../../src/ui/theme.js';

/** Returns `map` with a Polyline that gives `simulator` the route or track being followed. */
export function observeGuidanceLines(map, simulator) {
  function Polyline(props) {
    const { coordinates, strokeColor, strokeWidth } = props;
    const isFollowed = strokeColor === colors.route && strokeWidth === GUIDANCE_LINE_WIDTH;

    useEffect(
      () => (isFollowed ? simulator.addLine(coordinates.map(fromLatLng)) : undefined),
      [isFollowed, coordinates],
    );
    return <map.Polyline {...props} />;
  }

  return { ...map, Polyline };
}
