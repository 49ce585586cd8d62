import {nodesOfType} from '../transport/answer';
import {fetchNodes} from '../transport/nodes';
import type {Reader} from '../transport/reader';
import {RepositoryPrivacyDocument} from './generated/privacy';

/** Which of the repositories are public. Internal ones are private here. */
export async function fetchPublicIds(
  github: Reader,
  ids: string[],
): Promise<string[]> {
  const nodes = await fetchNodes(github, RepositoryPrivacyDocument, {ids});
  return nodesOfType(nodes, 'Repository')
    .filter(({isPrivate}) => !isPrivate)
    .map(({id}) => id);
}
