import { computeCircleBounds, isInBounds } from '@embellie/domain/geo';
import { listAllowedDetailLevels } from '@embellie/domain/offline/area';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectLastTown } from '../../explore/exploreSlice.js';
import { useUserPosition } from '../../explore/hooks/useUserPosition.js';
import { listBoundsCorners } from '../../map/regions.js';
import { computeFrameBounds, DEFAULT_FRAME, FULL_FRAME } from '../selectionFrame.js';
import { buildTripContent, computePaddedBounds, listTripCoordinates } from '../tripAreas.js';

const TOWN_RADIUS_KM = 3;

const computeTownBounds = (center) => computeCircleBounds(center, TOWN_RADIUS_KM);

/** The map opens around the user, else around the last searched town. */
function useInitialBounds() {
  const { position } = useUserPosition();
  const lastTown = useSelector(selectLastTown);
  const center = position ?? lastTown;
  const [bounds, setBounds] = useState(null);
  if (center && !bounds) setBounds(computeTownBounds(center));
  return bounds;
}

/** The picked trip stays attached while the rectangle holds all its stops. */
function buildArea(bounds, preferredLevel, pickedTrip) {
  const allowedLevels = listAllowedDetailLevels(bounds);
  const detailLevel = allowedLevels.includes(preferredLevel)
    ? preferredLevel
    : allowedLevels.at(-1);
  if (!detailLevel) return null;
  const hasTrip =
    pickedTrip && listTripCoordinates(pickedTrip).every((point) => isInBounds(point, bounds));
  if (!hasTrip) return { bounds, detailLevel };
  return { bounds, detailLevel, name: pickedTrip.name, trip: buildTripContent(pickedTrip) };
}

/**
 * The rectangle being chosen. `bounds` is null until the map reports its viewport, and `area` is
 * null while the rectangle is too large. The detail level drops when the preferred one is too.
 */
export function useAreaSelection() {
  const initialBounds = useInitialBounds();
  const [target, setTarget] = useState(null);
  const [viewport, setViewport] = useState(null);
  const [frame, setFrame] = useState(DEFAULT_FRAME);
  const [preferredLevel, setPreferredLevel] = useState('detailed');

  const fitCoordinates = useMemo(() => {
    const fitBounds = target?.bounds ?? initialBounds;
    return fitBounds ? listBoundsCorners(fitBounds) : undefined;
  }, [target, initialBounds]);
  const bounds = useMemo(
    () => viewport && computeFrameBounds(frame, viewport.bounds),
    [frame, viewport],
  );
  const area = useMemo(
    () => bounds && buildArea(bounds, preferredLevel, target?.trip),
    [bounds, preferredLevel, target],
  );

  function showTrip(trip) {
    setTarget({ bounds: computePaddedBounds(listTripCoordinates(trip)), trip });
    setFrame(FULL_FRAME);
    setPreferredLevel('standard');
  }

  return {
    fitCoordinates,
    viewport,
    frame,
    preferredLevel,
    bounds,
    area,
    setViewport,
    setFrame,
    setPreferredLevel,
    showTrip,
    showTown: (town) => setTarget({ bounds: computeTownBounds(town) }),
    showArea: (savedArea) => setTarget({ bounds: savedArea.bounds }),
    selectWholeView: () => setFrame(FULL_FRAME),
  };
}
