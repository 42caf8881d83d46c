import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { LRUCache } from 'lru-cache';
import { LINE_HEIGHT, placeLabels, SUMMIT_MARK_HEIGHT } from './placeLabels.js';
import { COLORS, LABEL_HALO_WIDTH } from './style.js';

const FONT_FAMILY = 'Inter';
const FONT_FILES = ['600SemiBold/Inter_600SemiBold.ttf', '700Bold/Inter_700Bold.ttf'];

const { resolve: resolvePackageFile } = createRequire(import.meta.url);
for (const file of FONT_FILES) {
  GlobalFonts.registerFromPath(resolvePackageFile(`@expo-google-fonts/inter/${file}`), FONT_FAMILY);
}

const measuringContext = createCanvas(1, 1).getContext('2d');
const textWidths = new LRUCache({ max: 20_000 });

function formatFont({ weight, size }) {
  return `${weight} ${size}px ${FONT_FAMILY}`;
}

function measureText(text, style) {
  const font = formatFont(style);
  const key = `${font} ${text}`;
  if (!textWidths.has(key)) {
    measuringContext.font = font;
    textWidths.set(key, measuringContext.measureText(text).width);
  }
  return textWidths.get(key);
}

function drawSummitMark(context, top) {
  context.beginPath();
  context.moveTo(0, top);
  context.lineTo(4, top + SUMMIT_MARK_HEIGHT - 1);
  context.lineTo(-4, top + SUMMIT_MARK_HEIGHT - 1);
  context.fill();
}

function drawLabel(context, { lines, style, x, y, angle, height }) {
  context.save();
  context.translate(x, y);
  context.rotate(angle);
  context.font = formatFont(style);
  context.fillStyle = style.color;
  context.strokeStyle = style.halo ?? COLORS.land;
  if (style.hasSummitMark) drawSummitMark(context, -height / 2);
  const getLineY = (index) => height / 2 - (lines.length - index - 0.5) * style.size * LINE_HEIGHT;
  lines.forEach((line, index) => context.strokeText(line, 0, getLineY(index)));
  lines.forEach((line, index) => context.fillText(line, 0, getLineY(index)));
  context.restore();
}

export function drawLabels(context, candidates, tile) {
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineJoin = 'round';
  context.lineWidth = LABEL_HALO_WIDTH;
  for (const label of placeLabels(candidates, tile, measureText)) drawLabel(context, label);
}
