import { colors } from '../ui/theme.js';

export const DANGER_ICONS = {
  fallen_tree: 'pine-tree-variant',
  landslide: 'landslide',
  flooding: 'waves-arrow-up',
  closed: 'boom-gate',
  other: 'alert',
};

export const DANGER_MARKER = { icon: 'alert', color: colors.danger };

/** Returns the `markers` of an elevation profile. */
export function toProfileMarkers(dangers) {
  return dangers.items.map(({ id, distanceM }) => ({ id, distanceM, ...DANGER_MARKER }));
}
