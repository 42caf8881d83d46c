import { getDayColor } from '../../../ui/theme.js';
import { LegLine } from './LegLine.js';

/** Joins a day's `places` in order. */
export function DayRoute({ places, dayIndex }) {
  const color = getDayColor(dayIndex).fill;

  return places
    .slice(1)
    .map((to, index) => <LegLine key={to.id} from={places[index]} to={to} color={color} />);
}
