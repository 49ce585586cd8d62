import {DAY, MINUTE} from '../../dev/github/world/time';
import {LEASE_MS} from '../../server/db/lease';
import {eventually} from '../support/app';
import {setUpService} from '../support/service';

const RENEWAL = '/login/oauth/access_token';

/** Each has one issue whose pull request was just opened. */
async function withSubscribers(count) {
  const setUp = await setUpService();
  const people = await Promise.all(
    Array.from({length: count}, async (_, index) => {
      const person = setUp.addPerson(`person-${index}`);
      await person.automate();
      const task = person.addIssue();
      return {...person, task, pull: task.openPull()};
    }),
  );
  const expectMoves = total =>
    eventually(async () =>
      expect(await setUp.query('table moves')).toHaveLength(total),
    );
  return {...setUp, people, expectMoves};
}

const sweepOf =
  ({project}) =>
  ({operation, variables}) =>
    operation === 'AutomationSweep' && variables.projectId === project.id;

test('three workers on one database move each of many users’ items once', async () => {
  const {github, people, startProcess, writes, expectMoves} =
    await withSubscribers(30);
  github.advance(MINUTE);
  const processes = await Promise.all([1, 2, 3].map(startProcess));
  processes.forEach(process => process.startWorker());

  await expectMoves(30);
  expect(new Set(people.map(({task}) => task.status()))).toEqual(
    new Set(['Started']),
  );
  expect(writes()).toHaveLength(30);
});

test('a user whom GitHub keeps waiting delays no other, and keeps their one turn', async () => {
  const {github, service, people, query, expectMoves} =
    await withSubscribers(2);
  const [slow, fast] = people;
  github.advance(MINUTE);
  const held = github.hold(sweepOf(slow));
  const intervals = jest.spyOn(global, 'setInterval');
  service.startWorker();
  const [heartbeat, heartbeatMs] = intervals.mock.lastCall;
  intervals.mockRestore();
  await held.arrived;
  await expectMoves(1);

  github.merge(fast.pull);
  for (let passed = 0; passed < 2 * LEASE_MS; passed += heartbeatMs) {
    github.advance(heartbeatMs);
    await heartbeat();
  }
  await expectMoves(2);
  expect([slow.task.status(), fast.task.status()]).toEqual(['Todo', 'Shipped']);
  expect(github.requestsFor(sweepOf(slow))).toHaveLength(1);

  held.release();
  await expectMoves(3);
  await eventually(async () =>
    expect(
      await query('select from links where leased_until is not null'),
    ).toEqual([]),
  );
});

test('a turn that stalled past its lease writes nothing over its successor’s move', async () => {
  const {github, mira, turnAfter, writes} = await setUpService();
  await mira.automate();
  const task = mira.addIssue();
  const pull = task.openPull();
  const held = github.hold('AutomationItem');
  const stalled = turnAfter();
  await held.arrived;

  github.merge(pull);
  await turnAfter(LEASE_MS);
  held.release();
  await stalled;
  expect(task.status()).toBe('Shipped');
  expect(writes()).toHaveLength(1);
});

test('a renewal whose reply is lost asks the user to connect again, and keeps the rules', async () => {
  const {github, mira, turnAfter} = await setUpService();
  await mira.automate();
  github.fail(RENEWAL, 'drop', {afterApplying: true});
  await turnAfter(DAY);
  await turnAfter();
  expect((await mira.status()).problems).toEqual([{kind: 'grant_revoked'}]);

  await mira.connect();
  const task = mira.addIssue();
  task.openPull();
  await turnAfter();
  expect(task.status()).toBe('Started');
});

test('24 slow renewals hold no connection, and fail no turn', async () => {
  const {github, service, people, logged, expectMoves} =
    await withSubscribers(24);
  github.advance(DAY);
  const renewals = people.map(() => github.hold(RENEWAL));
  service.startWorker();
  await Promise.all(renewals.map(({arrived}) => arrived));

  const pool = service.context.db.$client;
  await eventually(() => expect(pool.idleCount).toBe(pool.totalCount), 5_000);
  expect((await fetch(`${service.url}/health`)).status).toBe(200);

  renewals.forEach(({release}) => release());
  await expectMoves(24);
  expect(logged.join()).not.toContain('failed');
});

test('Disconnect waits for a renewal under way, and revokes the new token', async () => {
  const {github, mira, turnAfter} = await setUpService();
  await mira.automate();
  const renewal = github.hold(RENEWAL);
  const turn = turnAfter(DAY);
  await renewal.arrived;
  const reply = mira.call('disconnect');
  await eventually(() =>
    expect(github.requestsFor(/grant$/)).toMatchObject([{status: 404}]),
  );
  renewal.release();

  expect((await reply).body.connected).toBe(false);
  await turn;
  expect(github.tokens({app: 'automation'})).toEqual([]);
});
