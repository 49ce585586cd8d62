import {footnote} from '@mdit/plugin-footnote';
import type {MarkdownIt, StateInline, Token} from 'markdown-it';

export interface Footnotes {
  /** Each note's blocks, by its label. */
  blocks: Map<unknown, Token[]>;
  /** The labels that have been cited so far, in order, with their numbers. */
  numbers: Map<string, number>;
}

/** Separates the notes' blocks from the text's own. */
export function liftFootnotes(tokens: Token[]) {
  const text: Token[] = [];
  const notes: Footnotes = {blocks: new Map(), numbers: new Map()};
  const open = [text];
  for (const token of tokens) {
    if (token.type === 'footnote_reference_open') {
      open.unshift([]);
      notes.blocks.set(token.meta?.label, open[0]!);
    } else if (token.type === 'footnote_reference_close') {
      open.shift();
    } else {
      open[0]!.push(token);
    }
  }
  return {text, notes};
}

const CITATION = /\[\^([^\s[\]]+)\]/y;

function readCitation(state: StateInline, isLookingAhead: boolean): boolean {
  const {blocks, numbers} = state.env.notes as Footnotes;
  CITATION.lastIndex = state.pos;
  const label = blocks.size > 0 && CITATION.exec(state.src)?.[1];
  if (!label || !blocks.has(label) || CITATION.lastIndex > state.posMax) {
    return false;
  }
  if (!isLookingAhead) {
    const number = numbers.get(label) ?? numbers.size + 1;
    numbers.set(label, number);
    state.push('html_inline', '', 0).content =
      `<sup><a href="#footnote${number}">${number}</a></sup>`;
  }
  state.pos = CITATION.lastIndex;
  return true;
}

/** The plug-in only finds the notes. `renderHtml` adds them once, after all batches of blocks. */
export function githubFootnotes(markdownIt: MarkdownIt): void {
  // GitHub has no ^[inline notes], and they would swallow patterns like ^[a-z].
  markdownIt.use(footnote).disable(['footnoteInline', 'footnoteTail']);
  // The plug-in's own rule takes seconds over "[^[^[^…".
  markdownIt.inline.ruler.at('footnote_ref', readCitation);
}
