import { composeCoverSvg } from './composeCoverSvg.js';
import drawings from './drawings.json';
import palettes from './palettes.json';

/** Returns the SVG of a category's cover. `seed` selects its palette, accent colours and mirroring. */
export function createCoverSvg({ category, seed, palette, gradientId }) {
  return composeCoverSvg({ drawings, palettes }, { category, seed, palette, gradientId });
}
