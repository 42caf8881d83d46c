import { COLORS, SHADE_KINDS, SHADE_OPACITY } from './style.js';

// One palette serves every tile: a colour maps to the same entry on both sides of a tile edge, and
// quantising a pixel is a table look-up.
const PALETTE_SIZE = 256;
const BLEND_WEIGHTS = [0.2, 0.4, 0.6, 0.8];
const GROUND_NAMES = ['land', 'builtUp', 'grass', 'forest', 'rock', 'glacier'];

function parseColor(hexColor) {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

function blendColors(background, foreground, weight) {
  return background.map((value, index) => Math.round(value + (foreground[index] - value) * weight));
}

function computeSquaredDistance(first, second) {
  return (first[0] - second[0]) ** 2 + (first[1] - second[1]) ** 2 + (first[2] - second[2]) ** 2;
}

function listShadedColors(groundName) {
  return SHADE_KINDS.map((_, index) => {
    const opacity = 1 - (1 - SHADE_OPACITY) ** (index + 1);
    return blendColors(parseColor(COLORS[groundName]), parseColor(COLORS.shade), opacity);
  });
}

/** Starts from the flat colours, then repeatedly adds the antialiasing blend that is served worst. */
function createPalette() {
  const palette = [
    ...Object.values(COLORS).map(parseColor),
    ...GROUND_NAMES.flatMap(listShadedColors),
  ];
  const blends = palette
    .flatMap((first, index) => palette.slice(0, index).map((second) => [first, second]))
    .flatMap((pair) => BLEND_WEIGHTS.map((weight) => blendColors(...pair, weight)))
    .map((color) => ({
      color,
      error: Math.min(...palette.map((entry) => computeSquaredDistance(entry, color))),
    }));
  while (palette.length < PALETTE_SIZE) {
    const { color } = blends.reduce((worst, blend) => (blend.error > worst.error ? blend : worst));
    palette.push(color);
    for (const blend of blends) {
      blend.error = Math.min(blend.error, computeSquaredDistance(color, blend.color));
    }
  }
  return palette;
}

/** The `[red, green, blue]` entries of every tile. */
export const PALETTE = createPalette();

// Palette indexes by colour at 6 bits per channel, filled on first use; -1 is not yet computed.
const indexesByColor = new Int16Array(2 ** 18).fill(-1);

function findNearestIndex(colorKey) {
  const color = [12, 6, 0].map((shift) => ((colorKey >> shift) & 63) * 4 + 1.5);
  const distances = PALETTE.map((entry) => computeSquaredDistance(entry, color));
  return distances.indexOf(Math.min(...distances));
}

/** Writes the palette index of each pixel, a little-endian RGBA word, to `indexes`. */
export function quantizePixels(pixels, indexes) {
  for (let offset = 0; offset < pixels.length; offset += 1) {
    const pixel = pixels[offset];
    const colorKey = ((pixel & 0xfc) << 10) | ((pixel & 0xfc00) >> 4) | ((pixel & 0xfc0000) >> 18);
    if (indexesByColor[colorKey] < 0) indexesByColor[colorKey] = findNearestIndex(colorKey);
    indexes[offset] = indexesByColor[colorKey];
  }
}
