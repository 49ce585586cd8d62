import {diffArrays, structuredPatch} from 'diff';
import type {ChangedFile, DiffPlace, PullRequest, ReviewThread} from './model';

interface PatchRow {
  text: string;
  LEFT?: number;
  RIGHT?: number;
}

/** Each hunk's rows, header first, with their numbers on each side. */
const hunksIn = (patch = ''): PatchRow[][] =>
  patch
    .split(/\n(?=@@ )/)
    .filter(Boolean)
    .map(hunk => {
      let left = Number(/-(\d+)/.exec(hunk)?.[1]);
      let right = Number(/\+(\d+)/.exec(hunk)?.[1]);
      return hunk.split('\n').map(text => ({
        text,
        LEFT: /^[ -]/.test(text) ? left++ : undefined,
        RIGHT: /^[ +]/.test(text) ? right++ : undefined,
      }));
    });

/** Undefined for a commit that the pull request never had. */
export const filesAt = (pull: PullRequest, oid: string) =>
  oid === pull.headRefOid ? pull.files : pull.earlierFiles.get(oid);

const fileAt = (pull: PullRequest, oid: string, path: string) =>
  filesAt(pull, oid)?.find(file => file.path === path);

/** The hunk up to a place. Undefined unless all of the place lies in one hunk. */
export function hunkUpTo(pull: PullRequest, oid: string, place: DiffPlace) {
  const {path, line, side, startLine, startSide} = place;
  for (const rows of hunksIn(fileAt(pull, oid, path)?.patch)) {
    const end = rows.findIndex(row => row[side] === line);
    const start = rows.findIndex(row => row[startSide ?? side] === startLine);
    if (end > 0 && (!startLine || (start > 0 && start < end))) {
      return rows
        .slice(0, end + 1)
        .map(({text}) => text)
        .join('\n');
    }
  }
}

/** The file in the base branch: what patches show of it, then its seed, then filler. */
function baseLines(pull: PullRequest, path: string) {
  const versions = [...pull.earlierFiles.values(), pull.files].flatMap(files =>
    files.filter(file => file.path === path),
  );
  const lines = versions[0]?.baseText?.split('\n') ?? [];
  for (const {LEFT, text} of versions.flatMap(({patch}) =>
    hunksIn(patch).flat(),
  )) {
    if (LEFT) {
      lines[LEFT - 1] = text.slice(1);
    }
  }
  return Array.from(lines, (text, index) => text ?? `// line ${index + 1}`);
}

function linesAt(pull: PullRequest, oid: string, path: string) {
  const rows = hunksIn(fileAt(pull, oid, path)?.patch).flat();
  const removed = new Set(rows.map(({LEFT, RIGHT}) => !RIGHT && LEFT));
  const lines = baseLines(pull, path).filter((_, at) => !removed.has(at + 1));
  for (const {LEFT, RIGHT, text} of rows) {
    if (RIGHT && !LEFT) {
      lines.splice(RIGHT - 1, 0, text.slice(1));
    }
  }
  return lines;
}

export const textAt = (pull: PullRequest, oid: string, path: string) =>
  linesAt(pull, oid, path)
    .map(line => `${line}\n`)
    .join('');

/** A thread follows its lines through pushes. Undefined once one of them has changed. */
export function shiftOf(thread: ReviewThread): number | undefined {
  const {issuable: pull, oid, path, side, line, startLine} = thread;
  if (oid === pull.headRefOid) {
    return 0;
  }
  if (side === 'LEFT') {
    return hunkUpTo(pull, pull.headRefOid, thread) ? 0 : undefined;
  }
  let passed = 0;
  let shift = 0;
  for (const {added, removed, count} of diffArrays(
    linesAt(pull, oid, path),
    linesAt(pull, pull.headRefOid, path),
  )) {
    if (added) {
      shift += count;
    } else if (line <= passed + count) {
      return removed || (startLine ?? line) <= passed ? undefined : shift;
    } else {
      passed += count;
      shift -= removed ? count : 0;
    }
  }
}

/** What changed from one of a pull request's commits to another. */
export function filesBetween(pull: PullRequest, from: string, to: string) {
  const files = [from, to].flatMap(oid => filesAt(pull, oid) ?? []);
  return [...new Set(files.map(({path}) => path))].flatMap(path => {
    const [before, after] = [textAt(pull, from, path), textAt(pull, to, path)];
    const patch = structuredPatch(path, path, before, after, '', '', {
      context: 3,
    })
      .hunks.flatMap(({oldStart, oldLines, newStart, newLines, lines}) => [
        `@@ -${oldLines && oldStart},${oldLines} +${newLines && newStart},${newLines} @@`,
        ...lines,
      ])
      .join('\n');
    const status = !before ? 'added' : after ? 'modified' : 'removed';
    return patch ? changedFile({path, patch, status}) : [];
  });
}

export type FileSeed = Partial<ChangedFile> & {path: string};

export function changedFile(seed: FileSeed): ChangedFile {
  const lines = seed.patch?.split('\n') ?? [];
  const count = (mark: string) =>
    lines.filter(line => line.startsWith(mark)).length;
  return {
    status: 'modified',
    additions: count('+'),
    deletions: count('-'),
    ...seed,
  };
}
