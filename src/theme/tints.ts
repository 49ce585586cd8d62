import {colord, extend} from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';
import type {OptionColor} from '../domain/project';
import {palettes, type Scheme} from './tokens';

extend([a11y, mix]);

const READABLE_CONTRAST = 5;
const VISIBLE_CONTRAST = 3;
const TINT_STRENGTH = 0.16;
const LIGHTNESS_STEP = 0.03;

interface Tint {
  background: string;
  text: string;
}

function shiftedUntil(contrast: number, color: string, ground: string): string {
  const step = colord(ground).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  let shifted = colord(color);
  while (shifted.contrast(ground) < contrast) {
    shifted = shifted.lighten(step);
  }
  return shifted.toHex();
}

const knownTints = new Map<string, Tint>();

/** A wash of any colour, and that colour shifted until it reads on the wash. */
export function tintOf(color: string, scheme: Scheme): Tint {
  const key = scheme + color;
  let tint = knownTints.get(key);
  if (!tint) {
    const {card} = palettes[scheme];
    const visible = shiftedUntil(VISIBLE_CONTRAST, color, card);
    const background = colord(card).mix(visible, TINT_STRENGTH).toHex();
    tint = {
      background,
      text: shiftedUntil(READABLE_CONTRAST, color, background),
    };
    knownTints.set(key, tint);
  }
  return tint;
}

const optionsOf = (
  scheme: Scheme,
  own: Record<'ORANGE' | 'PINK', string>,
): Record<OptionColor, string> => ({
  GRAY: palettes[scheme]['ink-faint'],
  BLUE: palettes[scheme].link,
  GREEN: palettes[scheme].good,
  YELLOW: palettes[scheme].caution,
  RED: palettes[scheme].bad,
  PURPLE: palettes[scheme]['brand-ink'],
  ...own,
});

/** GitHub's eight colours for select options. */
export const optionColors = {
  dark: optionsOf('dark', {ORANGE: '#ff9d5c', PINK: '#f78fcb'}),
  light: optionsOf('light', {ORANGE: '#a84300', PINK: '#ad2a7a'}),
};

const AVATAR_COLORS = [
  '#33708f',
  '#8f338a',
  '#8f5233',
  '#2f7a57',
  '#5a4fbf',
  '#a13a52',
];

/** A steady ground for someone's initial. */
export function avatarColorOf(login: string): string | undefined {
  const sum = [...login].reduce((total, char) => total + char.charCodeAt(0), 0);
  return AVATAR_COLORS[sum % AVATAR_COLORS.length];
}
