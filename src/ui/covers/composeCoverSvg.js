// The slots that paint roofs, parasols and awnings: red, blue-green or stone.
const ACCENT_SCHEMES = [
  {},
  { accent: 'water', accentShade: 'near' },
  { accent: 'rockShade', accentShade: 'foreground' },
];

function hashString(text) {
  return [...text].reduce((hash, character) => (hash * 31 + character.codePointAt(0)) % 65_521, 0);
}

/** `createCoverSvg` with the art as an argument, because Node cannot import JSON as Metro does. */
export function composeCoverSvg(
  { drawings, palettes },
  { category, seed = '', palette, gradientId },
) {
  const paletteNames = Object.keys(palettes);
  // The drawings use the midday palette, in which every slot has a unique colour.
  const slotByColor = Object.fromEntries(
    Object.entries(palettes.midday).map(([slot, color]) => [color, slot]),
  );
  const hash = hashString(seed);
  const paletteColors = palettes[palette ?? paletteNames[hash % paletteNames.length]];
  const variant = Math.floor(hash / paletteNames.length);
  const isMirrored = variant % 2 === 1;
  const accentSlots = ACCENT_SCHEMES[palette ? 0 : variant % ACCENT_SCHEMES.length];
  const getSlotColor = (slot) => paletteColors[accentSlots[slot] ?? slot];
  const drawing = drawings[category]
    .replace(/#[0-9A-F]{6}/g, (color) => getSlotColor(slotByColor[color]))
    .replace(/\bsky\b/g, gradientId);
  const transform = isMirrored ? 'matrix(-1 0 0 1 400 0)' : 'matrix(1 0 0 1 0 0)';

  return `<svg viewBox="0 0 400 250" preserveAspectRatio="xMidYMid slice"><g transform="${transform}">${drawing}</g></svg>`;
}
