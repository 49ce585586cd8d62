import {startGitHub} from '../../dev/github';
import {myWork} from '../../src/stores/myWork/myWork';
import {eventually, launch, signedIn, stopAfterTest} from '../support/app';
import {preferencesOn} from '../support/preferences';

const RENEWAL = '/login/oauth/access_token';
const tables = device =>
  device.database.query('SELECT name FROM sqlite_master');

test('an expired token is renewed once for all requests, and the new pair is stored', async () => {
  const phone = await signedIn();
  phone.github.expireTokens();

  const states = await Promise.all(
    ['assigned', 'authored_pr', 'review_requested'].map(bucket =>
      phone.open(myWork, bucket),
    ),
  );

  expect(states.map(({failure}) => failure)).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
  const again = await phone.relaunch();
  expect((await again.open(myWork, 'assigned')).failure).toBeUndefined();
  expect(phone.github.requestsFor(RENEWAL)).toHaveLength(1);
});

test('a late 401 for a token that was since replaced only retries', async () => {
  const phone = await signedIn();
  phone.github.expireTokens();
  const late = phone.github.hold('SearchContent');
  const slow = phone.open(myWork, 'assigned');
  await late.arrived;
  await phone.open(myWork, 'authored_pr');

  late.release();

  expect((await slow).data.contentIds).not.toHaveLength(0);
  expect(phone.github.requestsFor(RENEWAL)).toHaveLength(1);
});

test.each([
  'drop',
  'badGateway',
  {
    status: 429,
    headers: {'retry-after': '0'},
    body: {error: 'too_many_requests'},
  },
  {status: 200, body: {error: 'temporarily_unavailable'}},
])('%j while renewing signs nobody out', async fault => {
  const phone = await signedIn();
  phone.github.expireTokens();
  const mend = phone.github.fail(RENEWAL, fault, {times: Infinity});
  expect((await phone.open(myWork, 'assigned')).failure).toBeDefined();

  mend();

  expect(
    (await phone.loader(myWork, 'assigned').load('pull')).failure,
  ).toBeUndefined();
});

test('a revoked token ends the session and empties the cache, and preferences stay', async () => {
  const phone = await signedIn();
  const {id} = phone.github.project('Orbit 2.0');
  await preferencesOn(phone).setFollowed(id, true);
  await phone.openProject(id);
  phone.github.revokeTokens();

  await phone.refreshProject(id);

  expect(phone.session()).toMatchObject({
    status: 'signedOut',
    wasRevoked: true,
  });
  await eventually(async () => expect(await tables(phone.device)).toEqual([]));
  expect(await phone.device.secureStore.read()).toBeNull();
  const again = await phone.relaunch();
  await again.signIn();
  await eventually(() =>
    expect(preferencesOn(again).followed).toMatchObject([{projectId: id}]),
  );
});

test('an answer that arrives after sign-out is dropped', async () => {
  const phone = await signedIn();
  const late = phone.github.hold('SearchContent');
  const loading = phone.open(myWork, 'assigned');
  await late.arrived;

  await phone.session().signOut();
  late.release();

  expect((await loading).data).toBeUndefined();
  expect(await tables(phone.device)).toEqual([]);
});

test('a second account sees nothing of the first, even if erasing failed at sign-out', async () => {
  const phone = await signedIn();
  await phone.open(myWork, 'assigned');
  await phone.account.cache.flushed();
  phone.device.database.fault = name => name === 'erase';
  await phone.session().signOut();

  await phone.signIn({login: 'ravi'});
  phone.device.connectivity.set(false);

  expect(await phone.open(myWork, 'assigned')).toMatchObject({
    failure: {kind: 'offline'},
  });
  expect(phone.records().contents.size).toBe(0);
});

test('a locked keychain waits for the foreground and keeps the session', async () => {
  const first = await signedIn();
  first.device.secureStore.fault = () => true;
  const phone = await first.relaunch();
  expect(phone.session().status).toBe('locked');

  phone.device.secureStore.fault = undefined;
  phone.device.lifecycle.set(true);

  await eventually(() => expect(phone.session().status).toBe('signedIn'));
});

test('a pair renewed while the keychain is locked is stored later', async () => {
  const phone = await signedIn();
  phone.github.expireTokens();
  phone.device.secureStore.fault = () => true;
  await phone.open(myWork, 'assigned');
  phone.device.secureStore.fault = undefined;
  await phone.open(myWork, 'authored_pr');

  const again = await phone.relaunch();

  expect((await again.open(myWork, 'review_requested')).data).toBeDefined();
});

test('a reinstalled app is signed out, though the keychain outlived it', async () => {
  const first = await signedIn();
  first.device.keyValueStore.values.clear();

  const phone = await first.relaunch();

  expect(phone.session().status).toBe('signedOut');
  expect(await phone.device.secureStore.read()).toBeNull();
});

test('a session stored by 1.0.0 opens, and renews its token', async () => {
  const first = await signedIn();
  const {github, device} = first;
  const {accessToken, refreshToken, scopes} = github.issueToken({
    login: 'ravi',
  });
  await device.secureStore.write(
    JSON.stringify({
      format: 1,
      webUrl: github.url,
      clientId: github.clientId,
      createdAt: '2027-01-07T09:00:00.000Z',
      grant: {accessToken, scopes, refreshToken, expiresAt: 1799341200000},
      viewer: {id: github.user('ravi').id, login: 'ravi'},
    }),
  );
  github.expireTokens();

  const phone = await first.relaunch();

  expect((await phone.open(myWork, 'assigned')).failure).toBeUndefined();
  expect(github.requestsFor(RENEWAL)).toHaveLength(1);
  expect((await phone.relaunch()).account).toMatchObject({
    key: `${github.url} ${github.user('ravi').id}`,
    tokenSource: {tokenKind: 'oauth'},
  });
});

test('items that were hidden from a token show once more access is granted', async () => {
  const phone = await signedIn({scopes: ['project', 'read:org']});
  const {title} = phone.github.issue('orbit/app#412');
  await phone.openProject('Orbit 2.0');
  await phone.account.cache.flushed();
  expect(phone.entry('Orbit 2.0', title)).toBeUndefined();

  await phone.signIn();
  await phone.openProject('Orbit 2.0');

  expect(phone.entry('Orbit 2.0', title)).toBeDefined();
});

test('a changed GitHub address never gets the old host’s token', async () => {
  const first = await signedIn();
  first.app.stop();
  const other = stopAfterTest(await startGitHub({sample: false}));
  first.device.addresses.githubUrl = other.url;

  const phone = await launch(other, first.device);

  expect(phone.session().status).toBe('signedOut');
  expect(other.requests).toEqual([]);
});
