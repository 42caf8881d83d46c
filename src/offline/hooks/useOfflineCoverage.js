import { useSelector, shallowEqual } from 'react-redux';
import { selectIsConnectionUsable } from '../../store/connectivitySlice.js';
import { describeCoverage } from '../coverage.js';
import { selectAreas } from '../store/areasSlice.js';

const ONLINE_COVERAGE = { maxZoom: null, gap: null };

/** Returns `describeCoverage` of a viewport, with both members null while the backend answers. */
export function useOfflineCoverage(viewport) {
  return useSelector(
    (state) =>
      selectIsConnectionUsable(state)
        ? ONLINE_COVERAGE
        : describeCoverage(selectAreas(state), viewport),
    shallowEqual,
  );
}
