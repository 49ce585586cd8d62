import {DAY, MINUTE} from '../../dev/github/world/time';
import {takeTurn} from '../../server/worker/turn';
import {setUpService} from '../support/service';

async function subscribed() {
  const setUp = await setUpService();
  await setUp.mira.subscribe();
  return {...setUp, grants: () => setUp.github.tokens({app: 'automation'})};
}

test('connecting needs an entitlement', async () => {
  const {mira} = await setUpService();
  expect((await mira.call('connect')).status).toBe(402);
});

test('connecting is the second app’s web flow, with PKCE', async () => {
  const {github, mira} = await subscribed();
  const {authorizeUrl} = (await mira.call('connect')).body;
  expect(Object.fromEntries(new URL(authorizeUrl).searchParams)).toMatchObject({
    client_id: github.automationApp.clientId,
    scope: 'repo project',
    code_challenge_method: 'S256',
  });
  expect(await mira.status()).toMatchObject({
    connected: false,
    authorizing: true,
  });

  const page = await fetch(github.authorize(authorizeUrl));
  expect(await page.text()).toContain('Automation is connected');
  expect(await mira.status()).toMatchObject({
    connected: true,
    authorizing: false,
  });
});

test('a state works once, even with a fresh code and at the same moment', async () => {
  const {github, mira, grants} = await subscribed();
  const {authorizeUrl} = (await mira.call('connect')).body;
  const comeBack = () => fetch(github.authorize(authorizeUrl));

  const pages = await Promise.all([comeBack(), comeBack(), comeBack()]);
  expect(pages.map(page => page.status).sort()).toEqual([200, 400, 400]);
  expect(await (await comeBack()).text()).toContain('already used');
  expect(grants()).toHaveLength(1);
});

test('an expired, replaced or made-up state connects nobody', async () => {
  const {github, service, mira} = await subscribed();
  const replaced = await mira.callbackUrl();
  const latest = await mira.callbackUrl();
  for (const url of [
    replaced,
    latest.replace('state=', 'state=x'),
    `${service.url}/connect/callback`,
  ]) {
    expect((await fetch(url)).status).toBe(400);
  }
  github.advance(11 * MINUTE);
  expect(await (await fetch(latest)).text()).toContain('has expired');
  expect(await mira.status()).toMatchObject({
    connected: false,
    authorizing: false,
  });
});

test.each([
  ['declining', 'denied', 'was not granted'],
  ['withholding a scope', {scopes: ['repo']}, 'grant both'],
  [
    'authorizing as someone else',
    {login: 'reviewer'},
    'another GitHub account',
  ],
])('%s leaves no link and no live token', async (_, consent, reason) => {
  const {mira, grants} = await subscribed();
  expect(await (await mira.connect(consent)).text()).toContain(reason);
  expect(await mira.status()).toMatchObject({
    connected: false,
    authorizing: false,
  });
  expect(grants()).toEqual([]);
});

test('after Cancel, the page that is still open connects nobody', async () => {
  const {github, mira, grants} = await subscribed();
  const {authorizeUrl} = (await mira.call('connect')).body;
  expect((await mira.call('cancelConnect')).body.authorizing).toBe(false);

  const page = await fetch(github.authorize(authorizeUrl));
  expect(await page.text()).toContain('was cancelled');
  expect((await mira.status()).connected).toBe(false);
  expect(grants()).toEqual([]);
});

test.each(['cancelConnect', 'disconnect'])(
  '%s while the code is being exchanged leaves no link and no live token',
  async route => {
    const {github, mira, grants} = await subscribed();
    const exchange = github.hold('/login/oauth/access_token');
    const page = mira.connect();
    await exchange.arrived;
    expect((await mira.call(route)).body.connected).toBe(false);
    exchange.release();

    expect(await (await page).text()).toContain('was cancelled');
    expect((await mira.status()).connected).toBe(false);
    expect(grants()).toEqual([]);
  },
);

test('following someone else’s link costs a subscriber nothing', async () => {
  const {mira, addPerson} = await subscribed();
  const ravi = addPerson('ravi');
  await ravi.automate({opened: 'Started'});
  await mira.connect({login: 'ravi'});
  expect((await ravi.map({merged: 'Done'})).status).toBe(200);
});

test.each([
  ['live', 0],
  ['expired', DAY],
])(
  'disconnecting with a %s token revokes it and keeps only the entitlement',
  async (_, wait) => {
    const {github, mira, grants, stored, turnAfter} = await subscribed();
    await mira.automate();
    mira.addIssue().openPull();
    await turnAfter();
    expect(await stored()).toHaveProperty('moves');
    github.advance(wait);

    expect((await mira.call('disconnect')).body).toMatchObject({
      connected: false,
      entitlement: {automation: true},
    });
    expect(grants()).toEqual([]);
    expect(Object.keys(await stored())).toEqual(['entitlements']);
    expect((await mira.call('disconnect')).status).toBe(200);
  },
);

test('the link stays while its grant can’t be revoked', async () => {
  const {github, mira} = await subscribed();
  await mira.connect();
  github.fail(/grant$/, 'badGateway');
  expect((await mira.call('disconnect')).status).toBe(503);
  expect((await mira.status()).connected).toBe(true);
});

test('a grant revoked on GitHub shows, and connecting again replays nothing', async () => {
  const {github, mira, turnAfter} = await setUpService();
  await mira.automate();
  const task = mira.addIssue();
  github.revokeTokens({app: 'automation'});
  const pull = task.openPull();
  await turnAfter();
  expect((await mira.status()).problems).toEqual([{kind: 'grant_revoked'}]);
  expect((await mira.map({opened: 'Done'})).status).toBe(409);

  await mira.connect();
  await turnAfter();
  expect((await mira.status()).problems).toEqual([]);
  expect(task.status()).toBe('Todo');
  github.merge(pull);
  await turnAfter();
  expect(task.status()).toBe('Shipped');
});

test('processes that find the token expired together renew it once', async () => {
  const {github, mira, startProcess} = await setUpService();
  await mira.automate();
  const processes = [
    await startProcess(),
    await startProcess(),
    await startProcess(),
  ];
  github.advance(DAY);

  await Promise.all(processes.map(({context}) => takeTurn(context, mira.id)));
  expect(
    github.requestsFor(
      ({variables}) => variables.grant_type === 'refresh_token',
    ),
  ).toHaveLength(1);
  expect((await mira.status()).problems).toEqual([]);
  expect((await mira.map({opened: 'Done'})).status).toBe(200);
});

test('a wrong client secret revokes nobody', async () => {
  const {service, mira, turnAfter} = await setUpService();
  await mira.automate();
  const task = mira.addIssue();
  task.openPull();
  const {serviceApp} = service.context;
  const {clientSecret} = serviceApp;

  serviceApp.clientSecret = 'mistyped';
  await turnAfter(DAY);
  expect(task.status()).toBe('Todo');
  serviceApp.clientSecret = clientSecret;
  await turnAfter();
  expect(task.status()).toBe('Started');
});
