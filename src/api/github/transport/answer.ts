import {
  Failure,
  isAccessBlocked,
  isInconclusive,
} from '../../../domain/failure';

/** GraphQL data. A hole in it is a null left by an error, which one of the failures explains. */
export interface Answer<Data> {
  data: Data;
  failures: Failure[];
  /** Why results were left out, where no hole marks their place. */
  omission?: Failure;
}

/** The part of an answer that a caller can't do without. */
export function required<Value>(
  value: Value | null | undefined,
  {failures, omission}: Omit<Answer<unknown>, 'data'> = {failures: []},
): Value {
  if (value === null || value === undefined) {
    throw (
      failures.find(isAccessBlocked) ??
      omission ??
      failures[0] ??
      new Failure('notFound')
    );
  }
  return value;
}

/** Throws on partial data. When looking for an unconfirmed write, the missing node could be that write. */
export function withoutHoles<Data>(answer: Answer<Data>): Answer<Data> {
  const hole = answer.failures.find(({kind}) => kind !== 'incomplete');
  if (hole) {
    throw hole;
  }
  return answer;
}

/** What a mutation made. If that is null the write may still have happened, so this fails as unconfirmed. */
export const confirmed = <Value>(value: Value | null | undefined): Value =>
  required(value, {failures: [new Failure('server')]});

/** Whether a failure refuses a whole field, and not some detail inside it. */
export const isTopLevel = ({kind, facts}: Failure): boolean =>
  kind !== 'incomplete' && (facts.path?.length ?? 0) <= 1;

/** Whether single sign-on or an IP allow list kept something out of the answer. */
export const isAnyWithheld = ({failures, omission}: Answer<unknown>): boolean =>
  omission !== undefined || failures.some(isAccessBlocked);

/** Which of the ids given to `nodes(ids:)` are no longer there. A null from a temporary error doesn't count. */
export function goneIdsIn(
  {data, failures, omission}: Answer<{nodes: unknown[]}>,
  ids: string[],
): string[] {
  const passing = failures
    .filter(failure => isAccessBlocked(failure) || isInconclusive(failure))
    .map(({facts}) => facts.path?.[1]);
  return omission
    ? []
    : ids.filter((_, index) => !data.nodes[index] && !passing.includes(index));
}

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
