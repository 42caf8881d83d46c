import {
  computeElevationRange,
  getSlopeBand,
  sampleProfile,
  SLOPE_SECTION_M,
} from '@embellie/domain/trailProfile';
import { area, line } from 'd3-shape';

// A narrower elevation range would draw a towpath like a mountain.
const MIN_ELEVATION_SPAN_M = 150;
const VERTICAL_MARGIN = 10;
const SAMPLE_SPACING = 2;
// Neighbouring 100 m sections share the colour of their mean slope, in groups this many points wide.
const MIN_STRETCH_WIDTH = 9;
const MAX_ELEVATION_TICK_COUNT = 4;
const MIN_DISTANCE_TICK_SPACING = 44;
// The label of the total distance takes the right end of the axis.
const TOTAL_LABEL_WIDTH = 64;
// An elevation label stands on the left end of its grid line.
const ELEVATION_LABEL = { width: 46, height: 15 };

/** Lists the multiples, within a range, of the smallest round step of at least `minStep`. */
function listRoundValues(minValue, maxValue, minStep) {
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = [1, 2, 5, 10].map((factor) => factor * magnitude).find((size) => size >= minStep);
  const firstIndex = Math.ceil(minValue / step);
  const count = Math.floor(maxValue / step) - firstIndex + 1;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * step);
}

/** Merges a segment's slope sections into `{ startM, endM, band }` stretches of one colour. */
function listStretches(sections, groupSize) {
  const stretches = [];
  for (let index = 0; index < sections.length; index += groupSize) {
    const group = sections.slice(index, index + groupSize);
    const slopeSum = group.reduce((sum, { slopePct }) => sum + Math.abs(slopePct), 0);
    const band = getSlopeBand(slopeSum / group.length);
    const { endM } = group.at(-1);
    if (stretches.at(-1)?.band === band) stretches.at(-1).endM = endM;
    else stretches.push({ startM: group[0].startM, endM, band });
  }
  return stretches;
}

/** Leaves out the ticks whose label the curve would cross, unless that leaves fewer than two. */
function selectLabelledTicks(ticks, curvePoints, toY) {
  const leftYs = curvePoints.filter(([x]) => x <= ELEVATION_LABEL.width).map(([, y]) => y);
  const clearTicks = ticks.filter(
    (ele) => !leftYs.some((y) => y <= toY(ele) && y >= toY(ele) - ELEVATION_LABEL.height),
  );
  return clearTicks.length >= 2 ? clearTicks : ticks;
}

/**
 * Lays out a profile that has elevation in a box of `width` by `height` points.
 *
 * @returns the scales `toX(distanceM)` and `toY(ele)`; `areaPaths`, one per segment; `stretches`
 *   as `{ band, path, startX, endX }`; and, in metres, the round `distanceTicks`, `elevationTicks`
 *   and the `labelledElevations` among them.
 */
export function layOutProfile(profile, { width, height }) {
  const { minEleM, maxEleM } = computeElevationRange(profile);
  const spanM = Math.max(maxEleM - minEleM, MIN_ELEVATION_SPAN_M);
  const metresPerPoint = Math.max(profile.distanceM, 1) / width;
  const toX = (distanceM) => distanceM / metresPerPoint;
  const toY = (ele) =>
    height - VERTICAL_MARGIN - ((ele - minEleM) / spanM) * (height - 2 * VERTICAL_MARGIN);

  function listPoints(segment, { startM, endM }) {
    const stepCount = Math.ceil(toX(endM - startM) / SAMPLE_SPACING);
    const segmentProfile = { distanceM: segment.distances.at(-1), segments: [segment] };
    return Array.from({ length: stepCount + 1 }, (_, step) => {
      const distanceM = startM + ((endM - startM) * step) / stepCount;
      return [toX(distanceM), toY(sampleProfile(segmentProfile, distanceM).ele)];
    });
  }

  const groupSize = Math.ceil(MIN_STRETCH_WIDTH / toX(SLOPE_SECTION_M));
  const stretchLists = profile.segments.map((segment) =>
    listStretches(segment.sections, groupSize).map((stretch) => ({
      band: stretch.band,
      points: listPoints(segment, stretch),
    })),
  );
  const curvePoints = stretchLists.flat().flatMap(({ points }) => points);
  const elevationTicks = listRoundValues(
    minEleM,
    minEleM + spanM,
    spanM / MAX_ELEVATION_TICK_COUNT,
  );
  const drawLine = line().digits(1);
  const drawArea = area().y0(height).digits(1);

  return {
    toX,
    toY,
    areaPaths: stretchLists
      .filter((stretches) => stretches.length > 0)
      .map((stretches) => drawArea(stretches.flatMap(({ points }) => points))),
    stretches: stretchLists.flat().map(({ band, points }) => ({
      band,
      path: drawLine(points),
      startX: points[0][0],
      endX: points.at(-1)[0],
    })),
    elevationTicks,
    labelledElevations: selectLabelledTicks(elevationTicks, curvePoints, toY),
    distanceTicks: listRoundValues(
      0,
      (width - TOTAL_LABEL_WIDTH) * metresPerPoint,
      MIN_DISTANCE_TICK_SPACING * metresPerPoint,
    ),
  };
}
