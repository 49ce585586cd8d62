import type {OAuthApp} from '../../api/github/auth/oauth';
import {hostAt} from '../../api/github/transport/host';
import type {TokenSource} from '../../domain/auth/token';
import type {AppScope} from '../scope';

/** The build's OAuth app, for the device flow. All else follows the session's own host. */
export const oauthAppOf = ({services}: AppScope): OAuthApp => ({
  host: hostAt(services.addresses.githubUrl),
  clientId: services.addresses.clientId,
});

/** Such a token would be shown to an automation service that it wasn't meant for. */
export function isOfAnotherOAuthApp(app: AppScope, source: TokenSource) {
  const {host, clientId} = oauthAppOf(app);
  return (
    source.tokenKind === 'oauth' &&
    (source.webUrl !== host.webUrl || source.clientId !== clientId)
  );
}
