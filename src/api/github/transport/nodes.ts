import {chunksOf} from '../../../domain/lists';
import type {Operation} from './operation';
import {LARGEST_PAGE} from './paging';
import type {Reader} from './reader';

/** Runs a `nodes(ids:)` query for any number of ids. GitHub takes a hundred at a time. */
export async function fetchNodes<Node, Variables extends {ids: unknown}>(
  github: Reader,
  operation: Operation<{nodes: Node[]}, Variables>,
  variables: NoInfer<Variables> & {ids: string[]},
): Promise<Node[]> {
  const answers = await Promise.all(
    chunksOf(variables.ids, LARGEST_PAGE).map(ids =>
      github.query(operation, {...variables, ids}),
    ),
  );
  return answers.flatMap(({data}) => data.nodes);
}
