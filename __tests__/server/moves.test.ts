import {ALL_WORKFLOWS, DEFAULT_WORKFLOWS} from '../../dev/github';
import {MINUTE} from '../../dev/github/world/time';
import {takeTurn} from '../../server/worker/turn';
import {setUpService} from '../support/service';

async function automated(statuses) {
  const setUp = await setUpService();
  await setUp.mira.automate(statuses);
  const outcomes = async () =>
    (await setUp.mira.status()).recentEvents.map(
      ({event, outcome}) => `${event} ${outcome}`,
    );
  return {...setUp, outcomes, task: setUp.mira.addIssue()};
}

test('a linked issue and the pull request’s own item follow it from draft to merge', async () => {
  const {github, mira, task, turnAfter, writes} = await automated();
  const pull = task.openPull({isDraft: true});
  const pullItem = github.addItem(mira.project, pull);

  for (const [step, status] of [
    [() => {}, 'Started'],
    [() => github.markReady(pull), 'In review'],
    [
      () =>
        github.addReview(pull, {by: 'reviewer', state: 'CHANGES_REQUESTED'}),
      'In review',
    ],
    [() => github.addReview(pull, {by: 'reviewer'}), 'Approved'],
    [() => github.close(pull), 'Parked'],
    [() => github.reopen(pull), 'Started'],
    [() => github.merge(pull), 'Shipped'],
    [() => github.addComment(pull, 'Thanks!'), 'Shipped'],
  ]) {
    step();
    await turnAfter();
    expect([task.status(), github.fieldValue(pullItem, 'Status')]).toEqual([
      status,
      status,
    ]);
  }

  const {recentEvents, lastAppliedAt} = await mira.status();
  expect(writes()).toHaveLength(12);
  expect(recentEvents).toHaveLength(12);
  expect(recentEvents[0]).toMatchObject({
    event: 'merged',
    statusName: 'Shipped',
    pull: 'mira/lamp#2',
    appliedAt: lastAppliedAt,
  });
});

test('linking an older pull request by hand counts as opening it', async () => {
  const {github, task, turnAfter} = await automated();
  const pull = github.earlier(90 * MINUTE, () => task.openPull({closes: []}));
  await turnAfter();
  github.linkPullRequest(pull, task.issue);
  await turnAfter();
  expect(task.status()).toBe('Started');
});

test('an event is not applied again when its pull request changes otherwise', async () => {
  const {github, task, turnAfter, writes} = await automated();
  const pull = task.openPull();
  await turnAfter();
  github.setValue(task.item, 'Status', 'Doing');
  github.pushCommit(pull);
  await turnAfter();
  expect(task.status()).toBe('Doing');
  expect(writes()).toHaveLength(1);
});

test('an approval from someone without write access moves nothing', async () => {
  const {github, task, turnAfter} = await automated();
  github.addReview(task.openPull(), {by: github.addUser('passer-by')});
  await turnAfter();
  expect(task.status()).toBe('Started');
});

test.each([3_000, 30_000])(
  'the rule wins over GitHub’s workflows that run %d ms late',
  async delay => {
    const {github, mira, task, turnAfter} = await automated();
    mira.project.enabledWorkflows = ALL_WORKFLOWS;
    github.settings.workflowDelay = delay;
    github.merge(task.openPull());
    await turnAfter(0);
    github.advance(delay + 1000);
    expect(task.status()).toBe('Done');
    await turnAfter(15_000);
    expect(task.status()).toBe('Shipped');
  },
);

test.each([['Doing'], [null]])(
  'a person’s later move to %s stays, until the next event',
  async status => {
    const {github, task, turnAfter, writes, outcomes} = await automated();
    const pull = task.openPull();
    github.advance(20_000);
    github.setValue(task.item, 'Status', status);
    await turnAfter();
    expect(writes()).toEqual([]);
    expect(await outcomes()).toEqual(['opened set_by_person']);

    github.merge(pull);
    await turnAfter();
    expect(task.status()).toBe('Shipped');
  },
);

test('a merge that GitHub’s workflow has already moved shows with its time', async () => {
  const {github, mira, task, turnAfter, writes} = await automated({
    merged: 'Done',
  });
  mira.project.enabledWorkflows = ALL_WORKFLOWS;
  github.merge(task.openPull());
  await turnAfter();

  const {recentEvents, lastAppliedAt} = await mira.status();
  expect(writes()).toEqual([]);
  expect(recentEvents).toMatchObject([
    {outcome: 'already_there', statusName: 'Done', appliedAt: lastAppliedAt},
  ]);
  expect(github.now() - Date.parse(lastAppliedAt)).toBeLessThan(MINUTE);
});

describe('a closed item', () => {
  async function withWorkflows(statuses) {
    const setUp = await automated(statuses);
    setUp.mira.project.enabledWorkflows = DEFAULT_WORKFLOWS;
    return setUp;
  }

  test('stays in Done when the merge follows the approval at once, and reopening replays nothing', async () => {
    const {github, mira, task, turnAfter, writes, outcomes} =
      await withWorkflows({review_approved: 'Approved'});
    const pull = task.openPull();
    const pullItem = github.addItem(mira.project, pull);
    github.addReview(pull, {by: 'reviewer'});
    github.advance(4_000);
    github.merge(pull);
    await turnAfter();
    expect([task.status(), github.fieldValue(pullItem, 'Status')]).toEqual([
      'Done',
      'Done',
    ]);
    expect(await outcomes()).toEqual(
      Array(2).fill('review_approved item_closed'),
    );

    github.reopen(task.issue);
    github.addComment(pull, 'This broke the switch.');
    await turnAfter();
    expect(writes()).toEqual([]);
  });

  test.each([
    ['before', true],
    ['together with', false],
  ])(
    'follows a merge seen %s another pull request’s Ready',
    async (_, isSeenFirst) => {
      const {github, task, turnAfter} = await withWorkflows();
      const [first, second] = [task.openPull(), task.openPull({isDraft: true})];
      await turnAfter();
      github.merge(first);
      await (isSeenFirst ? turnAfter() : github.advance(5_000));
      github.markReady(second);
      await turnAfter();
      expect(task.status()).toBe('Shipped');
    },
  );
});

test('a user’s writes are a second apart', async () => {
  const {github, service, mira, task, writes} = await automated();
  task.openPull();
  mira.addIssue('Other').openPull();
  github.advance(MINUTE);
  const startedAt = github.now();

  const counts = [];
  for (const ms of [0, 999, 1_000]) {
    await takeTurn({...service.context, now: () => startedAt + ms}, mira.id);
    counts.push(writes().length);
  }
  expect(counts).toEqual([1, 1, 2]);
});

test('a person’s move in another project doesn’t stop this one’s', async () => {
  const {github, task, turnAfter} = await automated();
  const elsewhere = github.addItem(
    github.addProject({title: 'Other'}),
    task.issue,
  );
  task.openPull();
  github.advance(20_000);
  github.setValue(elsewhere, 'Status', 'Doing');
  await turnAfter();
  expect([task.status(), github.fieldValue(elsewhere, 'Status')]).toEqual([
    'Started',
    'Doing',
  ]);
});

test('the Status field is found whatever its case and spacing', async () => {
  const {github, mira, task, turnAfter} = await automated();
  const field = github.field(mira.project, 'Status');
  field.name = ' STATUS ';
  task.openPull();
  await turnAfter();
  field.name = 'Status';
  expect(task.status()).toBe('Started');
});

test.each(['setArchived', 'removeItem'])(
  'an item is left alone after %s, though its event was seen',
  async change => {
    const {github, task, turnAfter, writes} = await automated();
    task.openPull();
    await turnAfter(0);
    github[change](task.item);
    await turnAfter();
    await turnAfter();
    expect(github.requestsFor('AutomationItem')).toHaveLength(1);
    expect(writes()).toEqual([]);
  },
);

test('disconnecting stops a move that was under way', async () => {
  const {github, mira, task, turnAfter, writes} = await automated();
  task.openPull();
  const read = github.hold('AutomationItem');
  const turn = turnAfter();
  await read.arrived;
  await mira.call('disconnect');
  read.release();
  await turn;
  expect(writes()).toEqual([]);
});

test('a long sweep reaches its last item, and notices a merge before it gets there', async () => {
  const {github, mira, turnAfter} = await automated();
  // Drafts, since beyond a hundred open pull requests only a random sample is read between pages.
  for (let count = 0; count < 2000; count += 1) {
    github.addDraft(mira.project, {title: `Note ${count}`});
  }
  const last = mira.addIssue('Last of all');
  const pull = last.openPull();
  for (let turns = 0; turns < 3; turns += 1) {
    await turnAfter();
  }
  expect(last.status()).toBe('Started');

  github.merge(pull);
  await turnAfter();
  expect(last.status()).toBe('Shipped');
  const calls = github.requestsFor(
    ({app, kind}) => app === 'automation' && kind !== 'http',
  );
  expect(new Set(calls.map(({points}) => points))).toEqual(new Set([1]));
});
