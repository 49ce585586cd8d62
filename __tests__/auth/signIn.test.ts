import {useSignIn} from '../../src/stores/auth/signInStore';
import {eventually, launch} from '../support/app';
import {pause, startStandIn, test} from '../support/virtualTime';

const POLL = '/login/oauth/access_token';

async function signingIn(options = {}, arrange = () => {}) {
  const github = await startStandIn({sample: false, ...options});
  const phone = await launch(github);
  const signIn = () => useSignIn.of(phone.app).getState();
  arrange(github);
  const ended = signIn().start();
  await eventually(() => expect(signIn().step.name).not.toBe('requesting'));
  return {github, phone, signIn, ended};
}

test('approval signs in and closes the in-app browser', async () => {
  const {github, phone, signIn, ended} = await signingIn();

  github.approveDevice(signIn().step.userCode);
  await ended;

  expect(phone.account.viewer.login).toBe('mira');
  expect(phone.account.access).toEqual({
    privateRepositories: true,
    readProjects: true,
    writeProjects: true,
    readOrganizations: true,
  });
  expect(phone.device.browser.close).toHaveBeenCalled();
});

test('dropped connections and the background interrupt nothing', async () => {
  const {github, phone, ended} = await signingIn({}, ({fail}) => {
    fail(POLL, 'drop');
    fail(POLL, 'badGateway');
    fail('Viewer', 'drop');
  });
  phone.device.lifecycle.set(false);

  github.approveDevice();
  await ended;

  expect(phone.session().status).toBe('signedIn');
});

test.each([
  ['denyDevice', 'denied'],
  ['expireDevice', 'expired'],
])('%s ends as %s', async (answer, name) => {
  const {github, phone, signIn, ended} = await signingIn();

  github[answer]();
  await ended;

  expect(signIn().step).toEqual({name});
  expect(phone.session().status).toBe('signedOut');
});

test('polling stops when the code runs out, even if GitHub is unreachable', async () => {
  const {github, signIn, ended} = await signingIn(
    {deviceCodeLifetime: 14},
    ({fail}) => fail(POLL, 'drop', {times: Infinity}),
  );

  await ended;

  expect(signIn().step).toMatchObject({
    name: 'expired',
    failure: {kind: 'unreachable'},
  });
  expect(github.requestsFor(POLL)).toHaveLength(2);
});

test('an approval after the last regular poll is still collected', async () => {
  const {github, phone, ended} = await signingIn({deviceCodeLifetime: 9});

  await pause(6_000);
  github.approveDevice();
  await ended;

  expect(github.requestsFor(POLL)).toHaveLength(1);
  expect(phone.session().status).toBe('signedIn');
});

test('a failure after the approval shows its cause, and Retry needs no new code', async () => {
  const {github, phone, signIn, ended} = await signingIn();
  const mend = github.fail('Viewer', {status: 500}, {times: Infinity});
  github.approveDevice();
  await ended;
  expect(signIn().step).toMatchObject({
    name: 'failed',
    failure: {kind: 'server'},
  });

  mend();
  await signIn().step.retry();

  expect(phone.session().status).toBe('signedIn');
  expect(github.requestsFor('/login/device/code')).toHaveLength(1);
});

test('an approval by another account switches only when confirmed', async () => {
  const {github, phone, signIn, ended} = await signingIn({sample: true});
  await phone.signIn();
  github.approveDevice(undefined, {login: 'ravi'});
  await ended;
  expect(signIn().step).toMatchObject({
    name: 'otherAccount',
    viewer: {login: 'ravi'},
  });
  expect(phone.account.viewer.login).toBe('mira');
  expect(await phone.device.secureStore.read()).not.toContain('ravi');

  await signIn().step.confirm();

  expect(phone.account.viewer.login).toBe('ravi');
});

test('cancelling stops the polling', async () => {
  const {github, phone, signIn, ended} = await signingIn({deviceInterval: 600});

  signIn().cancel();
  github.approveDevice();
  await ended;

  expect(signIn().step.name).toBe('welcome');
  expect(phone.session().status).toBe('signedOut');
});

test('an OAuth app without device flow is named as the cause', async () => {
  const {signIn} = await signingIn({}, ({fail}) =>
    fail('/login/device/code', {
      status: 400,
      body: {error: 'device_flow_disabled'},
    }),
  );

  expect(signIn().step.failure.message).toMatch(/Device flow is switched off/);
});
