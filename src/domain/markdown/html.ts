import {Parser, type Handler, type ParserOptions} from 'htmlparser2';
import type {Work} from '../slices';
import {PIECE_LENGTH} from './limits';

export interface Element {
  tag: string;
  attributes: Partial<Record<string, string>>;
  children: HtmlNode[];
}
export type HtmlNode = Element | string;

/** Deeper elements are laid side by side, which bounds every later recursion. */
const MAX_DEPTH = 32;
/** The parser's time grows with the square of the depth, so it stops here. */
const MAX_PARSED_DEPTH = 500;

/** Gives nothing for HTML that is nested too deeply to be read in good time. */
export function* parseHtml(
  html: string,
  options?: ParserOptions,
): Work<HtmlNode[] | undefined> {
  const top: HtmlNode[] = [];
  const open: Element[] = [];
  const siblings = () =>
    open[Math.min(open.length, MAX_DEPTH) - 1]?.children ?? top;
  const handler: Partial<Handler> = {
    onopentag(tag, attributes) {
      const element = {tag, attributes, children: []};
      siblings().push(element);
      open.push(element);
      if (open.length > MAX_PARSED_DEPTH) {
        parser.pause();
      }
    },
    onclosetag: () => open.pop(),
    ontext(text) {
      // Text arrives in pieces, split at each entity.
      const nodes = siblings();
      nodes.push(typeof nodes.at(-1) === 'string' ? nodes.pop() + text : text);
    },
  };
  const parser = new Parser(handler, options);
  for (let start = 0; start < html.length; start += PIECE_LENGTH) {
    parser.write(html.slice(start, start + PIECE_LENGTH));
    if (open.length > MAX_PARSED_DEPTH) {
      return undefined;
    }
    yield;
  }
  parser.end();
  return top;
}

export const rawTextOf = (node: HtmlNode): string =>
  typeof node === 'string'
    ? node
    : node.tag === 'br'
      ? '\n'
      : node.children.map(rawTextOf).join('');

/** The outermost elements with one of these tags, in order. */
export const findElements = (nodes: HtmlNode[], ...tags: string[]): Element[] =>
  nodes.flatMap(node =>
    typeof node === 'string'
      ? []
      : tags.includes(node.tag)
        ? node
        : findElements(node.children, ...tags),
  );
