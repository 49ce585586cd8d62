import {alert} from '@mdit/plugin-alert';
import {footnote} from '@mdit/plugin-footnote';
import {tex} from '@mdit/plugin-tex';
import MarkdownIt, {type StateBlock, type Token} from 'markdown-it';
import {autolinkLength} from './autolinks';
import {githubStrikethrough} from './strikethrough';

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

function mathAsSource(formula: string, isBlock: boolean): string {
  const source = markdownIt.utils.escapeHtml(formula);
  return isBlock
    ? `<pre><code class="language-math">${source}</code></pre>`
    : `<code class="language-math">$${source}$</code>`;
}

const BARE_ADDRESS = {
  validate(text: string, afterScheme: number): number {
    const length = text.startsWith('//', afterScheme)
      ? autolinkLength(text.slice(afterScheme + 2))
      : 0;
    return length && length + 2;
  },
};

/** Markdown as GitHub reads it in issues and comments. */
export const markdownIt = new MarkdownIt({
  html: true,
  breaks: true,
  linkify: true,
});

markdownIt
  .use(alert, {titleRenderer: () => ''})
  .use(tex, {render: mathAsSource})
  .use(githubStrikethrough)
  .use(footnote)
  // GitHub has no ^[inline notes], and they would swallow patterns like ^[a-z].
  .disable('footnoteInline');
markdownIt.linkify
  .set({fuzzyEmail: false})
  .add('//', null)
  .add('http:', BARE_ADDRESS)
  .add('https:', BARE_ADDRESS);
markdownIt.block.ruler.before('table', 'deep_line', flattenDeepLine);
markdownIt.renderer.rules.footnote_anchor = () => '';
markdownIt.renderer.rules.footnote_ref = (tokens, index) => {
  const number = Number(tokens[index]?.meta?.id) + 1;
  return `<sup><a href="#footnote${number}">${number}</a></sup>`;
};
// Every address passes resolveLink later, which keeps the text of a refused one.
markdownIt.validateLink = () => true;

type BlockFilter = (blocks: Token[]) => Token[];

markdownIt.core.ruler.after('block', 'filter_blocks', state => {
  state.tokens = (state.env.filter as BlockFilter)(state.tokens);
});

/** Only the blocks that `filter` returns go through the slower, inline half. */
export const tokenize = (source: string, filter: BlockFilter): Token[] =>
  markdownIt.parse(source, {filter});
