import { findPointIndex, sampleLine } from '@embellie/domain/guidance/line';
import { useMemo } from 'react';

import { MapLine } from '../../map/MapLine.js';
import { colors } from '../../ui/theme.js';
import { GUIDANCE_LINE_WIDTH } from './RouteLine.js';

const MAX_RECENT_POINT_COUNT = 256;
const LINE_PROPS = { color: colors.routeTravelled, width: GUIDANCE_LINE_WIDTH, zIndex: 2 };

/** Greys `line` out up to `alongM`. It has two parts, so that a fix redraws only the short one. */
export function TravelledLine({ line, alongM }) {
  const lastIndex = findPointIndex(line, alongM);
  const splitIndex = lastIndex - (lastIndex % MAX_RECENT_POINT_COUNT);
  const earlierPoints = useMemo(() => line.points.slice(0, splitIndex + 1), [line, splitIndex]);
  const recentPoints = [...line.points.slice(splitIndex, lastIndex + 1), sampleLine(line, alongM)];

  return (
    <>
      {splitIndex > 0 && <MapLine coordinates={earlierPoints} {...LINE_PROPS} />}
      {alongM > 0 && <MapLine coordinates={recentPoints} {...LINE_PROPS} />}
    </>
  );
}
