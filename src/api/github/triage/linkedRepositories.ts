import {nodeOfType} from '../transport/answer';
import {nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {LinkedRepositoriesDocument} from './generated/linkedRepositories';

/** Each as `owner/name`. */
export async function fetchLinkedRepositories(
  github: Reader,
  id: string,
  first: number,
): Promise<string[]> {
  const answer = await github.query(LinkedRepositoriesDocument, {id, first});
  const {repositories} = nodeOfType(answer, 'ProjectV2');
  return nodesOf(repositories).map(({nameWithOwner}) => nameWithOwner);
}
