import type {TokenStream} from 'prismjs';
import {monotonicNow} from '../clock';
import {hasGrammar, tokenizerFor} from './grammars';

const TOKEN_TYPES = {
  keyword: 'keyword tag selector atrule directive',
  string: 'string char regex attr-value inserted',
  value: 'number boolean constant class-name builtin symbol',
  name: 'function function-definition property attr-name variable key',
  comment: 'comment coord',
  removed: 'deleted',
};
export type CodeRole = keyof typeof TOKEN_TYPES;

const ROLE_BY_TYPE = new Map(
  (Object.keys(TOKEN_TYPES) as CodeRole[]).flatMap(role =>
    TOKEN_TYPES[role].split(' ').map(type => [type, role]),
  ),
);

export interface CodeRun {
  text: string;
  role?: CodeRole;
}

// Grammars slow down sharply on pasted logs and minified files.
export const MAX_COLOURED_LENGTH = 8_000;
const MAX_LINE_LENGTH = 300;

/** A grammar's time can grow with the square of its input, so it gets no more than this at once. */
const PIECE_LENGTH = 600;

/** Colouring may take this long at a stretch, and earns back a share of the time that it rests. */
const ALLOWANCE_MS = 90;
const EARNED_BY_RESTING = 0.5;

export const canHighlight = (code: string, language: string): boolean =>
  code.length <= MAX_COLOURED_LENGTH &&
  hasGrammar(language) &&
  code.split('\n').every(line => line.length <= MAX_LINE_LENGTH);

function runsOf(token: TokenStream, role?: CodeRole): CodeRun[] {
  if (typeof token === 'string') {
    return [{text: token, role}];
  }
  if (Array.isArray(token)) {
    return token.flatMap(part => runsOf(part, role));
  }
  const own = [token.type, token.alias]
    .flat()
    .map(type => ROLE_BY_TYPE.get(type))
    .find(Boolean);
  return runsOf(token.content, own ?? role);
}

let allowance = {leftMs: ALLOWANCE_MS, at: 0};

/** Undefined while the allowance is spent. */
function withinAllowance<Result>(work: () => Result): Result | undefined {
  const start = monotonicNow();
  const earned = (start - allowance.at) * EARNED_BY_RESTING;
  const leftMs = Math.min(allowance.leftMs + earned, ALLOWANCE_MS);
  if (leftMs <= 0) {
    return undefined;
  }
  const result = work();
  const at = monotonicNow();
  allowance = {leftMs: Math.max(leftMs - (at - start), -ALLOWANCE_MS), at};
  return result;
}

/** Where the piece that begins at `start` ends: if it can, at a blank line outside a long string. */
function pieceEnd(lines: string[], start: number): number {
  let length = 0;
  let quotes = 0;
  let afterBlank: number | undefined;
  for (let index = start; index < lines.length; index += 1) {
    const line = lines[index]!;
    length += line.length + 1;
    if (length > PIECE_LENGTH || line.length > MAX_LINE_LENGTH) {
      return afterBlank ?? Math.max(index, start + 1);
    }
    quotes += line.match(/`|"""/g)?.length ?? 0;
    if (line === '' && quotes % 2 === 0) {
      afterBlank = index + 1;
    }
  }
  return lines.length;
}

const INSIDE_BLOCK_COMMENT = /^\s+\*(\s|\/|$)/;

function colourPiece(
  lines: string[],
  language: string,
): CodeRun[][] | undefined {
  const [first = ''] = lines;
  const tokenize = tokenizerFor(language);
  if (!tokenize || first.length > MAX_LINE_LENGTH) {
    return undefined;
  }
  // A piece or a hunk can begin in the middle of a comment.
  const opening = INSIDE_BLOCK_COMMENT.test(first) ? ['/*'] : [];
  const runs = withinAllowance(() =>
    runsOf(tokenize([...opening, ...lines].join('\n'))),
  );
  if (!runs) {
    return undefined;
  }
  const coloured: CodeRun[][] = [[]];
  for (const {text, role} of runs) {
    text.split('\n').forEach((part, index) => {
      if (index > 0) {
        coloured.push([]);
      }
      append(coloured.at(-1)!, {text: part, role});
    });
  }
  return coloured.slice(opening.length);
}

/** Joins neighbours of one role, since each run is a node to draw. */
function append(runs: CodeRun[], {text, role}: CodeRun): void {
  const last = runs.at(-1);
  if (last && last.role === role) {
    last.text += text;
  } else if (text) {
    runs.push({text, role});
  }
}

/** Gives a line's runs by its index, colouring only the lines around it. */
export function lineHighlighter(
  lines: string[],
  language = '',
): (index: number) => CodeRun[] {
  const coloured: CodeRun[][] = [];
  const starts = [0];
  return index => {
    if (!coloured[index] && index < lines.length && hasGrammar(language)) {
      while (starts.at(-1)! <= index) {
        starts.push(pieceEnd(lines, starts.at(-1)!));
      }
      const next = starts.findIndex(start => start > index);
      const start = starts[next - 1]!;
      colourPiece(lines.slice(start, starts[next]), language)?.forEach(
        (runs, offset) => (coloured[start + offset] = runs),
      );
    }
    return coloured[index] ?? [{text: lines[index] ?? ''}];
  };
}

export function highlight(code: string, language: string): CodeRun[] {
  if (!canHighlight(code, language)) {
    return [{text: code}];
  }
  const lines = code.split('\n');
  const runsAt = lineHighlighter(lines, language);
  const runs: CodeRun[] = [];
  lines.forEach((_, index) => {
    append(runs, {text: index > 0 ? '\n' : ''});
    runsAt(index).forEach(run => append(runs, run));
  });
  return runs;
}
