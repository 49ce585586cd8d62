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
    expect(service.calls).toEqual([]);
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

test.each([
  ['in the same run', phone => phone],
  ['after a relaunch', phone => phone.relaunch()],
])('a receipt is posted until it is acknowledged, %s', async (_, carryOn) => {
  const {service, phone, subscription} = await withService();
  service.refusals.redeemReceipt = 'unavailable';
  expect((await subscription().subscribe()).failure.kind).toBe('server');

  const later = storesOf(await carryOn(phone));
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
  expect(service.calls).toEqual(['redeemReceipt']);
});
