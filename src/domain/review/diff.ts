export interface ChangedFile {
  path: string;
  previousPath?: string;
  /** "added", "removed", "renamed", "modified" and so on. */
  status: string;
  additions: number;
  deletions: number;
  /** GitHub gives none for binary and oversized files. */
  patch?: string;
}

/** A pull request's changes as of one commit. */
export interface Changes {
  commit: string;
  baseBranch: string;
  files: ChangedFile[];
  /** Can exceed the 3,000 files that GitHub lists. */
  fileCount: number;
  isComplete: boolean;
}

/** What changed between two commits, unless a force push came between them. */
export type Comparison =
  | {kind: 'compared'; files: ChangedFile[]; isCut: boolean}
  | {kind: 'rewritten'};

export interface DiffLine {
  kind: 'hunk' | 'added' | 'removed' | 'context' | 'note';
  text: string;
  oldNumber?: number;
  newNumber?: number;
}

export const linesOf = (text: string): string[] =>
  text.replace(/\r?\n?$/, '').split(/\r?\n/);

const HUNK_HEADER = /^@@ -(\d+)(?:,\d+)? \+(\d+)/;

/** Numbers the lines of a patch as GitHub gives it: hunks without file headers. */
export function parsePatch(patch: string): DiffLine[] {
  let oldNumber = 1;
  let newNumber = 1;
  return linesOf(patch).map(line => {
    const text = line.slice(1);
    switch (line[0]) {
      case '@': {
        const [, oldStart, newStart] = HUNK_HEADER.exec(line) ?? [];
        oldNumber = Number(oldStart);
        newNumber = Number(newStart);
        return {kind: 'hunk', text: line};
      }
      case '+':
        return {kind: 'added', text, newNumber: newNumber++};
      case '-':
        return {kind: 'removed', text, oldNumber: oldNumber++};
      case '\\':
        return {kind: 'note', text: text.trim()};
      default:
        return {
          kind: 'context',
          text,
          oldNumber: oldNumber++,
          newNumber: newNumber++,
        };
    }
  });
}

export function whyNoPatch({
  status,
  additions,
  deletions,
}: ChangedFile): string {
  if (additions + deletions > 0) {
    return 'This diff is too large to show.';
  }
  return status === 'renamed'
    ? 'Renamed, with no lines changed.'
    : 'Binary or empty file, with no lines to show.';
}
