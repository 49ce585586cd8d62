import {connected, storesOf, withService} from './fixtures';

const MERGED = {projectId: 'PVT_1', event: 'merged'};

test('the service hears nothing until someone taps for it', async () => {
  const {service, device, subscription, refresh} = await withService();
  await device.billing.purchase();
  await subscription().deliverReceipt();
  device.lifecycle.set(false);
  device.lifecycle.set(true);
  expect((await refresh()).data).toBeNull();
  expect(service.calls).toEqual([]);
});

test('Connect asks for a subscription first, then authorizes and closes the browser', async () => {
  const {device, connection, subscription, link} = await withService();
  expect((await connection().connect()).value).toBe('needsSubscription');
  expect(device.browser.open).not.toHaveBeenCalled();

  await subscription().subscribe();
  expect((await connection().connect()).value).toBe('connected');
  expect(link().connected).toBe(true);
  expect(device.browser.close).toHaveBeenCalled();
});

test('a link made on another device is taken up without a browser', async () => {
  const {device, link} = await connected();
  expect(link().connected).toBe(true);
  expect(device.browser.open).not.toHaveBeenCalled();
});

test('declining on GitHub ends the wait and leaves the page open', async () => {
  const {github, service, device, connection, link} = await withService();
  service.link.entitlement.automation = true;
  device.browser.open.mockImplementation(url =>
    fetch(github.authorize(url, 'denied')),
  );
  await connection().connect();
  expect(connection()).toMatchObject({
    phase: 'idle',
    failure: {kind: 'rejected'},
  });
  expect(link().connected).toBe(false);
  expect(device.browser.close).not.toHaveBeenCalled();
});

test('an expired token is renewed before a 401 counts', async () => {
  const {github, refresh} = await connected();
  github.expireTokens();
  expect(await refresh()).toMatchObject({
    data: {connected: true},
    failure: undefined,
  });
});

test('a 401 clears the link and leaves the session', async () => {
  const {service, phone, link, refresh} = await connected();
  service.refusals.getStatus = 'unauthorized';
  await refresh();
  expect(link()).toBeNull();
  expect(phone.toasts()).toEqual([expect.stringContaining('connected again')]);

  const relaunched = await phone.relaunch();
  expect(relaunched.session().status).toBe('signedIn');
  expect((await storesOf(relaunched).refresh()).data).toBeNull();
});

test('refusals and outages leave everything as it was, and say so', async () => {
  const {service, phone, connection, rules, link, refresh} = await connected();
  await rules().setRule(MERGED, 'shipped');
  const before = link();

  Object.assign(service.refusals, {
    putRules: 'invalid_rule',
    disconnect: 'unavailable',
  });
  await rules().setRule(MERGED, 'done');
  await connection().disconnect();
  await service.stop();

  expect((await refresh()).failure.kind).toBe('unreachable');
  expect(link()).toEqual(before);
  expect(phone.toasts()).toEqual([
    expect.stringContaining('Not accepted'),
    expect.stringContaining('The automation service had a problem'),
  ]);
});

test('edits made together, or on another device, all stay', async () => {
  const {service, rules, link} = await connected();
  service.link.rules = [
    {...MERGED, projectId: 'PVT_2', statusOptionId: 'elsewhere'},
  ];
  await Promise.all([
    rules().setRule(MERGED, 'shipped'),
    rules().setRule({...MERGED, event: 'opened'}, 'doing'),
  ]);
  expect(link().rules.map(rule => rule.statusOptionId)).toEqual([
    'elsewhere',
    'shipped',
    'doing',
  ]);
  expect(service.link.rules).toEqual(link().rules);
});

test('the link shows offline, where it can’t be changed', async () => {
  const {service, phone} = await connected();
  const {refresh, connection} = storesOf(await phone.relaunch({online: false}));
  expect((await refresh()).data.connected).toBe(true);
  expect((await connection().disconnect()).failure.kind).toBe('offline');
  expect(service.link.connected).toBe(true);
});

test('the next account on the device is not shown to the service', async () => {
  const {github, service, phone} = await connected();
  await phone.session().signOut();
  service.calls.length = 0;
  await phone.signIn({login: github.addUser('ravi').login});
  expect((await storesOf(phone).refresh()).data).toBeNull();
  expect(service.calls).toEqual([]);
});
