import {memo} from 'react';
import {View} from 'react-native';
import type {DiffLine} from '../../../domain/review/diff';
import {countOf} from '../../../domain/text';
import {isRightToLeft, Text} from '../../common';

const LOOKS = {
  added: {ground: 'bg-good/10', sign: '+', tone: 'ink', gutter: 'good'},
  removed: {ground: 'bg-bad/10', sign: '−', tone: 'ink', gutter: 'bad'},
  context: {
    ground: 'bg-transparent',
    sign: ' ',
    tone: 'ink-soft',
    gutter: 'ink-faint',
  },
  hunk: {ground: 'bg-link/10', sign: ' ', tone: 'link', gutter: 'link'},
  note: {
    ground: 'bg-transparent',
    sign: ' ',
    tone: 'ink-faint',
    gutter: 'ink-faint',
  },
} as const;

/** A minified file's one line would make a row many screens tall. */
const MAX_LINE_LENGTH = 2_000;

const unbreakable = (text: string) => text.replaceAll(' ', '\u00a0');

/** Code runs left to right, also where its first word is Arabic or Hebrew. */
const leftToRight = (code: string) =>
  isRightToLeft(code) ? `\u200e${code}` : code;

function fitted(text: string): string {
  const excess = text.length - MAX_LINE_LENGTH;
  // A line must not wrap right after its indent.
  const start = text
    .slice(0, MAX_LINE_LENGTH)
    .replaceAll('\t', '  ')
    .replace(/^ +/, unbreakable);
  return excess > 0
    ? `${start}… (${countOf(excess, 'more character')} on GitHub)`
    : start;
}

interface DiffLineProps {
  line: DiffLine;
  /** Of the file's highest line number. */
  digits: number;
  /** Shows the old number beside the new one. */
  hasRoom?: boolean;
}

/** Lines wrap, since scrolling sideways through a long diff hides changes. */
export const DiffLineView = memo(function DiffLineRow({
  line,
  digits,
  hasRoom,
}: DiffLineProps) {
  const {ground, sign, tone, gutter} = LOOKS[line.kind];
  const {oldNumber, newNumber} = line;
  const numbers = (hasRoom ? [oldNumber, newNumber] : [newNumber ?? oldNumber])
    .map(number => (digits > 0 ? `${number ?? ''} `.padStart(digits + 1) : ''))
    .join('');
  return (
    <View className={`flex-row gap-1.5 px-2 py-0.5 ${ground}`}>
      <Text size="caption" font="mono" tone={gutter}>
        {/* Native text drops trailing spaces, but not no-break ones. */}
        {unbreakable(numbers + sign)}
      </Text>
      <Text size="caption" font="mono" tone={tone} className="flex-1">
        {leftToRight(fitted(line.text))}
      </Text>
    </View>
  );
});
