import {markdownIt} from './dialect';
import {rawTextOf, type Element} from './html';
import type {Link, MarkdownNode} from './nodes';

/** GitHub puts this before every id in a body, and finds one with or without it. */
const normalized = (name: string) =>
  name.toLowerCase().replace(/^user-content-/, '');

// The parser's own tables, since Babel would spell `\p{L}` out over 12 KB.
const {P, S, Z, Cc, Cf} = markdownIt.utils.lib.ucmicro;
const SIGNS = [P, S, Z, Cc, Cf].map(({source}) => source).join('|');
const NOT_IN_SLUGS = new RegExp(`(?![_ -])(?:${SIGNS})`, 'g');

const slugOf = (heading: string) =>
  heading.trim().toLowerCase().replace(NOT_IN_SLUGS, '').replaceAll(' ', '-');

/** A link such as "#steps", to a place in the same body. */
export const anchorLink = (href = ''): Link | undefined =>
  href.startsWith('#')
    ? {
        url: href,
        anchor: normalized(markdownIt.normalizeLinkText(href).slice(1)),
      }
    : undefined;

/** Gives the anchors of one body's elements, in order. A repeated heading gets a number. */
export function createAnchorNamer() {
  const uses = new Map<string, number>();
  return (element: Element): string[] => {
    const {id, name = id} = element.attributes;
    const anchors = name ? [normalized(name)] : [];
    if (/^h[1-6]$/.test(element.tag)) {
      const slug = slugOf(rawTextOf(element));
      const earlier = uses.get(slug) ?? 0;
      uses.set(slug, earlier + 1);
      anchors.push(earlier ? `${slug}-${earlier}` : slug);
    }
    return anchors;
  };
}

export const holdsAnchor = (nodes: MarkdownNode[], anchor: string): boolean =>
  nodes.some(node =>
    node.type === 'paragraph'
      ? node.anchors?.includes(anchor)
      : holdsAnchor(
          node.type === 'details' ? node.body : node.children,
          anchor,
        ),
  );
