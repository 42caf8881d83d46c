import { LabelMarker } from '../../map/LabelMarker.js';
import { chooseLabelSide } from '../streetLabel.js';

/** Names the street of the next manoeuvre on the map, if the `view` has room for it. */
export function StreetLabel({ session: { route, progress }, view }) {
  const step = route?.steps[progress.manoeuvre.stepIndex];
  if (!step?.streetName || step.type === 'arrive' || progress.isOffRoute) return null;

  const pointIndex = step.exitPointIndex ?? step.pointIndex;
  const side = chooseLabelSide(route.line, pointIndex, view);
  const coordinate = route.line.points[pointIndex];
  return (
    side && <LabelMarker aria-hidden coordinate={coordinate} side={side} text={step.streetName} />
  );
}
