import {DAY, MINUTE} from '../../dev/github/world/time';
import {localEnvironment} from '../../dev/service/localService';
import {startServerProcess} from '../../dev/service/serverProcess';
import {inTransaction} from '../../server/db/database';
import {LEASE_MS} from '../../server/db/lease';
import {eventually, stopAfterTest} from '../support/app';
import {databaseUrl, setUpService} from '../support/service';
import {startRelay} from '../support/service/relay';

const WRITE = 'updateProjectV2ItemFieldValue';

async function withEventPending(parts) {
  const setUp = await setUpService(parts);
  const {github, mira} = setUp;
  // Set a minute in the past, so that the event is ripe on the real clock too.
  github.advance(-MINUTE);
  await mira.automate();
  const task = mira.addIssue();
  task.openPull();
  github.advance(MINUTE);

  async function expectMovedOnce() {
    await eventually(async () =>
      expect(await setUp.query('table moves')).toHaveLength(1),
    );
    expect(task.status()).toBe('Started');
    expect(await mira.status()).toMatchObject({
      problems: [],
      recentEvents: [{event: 'opened', outcome: 'moved'}],
    });
  }
  return {...setUp, task, expectMovedOnce};
}

describe('when GitHub drops out', () => {
  const cases = ['AutomationSweep', 'AutomationItem', WRITE].flatMap(call =>
    ['drop', 'badGateway', 'internal', 'secondaryLimit'].map(fault => [
      call,
      fault,
    ]),
  );
  test.each(cases)(
    'the move is made later if %s meets %s',
    async (call, fault) => {
      const {github, task, turnAfter, expectMovedOnce} =
        await withEventPending();
      const withdraw = github.fail(call, fault, {times: Infinity});
      await turnAfter();
      await turnAfter(5 * MINUTE);
      expect(task.status()).toBe('Todo');
      withdraw();
      await turnAfter(5 * MINUTE);
      await expectMovedOnce();
    },
  );

  test('a write whose reply was lost is recorded and not repeated', async () => {
    const {github, turnAfter, writes, expectMovedOnce} =
      await withEventPending();
    github.fail(WRITE, 'drop', {afterApplying: true});
    await turnAfter();
    await turnAfter();
    await expectMovedOnce();
    expect(writes()).toHaveLength(1);
  });

  test('nor is it repeated over a person who has undone it', async () => {
    const {github, task, turnAfter} = await withEventPending();
    github.fail(WRITE, 'drop', {afterApplying: true});
    await turnAfter();
    github.setValue(task.item, 'Status', 'Todo');
    await turnAfter();
    expect(task.status()).toBe('Todo');
  });

  test('an item that always fails holds up no other', async () => {
    const {github, mira, task, turnAfter} = await withEventPending();
    github.fail(
      ({variables}) => variables.itemId === task.item.id,
      'internal',
      {times: Infinity},
    );
    await turnAfter();
    const other = mira.addIssue('Other');
    other.openPull();
    await turnAfter();
    expect(other.status()).toBe('Started');
  });

  test('pages shrink until GitHub manages them', async () => {
    const {github, turnAfter, expectMovedOnce} = await withEventPending();
    github.fail(({variables}) => variables.first > 25, 'badGateway', {
      times: Infinity,
    });
    for (let turns = 0; turns < 3; turns += 1) {
      await turnAfter();
    }
    await expectMovedOnce();
  });

  test.each([0, 90])(
    'with %d points left, the service waits',
    async remaining => {
      const {github, turnAfter, expectMovedOnce} = await withEventPending();
      github.budget().remaining = remaining;
      await turnAfter();
      await turnAfter(2 * MINUTE);
      expect(github.requestsFor(/^Automation/)).toHaveLength(1);
      await turnAfter(60 * MINUTE);
      await expectMovedOnce();
    },
  );
});

describe('when the database drops out', () => {
  async function cutDuring(call, prepare = () => {}) {
    const relay = stopAfterTest(await startRelay(databaseUrl()));
    const setUp = await withEventPending({databaseUrl: relay.url});
    const {github, service, mira, logged} = setUp;
    prepare(setUp);
    const held = github.hold(call);
    service.startWorker();
    await held.arrived;
    relay.cut();
    held.release();

    await eventually(() => expect(logged.join()).toContain('A turn failed'));
    expect((await mira.call('getStatus')).status).toBe(503);
    expect((await fetch(`${service.url}/health`)).status).toBe(503);
    relay.mend();
    github.advance(LEASE_MS);
    await setUp.expectMovedOnce();
    expect((await fetch(`${service.url}/health`)).status).toBe(200);
    return setUp;
  }

  test('between a write and its record, the move is recorded and not repeated', async () => {
    const {writes} = await cutDuring(WRITE);
    expect(writes()).toHaveLength(1);
  });

  test('as a transaction begins, its connection goes back to the pool', async () => {
    const relay = stopAfterTest(await startRelay(databaseUrl()));
    const {db} = (await setUpService({databaseUrl: relay.url})).service.context;
    relay.cut();
    await expect(inTransaction(db, async () => {})).rejects.toThrow();
    expect(db.$client.totalCount).toBe(db.$client.idleCount);
  });

  test('while a token is renewed, the new pair is not lost', async () => {
    const {writes} = await cutDuring('/login/oauth/access_token', ({github}) =>
      github.advance(DAY),
    );
    expect(writes()).toHaveLength(1);
  });
});

test.each([
  ['before its write', 'AutomationItem'],
  ['after its write', WRITE],
])(
  'another worker finishes the move of one that is killed %s',
  async (_, call) => {
    const {github, service, writes, expectMovedOnce} = await withEventPending();
    const held = github.hold(call);
    const doomed = stopAfterTest(
      await startServerProcess(
        localEnvironment({databaseUrl: databaseUrl(), githubUrl: github.url}),
      ),
    );
    await held.arrived;
    await doomed.stop('SIGKILL');
    held.release();

    github.advance(LEASE_MS);
    service.startWorker();
    await expectMovedOnce();
    expect(writes()).toHaveLength(1);
  },
);
