// Every text colour has a contrast of at least 4.5:1 on page, surface, inset and its own tint.
const LIGHT_PALETTE = {
  isDark: false,
  page: '#F4F6F8',
  surface: '#FFFFFF',
  inset: '#F1F3F6',
  outline: '#E2E6EC',
  controlOutline: '#858E9C',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  text: '#1A1A1A',
  muted: '#525C6B',
  accentFill: '#C44A18',
  onFill: '#FFFFFF',
  accent: '#B34114',
  accentTint: '#FFF0EA',
  info: '#1560AE',
  infoTint: '#EAF3FD',
  success: '#276C2B',
  successTint: '#E8F5E9',
  warning: '#8A4B00',
  warningTint: '#FFF3E0',
  danger: '#B82222',
  dangerTint: '#FFEBEE',
  dangerFill: '#C62828',
};

const DARK_PALETTE = {
  isDark: true,
  page: '#121212',
  surface: '#1E1E1E',
  inset: '#2A2A2A',
  outline: '#3A3A3A',
  controlOutline: '#7A7A7A',
  backdrop: 'rgba(0, 0, 0, 0.75)',
  text: '#F5F5F5',
  muted: '#B4B4B4',
  accentFill: '#C44A18',
  onFill: '#FFFFFF',
  accent: '#FF9468',
  accentTint: '#3A2013',
  info: '#7CC0F8',
  infoTint: '#14293D',
  success: '#85CF89',
  successTint: '#1B3320',
  warning: '#FFC266',
  warningTint: '#3B2A12',
  danger: '#FF9490',
  dangerTint: '#421717',
  dangerFill: '#C62828',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** A QR code is black on white in both themes, so that every camera can read it. */
export const QR_COLOURS = { module: '#000000', background: '#FFFFFF' };
