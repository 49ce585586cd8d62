import {nodesOfType} from '../transport/answer';
import type {Reader} from '../transport/reader';
import {RepositoryPrivacyDocument} from './generated/privacy';

/** Which of up to a hundred repositories are public. Internal ones are private here. */
export async function fetchPublicIds(
  github: Reader,
  ids: string[],
): Promise<string[]> {
  const {data} = await github.query(RepositoryPrivacyDocument, {ids});
  return nodesOfType(data.nodes, 'Repository')
    .filter(({isPrivate}) => !isPrivate)
    .map(({id}) => id);
}
