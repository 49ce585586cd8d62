import type {Person} from '../../../domain/content';
import {createGitHubClient} from '../transport/client';
import type {GitHubHost} from '../transport/host';
import {ViewerDocument} from './generated/viewer';

/** Whom a newly issued token belongs to. */
export async function fetchTokenOwner(
  host: GitHubHost,
  accessToken: string,
  signal?: AbortSignal,
): Promise<Person> {
  const theToken = async () => accessToken;
  const credentials = {accessToken: theToken, renew: theToken};
  const github = createGitHubClient({host, credentials, signal});
  return (await github.query(ViewerDocument, {})).data.viewer;
}
