import {required, type Answer} from './client';

type Typed = {__typename: string};
type OfType<Node, Name> = Extract<Node, {__typename: Name}>;

/** The answer to `node(id:)`, which must exist and be of the given type. */
export function nodeOfType<Node extends Typed, Name extends Node['__typename']>(
  answer: Answer<{node?: Node | null}>,
  ...names: Name[]
): OfType<Node, Name> {
  return required(nodesOfType([answer.data.node], ...names)[0], answer);
}

export const nodesOfType = <
  Node extends Typed,
  Name extends Node['__typename'],
>(
  nodes: readonly (Node | null | undefined)[],
  ...names: Name[]
): OfType<Node, Name>[] =>
  nodes.filter((node): node is OfType<Node, Name> =>
    names.some(name => name === node?.__typename),
  );
