import {diffArrays} from 'diff/lib/diff/array.js';
import {lineHighlighter, type CodeRun} from '../markdown/highlight';
import {weakMemoize} from '../memo';
import type {DiffLine} from './diff';
import {pairsOf, type Hunk} from './hunks';

export interface DiffRun extends CodeRun {
  /** Differs from the line that this one replaces, or is replaced by. */
  isChanged?: boolean;
}

/** Lines that are longer or differ more than this get no marks: they would be slow, and no help. */
const MAX_COMPARED_LENGTH = 300;
const MAX_COMPARED_WORDS = 100;
const MAX_CHANGED_WORDS = 24;
const MIN_SHARED = 0.5;

const wordsOf = (text: string) => text.match(/[\w\u0080-\uffff]+|\s+|./g) ?? [];

/** The line in stretches that differ from the other line, and stretches that don't. */
function compareWords(line: DiffLine, other: DiffLine): DiffRun[] | undefined {
  const longest = Math.max(line.text.trim().length, other.text.trim().length);
  if (longest > MAX_COMPARED_LENGTH) {
    return undefined;
  }
  const isAdded = line.kind === 'added';
  const [old, next] = isAdded ? [other, line] : [line, other];
  const [oldWords, words] = [wordsOf(old.text), wordsOf(next.text)];
  if (Math.max(oldWords.length, words.length) > MAX_COMPARED_WORDS) {
    return undefined;
  }
  const parts = diffArrays(oldWords, words, {maxEditLength: MAX_CHANGED_WORDS})
    ?.filter(({added, removed}) => !(isAdded ? removed : added))
    .map(({value, added, removed}) => ({
      text: value.join(''),
      isChanged: added || removed,
    }));
  const shared = (parts ?? [])
    .map(({text, isChanged}) => (isChanged ? '' : text))
    .join('')
    .trim();
  return shared.length >= longest * MIN_SHARED ? parts : undefined;
}

/** Cuts the coloured runs to the unchanged stretches. Changed ones stay in one colour, to read on their mark. */
function withMarks(runs: CodeRun[], parts: DiffRun[]): DiffRun[] {
  let end = 0;
  return parts.flatMap((part): DiffRun | DiffRun[] => {
    const start = end;
    end += part.text.length;
    if (part.isChanged) {
      return part;
    }
    let passed = 0;
    return runs.flatMap(({text, role}) => {
      const inside = text.slice(
        Math.max(0, start - passed),
        Math.max(0, end - passed),
      );
      passed += text.length;
      return inside ? {text: inside, role} : [];
    });
  });
}

/** Each side is coloured as the code that it is, without the other's lines. */
function sideColourer({lines, language}: Hunk, other: DiffLine['kind']) {
  const own = lines.filter(({kind}) => kind !== other && kind !== 'note');
  const runsAt = lineHighlighter(
    own.map(({text}) => text),
    language,
  );
  return (line: DiffLine) => runsAt(own.indexOf(line));
}

const painterOf = weakMemoize((hunk: Hunk) => {
  const colourOld = sideColourer(hunk, 'added');
  const colourNew = sideColourer(hunk, 'removed');
  const counterparts = new Map<DiffLine, DiffLine>();
  for (const {left, right} of pairsOf(hunk)) {
    if (left?.kind === 'removed' && right?.kind === 'added') {
      counterparts.set(left, right).set(right, left);
    }
  }
  return (line: DiffLine) => {
    const runs = (line.kind === 'removed' ? colourOld : colourNew)(line);
    const other = counterparts.get(line);
    const parts = other && compareWords(line, other);
    return parts ? withMarks(runs, parts) : runs;
  };
});

/** A line of a hunk, with syntax colours and its changed words. */
export const runsOfLine = (hunk: Hunk, line: DiffLine): DiffRun[] =>
  line.kind === 'note'
    ? [{text: line.text, role: 'comment'}]
    : painterOf(hunk)(line);
