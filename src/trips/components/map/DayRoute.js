import { MapLine } from '../../../map/MapLine.js';
import { getDayColor } from '../../../ui/theme.js';

/** Joins a day's `places` in order. */
export function DayRoute({ places, dayIndex }) {
  if (places.length < 2) return null;

  return <MapLine coordinates={places} color={getDayColor(dayIndex).fill} width={3} isDashed />;
}
