import { computeDistanceM } from '@embellie/domain/geo';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectLastTown, townChosen } from '../exploreSlice.js';
import { useUserPosition } from './useUserPosition.js';

// A smaller move is position noise, and searching again would reset the list.
const MIN_MOVE_DISTANCE_M = 300;

function useStablePosition(position) {
  const [stablePosition, setStablePosition] = useState(position);
  const hasMoved =
    position &&
    (!stablePosition || computeDistanceM(stablePosition, position) > MIN_MOVE_DISTANCE_M);

  if (hasMoved) setStablePosition(position);
  return hasMoved ? position : stablePosition;
}

const toTownOrigin = ({ name, lat, lon }) => ({ type: 'town', name, center: { lat, lon } });

/**
 * Returns the `origin` of the search, `{ type: 'position' | 'town' | 'area', center, name? }`: the
 * user's choice, else the device's position, else the last searched town, else null.
 */
export function useSearchOrigin() {
  const dispatch = useDispatch();
  const userPosition = useUserPosition();
  const position = useStablePosition(userPosition.position);
  const lastTown = useSelector(selectLastTown);
  const [chosenOrigin, setChosenOrigin] = useState(null);

  function getDefaultOrigin() {
    if (position) return { type: 'position', center: position };
    return lastTown && userPosition.status !== 'pending' ? toTownOrigin(lastTown) : null;
  }

  function chooseTown(town) {
    dispatch(townChosen(town));
    setChosenOrigin(toTownOrigin(town));
  }

  /** Resolves to the result of `requestPosition`. */
  async function choosePosition() {
    const result = await userPosition.requestPosition();
    if (result.position) setChosenOrigin(null);
    return result;
  }

  return {
    origin: chosenOrigin ?? getDefaultOrigin(),
    userPosition,
    chooseTown,
    choosePosition,
    chooseArea: (center) => setChosenOrigin({ type: 'area', center }),
  };
}
