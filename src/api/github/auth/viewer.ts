import type {Person} from '../../../domain/content';
import {createGitHubClient} from '../transport/client';
import {hostAt} from '../transport/host';
import type {Reader} from '../transport/reader';
import {fixedCredentials} from './credentials';
import {ViewerDocument} from './generated/viewer';
import {splitScopes} from './oauth';

/** For asking about a token before it has a session. */
export const readerForToken = (
  webUrl: string,
  accessToken: string,
  signal: AbortSignal,
): Reader =>
  createGitHubClient({
    host: hostAt(webUrl),
    credentials: fixedCredentials(accessToken),
    signal,
  });

export async function fetchViewer(github: Reader): Promise<Person> {
  return (await github.query(ViewerDocument, {})).data.viewer;
}

export async function fetchScopes(github: Reader): Promise<string[]> {
  const reply = await github.rest('/user');
  return splitScopes(reply.header('x-oauth-scopes')) ?? [];
}
