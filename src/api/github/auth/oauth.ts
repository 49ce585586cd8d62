import {Failure} from '../../../domain/failure';
import {send} from '../../http';
import {httpFailure} from '../transport/failures';
import type {GitHubHost} from '../transport/host';

export interface OAuthApp {
  host: GitHubHost;
  clientId: string;
  /** Only a server has one. Device-flow tokens renew without it. */
  clientSecret?: string;
}

export interface Grant {
  accessToken: string;
  scopes: string[];
  /** Both are missing when the OAuth app issues tokens that don't expire. */
  refreshToken?: string;
  expiresAt?: number;
}

interface Refusal {
  error?: string;
  error_description?: string;
}

interface TokenReply extends Refusal {
  access_token?: string;
  scope?: string;
  refresh_token?: string;
  expires_in?: number;
  interval?: number;
}

const REFUSAL_TEXT: Record<string, string> = {
  'Not Found': 'GitHub doesn’t know this build’s OAuth client ID.',
  device_flow_disabled:
    'Device flow is switched off in this build’s OAuth app on GitHub.',
};

export const refusalOf = ({error = '', error_description}: Refusal): Failure =>
  new Failure(
    error ? 'rejected' : 'server',
    REFUSAL_TEXT[error] ?? error_description ?? error,
    {code: error},
  );

/** GitHub names a refusal in `error`, under any status. */
export async function postOAuth<Reply extends Refusal>(
  {host, clientId, clientSecret}: OAuthApp,
  path: string,
  parameters: Record<string, string>,
  signal?: AbortSignal,
): Promise<Reply> {
  const reply = await send({
    method: 'POST',
    url: host.webUrl + path,
    headers: {'Content-Type': 'application/x-www-form-urlencoded'},
    body: Object.entries({
      client_id: clientId,
      ...(clientSecret && {client_secret: clientSecret}),
      ...parameters,
    })
      .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
      .join('&'),
    signal,
  });
  const body = (reply.body ?? {}) as Reply;
  const isTemporary = reply.status === 429 || reply.status >= 500;
  if (isTemporary || (reply.status !== 200 && !body.error)) {
    throw httpFailure(reply);
  }
  return body;
}

export const requestToken = (
  app: OAuthApp,
  parameters: Record<string, string>,
  signal?: AbortSignal,
): Promise<TokenReply> =>
  postOAuth(app, '/login/oauth/access_token', parameters, signal);

export const splitScopes = (text?: string): string[] | undefined =>
  text?.split(/[,\s]+/).filter(Boolean);

/** OAuth lets a reply leave out the scopes when they are those requested. */
export function grantOf(reply: TokenReply, requested: string[] = []): Grant {
  if (!reply.access_token) {
    throw refusalOf(reply);
  }
  return {
    accessToken: reply.access_token,
    scopes: splitScopes(reply.scope) ?? requested,
    refreshToken: reply.refresh_token || undefined,
    expiresAt: reply.expires_in
      ? Date.now() + reply.expires_in * 1000
      : undefined,
  };
}

/**
 * A new pair, which ends the old one. Null only when the grant is gone: a
 * throttle or a wrong client secret must sign nobody out.
 */
export async function renewGrant(
  app: OAuthApp,
  refreshToken: string,
): Promise<Grant | null> {
  const reply = await requestToken(app, {
    grant_type: 'refresh_token',
    refresh_token: refreshToken,
  });
  if (reply.error === 'bad_refresh_token') {
    return null;
  }
  if (reply.error) {
    // Not `rejected`, which callers would read as a refusal of their own request.
    const {message, facts} = refusalOf(reply);
    throw new Failure('server', message, facts);
  }
  return grantOf(reply);
}
