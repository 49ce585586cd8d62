import type {Token} from 'markdown-it';
import {finish, type Work} from '../slices';
import {toBlocks} from './blocks';
import {findBlocks} from './dialect';
import {parseHtml} from './html';
import type {Origin} from './nodes';
import type {Portion} from './portion';
import {renderHtml, TOKEN_COST} from './render';
import {locateTasks} from './taskSyntax';

/** No body can forge this, since markdown-it replaces every NUL in its input. */
const TASK_ATTRIBUTE = '\0task';

/** Bots keep their state in these, often tens of kilobytes of it. */
const isHiddenComment = (html: string) =>
  html.startsWith('<!--') && html.indexOf('-->') === html.length - '-->'.length;

/** What one of the token's characters costs to read, against one of prose. */
function rateOf({type, content}: Token): number {
  if (type === 'fence' || type === 'code_block') {
    // Only what becomes an entity takes time.
    return (content.match(/[<>&"]/g)?.length ?? 0) / (content.length || 1);
  }
  const isMarkup =
    type === 'inline' ||
    (type === 'html_block' && !isHiddenComment(content.trim()));
  return isMarkup ? 1 : 0;
}

/** The first blocks, as far as `limit` characters of prose or their worth. */
function leadingBlocks(blocks: Token[], limit: number) {
  let left = limit;
  for (const [index, token] of blocks.entries()) {
    if (left < 0 && token.nesting !== -1 && token.type !== 'inline') {
      return {kept: blocks.slice(0, index), isCut: true};
    }
    const rate = rateOf(token);
    const cost = rate * token.content.length;
    if (cost > limit) {
      token.content = token.content.slice(0, limit / rate);
      return {kept: blocks.slice(0, index + 1), isCut: true};
    }
    left -= TOKEN_COST + cost;
  }
  return {kept: blocks, isCut: false};
}

/**
 * Reads a body the way GitHub does: Markdown to HTML, then HTML to what is safe.
 * With a limit, it reads only about that many characters.
 */
export function* readMarkdown(
  source: string,
  origin: Origin,
  limit = Infinity,
): Work<Portion> {
  const {tokens, definitions} = findBlocks(source);
  yield;
  const tasks = locateTasks(source, tokens);
  tasks.forEach(({item, inline}, index) => {
    item.attrSet(TASK_ATTRIBUTE, index);
    inline.content = inline.content.slice('[ ]'.length);
  });
  yield;
  const {kept, isCut} = leadingBlocks(tokens, limit);
  const html = yield* parseHtml(
    yield* renderHtml(tokens, definitions, isCut ? kept : undefined),
  );
  const blocks = yield* toBlocks(
    html ?? [{tag: 'pre', attributes: {}, children: [source]}],
    origin,
    entry => tasks[Number(entry.attributes[TASK_ATTRIBUTE])]?.task,
  );
  return {blocks, hasMore: isCut};
}

/** The same without a pause, for a short text or a low limit. */
export const parseMarkdown = (...args: Parameters<typeof readMarkdown>) =>
  finish(readMarkdown(...args));

const SHORT_LENGTH = 2_000;

/** Gives nothing for a body that is too long to be read during a render. */
export function parseIfShort(source: string, origin: Origin) {
  const portion =
    source.length <= SHORT_LENGTH &&
    // A short table can still have thousands of cells.
    parseMarkdown(source, origin, 2 * SHORT_LENGTH);
  return portion && !portion.hasMore ? portion : undefined;
}
