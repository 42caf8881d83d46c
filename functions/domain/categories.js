export const CATEGORIES = [
  'beach',
  'waterfall',
  'castle',
  'museum',
  'trail',
  'village',
  'cave',
  'lake',
  'viewpoint',
  'market',
  'monument',
  'natural_site',
  'other',
];

const INDOOR_CATEGORIES = new Set(['museum', 'castle', 'cave']);

export function isOutdoorCategory(category) {
  return !INDOOR_CATEGORIES.has(category);
}
