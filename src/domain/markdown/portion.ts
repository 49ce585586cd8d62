import {canHighlight, MAX_COLOURED_LENGTH} from './highlight';
import type {Block, Code, MarkdownNode, Span} from './nodes';

/** How much text takes about as long to draw as one node does. */
const charactersPerUnit = (node: Span | Code) =>
  node.type === 'code' && canHighlight(node.content, node.language) ? 20 : 40;

/** Shorter text is never cut. So code is coloured once, and long code not at all. */
const MIN_CUT = {span: 2_000, code: MAX_COLOURED_LENGTH + 1};

/** A picture has a frame, a label and a download, and all pictures start theirs at once. */
const PICTURE_UNITS = 8;

export interface Portion {
  blocks: Block[];
  hasMore: boolean;
}

/**
 * The start of a body, as far as `budget` nodes or their worth in text.
 * Nodes that fit whole stay the same objects, so they are not drawn again.
 */
export function takePortion(blocks: Block[], budget: number): Portion {
  let left = budget;
  let hasMore = false;

  function takeAll<Node extends MarkdownNode>(nodes: Node[]): Node[] {
    const taken: Node[] = [];
    for (const node of nodes) {
      // A list entry or table row may go a little over the budget, rather than be cut.
      const floor = node.type === 'cell' || taken.length === 0 ? -100 : 0;
      if (hasMore || left <= floor) {
        hasMore = true;
        break;
      }
      taken.push(take(node));
    }
    return taken;
  }

  function take<Node extends MarkdownNode>(node: Node): Node {
    left -= node.type === 'picture' ? PICTURE_UNITS : 1;
    if (node.type === 'span' || node.type === 'code') {
      const rate = charactersPerUnit(node);
      const end = Math.max(left * rate, MIN_CUT[node.type]);
      const content = node.content.slice(0, end);
      left -= content.length / rate;
      hasMore = content.length < node.content.length;
      return hasMore
        ? {...node, content: content.replace(/[\ud800-\udbff]$/, '')}
        : node;
    }
    const children = takeAll<MarkdownNode>(node.children);
    if (node.type === 'details' && node.startsOpen) {
      // This node limits its own size, so it counts against the budget but is never cut here.
      takeAll(node.body);
      hasMore = false;
    }
    return hasMore ? {...node, children} : node;
  }

  return {blocks: takeAll(blocks), hasMore};
}
