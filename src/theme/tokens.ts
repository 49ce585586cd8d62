export type Scheme = 'light' | 'dark';

const dark = {
  page: '#0c0e14',
  panel: '#12151d',
  card: '#191d27',
  pressed: '#222736',
  line: '#272d3a',
  'line-bold': '#3a4252',
  ink: '#f3f5fa',
  'ink-soft': '#aab2c1',
  'ink-faint': '#8b94a6',
  brand: '#6f52e6',
  'on-brand': '#ffffff',
  'brand-tint': '#231d3f',
  'brand-ink': '#c4b8ff',
  good: '#4ad29b',
  caution: '#f2bb55',
  'caution-tint': '#2a2419',
  bad: '#ff7a86',
  'bad-tint': '#2e1c23',
  link: '#74b1ff',
  scrim: '#000000',
};

export type ColorName = keyof typeof dark;
type Palette = Record<ColorName, string>;

const light: Palette = {
  page: '#f5f6fa',
  panel: '#eceef4',
  card: '#ffffff',
  pressed: '#e3e6ee',
  line: '#dde1ea',
  'line-bold': '#b9c0cf',
  ink: '#141722',
  'ink-soft': '#454d5f',
  'ink-faint': '#5b6477',
  brand: '#6446dc',
  'on-brand': '#ffffff',
  'brand-tint': '#e9e4ff',
  'brand-ink': '#5134c4',
  good: '#0b7048',
  caution: '#855700',
  'caution-tint': '#f3ead6',
  bad: '#bb2538',
  'bad-tint': '#fbe6e9',
  link: '#0f5cbd',
  scrim: '#2a2f3f',
};

export const palettes: Record<Scheme, Palette> = {light, dark};

/** Size and line height, in points. */
export const textSizes = {
  micro: [11, 14],
  caption: [12, 16],
  footnote: [13, 18],
  body: [15, 21],
  heading: [17, 22],
  title: [20, 26],
  display: [28, 34],
} as const;

/** Each weight is a family of its own: the one naming that iOS and Android share. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'GeistMono-Regular',
  'mono-bold': 'GeistMono-Bold',
} as const;

export const radii = {none: 0, sm: 7, md: 10, lg: 14, xl: 22, full: 999};

/** The one shadow, for what floats over a list. */
export const floatingShadow = '0 6px 16px rgba(0, 0, 0, 0.28)';
