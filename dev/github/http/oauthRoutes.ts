import {Hono, type Context} from 'hono';
import type {Host} from '../host';
import type {Refusal} from '../oauth/devices';
import {
  appWithId,
  REFRESH_LIFETIME,
  splitScopes,
  type OAuthApp,
  type Token,
} from '../oauth/tokens';
import type {Parameters} from '../oauth/webFlow';
import {SECOND} from '../world/time';
import {readParameters} from './requestLog';

const DEVICE_GRANT = 'urn:ietf:params:oauth:grant-type:device_code';

const DESCRIPTIONS: Record<string, string> = {
  authorization_pending: 'The authorization request is still pending.',
  slow_down: 'Too many requests have been made in the same timeframe.',
  expired_token: 'The device_code has expired.',
  access_denied: 'The authorization request was denied.',
  incorrect_device_code: 'The device_code provided is not valid.',
  incorrect_client_credentials:
    'The client_id and/or client_secret passed are incorrect.',
  unsupported_grant_type: 'The grant type is not supported.',
  device_flow_disabled: 'Device Flow must be explicitly enabled for this App',
  bad_refresh_token: 'The refresh token passed is incorrect or expired.',
  bad_verification_code: 'The code passed is incorrect or expired.',
  redirect_uri_mismatch:
    'The redirect_uri MUST match the registered callback URL for this application.',
  invalid_grant: 'The code_verifier does not match the code_challenge.',
};

/** Replies are form-encoded unless the caller asks for JSON. */
function reply(c: Context, fields: object, status: 200 | 400 = 200) {
  if (c.req.header('accept')?.includes('application/json')) {
    return c.json(fields, status);
  }
  return c.body(
    new URLSearchParams(Object.entries(fields)).toString(),
    status,
    {'content-type': 'application/x-www-form-urlencoded; charset=utf-8'},
  );
}

const explained = (refusal: Refusal) => ({
  ...refusal,
  error_description: DESCRIPTIONS[refusal.error],
  error_uri: 'https://docs.github.com/apps/oauth-apps',
});

const tokenFields = (token: Token) => ({
  access_token: token.accessToken,
  token_type: 'bearer',
  scope: token.scopes.join(','),
  ...(token.expiresAt !== null && {
    expires_in: (token.expiresAt - token.createdAt) / SECOND,
    refresh_token: token.refreshToken,
    refresh_token_expires_in: REFRESH_LIFETIME,
  }),
});

function grant(
  {tokens, devices, webFlow}: Host,
  app: OAuthApp,
  sent: Parameters,
): Token | Refusal {
  const {grant_type: type = 'authorization_code'} = sent;
  if (
    ![DEVICE_GRANT, 'refresh_token', 'authorization_code'].includes(type) ||
    (sent.device_code && type !== DEVICE_GRANT)
  ) {
    return {error: 'unsupported_grant_type'};
  }
  const needsSecret = app.name !== 'phone' || type === 'authorization_code';
  if (needsSecret && sent.client_secret !== app.clientSecret) {
    return {error: 'incorrect_client_credentials'};
  }
  if (type === 'refresh_token') {
    return (
      tokens.renew(app.name, sent.refresh_token) ?? {error: 'bad_refresh_token'}
    );
  }
  const answer =
    type === DEVICE_GRANT
      ? devices.poll(sent.device_code)
      : webFlow.exchange(sent);
  return 'error' in answer ? answer : tokens.issue({...answer, app: app.name});
}

async function readCall(c: Context) {
  const entries = Object.entries(await readParameters(c));
  const sent: Parameters = Object.fromEntries(
    entries.map(([name, value]) => [name, String(value)]),
  );
  return {sent, app: appWithId(sent.client_id)};
}

export const oauthRoutes = (host: Host) =>
  new Hono()
    .post('/login/device/code', async c => {
      const {sent, app} = await readCall(c);
      if (!app) {
        return c.json({error: 'Not Found'}, 404);
      }
      if (app.name !== 'phone') {
        return reply(c, explained({error: 'device_flow_disabled'}), 400);
      }
      const code = host.devices.open(splitScopes(sent.scope));
      return reply(c, {
        device_code: code.deviceCode,
        user_code: code.userCode,
        verification_uri: `${host.world.origin}/login/device`,
        expires_in: host.world.settings.deviceCodeLifetime,
        interval: code.interval,
      });
    })
    .post('/login/oauth/access_token', async c => {
      const {sent, app} = await readCall(c);
      if (!app) {
        return c.json({error: 'Not Found'}, 404);
      }
      const result = grant(host, app, sent);
      return reply(
        c,
        'error' in result ? explained(result) : tokenFields(result),
      );
    });
