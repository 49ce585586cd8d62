import {myWork} from '../../src/stores/myWork/myWork';
import {latestCheckState} from '../../src/stores/review/checks';
import {reviewSummary} from '../../src/stores/review/review';
import {pullThread} from '../conversation/fixtures';

test.each([
  ['CANCELLED', 'SUCCESS', {}, ['passed'], 'passed'],
  ['FAILURE', 'IN_PROGRESS', {}, ['running'], 'running'],
  ['SUCCESS', 'CANCELLED', {}, ['failed'], 'failed'],
  ['FAILURE', 'SUCCESS', {workflow: 'Nightly'}, ['failed', 'passed'], 'failed'],
  ['FAILURE', 'SUCCESS', {event: 'push'}, ['failed', 'passed'], 'failed'],
])(
  'a check with %s, then %s in %j, counts as %j, and as %s on its row',
  async (first, second, trigger, states, onRow) => {
    const {github, phone, issuable} = await pullThread({checks: {unit: first}});
    github.advance(60_000);
    github.addCheckRun(issuable, 'unit', second, trigger);
    const {checks} = (await phone.open(reviewSummary, issuable.id)).data;
    expect(checks.map(({state}) => state)).toEqual(states);
    expect(phone.records().contents.get(issuable.id).checks).toBe(onRow);
    expect((await phone.open(latestCheckState, {id: issuable.id})).data).toBe(
      onRow,
    );
  },
);

test('a list reads no checks, and the failed rows in view share one point', async () => {
  const {github, phone} = await pullThread();
  const pulls = Array.from({length: 8}, (_, n) =>
    github.addPullRequest('orbit/app', {
      title: `Try ${n}`,
      checks: {unit: 'CANCELLED'},
    }),
  );
  pulls.slice(1).forEach(pull => github.addCheckRun(pull, 'unit', 'SUCCESS'));
  github.settings.failingFields = ['StatusCheckRollup.contexts'];
  expect((await phone.open(myWork, 'authored_pr')).notice).toBeUndefined();

  github.settings.failingFields = [];
  const before = github.budget().remaining;
  const rows = await Promise.all(
    pulls.map(({id}) => phone.open(latestCheckState, {id})),
  );
  expect(rows.map(({data}) => data)).toEqual([
    'failed',
    ...Array(7).fill('passed'),
  ]);
  expect(before - github.budget().remaining).toBe(1);
});

test('a failure beyond the first page of checks, or among checks that can’t be read, stays one', async () => {
  const shards = Array.from({length: 120}, (_, n) => [`shard ${n}`, 'SUCCESS']);
  const {github, phone, issuable} = await pullThread({
    checks: {...Object.fromEntries(shards), lint: 'FAILURE'},
  });
  const reread = async () =>
    (await phone.loader(latestCheckState, {id: issuable.id}).load('pull')).data;
  expect(await reread()).toBe('failed');
  github.fail('ChecksPage', {
    type: 'FORBIDDEN',
    at: 'node.statusCheckRollup.contexts.nodes.20',
  });
  expect(await reread()).toBe('failed');
  github.settings.failingFields = ['StatusCheckRollup.contexts'];
  expect(await reread()).toBe('failed');
});

test('a row learns of a rerun from its pull request’s screen', async () => {
  const {github, phone, issuable} = await pullThread({
    checks: {unit: 'CANCELLED'},
  });
  await phone.open(myWork, 'review_requested');
  const {id, updatedAt} = phone.records().contents.get(issuable.id);
  const row = phone.loader(latestCheckState, {id, updatedAt});
  expect((await row.load('open')).data).toBe('failed');
  github.addCheckRun(issuable, 'unit', 'SUCCESS');
  await phone.open(reviewSummary, id);
  expect(row.state().data).toBe('passed');
});
