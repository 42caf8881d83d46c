import drawings from './drawings.json';
import palettes from './palettes.json';

const PALETTE_NAMES = Object.keys(palettes);

// The drawings use the midday palette, in which every slot has a unique colour.
const SLOT_BY_COLOR = Object.fromEntries(
  Object.entries(palettes.midday).map(([slot, color]) => [color, slot]),
);

function hashString(text) {
  return [...text].reduce((hash, character) => (hash * 31 + character.codePointAt(0)) % 65_521, 0);
}

/** Returns the SVG of a category's cover. `seed` selects one of four palettes and a mirror. */
export function createCoverSvg({ category, seed = '', palette, gradientId }) {
  const hash = hashString(seed);
  const paletteColors = palettes[palette ?? PALETTE_NAMES[hash % PALETTE_NAMES.length]];
  const isMirrored = Math.floor(hash / PALETTE_NAMES.length) % 2 === 1;
  const drawing = drawings[category]
    .replace(/#[0-9A-F]{6}/g, (color) => paletteColors[SLOT_BY_COLOR[color]])
    .replace(/\bsky\b/g, gradientId);
  const transform = isMirrored ? 'matrix(-1 0 0 1 400 0)' : 'matrix(1 0 0 1 0 0)';

  return `<svg viewBox="0 0 400 250" preserveAspectRatio="xMidYMid slice"><g transform="${transform}">${drawing}</g></svg>`;
}
