/** The colors of drawings, and of whatever stays bright in the dark theme. */
export const brand = {
  gold: '#FFD700',
  orange: '#FF9800',
  ink: '#1A1A2E',
  paper: '#FFFFFF',
  cream: '#FFFACD',
  creamDeep: '#FFE4B5',
  onGold: '#000000',
  focus: '#1B7AC6',
};

const light = {
  ...brand,
  page: '#FFFFFF',
  wash: '#FFF9C4',
  band: '#FFF176',
  card: '#FFFFFF',
  input: '#EDEDED',
  muted: '#F0F0F0',
  hairline: '#E0E0E0',
  edge: '#898989',
  track: '#0000001A',
  scrim: '#00000080',
  text: '#000000',
  secondary: '#666666',
  main: '#000000',
  onMain: '#FFFFFF',
  accent: '#7F6B00',
  accentEdge: '#A18700',
  accentTint: '#FFFAE0',
  success: '#357A38',
  successTint: '#EDF7ED',
  danger: '#C7372C',
  dangerTint: '#FEF0EF',
  warning: '#9D5D00',
  warningTint: '#FFF3E0',
  info: '#196FB5',
  infoTint: '#E9F4FE',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...brand,
  ink: '#32324E',
  page: '#121212',
  wash: '#121212',
  band: '#1E1E1E',
  card: '#1E1E1E',
  input: '#1E1E1E',
  muted: '#2A2A2A',
  hairline: '#333333',
  edge: '#737373',
  track: '#FFFFFF24',
  scrim: '#000000B3',
  text: '#FFFFFF',
  secondary: '#B0B0B0',
  main: '#FFFFFF',
  onMain: '#000000',
  accent: '#FFD700',
  accentEdge: '#FFD700',
  accentTint: '#39341A',
  success: '#4CAF50',
  successTint: '#1A271B',
  danger: '#F65D52',
  dangerTint: '#2E1C1B',
  warning: '#FF9800',
  warningTint: '#302514',
  info: '#2196F3',
  infoTint: '#152430',
};

export const palettes = { light, dark };

/** Colors with a meaning. Each reads as text on its own tint. */
export const TONES = ['accent', 'success', 'danger', 'warning', 'info'] as const;
export type Tone = (typeof TONES)[number];

/** Each fill of a badge or disc, with the color that reads on it. */
export const FILLS = {
  neutral: { fill: 'muted', on: 'text' },
  main: { fill: 'main', on: 'onMain' },
  gold: { fill: 'gold', on: 'onGold' },
  ink: { fill: 'ink', on: 'gold' },
  accent: { fill: 'accentTint', on: 'accent' },
  success: { fill: 'successTint', on: 'success' },
  danger: { fill: 'dangerTint', on: 'danger' },
  warning: { fill: 'warningTint', on: 'warning' },
  info: { fill: 'infoTint', on: 'info' },
} as const satisfies Record<string, { fill: ColorName; on: ColorName }>;
export type Fill = keyof typeof FILLS;
