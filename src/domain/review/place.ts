import * as v from 'valibot';
import {codeBlock, joinBlocks} from '../markdown/writing';
import {weakMemoize} from '../memo';
import {parsePatch, type ChangedFile, type DiffLine} from './diff';
import {hunksOf} from './hunks';

const LineRef = v.object({
  /** Left is the old file, right the new. */
  side: v.picklist(['left', 'right']),
  line: v.number(),
});
type LineRef = v.InferOutput<typeof LineRef>;

/** The lines that a comment is about, as of one commit. */
export const Place = v.object({
  ...LineRef.entries,
  commit: v.string(),
  path: v.string(),
  /** Set for a range, which ends at `line`. */
  start: v.optional(LineRef),
  /** The patch's lines up to this place: all of a range, and at least a few. */
  excerpt: v.string(),
});
export type Place = v.InferOutput<typeof Place>;

/** Some lines of one of the pull request's own hunks, by their indexes in it. */
export interface LineRange {
  path: string;
  lines: DiffLine[];
  from: number;
  to: number;
}

const EXCERPT_LINES = 4;
const SIGNS = {added: '+', removed: '-', context: ' ', hunk: '', note: ''};

const isCode = ({kind}: DiffLine) => SIGNS[kind] !== '';

export const patchLineOf = ({kind, text}: DiffLine) => SIGNS[kind] + text;

/** GitHub counts unchanged lines on the right. */
const refOf = ({oldNumber = 0, newNumber}: DiffLine): LineRef =>
  newNumber
    ? {side: 'right', line: newNumber}
    : {side: 'left', line: oldNumber};

const isAt = (line: DiffLine, ref: LineRef) =>
  (ref.side === 'left' ? line.oldNumber : line.newNumber) === ref.line;

/** `lines` end at the place. */
function excerptOf(lines: DiffLine[], start?: LineRef): string {
  const code = lines.filter(isCode);
  const from = start ? code.findIndex(line => isAt(line, start)) : -1;
  const count = Math.max(EXCERPT_LINES, from < 0 ? 0 : code.length - from);
  return code.slice(-count).map(patchLineOf).join('\n');
}

/** GitHub gives a comment's whole hunk up to its line, which in a new file can be thousands. */
export function excerptOfHunk(hunk: string, start?: LineRef): string {
  // Only a range needs line numbers. "No newline" notes can stand among the last lines.
  const needed = start
    ? hunk
    : hunk
        .split('\n')
        .slice(-2 * EXCERPT_LINES)
        .join('\n');
  return excerptOf(parsePatch(needed), start);
}

/** Undefined unless both ends are in one hunk of the file, since GitHub can lose other comments silently. */
function rangeIn(file: ChangedFile, ends: LineRef[]): LineRange | undefined {
  for (const hunk of hunksOf(file)) {
    const lines = hunk.lines.filter(isCode);
    const indexes = ends.map(end => lines.findIndex(line => isAt(line, end)));
    if (!indexes.includes(-1)) {
      return {
        path: file.path,
        lines,
        from: Math.min(...indexes),
        to: Math.max(...indexes),
      };
    }
  }
}

/** The lines from one tapped line to another, in either order. */
export const rangeBetween = (file: ChangedFile, one: DiffLine, other = one) =>
  rangeIn(file, [refOf(one), refOf(other)]);

export const rangeAt = (file: ChangedFile, place: Place) =>
  rangeIn(file, [place.start ?? place, place]);

export function placeOf(
  {path, lines, from, to}: LineRange,
  commit: string,
): Place {
  const start = from < to ? refOf(lines[from]!) : undefined;
  const excerpt = excerptOf(lines.slice(0, to + 1), start);
  return {commit, path, ...refOf(lines[to]!), start, excerpt};
}

export const excerptLines = ({excerpt}: Pick<Place, 'excerpt'>): DiffLine[] =>
  excerpt ? parsePatch(excerpt).map(({kind, text}) => ({kind, text})) : [];

/** A place, or without a line, a whole file. */
export type Extent = Omit<Place, 'line'> & {line?: number};

const linesByNumber = weakMemoize((file: ChangedFile) => {
  const left = new Map<number | undefined, DiffLine>();
  const right = new Map<number | undefined, DiffLine>();
  for (const line of hunksOf(file).flatMap(({lines}) => lines)) {
    left.set(line.oldNumber, line);
    right.set(line.newNumber, line);
  }
  return {left, right};
});

/** The place's last line in a file, if it reads as it did. */
export function lineAt(file: ChangedFile, place: Place): DiffLine | undefined {
  const text = excerptLines(place).at(-1)?.text;
  const found = linesByNumber(file)[place.side].get(place.line);
  return text === undefined || found?.text === text ? found : undefined;
}

/** The new file's lines that a suggestion here replaces. Undefined where GitHub takes none. */
export function replacedLines(place: Extent): string[] | undefined {
  const {line, side, start} = place;
  if (!line || side === 'left' || start?.side === 'left') {
    return undefined;
  }
  return excerptLines(place)
    .filter(({kind}) => kind !== 'removed')
    .slice((start?.line ?? line) - line - 1)
    .map(({text}) => text);
}

/** Where the same lines are in another commit's file, if exactly one stretch reads the same. */
export function findAgain(
  file: ChangedFile,
  place: Place,
): LineRange | undefined {
  const wanted = place.excerpt.split('\n');
  const matches = hunksOf(file).flatMap(hunk => {
    const lines = hunk.lines.filter(isCode);
    return lines.filter((_, end) =>
      wanted.every((text, index) => {
        const line = lines[end + 1 - wanted.length + index];
        return line && patchLineOf(line) === text;
      }),
    );
  });
  const [end] = matches.map(refOf);
  if (!end || matches.length > 1) {
    return undefined;
  }
  const {side, line} = place.start ?? place;
  // The two sides of a mixed range can move by different amounts.
  return side === end.side
    ? rangeIn(file, [{side, line: line + end.line - place.line}, end])
    : undefined;
}

/** "15", "12–15", or nothing for a whole file. */
export const lineNumbersOf = ({start, line}: Pick<Extent, 'start' | 'line'>) =>
  [...new Set([start?.line, line])].filter(Boolean).join('–');

export const placeText = (place: Extent) =>
  [place.path, lineNumbersOf(place)].filter(Boolean).join(':');

/** Adds a suggestion that starts as the lines themselves. */
export const withSuggestion = (text: string, lines: string[]): string =>
  joinBlocks([text.trimEnd(), codeBlock(lines.join('\n'), 'suggestion')]);
