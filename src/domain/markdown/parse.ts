import {toBlocks} from './blocks';
import {markdownIt} from './dialect';
import {parseHtml} from './html';
import type {Block, Origin} from './nodes';
import {locateTasks} from './taskSyntax';

/** No body can forge this, since markdown-it replaces every NUL in its input. */
const TASK_ATTRIBUTE = '\0task';

/** GitHub shows these tags as text, because they would swallow what follows. */
const DISALLOWED_TAG =
  /<(?=\/?(?:title|textarea|style|xmp|iframe|noembed|noframes|script|plaintext)[\s/>])/gi;

/** Reads a body the way GitHub does: Markdown to HTML, then HTML to what is safe. */
export function parseMarkdown(source: string, origin: Origin): Block[] {
  const env = {};
  const tokens = markdownIt.parse(source, env);
  const tasks = locateTasks(source, tokens);
  tasks.forEach(({item, box}, index) => {
    item.attrSet(TASK_ATTRIBUTE, index);
    box.content = box.content.slice('[ ]'.length);
  });
  const html = markdownIt.renderer
    .render(tokens, markdownIt.options, env)
    .replace(DISALLOWED_TAG, '&lt;');
  return toBlocks(
    parseHtml(html) ?? [{tag: 'pre', attributes: {}, children: [source]}],
    origin,
    entry => tasks[Number(entry.attributes[TASK_ATTRIBUTE])]?.task,
  );
}
