import type {MarkdownIt, StateBlock} from 'markdown-it';

/** Eight lists or sixteen quotes. Any deeper leaves no room for text. */
const MAX_LEVEL = 16;

/** Reads deeper lines as plain paragraphs, where markdown-it would drop them. */
function flattenDeepLine(state: StateBlock, line: number): boolean {
  if (state.level <= MAX_LEVEL) {
    return false;
  }
  state.line = line + 1;
  state.push('deep_line_open', 'p', 1);
  Object.assign(state.push('inline', '', 0), {
    content: state.getLines(line, line + 1, state.blkIndent, false).trim(),
    map: [line, line + 1],
    children: [],
  });
  state.push('deep_line_close', 'p', -1);
  return true;
}

/**
 * The search for blocks can't be paused, so it ends after this many looks at a
 * line: about 2,000 list items, or 12,000 table cells.
 */
const MAX_LOOKS = 10_000;
const TOKENS_PER_LOOK = 5;

/** Past that, ends each open block and keeps the remaining lines as they are written. */
function keepRestPlain(
  state: StateBlock,
  line: number,
  endLine: number,
  isLookingAhead: boolean,
): boolean {
  const looks = Number(state.env.looks ?? 0) + 1;
  state.env.looks = looks;
  if (looks + state.tokens.length / TOKENS_PER_LOOK <= MAX_LOOKS) {
    return false;
  }
  if (!isLookingAhead) {
    const isInside = (next: number) =>
      state.isEmpty(next) || state.sCount[next]! >= state.blkIndent;
    state.line = line + 1;
    while (state.line < endLine && isInside(state.line)) {
      state.line += 1;
    }
    const rest = state.getLines(line, state.line, state.blkIndent, true);
    state.push('code_block', 'code', 0).content = rest;
  }
  return true;
}

export function limitBlocks({block}: MarkdownIt): void {
  block.ruler.before('table', 'plain_rest', keepRestPlain, {
    alt: ['paragraph', 'reference', 'blockquote', 'list'],
  });
  block.ruler.before('table', 'deep_line', flattenDeepLine);
}

export const PIECE_LENGTH = 4_000;

/** It goes on to the end of the line, or else of a tag or link, or of the word, or of what may be a long address. */
const PIECE = new RegExp(
  `[^]{1,${PIECE_LENGTH}}(?:.{0,1000}\\n|.{0,1000}?[>)][,.;]? |\\S{0,200}\\s|[^\\s[<*\`~$\\\\]{0,12000})`,
  'g',
);

/** A long text in parts that are each quick to read. */
export const piecesOf = (text: string): string[] =>
  text.length > PIECE_LENGTH ? text.match(PIECE)! : [text];
