import type {ComponentProps} from 'react';
import {Text as NativeText} from 'react-native';

// Tailwind keeps only the classes that it finds written out in full.
const SIZES = {
  micro: 'text-micro',
  caption: 'text-caption',
  footnote: 'text-footnote',
  body: 'text-body',
  heading: 'text-heading',
  title: 'text-title',
  display: 'text-display',
};

const TONES = {
  ink: 'text-ink',
  'ink-soft': 'text-ink-soft',
  'ink-faint': 'text-ink-faint',
  'brand-ink': 'text-brand-ink',
  'on-brand': 'text-on-brand',
  good: 'text-good',
  caution: 'text-caution',
  bad: 'text-bad',
  link: 'text-link',
};

const FONTS = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  mono: 'font-mono',
  'mono-bold': 'font-mono-bold',
};

export type Tone = keyof typeof TONES;

interface TextProps extends ComponentProps<typeof NativeText> {
  size?: keyof typeof SIZES;
  tone?: Tone;
  font?: keyof typeof FONTS;
}

/** The largest system text size that the layouts are made for. */
export const MAX_TEXT_SCALE = 2;

/** Text that never scrolls away grows less, to leave room for what does. */
export const PINNED_TEXT_SCALE = 1.5;

export function Text({
  size = 'body',
  tone = 'ink',
  font = 'regular',
  className = '',
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      className={`${SIZES[size]} ${TONES[tone]} ${FONTS[font]} ${className}`}
      {...props}
    />
  );
}
