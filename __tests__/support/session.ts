import {REQUESTED_SCOPES} from '../../src/domain/auth/scopes';

/** What an approved device code yields, without the wait. */
export function issueSession(
  github,
  {login = github.viewer.login, scopes = REQUESTED_SCOPES} = {},
) {
  const {accessToken, refreshToken} = github.issueToken({login, scopes});
  return {
    tokenKind: 'oauth',
    webUrl: github.url,
    clientId: github.clientId,
    grant: {accessToken, refreshToken, scopes},
    viewer: {id: github.user(login).id, login},
  };
}
