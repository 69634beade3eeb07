export const colors = {
  background: '#000000',
  bar: '#0a0a0a',
  card: '#111111',
  sheet: '#151515',
  raised: '#1c1c1c',
  hairline: '#252525',
  outline: '#3d3d3d',
  control: '#6b6b6b',
  accent: '#ffaa00',
  onAccent: '#171000',
  accentText: '#ffd36a',
  accentTint: 'rgba(255, 170, 0, 0.12)',
  accentOutline: 'rgba(255, 170, 0, 0.5)',
  accentGlow: 'rgba(255, 170, 0, 0.45)',
  accentSurface: '#1f1705',
  text: '#f5f5f5',
  secondaryText: '#9b9b9b',
  danger: '#ff6868',
  dangerTint: 'rgba(255, 104, 104, 0.12)',
  dangerSurface: '#2a1212',
  sticker: '#f5f5f0',
  onSticker: '#111111',
  tape: '#ecd9a7',
  onTape: '#1c1608',
  paper: '#ffffff',
  paperRule: '#d4d4d4',
  scrim: 'rgba(0, 0, 0, 0.6)',
  overlay: 'rgba(17, 17, 17, 0.88)',
  overlayOutline: 'rgba(255, 255, 255, 0.16)',
  transparent: 'rgba(0, 0, 0, 0)',
};

/** The drawn tote of a bin without a photo. */
export const totePalettes = [
  { backdrop: '#16212d', body: '#3b5f8a', lid: '#28466b' },
  { backdrop: '#271615', body: '#93322c', lid: '#2f6b4a' },
  { backdrop: '#1d1e21', body: '#43464d', lid: '#d9a820' },
  { backdrop: '#16231b', body: '#3f6b4f', lid: '#2b4d38' },
  { backdrop: '#201a2b', body: '#5d4a86', lid: '#44356a' },
  { backdrop: '#272114', body: '#8a6d3b', lid: '#655029' },
];

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  marker: 'PermanentMarker_400Regular',
};

export const typography = {
  title: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 39, letterSpacing: -0.9 },
  headline: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  row: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  action: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

export const radii = { chip: 5, tile: 10, control: 14, card: 14, button: 16, sheet: 28, pill: 999 };

export const sizes = { screenMargin: 18, touchTarget: 44, button: 52, iconTile: 38 };

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
export const MOTION_DURATION_MS = 220;
export const MAX_FONT_SCALE = 2;
