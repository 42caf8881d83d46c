import { createRequire } from 'node:module';
import sharp from 'sharp';
import { processImage } from '../../functions/photos/processImage.js';
import { composeCoverSvg } from '../../src/ui/covers/composeCoverSvg.js';

const require = createRequire(import.meta.url);
const COVER_ART = {
  drawings: require('../../src/ui/covers/drawings.json'),
  palettes: require('../../src/ui/covers/palettes.json'),
};
const SVG_ROOT = '<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800"';

/** Renders a category's cover art as a stored photo. `variant` selects the palette and mirror. */
export async function drawPhoto(category, variant) {
  const svg = composeCoverSvg(COVER_ART, { category, seed: String(variant), gradientId: 'sky' });
  const bytes = await sharp(Buffer.from(svg.replace('<svg', SVG_ROOT)))
    .jpeg({ quality: 95 })
    .toBuffer();
  return processImage(bytes);
}
