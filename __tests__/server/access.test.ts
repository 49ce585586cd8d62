import {APPS} from '../../dev/github';
import {MINUTE} from '../../dev/github/world/time';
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
    recentEvents: [],
  });
  expect((await ravi.map({opened: 'Done'}, mira.project)).status).toBe(422);
  const [own] = ravi.rulesFor({merged: 'Done'});
  await ravi.call('putRules', {
    userId: mira.id,
    rules: [{...own, userId: mira.id}],
  });
  await ravi.call('disconnect');

  expect(before.recentEvents).toHaveLength(1);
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

describe('token checks', () => {
  const checksOf = github => github.requestsFor(/applications/);

  test('one serves a minute of calls, and then a revoked token is refused', async () => {
    const {github, mira} = await setUpService();
    await Promise.all([mira.status(), mira.status()]);
    github.advance(MINUTE / 2);
    await mira.status();
    expect(checksOf(github)).toHaveLength(1);

    github.revokeTokens({app: 'phone'});
    github.advance(MINUTE / 2 + 1);
    expect((await mira.call('getStatus')).status).toBe(401);
  });

  test.each([
    ['an IPv4 address', () => '192.0.2.1'],
    ['an IPv6 network', index => `2001:db8::${index}`],
  ])(
    '%s gets 30 failed ones, which cost others nothing',
    async (_, addressAt) => {
      const {github, mira, addPerson} = await setUpService({trustedProxies: 1});
      const statusFor = async (token, address) =>
        (
          await mira.call('getStatus', undefined, {
            ...bearer(token),
            'X-Forwarded-For': address,
          })
        ).status;
      await statusFor(mira.token, addressAt(0));

      const statuses = await Promise.all(
        Array.from({length: 50}, (__, index) =>
          statusFor(`gho_${index}`, addressAt(index)),
        ),
      );

      expect(statuses.filter(status => status === 429)).toHaveLength(20);
      expect(checksOf(github)).toHaveLength(31);
      expect(await statusFor(mira.token, addressAt(0))).toBe(200);
      expect(await statusFor(addPerson('ravi').token, '192.0.2.2')).toBe(200);
    },
  );

  test('an outage at GitHub counts as no caller’s failure', async () => {
    const {github, mira} = await setUpService();
    github.fail(/applications/, 'badGateway', {times: 35});
    for (let count = 0; count < 35; count += 1) {
      await mira.status();
    }
    expect((await mira.call('getStatus')).status).toBe(200);
  });
});
