import { MapLine } from '../../map/MapLine.js';
import { DestinationMarker } from './DestinationMarker.js';
import { GUIDANCE_LINE_WIDTH, RouteLine } from './RouteLine.js';
import { TravelledLine } from './TravelledLine.js';

/** The map's content during a navigation `session`. A dotted line stands for a missing route. */
export function NavigationLayer({ session: { route, progress, fix, error }, destination }) {
  return (
    <>
      {route && <RouteLine route={route} width={GUIDANCE_LINE_WIDTH} />}
      {route && <TravelledLine line={route.line} alongM={progress.match.alongM} />}
      {error && <MapLine isDashed coordinates={[fix, destination]} width={5} />}
      <DestinationMarker place={destination} />
    </>
  );
}
