import {fakeReceiptCheck} from '../../dev/billing/fakeReceiptCheck';
import {writeReceipt} from '../../dev/billing/receipt';
import {DAY, MINUTE} from '../../dev/github/world/time';
import {EVERY_EVENT, setUpService} from '../support/service';

test('a forged or ended receipt entitles nobody, whatever else the app claims', async () => {
  const {github, mira} = await setUpService();
  const expiresAt = github.now() - DAY;
  const ended = writeReceipt({id: 'one', expiresAt});
  const prolonged = ended.replace(
    String(expiresAt),
    String(expiresAt + 9 * DAY),
  );

  for (const receipt of ['made-up', prolonged, ended]) {
    expect(
      await mira.call('redeemReceipt', {receipt, automation: true}),
    ).toMatchObject({status: 422, body: {error: 'invalid_receipt'}});
  }
  expect((await mira.call('getEntitlement')).body).toEqual({automation: false});
});

test('a receipt can be posted again, but only by its first user', async () => {
  const {mira, addPerson} = await setUpService();
  const ravi = addPerson('ravi');
  const {receipt, body} = await mira.subscribe();

  expect((await ravi.call('redeemReceipt', {receipt})).body.error).toBe(
    'receipt_taken',
  );
  expect((await ravi.status()).entitlement.automation).toBe(false);
  expect(body.automation).toBe(true);
  expect((await mira.call('redeemReceipt', {receipt})).body).toEqual(body);
});

test('rules stop when the subscription ends, and renewing replays nothing', async () => {
  const {github, mira, turnAfter} = await setUpService();
  await mira.automate(EVERY_EVENT, {id: 'monthly', lasting: DAY});
  const task = mira.addIssue();
  await turnAfter();
  github.advance(DAY);
  const pull = task.openPull();
  const requestCount = github.requests.length;
  await turnAfter();
  expect(github.requests).toHaveLength(requestCount);

  await mira.subscribe({id: 'monthly'});
  await turnAfter();
  expect(task.status()).toBe('Todo');
  github.merge(pull);
  await turnAfter();
  expect(task.status()).toBe('Shipped');
});

test('a subscription that the store renewed runs on without a gap, even if the store is slow to say so', async () => {
  const checkReceipt = jest.fn(fakeReceiptCheck);
  const {github, mira, turnAfter} = await setUpService({checkReceipt});
  await mira.automate(EVERY_EVENT, {id: 'monthly', lasting: 5 * MINUTE});
  await turnAfter();
  expect(checkReceipt).toHaveBeenCalledTimes(1);

  github.advance(5 * MINUTE);
  const task = mira.addIssue();
  task.openPull();
  checkReceipt.mockRejectedValueOnce(new Error('The store is down.'));
  await turnAfter();
  expect(task.status()).toBe('Todo');

  const expiresAt = new Date(github.now() + 30 * DAY);
  checkReceipt.mockResolvedValue({id: 'monthly', expiresAt});
  await turnAfter(2 * MINUTE);
  expect(task.status()).toBe('Started');
  expect((await mira.status()).entitlement.expiresAt).toBe(
    expiresAt.toISOString(),
  );
});

test('a store that can’t be asked is a reason to retry, not a refusal', async () => {
  const {mira} = await setUpService({
    checkReceipt: () => Promise.reject(new Error('The store is down.')),
  });
  expect((await mira.subscribe()).status).toBe(503);
});
