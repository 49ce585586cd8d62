import {Fragment, type ReactNode} from 'react';
import MarkdownDisplay, {
  AstRenderer,
  type RenderFunction,
} from 'react-native-markdown-display';
import {markdownIt} from '../../domain/markdown/dialect';
import type {Block, MarkdownNode} from '../../domain/markdown/nodes';

type Rule<Node> = (node: Node, children: ReactNode[]) => ReactNode;
type Rules = {[Node in MarkdownNode as Node['type']]: Rule<Node>};

/** A node is drawn once, so React skips what an earlier portion showed. */
function once(rule: Rule<never>): RenderFunction {
  const drawn = new WeakMap<object, ReactNode>();
  return (node, children) => {
    const element = drawn.get(node) ?? (
      <Fragment key={node.key}>{rule(node as never, children)}</Fragment>
    );
    drawn.set(node, element);
    return element;
  };
}

/** The library takes a prepared tree in place of text, though its types don't say so. */
export function displayWith(rules: Rules) {
  const renderer = new AstRenderer(
    {
      body: (_, children) => children,
      ...Object.fromEntries(
        Object.entries(rules).map(([type, rule]) => [type, once(rule)]),
      ),
    },
    {},
  );
  return function Display({blocks}: {blocks: Block[]}) {
    return (
      <MarkdownDisplay renderer={renderer} markdownit={markdownIt}>
        {blocks as never}
      </MarkdownDisplay>
    );
  };
}
