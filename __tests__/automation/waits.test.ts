import {createGitHub} from '../../dev/github';
import {MINUTE, SECOND} from '../../dev/github/world/time';
import {createServiceStandIn} from '../../dev/service/standIn';
import {connect} from '../faults/simulation/network';
import {finish, pass, startVirtualTime} from '../faults/simulation/time';
import {launch, stopAfterTest} from '../support/app';
import {createDevice} from '../support/device';
import {storesOf} from './fixtures';

const SERVICE_URL = 'https://service.test';

/** A signed-in phone on virtual time, whose browser stays open until `dismissPage`. */
async function onVirtualTime(link = {entitlement: {automation: true}}) {
  startVirtualTime();
  stopAfterTest({stop: () => jest.useRealTimers()});
  const github = createGitHub('https://github.test', {sample: false});
  const service = createServiceStandIn(github, SERVICE_URL);
  Object.assign(service.link, link);
  const device = createDevice(github, {serviceUrl: SERVICE_URL});
  // SQLite loads in real time.
  await device.database.query('SELECT 1');
  const network = connect({
    fetch: (request, env) =>
      (request.url.startsWith(SERVICE_URL) ? service : github).fetch(
        request,
        env,
      ),
  });
  const page = {};
  device.browser.open.mockImplementation(
    url => new Promise(dismiss => Object.assign(page, {url, dismiss})),
  );
  const phone = await finish(launch(github, device));
  await finish(phone.signIn());

  return {
    service,
    device,
    network,
    phone,
    ...storesOf(phone),
    authorizeOnPage: () =>
      service.fetch(new Request(github.authorize(page.url))),
    dismissPage: () => page.dismiss(),
  };
}

async function authorizing() {
  const setUp = await onVirtualTime();
  const outcome = setUp.connection().connect();
  await pass(SECOND);
  expect(setUp.connection().phase).toBe('authorizing');
  setUp.service.calls.length = 0;
  return {...setUp, outcome};
}

test('the wait for GitHub outlasts an outage', async () => {
  const {service, outcome, authorizeOnPage} = await authorizing();
  service.refusals.getStatus = 'unavailable';
  await pass(10 * SECOND);
  expect(service.calls).toContain('getStatus');
  delete service.refusals.getStatus;
  await authorizeOnPage();
  expect((await finish(outcome)).value).toBe('connected');
});

test('an abandoned Connect polls about 30 times in its ten minutes', async () => {
  const {service} = await authorizing();
  await pass(10 * MINUTE);
  expect(service.calls.length).toBeLessThanOrEqual(31);
});

test.each([
  ['closing the page', ({dismissPage}) => dismissPage()],
  [
    'returning to the app',
    ({device}) =>
      [false, true].forEach(isActive => device.lifecycle.set(isActive)),
  ],
])('after a long wait, %s shows the link at once', async (_, comeBack) => {
  const setUp = await authorizing();
  await pass(5 * MINUTE);
  await setUp.authorizeOnPage();
  comeBack(setUp);
  await pass(SECOND / 2);
  expect(setUp.link().connected).toBe(true);
});

describe('after Cancel, the app and the service agree', () => {
  const cancel = async ({connection}) => {
    connection().cancel();
    await pass(SECOND / 2);
  };
  const cancelUnheard = async setUp => {
    setUp.network.isUp = false;
    await cancel(setUp);
    setUp.network.isUp = true;
  };
  const authorize = ({authorizeOnPage}) => authorizeOnPage();

  test.each([
    ['the page is authorized afterwards', [cancel, authorize], false],
    ['it was authorized just before', [authorize, cancel], true],
    ['the service never hears of Cancel', [cancelUnheard, authorize], true],
  ])('when %s', async (_, steps, isConnected) => {
    const setUp = await authorizing();
    for (const step of steps) {
      await step(setUp);
    }
    await pass(5 * SECOND);
    expect(setUp.service.link.connected).toBe(isConnected);
    expect(setUp.link().connected).toBe(isConnected);
    expect(setUp.connection()).toMatchObject({
      phase: 'idle',
      failure: undefined,
    });
  });

  test('when a slow Cancel is followed by Connect', async () => {
    const {network, connection, authorizeOnPage} = await authorizing();
    network.fateOf = ({url}) =>
      url.endsWith('/cancel') ? {upMs: 3 * SECOND} : {};
    connection().cancel();
    const outcome = connection().connect();
    await pass(5 * SECOND);
    await authorizeOnPage();
    expect((await finish(outcome)).value).toBe('connected');
  });
});

test('a call that hangs is given up after 15 seconds, and changes nothing', async () => {
  const {network, phone, connection, link} = await onVirtualTime({
    connected: true,
    entitlement: {automation: true},
  });
  await finish(connection().connect());
  const before = link();
  network.fateOf = ({url}) =>
    url.endsWith('/disconnect') ? {upMs: 30 * MINUTE} : {};
  const startedAt = Date.now();

  await finish(connection().disconnect());

  expect(Date.now() - startedAt).toBeGreaterThan(14_900);
  expect(phone.toasts()).toEqual([
    expect.stringContaining('The automation service took too long'),
  ]);
  expect(link()).toEqual(before);
});

test('a receipt is posted until it is acknowledged', async () => {
  const {service, subscription, link} = await onVirtualTime({});
  service.refusals.redeemReceipt = 'unavailable';
  expect((await finish(subscription().subscribe())).failure.kind).toBe(
    'server',
  );

  delete service.refusals.redeemReceipt;
  await pass(5 * SECOND);
  expect(link().entitlement.automation).toBe(true);
});
