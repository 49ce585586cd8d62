import type {Token} from 'markdown-it';
import {toBlocks} from './blocks';
import {markdownIt, tokenize} from './dialect';
import {parseHtml} from './html';
import type {Origin} from './nodes';
import type {Portion} from './portion';
import {locateTasks, type LocatedTask} from './taskSyntax';

/** No body can forge this, since markdown-it replaces every NUL in its input. */
const TASK_ATTRIBUTE = '\0task';

/** GitHub shows these tags as text, because they would swallow what follows. */
const DISALLOWED_TAG =
  /<(?=\/?(?:title|textarea|style|xmp|iframe|noembed|noframes|script|plaintext)[\s/>])/gi;

/** Reading a token takes about as long as reading this many characters. */
const TOKEN_COST = 8;

/** The first blocks, as far as `limit` characters. Code costs next to nothing. */
function leadingBlocks(blocks: Token[], limit: number) {
  let left = limit;
  for (const [index, token] of blocks.entries()) {
    const isMarkup = token.type === 'inline' || token.type === 'html_block';
    if (left < 0 && token.nesting !== -1 && token.type !== 'inline') {
      return {kept: blocks.slice(0, index), isCut: true};
    }
    if (isMarkup && token.content.length > limit) {
      token.content = token.content.slice(0, limit);
      return {kept: blocks.slice(0, index + 1), isCut: true};
    }
    left -= TOKEN_COST + (isMarkup ? token.content.length : 0);
  }
  return {kept: blocks, isCut: false};
}

/**
 * Reads a body the way GitHub does: Markdown to HTML, then HTML to what is safe.
 * With a limit, it reads only about that many characters.
 */
export function parseMarkdown(
  source: string,
  origin: Origin,
  limit = Infinity,
): Portion {
  let tasks: LocatedTask[] = [];
  let hasMore = false;
  const tokens = tokenize(source, blocks => {
    tasks = locateTasks(source, blocks);
    tasks.forEach(({item, inline}, index) => {
      item.attrSet(TASK_ATTRIBUTE, index);
      inline.content = inline.content.slice('[ ]'.length);
    });
    const {kept, isCut} = leadingBlocks(blocks, limit);
    hasMore = isCut;
    return kept;
  });
  // Footnotes belong at the real end.
  const notesAt = tokens.findIndex(({type}) => type === 'footnote_block_open');
  const shown = hasMore && notesAt >= 0 ? tokens.slice(0, notesAt) : tokens;
  const html = markdownIt.renderer
    .render(shown, markdownIt.options, {})
    .replace(DISALLOWED_TAG, '&lt;');
  const blocks = toBlocks(
    parseHtml(html) ?? [{tag: 'pre', attributes: {}, children: [source]}],
    origin,
    entry => tasks[Number(entry.attributes[TASK_ATTRIBUTE])]?.task,
  );
  return {blocks, hasMore};
}
