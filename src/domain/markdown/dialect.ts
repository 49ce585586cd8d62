import {alert} from '@mdit/plugin-alert';
import {tex} from '@mdit/plugin-tex';
import MarkdownIt, {type Env, type Token} from 'markdown-it';
import {autolinkLength} from './autolinks';
import {githubFootnotes} from './footnotes';
import {limitBlocks} from './limits';
import {githubStrikethrough} from './strikethrough';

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
  .use(githubFootnotes)
  .use(limitBlocks);
markdownIt.linkify
  .set({fuzzyEmail: false})
  .add('//', null)
  .add('http:', BARE_ADDRESS)
  .add('https:', BARE_ADDRESS);
// Every address passes resolveLink later, which keeps the text of a refused one.
markdownIt.validateLink = () => true;

// markdown-it finds blocks and then reads their text, in one call. This comes between the two.
markdownIt.core.ruler.before('inline', 'swap_blocks', state => {
  state.tokens = (state.env.swap as (found: Token[]) => Token[])(state.tokens);
});

/** The quicker half of reading Markdown: the blocks, with their text unread, and the links that they define. */
export function findBlocks(source: string) {
  let tokens: Token[] = [];
  const definitions: Env = {
    swap(found: Token[]) {
      tokens = found;
      return [];
    },
  };
  markdownIt.parse(source, definitions);
  return {tokens, definitions};
}

/** The slower half, for as many of those tokens as there is time for. */
export const renderBlocks = (tokens: Token[], definitions: Env) =>
  markdownIt.render('', {...definitions, swap: () => tokens});
