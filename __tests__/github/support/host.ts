import {startGitHub} from '../../../dev/github';
import {fixedCredentials} from '../../../src/api/github/auth/credentials';
import {pauseBetweenWrites} from '../../../src/api/github/transport/batch';
import {createGitHubClient} from '../../../src/api/github/transport/client';
import {hostAt} from '../../../src/api/github/transport/host';

const REPOSITORY_PAGE =
  /^(https?:\/\/[^/]+)\/([\w-]+)\/([\w.-]+?)(?:\.git)?\/?$/;

const clientFor = (url, token) =>
  createGitHubClient({host: hostAt(url), credentials: fixedCredentials(token)});

async function standIn(moreScopes) {
  const server = await startGitHub({
    sample: false,
    listLag: 150,
    searchLag: 150,
    workflowDelay: 50,
  });
  server.addOrganization('orbit');
  server.addRepository('orbit/scratch', {roles: {mira: 'ADMIN'}});
  const {accessToken} = server.issueToken({
    scopes: ['repo', 'project', ...moreScopes],
  });
  return {
    github: clientFor(server.url, accessToken),
    address: {owner: 'orbit', name: 'scratch'},
    settleMs: 1_100,
    stop: server.stop,
  };
}

function realHost(token = '', repositoryPage = '') {
  const [, url, owner, name] =
    REPOSITORY_PAGE.exec(repositoryPage.trim()) ?? [];
  if (!url || !token.trim()) {
    throw new Error(
      'Set both LANEWAY_TEST_TOKEN and LANEWAY_TEST_REPOSITORY, the latter as https://HOST/OWNER/NAME.',
    );
  }
  const client = clientFor(url, token.trim());
  const mutate = (operation, variables) =>
    pauseBetweenWrites().then(() => client.mutate(operation, variables));
  return {
    github: {...client, mutate},
    address: {owner, name},
    settleMs: 15_000,
  };
}

/** A client, and the repository that it may write to. */
export async function connect(standInScopes) {
  const {LANEWAY_TEST_TOKEN: token, LANEWAY_TEST_REPOSITORY: page} =
    process.env;
  return globalThis.mayUseRealHost && (token || page)
    ? realHost(token, page)
    : standIn(standInScopes);
}
