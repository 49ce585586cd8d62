import {languageOfPath} from '../markdown/grammars';
import {weakMemoize} from '../memo';
import {parsePatch, type ChangedFile, type DiffLine} from './diff';

/** Lines that follow each other in a file. */
export interface Hunk {
  language?: string;
  /** The function or section that Git found above them. */
  heading?: string;
  lines: DiffLine[];
}

export const hunksOf = weakMemoize(({path, patch}: ChangedFile): Hunk[] => {
  const language = languageOfPath(path);
  const hunks: Hunk[] = [];
  for (const line of patch ? parsePatch(patch) : []) {
    if (line.kind === 'hunk') {
      hunks.push({
        language,
        heading: line.text.replace(/^@@.*?@@ ?/, ''),
        lines: [],
      });
    } else {
      hunks.at(-1)?.lines.push(line);
    }
  }
  return hunks;
});

export type LinePair = {left?: DiffLine; right?: DiffLine};

/** Each removed line beside the added one that takes its place. Unchanged lines are on both sides. */
export const pairsOf = weakMemoize(({lines}: Hunk): LinePair[] => {
  const pairs: LinePair[] = [];
  let waiting = 0;
  for (const [index, line] of lines.entries()) {
    // "No newline at end of file" belongs to the line before it.
    const kind = line.kind === 'note' ? lines[index - 1]?.kind : line.kind;
    if (kind === 'removed') {
      pairs.push({left: line});
    } else if (kind === 'added') {
      pairs[waiting] = {left: pairs[waiting]?.left, right: line};
      waiting += 1;
    } else {
      waiting = pairs.push({left: line, right: line});
    }
  }
  return pairs;
});

/** Unchanged lines that a patch leaves out, numbered as in the new file. */
export interface Gap {
  first: number;
  /** Unknown after the last hunk, until the file is read. */
  count?: number;
  /** A line's old number less its new one. */
  shift: number;
}

/** Git puts this many unchanged lines around a change, so fewer mean that the file ends. */
const CONTEXT_LINES = 3;

/** The gap before each hunk, and the one after the last. */
export const gapsOf = weakMemoize((file: ChangedFile): Gap[] => {
  const hunks = hunksOf(file);
  let [oldEnd, newEnd] = [0, 0];
  const gapOf = (count?: number) => ({
    first: newEnd + 1,
    shift: oldEnd - newEnd,
    count,
  });
  const gaps = hunks.map(({lines}) => {
    const {oldNumber = 0, newNumber} = lines[0] ?? {};
    const gap = gapOf(
      (newNumber ? newNumber - newEnd : oldNumber - oldEnd) - 1,
    );
    oldEnd += (gap.count ?? 0) + lines.filter(line => line.oldNumber).length;
    newEnd += (gap.count ?? 0) + lines.filter(line => line.newNumber).length;
    return gap;
  });
  const mayGoOn = hunks
    .at(-1)
    ?.lines.slice(-CONTEXT_LINES)
    .every(({kind}) => kind === 'context');
  return [...gaps, gapOf(mayGoOn ? undefined : 0)];
});

/** Opens a gap by `reach` lines from each hunk that it touches. */
export function openGap(
  {first, count, shift}: Gap,
  fileLines: string[],
  reach: number,
) {
  const end = count === undefined ? undefined : first - 1 + count;
  const lines = fileLines
    .slice(first - 1, end)
    .map((text, index): DiffLine => ({
      kind: 'context',
      text,
      oldNumber: first + index + shift,
      newNumber: first + index,
    }));
  const top = lines.splice(0, first > 1 ? reach : 0);
  const bottom = count === undefined || reach === 0 ? [] : lines.splice(-reach);
  return {top, hiddenCount: lines.length, bottom};
}
