import {memo, useDeferredValue, useState} from 'react';
import {Text as NativeText, StyleSheet, View} from 'react-native';
import type {DiffLine} from '../../../domain/review/diff';
import type {Hunk} from '../../../domain/review/hunks';
import {runsOfLine, type DiffRun} from '../../../domain/review/lineRuns';
import {countOf} from '../../../domain/text';
import {fonts, textSizes, useColors} from '../../../theme';
import {Button, isRightToLeft, MAX_TEXT_SCALE, Pressable} from '../../common';
import {CODE_COLORS} from '../../markdown';

const LOOKS = {
  added: {ground: 'bg-good/10', sign: '+', color: 'good'},
  removed: {ground: 'bg-bad/10', sign: '−', color: 'bad'},
  context: {ground: 'bg-transparent', sign: ' ', color: 'ink-faint'},
} as const;

const lookOf = ({kind}: DiffLine) =>
  LOOKS[kind === 'added' || kind === 'removed' ? kind : 'context'];

/** As the last two digits of a colour. */
const MARK_OPACITY = '40';

/** A minified file's one line would make a row many screens tall. */
const MAX_LINE_LENGTH = 2_000;
/** Wrapped text keeps at most this much indent, or a phone would have no room left for it. */
const MAX_HANGING_INDENT = 16;

/** Native text drops trailing spaces and wraps after leading ones, but not no-break ones. */
const unbreakable = (text: string) =>
  text.replaceAll('\t', '  ').replaceAll(' ', '\u00a0');

/** What follows the indent, up to the longest that is shown. */
function shownRuns(runs: DiffRun[], indent: number): DiffRun[] {
  let passed = 0;
  return runs.flatMap(run => {
    const text = run.text.slice(
      Math.max(0, indent - passed),
      Math.max(0, MAX_LINE_LENGTH - passed),
    );
    const isFirst = passed <= indent;
    passed += run.text.length;
    return text
      ? {...run, text: isFirst ? text.replace(/^\s+/, unbreakable) : text}
      : [];
  });
}

interface CodeProps {
  hunk: Hunk;
  line: DiffLine;
  /** Line numbers, padded to the file's widest. */
  numbers?: string;
}

// Styles, not classes: a screenful has hundreds of these nodes, and each class costs a lookup.
const Code = memo(function LineCode({
  hunk,
  line,
  numbers = '',
  isPlain,
}: CodeProps & {isPlain?: boolean}) {
  const colors = useColors();
  const runs = isPlain ? [{text: line.text}] : runsOfLine(hunk, line);
  const {sign, color} = lookOf(line);
  const indent = /^[ \t]*/.exec(line.text)![0].slice(0, MAX_HANGING_INDENT);
  const excess = line.text.length - MAX_LINE_LENGTH;
  const styleOf = ({isChanged, role}: DiffRun) =>
    isChanged
      ? {backgroundColor: colors[color] + MARK_OPACITY}
      : role && {color: colors[CODE_COLORS[role]]};
  return (
    <>
      <NativeText
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[styles.code, {color: colors[color]}]}>
        {unbreakable(`${numbers}${sign} ${indent}`)}
      </NativeText>
      <NativeText
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[styles.code, styles.rest, {color: colors.ink}]}>
        {/* Code runs left to right, also where its first word is Arabic or Hebrew. */}
        {isRightToLeft(line.text) && '\u200e'}
        {shownRuns(runs, indent.length).map((run, index) => {
          const style = styleOf(run);
          return style ? (
            <NativeText key={index} style={style}>
              {run.text}
            </NativeText>
          ) : (
            run.text
          );
        })}
        {excess > 0 && `… (${countOf(excess, 'more character')} on GitHub)`}
      </NativeText>
    </>
  );
});

const LINES_AT_ONCE = 50;

/** Lines that can't be tapped, such as a comment's own or a suggestion's. */
export function DiffLines({hunk}: {hunk: Hunk}) {
  const [count, setCount] = useState(LINES_AT_ONCE);
  // So many lines are too much to colour in the task that mounts them.
  const isPlain = useDeferredValue(false, true);
  const next = Math.min(hunk.lines.length - count, LINES_AT_ONCE);
  return (
    <>
      {hunk.lines.slice(0, count).map((line, index) => (
        <View
          key={index}
          className={`flex-row px-2 py-0.5 ${lookOf(line).ground}`}>
          <Code hunk={hunk} line={line} isPlain={isPlain} />
        </View>
      ))}
      {next > 0 && (
        <Button
          label={`Show ${countOf(next, 'more line')}`}
          icon="chevron-down"
          variant="plain"
          compact
          onPress={() => setCount(count + next)}
        />
      )}
    </>
  );
}

export interface LineActions {
  onPress(path: string, line: DiffLine): void;
  onLongPress(path: string, line: DiffLine): void;
}

interface DiffLineProps extends CodeProps, LineActions {
  path: string;
  isSelected: boolean;
}

function labelOf({kind, text, oldNumber, newNumber}: DiffLine): string {
  const change = kind === 'context' ? '' : `, ${kind}`;
  return kind === 'note'
    ? text
    : `Line ${newNumber ?? oldNumber}${change}: ${text.slice(0, MAX_LINE_LENGTH).trim()}`;
}

/** Lines wrap, since scrolling sideways through a long diff hides changes. */
export const DiffLineView = memo(function DiffLineButton({
  path,
  isSelected,
  onPress,
  onLongPress,
  ...code
}: DiffLineProps) {
  const {line} = code;
  return (
    <Pressable
      role="button"
      testID="diff-line"
      aria-label={labelOf(line)}
      accessibilityHint="Comments on this line"
      disabled={line.kind === 'note'}
      onPress={() => onPress(path, line)}
      onLongPress={() => onLongPress(path, line)}
      className={`grow flex-row px-2 py-1 active:bg-pressed ${isSelected ? 'bg-brand-tint' : lookOf(line).ground}`}>
      <Code {...code} />
    </Pressable>
  );
});

const [fontSize, lineHeight] = textSizes.caption;
const styles = StyleSheet.create({
  code: {fontFamily: fonts.mono, fontSize, lineHeight},
  rest: {flex: 1},
});
