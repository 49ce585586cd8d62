import {REQUESTED_SCOPES} from './scopes';

/** A token's host, and whether it came by device code or was pasted. */
export type TokenSource =
  | {tokenKind: 'oauth'; webUrl: string; clientId: string}
  | {tokenKind: 'personal'; webUrl: string};

/** GitHub's page on which a token is widened to an organization, or revoked. */
export const tokenSettingsUrl = (source: TokenSource): string =>
  source.tokenKind === 'oauth'
    ? `${source.webUrl}/settings/connections/applications/${source.clientId}`
    : `${source.webUrl}/settings/tokens`;

/** GitHub's form for a classic personal token, with our scopes ticked. */
export const newTokenUrl = (webUrl: string): string =>
  `${webUrl}/settings/tokens/new?description=Laneway&scopes=${REQUESTED_SCOPES.join()}`;
