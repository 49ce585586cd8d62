import type {Work} from '../slices';
import {createAnchorNamer} from './anchors';
import {Flow, type Inherited} from './flow';
import {findElements, rawTextOf, type Element, type HtmlNode} from './html';
import {inherit} from './inheritance';
import {piecesOf} from './limits';
import {resolveLink} from './links';
import {ALERT_KINDS} from './nodes';
import type {Block, ListEntry, Origin, Picture, Task} from './nodes';
import {readProse, withEmoji} from './prose';
import {outsideCells, readTable} from './tables';

/** Tags that start a new paragraph and draw nothing of their own. */
const PARAGRAPH_TAG =
  /^(?:p|div|h[1-6]|section|center|figure|figcaption|d[ltd]|li|tr|summary)$/;

const BULLETS = ['•', '◦', '▪'];

const pixels = (written = '') =>
  /^\d+(?:px)?$/.test(written) ? parseInt(written, 10) || undefined : undefined;

const isBlank = (node: HtmlNode) => typeof node === 'string' && !node.trim();

const hasTag = (node: HtmlNode, tag: string): node is Element =>
  typeof node !== 'string' && node.tag === tag;

/**
 * Turns HTML into the few blocks that the app draws. Like GitHub's sanitizer,
 * it drops every other tag and attribute and keeps the text. A node gets its
 * key before its children do, so keys stay the same as more of a body is read.
 */
export function toBlocks(
  html: HtmlNode[],
  origin: Origin,
  taskOf: (entry: Element) => Task | undefined,
): Work<Block[]> {
  let keys = 0;
  let pictures = 0;
  const anchorsOf = createAnchorNamer();
  const waitingAnchors: string[] = [];
  const nextKey = () => String(keys++);
  const leaf = () => ({key: nextKey(), children: []});

  function* readAll(nodes: HtmlNode[], inherited: Inherited): Work<Block[]> {
    const flow = new Flow(nextKey, waitingAnchors);
    yield* addAll(nodes, inherited, flow);
    flow.endParagraph();
    return flow.blocks;
  }

  function* addAll(
    nodes: HtmlNode[],
    outer: Inherited,
    flow: Flow,
  ): Work<void> {
    for (const node of nodes) {
      if (typeof node === 'string') {
        for (const text of piecesOf(node.replace(/[ \t\r\n]+/g, ' '))) {
          const runs = readProse(text, outer.marks, origin);
          runs.forEach(run => flow.addText(run, outer));
          yield;
        }
      } else {
        yield* addElement(node, outer, flow);
        yield;
      }
    }
  }

  function* addElement(
    node: Element,
    outer: Inherited,
    flow: Flow,
  ): Work<void> {
    const isParagraph = PARAGRAPH_TAG.test(node.tag);
    if (isParagraph) {
      flow.endParagraph();
    }
    anchorsOf(node).forEach(anchor => flow.addAnchor(anchor));
    const inherited = inherit(node, outer, origin);
    const block = yield* readBlock(node, inherited);
    if (block) {
      flow.addBlock(block);
    } else if (node.tag === 'table') {
      yield* addTable(node, inherited, flow);
    } else if (node.tag === 'br') {
      flow.addLineBreak(inherited);
    } else if (node.tag === 'img') {
      flow.addPicture(readPicture(node, outer), outer);
    } else {
      if (node.tag === 'video') {
        const link = resolveLink(node.attributes.src, origin);
        flow.addText({content: 'Video', marks: {link}}, inherited);
      }
      yield* addAll(node.children, inherited, flow);
      if (isParagraph) {
        flow.endParagraph();
      }
    }
  }

  function* addTable(node: Element, inherited: Inherited, flow: Flow) {
    yield* addAll(outsideCells(node), inherited, flow);
    const readCell = (cell: Element) => readAll([cell], inherited);
    const table = yield* readTable(node, readCell, nextKey());
    if (table.width > 0) {
      flow.addBlock(table);
    }
  }

  function* readBlock(
    node: Element,
    inherited: Inherited,
  ): Work<Block | undefined> {
    switch (node.tag) {
      case 'hr':
        return {type: 'divider', ...leaf()};
      case 'pre':
        return readCode(node);
      case 'ul':
      case 'ol':
        return yield* readList(node, inherited);
      case 'details':
        return yield* readDetails(node, inherited);
      case 'blockquote':
      case 'div':
        return yield* readQuote(node, inherited);
    }
  }

  function* readQuote(
    node: Element,
    inherited: Inherited,
  ): Work<Block | undefined> {
    const alert = ALERT_KINDS.find(kind =>
      node.attributes.class?.endsWith(`markdown-alert-${kind}`),
    );
    if (alert || node.tag === 'blockquote') {
      const key = nextKey();
      const children = yield* readAll(node.children, inherited);
      return {type: 'quote', key, children, alert};
    }
  }

  function readCode(pre: Element): Block {
    const [code] = findElements(pre.children, 'code');
    const language = code?.attributes.class ?? pre.attributes.lang ?? '';
    return {
      type: 'code',
      ...leaf(),
      content: rawTextOf(pre).replace(/^\n|\n$/g, ''),
      language: language.replace('language-', '').toLowerCase(),
    };
  }

  function* readList(list: Element, inherited: Inherited): Work<Block> {
    const start = parseInt(list.attributes.start ?? '1', 10) || 0;
    const bullet = BULLETS[inherited.listDepth - 1] ?? '▪';
    const key = nextKey();
    const children: ListEntry[] = [];
    for (const node of list.children.filter(child => !isBlank(child))) {
      children.push({
        type: 'entry',
        key: nextKey(),
        marker: list.tag === 'ol' ? `${start + children.length}.` : bullet,
        task: hasTag(node, 'li') ? taskOf(node) : undefined,
        children: yield* readAll([node], inherited),
      });
    }
    return {type: 'list', key, children};
  }

  function* readDetails(details: Element, inherited: Inherited): Work<Block> {
    const summary = details.children.find(node => hasTag(node, 'summary'));
    const title = summary && rawTextOf(summary).replace(/\s+/g, ' ').trim();
    const rest = details.children.filter(node => node !== summary);
    return {
      type: 'details',
      ...leaf(),
      summary: withEmoji(title || 'Details'),
      startsOpen: 'open' in details.attributes,
      body: yield* readAll(rest, inherited),
    };
  }

  function readPicture({attributes}: Element, {marks}: Inherited): Picture {
    return {
      type: 'picture',
      ...leaf(),
      source: resolveLink(attributes.src, origin),
      position: pictures++,
      alt: attributes.alt?.trim() || 'Image',
      width: pixels(attributes.width),
      height: pixels(attributes.height),
      link: marks.link,
    };
  }

  return readAll(html, {marks: {}, listDepth: 0});
}
