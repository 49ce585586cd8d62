import {conditionOf} from '../../src/domain/automation';
import {eventually} from '../support/app';
import {storesOf, withService} from './fixtures';

test.each([
  ['cancel', undefined],
  ['fail', 'The store declined the request.'],
])(
  'a purchase that ends in “%s” changes no entitlement',
  async (behaviour, message) => {
    const {service, device, subscription} = await withService();
    device.billing.behave(behaviour);
    expect((await subscription().subscribe()).ok).toBe(false);
    expect(subscription().waitingFor).toBeUndefined();
    expect(subscription().failure?.message).toBe(message);
    expect(service.calls).toEqual(['getEntitlement']);
  },
);

test('a purchase that goes through after Cancel still counts', async () => {
  const {device, subscription, link} = await withService();
  const {purchase} = device.billing;
  const asked = new Promise(resolve => {
    device.billing.purchase = () => new Promise(answer => resolve(answer));
  });
  subscription().subscribe();
  const answer = await asked;
  expect(subscription().waitingFor).toBe('store');
  subscription().cancel();
  expect(subscription().waitingFor).toBeUndefined();

  answer(purchase());
  await eventually(() => expect(link().entitlement.automation).toBe(true));
});

test('Restore says when there is nothing, and otherwise brings the purchase back', async () => {
  const {device, subscription, link} = await withService();
  expect((await subscription().restore()).failure.message).toMatch(
    /no purchase/,
  );
  await device.billing.purchase();
  await subscription().restore();
  expect(link().entitlement.automation).toBe(true);
});

test('a subscriber who taps Subscribe doesn’t pay twice', async () => {
  const {device, subscription, link} = await withService();
  const receipt = await device.billing.purchase();
  await subscription().subscribe();
  expect(await device.billing.restore()).toBe(receipt);
  expect(link().entitlement.automation).toBe(true);
});

test('a receipt that was not acknowledged is posted after a relaunch', async () => {
  const {service, phone, subscription} = await withService();
  service.refusals.redeemReceipt = 'unavailable';
  expect((await subscription().subscribe()).failure.kind).toBe('server');

  const later = storesOf(await phone.relaunch());
  delete service.refusals.redeemReceipt;
  later.subscription();
  await eventually(() =>
    expect(later.link().entitlement.automation).toBe(true),
  );
});

test('a refused receipt is not posted again', async () => {
  const {service, subscription} = await withService();
  service.refusals.redeemReceipt = 'receipt_taken';
  expect((await subscription().subscribe()).failure.kind).toBe('rejected');
  await subscription().deliverReceipt();
  expect(service.calls).toEqual(['getEntitlement', 'redeemReceipt']);
});

test.each(['subscribe', 'restore'])(
  'on a subscriber’s second device, %s takes up the link and sells nothing',
  async action => {
    const {service, device, subscription, link, refresh} = await withService();
    Object.assign(service.link, {
      connected: true,
      entitlement: {automation: true},
    });
    expect(conditionOf((await refresh()).data)).toBe('unasked');

    expect((await subscription()[action]()).ok).toBe(true);

    expect(await device.billing.restore()).toBeNull();
    expect(conditionOf(link())).toBe('running');
  },
);

test('nothing is sold while the service can’t say who is entitled, or after Cancel', async () => {
  const {service, device, subscription} = await withService();
  const cancelled = subscription().subscribe();
  subscription().cancel();
  expect((await cancelled).failure.kind).toBe('cancelled');

  service.refusals.getEntitlement = 'unavailable';
  await subscription().subscribe();
  expect(subscription().failure.kind).toBe('server');
  expect(await device.billing.restore()).toBeNull();
});
