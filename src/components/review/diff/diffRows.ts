import type {FullThread} from '../../../domain/conversation/threads';
import {weakMemoize} from '../../../domain/memo';
import type {ChangedFile, DiffLine} from '../../../domain/review/diff';
import {
  gapsOf,
  hunksOf,
  openGap,
  pairsOf,
  type Hunk,
  type LinePair,
} from '../../../domain/review/hunks';
import {lineAt, type Place} from '../../../domain/review/place';

/** What stands between a diff's lines. */
export type NoteRow = {key: string} & (
  ({type: 'thread'} & FullThread) | {type: 'draft'; place: Place}
);

export type LineRow = {path: string; hunk: Hunk; digits: number} & (
  {type: 'line'; line: DiffLine} | ({type: 'pair'} & LinePair)
);

export type DiffRow = {key: string} & (
  | {type: 'file'; file: ChangedFile; isFolded: boolean; noteCount: number}
  | LineRow
  | {type: 'gap'; path: string; index: number; count?: number; heading?: string}
  | {type: 'noPatch'; file: ChangedFile}
  | {type: 'otherFiles'}
  | (NoteRow & {isAtLine?: boolean; column?: Place['side']})
);

/** A file whose unchanged lines were asked for, and how far each of its gaps is open. */
export interface OpenedFile {
  lines: string[];
  reaches: Record<number, number>;
}

/** How many lines one tap adds on each side of a gap. */
export const GAP_STEP = 20;

const placeOfNote = (note: NoteRow) =>
  note.type === 'draft' ? note.place : note.thread;

const digitsOf = weakMemoize((file: ChangedFile) => {
  const {first = 1, shift = 0} = gapsOf(file).at(-1) ?? {};
  return String(Math.max(first, first + shift)).length;
});

function lineRows(file: ChangedFile, hunk: Hunk, isSplit: boolean): DiffRow[] {
  const {path} = file;
  const digits = digitsOf(file);
  const {oldNumber, newNumber} = hunk.lines[0] ?? {};
  const keyAt = (index: number) => `${oldNumber} ${newNumber} ${index} ${path}`;
  return isSplit
    ? pairsOf(hunk).map(({left, right}, index) => ({
        type: 'pair',
        key: keyAt(index),
        path,
        hunk,
        digits,
        left,
        right,
      }))
    : hunk.lines.map((line, index) => ({
        type: 'line',
        key: keyAt(index),
        path,
        hunk,
        digits,
        line,
      }));
}

const rowsByHunk = (isSplit: boolean) =>
  weakMemoize((file: ChangedFile) =>
    hunksOf(file).map(hunk => lineRows(file, hunk, isSplit)),
  );
const unifiedRowsOf = rowsByHunk(false);
const splitRowsOf = rowsByHunk(true);

function codeRows(
  file: ChangedFile,
  isSplit: boolean,
  opened?: OpenedFile,
): DiffRow[] {
  const {path} = file;
  const hunks = hunksOf(file);
  const hunkRows = (isSplit ? splitRowsOf : unifiedRowsOf)(file);
  const contextRows = (lines: DiffLine[]) =>
    lineRows(file, {language: hunks[0]?.language, lines}, isSplit);
  return gapsOf(file).flatMap((gap, index) => {
    const {top, hiddenCount, bottom} = opened
      ? openGap(gap, opened.lines, opened.reaches[index] ?? 0)
      : {top: [], hiddenCount: gap.count, bottom: []};
    const sides = index > 0 && index < hunks.length ? 2 : 1;
    const button: DiffRow = {
      type: 'gap',
      key: `gap ${index} ${path}`,
      path,
      index,
      count: hiddenCount && Math.min(hiddenCount, sides * GAP_STEP),
      heading: hunks[index]?.heading,
    };
    return contextRows(top).concat(
      hiddenCount === 0 ? [] : button,
      contextRows(bottom),
      hunkRows[index] ?? [],
    );
  });
}

/** GitHub says where a thread was begun and where it is now, and the diff may show either commit. */
function lineOfNote(file: ChangedFile, note: NoteRow, commit: string) {
  if (note.type === 'draft') {
    return note.place.commit === commit ? lineAt(file, note.place) : undefined;
  }
  const {thread} = note;
  const line = thread.commit === commit ? thread.line : thread.currentLine;
  return line ? lineAt(file, {...thread, line}) : undefined;
}

/** A note whose line isn't shown stands at the top of its file. */
function withNotes(
  rows: DiffRow[],
  file: ChangedFile,
  notes: NoteRow[],
  commit: string,
  isSplit: boolean,
): DiffRow[] {
  const byLine = new Map<DiffLine | undefined, DiffRow[]>();
  for (const note of notes) {
    const line = lineOfNote(file, note, commit);
    const column = line && isSplit ? placeOfNote(note).side : undefined;
    byLine.set(line, [
      ...(byLine.get(line) ?? []),
      {...note, isAtLine: Boolean(line), column},
    ]);
  }
  const woven = byLine.get(undefined) ?? [];
  const addNotesAt = (line?: DiffLine) =>
    woven.push(...((line && byLine.get(line)) ?? []));
  for (const row of rows) {
    woven.push(row);
    if (row.type === 'line') {
      addNotesAt(row.line);
    } else if (row.type === 'pair') {
      new Set([row.left, row.right]).forEach(line => addNotesAt(line));
    }
  }
  return woven;
}

interface DiffState {
  commit: string;
  files: ChangedFile[];
  notes: NoteRow[];
  isSplit: boolean;
  isFolded(path: string): boolean;
  opened: ReadonlyMap<string, OpenedFile>;
}

export function diffRows({
  commit,
  files,
  notes,
  isSplit,
  isFolded,
  opened,
}: DiffState): DiffRow[] {
  const unplaced = new Map<string, NoteRow[]>();
  for (const note of notes) {
    const {path} = placeOfNote(note);
    unplaced.set(path, [...(unplaced.get(path) ?? []), note]);
  }
  const rows = files.flatMap(file => {
    const {path, status} = file;
    const own = unplaced.get(path) ?? [];
    unplaced.delete(path);
    const header: DiffRow[] = [
      {
        type: 'file',
        key: `file ${path}`,
        file,
        isFolded: isFolded(path),
        noteCount: own.length,
      },
    ];
    if (isFolded(path)) {
      return header;
    }
    const hasTwoColumns = isSplit && status !== 'added' && status !== 'removed';
    const body: DiffRow[] = file.patch
      ? codeRows(file, hasTwoColumns, opened.get(path))
      : [{type: 'noPatch', key: `noPatch ${path}`, file}];
    return header.concat(
      own.length > 0 ? withNotes(body, file, own, commit, hasTwoColumns) : body,
    );
  });
  const others = [...unplaced.values()].flat();
  return others.length > 0
    ? rows.concat({type: 'otherFiles', key: 'otherFiles'}, others)
    : rows;
}
