import {startGitHub} from '../../dev/github';
import {useSignIn} from '../../src/stores/auth/signInStore';
import {serviceOf, useServiceUse} from '../../src/stores/automation/link';
import {myWork} from '../../src/stores/myWork/myWork';
import {connected, storesOf} from '../automation/fixtures';
import {launch, stopAfterTest} from '../support/app';

const signInOf = phone => useSignIn.of(phone.app).getState();
const emptyGitHub = async () =>
  stopAfterTest(await startGitHub({sample: false}));

/** A phone built for one host, and a token from another. */
async function withToken(seed = {}) {
  const phone = await launch(await emptyGitHub());
  const other = await emptyGitHub();
  const token = other.issueToken({app: 'personal', ...seed});
  const form = {token: token.accessToken, host: other.url};
  return {phone, other, token, form, signIn: () => signInOf(phone)};
}

test('a token signs in to its own host, also after a relaunch, and the build’s host hears nothing', async () => {
  const {phone, other, form, signIn} = await withToken();

  await signIn().submitToken(form);
  const again = await phone.relaunch();

  expect(again.account.webUrl).toBe(other.url);
  expect((await again.open(myWork, 'assigned')).data).toBeDefined();
  expect(phone.github.requests).toEqual([]);
});

test('a deleted token returns to Sign-in, where its host is filled in', async () => {
  const {phone, other, form, signIn} = await withToken();
  await signIn().submitToken(form);

  other.revokeTokens();
  await phone.open(myWork, 'assigned');
  signIn().openTokenForm();

  expect(phone.session()).toMatchObject({
    status: 'signedOut',
    wasRevoked: true,
  });
  expect(signIn().step.form).toEqual({
    token: '',
    host: new URL(other.url).host,
  });
  expect(phone.github.requests).toEqual([]);
});

test('missing scopes are named, can be done without, and can be added to the same token', async () => {
  const {phone, token, form, signIn} = await withToken({scopes: ['admin:org']});

  await signIn().submitToken(form);
  expect(signIn().step.problems).toEqual({missingScopes: ['repo', 'project']});
  expect(phone.session().status).toBe('signedOut');

  await signIn().submitToken(form, {acceptsFewerScopes: true});
  expect(phone.account.access.readProjects).toBe(false);

  token.scopes.push('repo', 'project');
  await signIn().grantAccess();
  await signIn().submitToken(signIn().step.form);
  expect(phone.account.access.writeProjects).toBe(true);
  expect(phone.github.requests).toEqual([]);
});

test('the session’s token goes to no other host, even with a space typed after it', async () => {
  const {phone, form, signIn} = await withToken();
  await signIn().submitToken(form);
  await signIn().grantAccess();

  await signIn().submitToken({token: `${form.token} `, host: phone.github.url});

  expect(signIn().step.problems.host).toMatch(/^This token belongs to/);
  expect(phone.github.requests).toEqual([]);
});

test.each([
  [{status: 401}, {token: expect.stringMatching(/doesn’t accept this token/)}],
  [{status: 404}, {host: expect.stringMatching(/API wasn’t found/)}],
  ['drop', {host: expect.stringMatching(/can’t be reached/)}],
  [{status: 500}, {failure: expect.objectContaining({kind: 'server'})}],
])('a check answered with %j names the cause', async (fault, problems) => {
  const {phone, other, form, signIn} = await withToken();
  other.fail('/api/v3/user', fault, {times: Infinity});

  await signIn().submitToken(form);

  expect(signIn().step).toEqual({name: 'token', form, problems});
  expect(await phone.device.secureStore.read()).toBeNull();
});

test('cancelling a check signs nobody in', async () => {
  const {phone, other, form, signIn} = await withToken();
  const late = other.hold('Viewer');
  const checking = signIn().submitToken(form);
  await late.arrived;

  signIn().cancel();
  late.release();
  await checking;

  expect(signIn().step).toEqual({name: 'welcome'});
  expect(phone.session().status).toBe('signedOut');
});

test('a token never reaches the service, even for an account that used it before', async () => {
  const {phone, github, service, device} = await connected();
  const serviceUse = () => useServiceUse.of(phone.account).getState();
  await serviceUse().remember({unsentReceipt: 'paid'});
  const token = github.issueToken({app: 'personal'}).accessToken;
  await signInOf(phone).submitToken({token, host: github.url});
  const callsBefore = service.calls.length;
  const purchase = jest.spyOn(device.billing, 'purchase');
  const {connection, subscription, refresh} = storesOf(phone);

  const {subscribe, restore} = subscription();
  for (const tap of [connection().connect, subscribe, restore]) {
    await tap();
    expect(signInOf(phone).step.name).toBe('offeringCode');
    signInOf(phone).cancel();
  }
  await refresh();
  await expect(serviceOf(phone.account)('getStatus')).rejects.toThrow(
    'needs a device code',
  );

  expect(service.calls).toHaveLength(callsBefore);
  expect(purchase).not.toHaveBeenCalled();
  expect(serviceUse()).toMatchObject({isInUse: true, unsentReceipt: 'paid'});
});
