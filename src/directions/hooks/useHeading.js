import { isDriving } from '@embellie/domain/guidance/routeRequests';
import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext.js';

// The compass reports many times a second; rounding limits the renders.
const HEADING_STEP_DEGREES = 5;

/**
 * Returns where the user faces, in degrees from north: the course of a moving vehicle, else the
 * compass, which runs only while `isEnabled`. Without either, it is 0 and the map is north-up.
 */
export function useHeading(fix, isEnabled) {
  const { location } = useServices();
  const [compassHeading, setCompassHeading] = useState(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return location.watchHeading((heading) =>
      setCompassHeading(Math.round(heading / HEADING_STEP_DEGREES) * HEADING_STEP_DEGREES),
    );
  }, [location, isEnabled]);

  return (isDriving(fix) ? fix.heading : compassHeading) ?? fix.heading ?? 0;
}
