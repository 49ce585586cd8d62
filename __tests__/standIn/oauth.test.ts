import {createHash} from 'node:crypto';
import {start, VIEWER} from './fixtures';

const TOKEN_PATH = '/login/oauth/access_token';

async function startSignIn() {
  const caller = await start();
  const {github, submit} = caller;
  const client_id = github.clientId;
  const code = await (
    await submit('/login/device/code', {
      client_id,
      scope: 'repo project read:project read:org',
    })
  ).json();
  const pollAfter = async seconds => {
    github.advance(seconds * 1000);
    const reply = await submit(TOKEN_PATH, {
      client_id,
      device_code: code.device_code,
      grant_type: 'urn:ietf:params:oauth:grant-type:device_code',
    });
    return reply.json();
  };
  const answer = fields =>
    submit(code.verification_uri, {user_code: code.user_code, ...fields});
  return {...caller, code, pollAfter, answer};
}

describe('the device flow', () => {
  test('gives one expiring token once the code is approved', async () => {
    const {code, pollAfter, answer} = await startSignIn();
    expect(code).toMatchObject({expires_in: 900, interval: 5});
    expect((await pollAfter(5)).error).toBe('authorization_pending');

    await answer({user_code: ` ${code.user_code.toLowerCase()}`});

    expect(await pollAfter(5)).toMatchObject({
      access_token: expect.stringMatching(/^gho_/),
      scope: 'project,read:org,repo',
      expires_in: 28_800,
    });
    expect((await pollAfter(5)).error).toBe('incorrect_device_code');
  });

  test('adds five seconds to the interval at each early poll', async () => {
    const {github, pollAfter} = await startSignIn();
    const now = Date.now();
    github.settings.clock = () => now;
    await pollAfter(5);
    expect(await pollAfter(1)).toMatchObject({
      error: 'slow_down',
      interval: 10,
    });
    expect(await pollAfter(5)).toMatchObject({
      error: 'slow_down',
      interval: 15,
    });
    expect((await pollAfter(15)).error).toBe('authorization_pending');
  });

  test.each([
    [{action: 'deny'}, {error: 'access_denied'}],
    [{action: 'expire'}, {error: 'expired_token'}],
    [{withholdProject: 'on'}, {scope: 'read:org,repo'}],
    [{user_code: 'AAAA-AAAA'}, {error: 'authorization_pending'}],
  ])('follows the approval page when it is sent %j', async (form, reply) => {
    const {pollAfter, answer} = await startSignIn();
    await answer(form);
    expect(await pollAfter(5)).toMatchObject(reply);
  });

  test('lets a code lapse after fifteen minutes', async () => {
    const {pollAfter} = await startSignIn();
    expect((await pollAfter(900)).error).toBe('expired_token');
  });

  test('answers as a form unless asked for JSON, and never with CORS', async () => {
    const {github, submit} = await start();
    const reply = await submit(
      '/login/device/code',
      {client_id: github.clientId},
      {origin: 'http://app.test'},
    );
    expect(new URLSearchParams(await reply.text()).get('interval')).toBe('5');
    expect(reply.headers.has('access-control-allow-origin')).toBe(false);
  });
});

describe('tokens', () => {
  test('expire after eight hours, and each refresh token works once', async () => {
    const {github, submit, callerWith} = await start();
    const old = github.issueToken();
    const renew = async () =>
      (
        await submit(TOKEN_PATH, {
          client_id: github.clientId,
          grant_type: 'refresh_token',
          refresh_token: old.refreshToken,
        })
      ).json();

    github.advance(8 * 3600_000);
    const refused = await callerWith(old).send(VIEWER);
    expect(refused.status).toBe(401);
    expect((await refused.json()).message).toBe('Bad credentials');

    const accessToken = (await renew()).access_token;
    expect((await callerWith({accessToken}).send(VIEWER)).status).toBe(200);
    expect((await renew()).error).toBe('bad_refresh_token');
  });

  test('can be revoked from the applications page', async () => {
    const {submit, send, as} = await start();
    const service = as({app: 'automation'});
    await submit('/settings/applications', {action: 'phone mira'});
    expect((await send(VIEWER)).status).toBe(401);
    expect((await service.send(VIEWER)).status).toBe(200);
  });
});

describe('the web flow', () => {
  const VERIFIER = 'v'.repeat(43);

  async function authorize(form) {
    const caller = await start();
    const {clientId, clientSecret} = caller.github.automationApp;
    const asked = new URLSearchParams({
      client_id: clientId,
      redirect_uri: 'https://service.test/callback',
      scope: 'repo project',
      state: 'abc',
      code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
      code_challenge_method: 'S256',
    });
    const reply = await caller.submit(`/login/oauth/authorize?${asked}`, form);
    const callback = new URL(reply.headers.get('location')).searchParams;
    const exchange = async (changes = {}) =>
      (
        await caller.submit(TOKEN_PATH, {
          client_id: clientId,
          client_secret: clientSecret,
          code: callback.get('code'),
          code_verifier: VERIFIER,
          ...changes,
        })
      ).json();
    return {...caller, callback, exchange};
  }

  test('trades a code once for a token of the account that agreed', async () => {
    const {callback, exchange, callerWith} = await authorize({login: 'ravi'});
    expect(callback.get('state')).toBe('abc');
    const accessToken = (await exchange()).access_token;
    expect(
      (await callerWith({accessToken}).ask(VIEWER)).data.viewer.login,
    ).toBe('ravi');
    expect((await exchange()).error).toBe('bad_verification_code');
  });

  test.each([
    [{code_verifier: 'w'.repeat(43)}, 'invalid_grant'],
    [{client_secret: ''}, 'incorrect_client_credentials'],
    [{redirect_uri: 'https://other.test/'}, 'redirect_uri_mismatch'],
  ])('refuses an exchange with %j', async (changes, error) => {
    const {exchange} = await authorize({});
    expect((await exchange(changes)).error).toBe(error);
  });

  test('reports a denial to the callback', async () => {
    const {callback} = await authorize({action: 'deny'});
    expect([callback.get('error'), callback.get('code')]).toEqual([
      'access_denied',
      null,
    ]);
  });

  test('lets an app check and revoke only its own tokens', async () => {
    const {github, request} = await start();
    const {clientId, clientSecret} = github.automationApp;
    const call = (method, what, {accessToken}) =>
      request(`/api/v3/applications/${clientId}/${what}`, {
        method,
        headers: {
          authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}`,
        },
        body: JSON.stringify({access_token: accessToken}),
      });
    const [first, second, ravis] = ['mira', 'mira', 'ravi'].map(login =>
      github.issueToken({app: 'automation', login}),
    );

    expect((await (await call('POST', 'token', first)).json()).user.login).toBe(
      'mira',
    );
    expect((await call('POST', 'token', github.issueToken())).status).toBe(404);
    expect((await call('DELETE', 'grant', first)).status).toBe(204);
    expect((await call('POST', 'token', second)).status).toBe(404);
    expect((await call('POST', 'token', ravis)).status).toBe(200);
  });
});
