import type {MarkdownIt, StateInline} from 'markdown-it';

const TILDE = '~';

function readTildes(state: StateInline, isLookingAhead: boolean): boolean {
  if (isLookingAhead || state.src[state.pos] !== TILDE) {
    return false;
  }
  const run = state.scanDelims(state.pos, true);
  state.push('text', '', 0).content = TILDE.repeat(run.length);
  state.pos += run.length;
  if (run.length <= 2) {
    state.delimiters.push({
      marker: TILDE.charCodeAt(0),
      length: 0,
      token: state.tokens.length - 1,
      end: -1,
      open: run.can_open,
      close: run.can_close,
    });
  }
  return true;
}

function unpairUnequalRuns({tokens, delimiters, tokens_meta}: StateInline) {
  const nested = tokens_meta.map(meta => meta?.delimiters ?? []);
  for (const runs of [delimiters, ...nested]) {
    for (const opener of runs) {
      const opening = tokens[opener.token]?.content;
      const closing = tokens[runs[opener.end]?.token ?? -1]?.content;
      if (opening?.startsWith(TILDE) && opening !== closing) {
        opener.end = -1;
      }
    }
  }
}

/** GitHub strikes between one tilde or two, and never three. markdown-it knows only pairs. */
export function githubStrikethrough({inline}: MarkdownIt): void {
  inline.ruler.at('strikethrough', readTildes);
  inline.ruler2.before('strikethrough', 'unequal_tildes', unpairUnequalRuns);
}
