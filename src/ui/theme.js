export const colors = {
  background: '#101014',
  bar: '#0D0F14',
  card: '#1A1C22',
  border: '#23262F',
  track: '#2E323D',
  text: '#FFFFFF',
  muted: '#A8A8B3',

  disabled: '#6B6E7B',
  neutral: '#646B80',
  primary: '#2563EB',
  primaryMuted: '#17305F',
  link: '#60A5FA',
  selected: '#0E1B2E',
  danger: '#EF4444',
  dangerText: '#F87171',
  dangerSurface: '#2D1215',
  success: '#34D399',
  successSurface: '#0F2D1B',
  warning: '#FBBF24',
  warningSurface: '#2E2410',
  sun: '#FBBF24',
  paleSun: '#FDE08A',
  cloud: '#D1D5DB',
  rain: '#60A5FA',
  route: '#1E88E5',
  routeTravelled: '#9DB2C6',
  mapLand: '#F3F1E8',
  mapWater: '#AFD4E6',
  mapPark: '#CBDFB8',
  mapMajorRoad: '#FBE3A6',
  mapLabel: '#4A5260',
  mapLabelSurface: 'rgba(255, 255, 255, 0.85)',
  mapShade: 'rgba(16, 16, 20, 0.45)',
  savedArea: '#059669',
  savedAreaFill: 'rgba(52, 211, 153, 0.15)',
  positionHalo: 'rgba(37, 99, 235, 0.2)',
  clusterHalo: 'rgba(26, 28, 34, 0.2)',
  overlay: 'rgba(13, 15, 20, 0.88)',
  cardVeil: 'rgba(26, 28, 34, 0.7)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  white: '#FFFFFF',
  transparent: 'transparent',
};

/** Foreground and surface colours of badges and banners. */
export const tones = {
  neutral: { color: colors.text, surface: colors.card },
  info: { color: colors.link, surface: colors.selected },
  success: { color: colors.success, surface: colors.successSurface },
  warning: { color: colors.warning, surface: colors.warningSurface },
  danger: { color: colors.dangerText, surface: colors.dangerSurface },
  overlay: { color: colors.text, surface: colors.overlay },
};

export const spacing = { xxs: 2, xs: 4, sm: 8, gap: 12, card: 14, page: 16, section: 24 };

export const radii = { badge: 8, control: 10, row: 12, card: 16, map: 20, round: 999 };

export const TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 56;

export const shadows = {
  floating: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)' },
  marker: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)' },
};

// Each weight is its own family: Android does not select a loaded font by `fontWeight`.
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

function createTextStyle(fontFamily, fontSize, lineHeight, overrides) {
  return { fontFamily, fontSize, lineHeight, color: colors.text, ...overrides };
}

export const typography = {
  display: createTextStyle(fonts.extraBold, 30, 36, { letterSpacing: -0.6 }),
  screen: createTextStyle(fonts.extraBold, 22, 28, { letterSpacing: -0.4 }),
  section: createTextStyle(fonts.bold, 18, 24, { letterSpacing: -0.3 }),
  card: createTextStyle(fonts.bold, 16, 21, { letterSpacing: -0.2 }),
  body: createTextStyle(fonts.regular, 15, 21),
  bodyStrong: createTextStyle(fonts.semiBold, 15, 21),
  secondary: createTextStyle(fonts.regular, 13, 18, { color: colors.muted }),
  label: createTextStyle(fonts.semiBold, 13, 18),
  small: createTextStyle(fonts.regular, 12, 16, { color: colors.muted }),
  caption: createTextStyle(fonts.medium, 11, 15, { color: colors.muted }),
};

const DAY_COLORS = [
  { fill: '#E8620C', text: colors.background },
  { fill: '#8B4FE8', text: colors.white },
  { fill: '#0A9A8E', text: colors.background },
  { fill: '#D6247A', text: colors.white },
  { fill: '#2470E0', text: colors.white },
  { fill: '#5A9A16', text: colors.background },
  { fill: '#B08400', text: colors.background },
];

/** Returns the `{ fill, text }` colours of a trip day; the seven pairs rotate. */
export function getDayColor(dayIndex) {
  return DAY_COLORS[dayIndex % DAY_COLORS.length];
}

export const categoryStyles = {
  beach: { icon: 'beach', color: '#C77700' },
  waterfall: { icon: 'waterfall', color: '#0891B2' },
  castle: { icon: 'castle', color: '#8B5CF6' },
  museum: { icon: 'bank', color: '#C040C8' },
  trail: { icon: 'hiking', color: '#1F9448' },
  village: { icon: 'home-group', color: '#D2552B' },
  cave: { icon: 'tunnel', color: '#8A7563' },
  lake: { icon: 'waves', color: '#2B7FD9' },
  viewpoint: { icon: 'binoculars', color: '#0D9488' },
  market: { icon: 'storefront', color: '#E0407B' },
  monument: { icon: 'pillar', color: '#6672E0' },
  natural_site: { icon: 'leaf', color: '#64921A' },
  other: { icon: 'map-marker-star', color: '#6B7A90' },
};

/** Elevation profile colours, from the gentlest slope band to the steepest. */
export const slopeColors = ['#34D399', '#FACC15', '#FB923C', '#EF4444'];

export const surfaceColors = {
  paved: '#646B80',
  gravel: '#8FA3BC',
  dirt: '#D4B88A',
  grass: '#7FB069',
  rock: '#C9CDD6',
  sand: '#F4E3A1',
  path: '#A08562',
  unknown: '#3A3F4D',
};
