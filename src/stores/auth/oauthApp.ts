import type {OAuthApp} from '../../api/github/auth/oauth';
import {hostAt} from '../../api/github/transport/host';
import type {AppScope} from '../scope';

/** The build's OAuth app, for the device flow. All else follows the session's own host. */
export const oauthAppOf = ({services}: AppScope): OAuthApp => ({
  host: hostAt(services.addresses.githubUrl),
  clientId: services.addresses.clientId,
});
