import {APPS} from '../../dev/github';
import {ROUTES} from '../../src/api/automation/contract';
import {setUpService} from '../support/service';

const bearer = token => ({Authorization: `Bearer ${token}`});

test('every route refuses a missing, made-up or revoked token, and another app’s', async () => {
  const {github, mira} = await setUpService();
  const foreign = github.issueToken({app: 'automation'}).accessToken;
  github.revokeTokens({app: 'phone'});

  for (const headers of [
    {},
    bearer('gho_x'),
    bearer(foreign),
    bearer(mira.token),
  ]) {
    for (const name of Object.keys(ROUTES)) {
      expect(await mira.call(name, undefined, headers)).toMatchObject({
        status: 401,
        body: {error: 'unauthorized'},
      });
    }
  }
});

test.each(['drop', 'badGateway', 'secondaryLimit'])(
  'the answer is 503, not 401, when checking the token meets %s',
  async fault => {
    const {github, mira} = await setUpService();
    github.fail(/applications/, fault);
    expect((await mira.call('getStatus')).status).toBe(503);
    expect((await mira.call('getStatus')).status).toBe(200);
  },
);

test('a wrong client secret is the service’s fault, not the caller’s', async () => {
  const {mira} = await setUpService({
    phoneApp: {...APPS.phone, clientSecret: 'stale'},
  });
  expect((await mira.call('getStatus')).status).toBe(503);
});

test('nobody reads or changes another’s rules, moves or link', async () => {
  const {github, mira, addPerson, turnAfter} = await setUpService();
  const ravi = addPerson('ravi');
  mira.project.roles.ravi = 'ADMIN';
  await mira.automate({opened: 'Started'});
  mira.addIssue().openPull();
  await turnAfter();
  const before = await mira.status();

  await ravi.subscribe();
  await ravi.connect();
  expect((await ravi.call('getRules')).body).toEqual({rules: []});
  expect(await ravi.status()).toMatchObject({
    serviceUserId: String(ravi.id),
    recentMoves: [],
  });
  expect((await ravi.map({opened: 'Done'}, mira.project)).status).toBe(422);
  const [own] = ravi.rulesFor({merged: 'Done'});
  await ravi.call('putRules', {
    userId: mira.id,
    rules: [{...own, userId: mira.id}],
  });
  await ravi.call('disconnect');

  expect(before.recentMoves).toHaveLength(1);
  expect(await mira.status()).toEqual(before);
  expect((await mira.call('getRules')).body.rules).toEqual(
    mira.rulesFor({opened: 'Started'}),
  );
  expect(github.tokens({login: 'mira', app: 'automation'})).toHaveLength(1);
});

test('a link follows its user through a change of login', async () => {
  const {github, mira} = await setUpService();
  await mira.automate();
  github.viewer.login = 'mira-renamed';
  expect((await mira.call('getRules')).body.rules).toHaveLength(5);
});

test('no token, code, state or receipt is stored or logged as it is', async () => {
  const {github, mira, logged, stored, turnAfter} = await setUpService();
  const {receipt} = await mira.subscribe();
  const callback = await mira.callbackUrl();
  const whileAuthorizing = await stored();
  await fetch(callback);
  await mira.map({opened: 'Started'});
  github.fail(() => true, 'drop', {times: 2});
  await turnAfter();
  await mira.status();

  const everything = JSON.stringify([whileAuthorizing, await stored(), logged]);
  const {searchParams} = new URL(callback);
  expect(everything).toContain('/connect/callback');
  expect(everything).toContain('unreachable');
  expect(everything).not.toMatch(/gh[or]_[\da-f]{8}|stand-in-\w+-secret/);
  for (const secret of [receipt, ...searchParams.values()]) {
    expect(everything).not.toContain(secret);
  }
});

test('a malformed or oversized body is refused', async () => {
  const {mira} = await setUpService();
  const statusFor = async body =>
    (await mira.call('redeemReceipt', body)).status;
  expect(await statusFor('{"receipt":')).toBe(400);
  expect(await statusFor({receipt: 7})).toBe(400);
  expect(await statusFor({receipt: 'x'.repeat(70_000)})).toBe(413);
});

test('one user’s flood slows down nobody else', async () => {
  const {mira, addPerson} = await setUpService();
  const replies = await Promise.all(
    Array.from({length: 125}, () => mira.call('getRules')),
  );
  expect(replies.filter(({status}) => status === 429)).toHaveLength(5);
  expect((await addPerson('ravi').call('getRules')).status).toBe(200);
});

test('an address is limited as the trusted proxy saw it, whatever the client claims', async () => {
  const {service} = await setUpService({trustedProxies: 1});
  const from = hops =>
    fetch(`${service.url}/v1/status`, {
      method: 'HEAD',
      headers: {'X-Forwarded-For': hops},
    });
  for (let count = 0; count < 600; count += 1) {
    await from(`claim-${count}, 192.0.2.1`);
  }
  const refused = await from('another-claim, 192.0.2.1');
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect((await from('192.0.2.2')).status).toBe(401);
});
