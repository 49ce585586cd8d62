import {submitReview} from '../../src/stores/conversation/posting';
import {myWork} from '../../src/stores/myWork/myWork';
import {reviewSummary} from '../../src/stores/review/review';
import {pullThread} from '../conversation/fixtures';
import {eventually} from '../support/app';
import {REFUSAL} from '../support/requests';

const submit = (
  {account, content, issuable},
  verdict,
  commit = issuable.headRefOid,
) => submitReview(account, content(), {verdict, commit});

const reviewsOn = ({github, issuable}) =>
  github.reviews(issuable).map(({state, body, oid}) => ({state, body, oid}));

const requestedIds = async ({phone}) =>
  (await phone.loader(myWork, 'review_requested').load('pull')).data.contentIds;

test.each([
  ['approved', '', 'APPROVED'],
  ['changes_requested', 'Shorter', 'CHANGES_REQUESTED'],
  ['commented', 'Why?', 'COMMENTED'],
])(
  'a review (%s) names the commit that was read, not a later one',
  async (verdict, body, state) => {
    const thread = await pullThread();
    await thread.open();
    const oid = thread.issuable.headRefOid;
    thread.github.pushCommit(thread.issuable);
    await thread.type(body, 'review');
    await submit(thread, verdict, oid);
    expect(reviewsOn(thread)).toEqual([{state, body, oid}]);
    expect(thread.comments()).toMatchObject([{verdict, body}]);
    expect(thread.unsent('review')).toBe('');
  },
);

test('an answered request leaves My Work while search still lists it, and its row shows the verdict', async () => {
  const thread = await pullThread();
  const {id} = thread.issuable;
  expect(await requestedIds(thread)).toContain(id);
  thread.github.settings.searchLag = Infinity;
  await submit(thread, 'approved');
  await eventually(() =>
    expect(thread.phone.records().contents.get(id).reviewDecision).toBe(
      'approved',
    ),
  );
  expect(await requestedIds(thread)).not.toContain(id);
});

test('a refused review keeps its text and the request', async () => {
  const thread = await pullThread();
  thread.github.fail('addPullRequestReview', REFUSAL);
  await thread.type('Shorter', 'review');
  expect((await submit(thread, 'changes_requested')).ok).toBe(false);
  expect(thread.unsent('review')).toBe('Shorter');
  expect(await requestedIds(thread)).toContain(thread.issuable.id);
});

test('a review whose reply is lost is made once', async () => {
  const thread = await pullThread();
  thread.github.fail('addPullRequestReview', 'drop', {afterApplying: true});
  expect((await submit(thread, 'approved')).ok).toBe(true);
  expect(reviewsOn(thread)).toHaveLength(1);
});

test('an approval of an earlier commit is not taken for a lost one', async () => {
  const thread = await pullThread();
  const before = thread.content();
  thread.github.addReview(thread.issuable, {by: 'mira'});
  const commit = thread.github.pushCommit(thread.issuable);
  thread.github.fail('addPullRequestReview', 'drop');
  expect(
    (await submitReview(thread.account, before, {verdict: 'approved', commit}))
      .ok,
  ).toBe(false);
});

test('the summary has every check, and where each reviewer stands', async () => {
  const shards = Array.from({length: 120}, (_, n) => [`shard ${n}`, 'SUCCESS']);
  const {github, phone, issuable} = await pullThread({
    checks: {...Object.fromEntries(shards), lint: 'FAILURE'},
    commitStatuses: {deploy: 'PENDING'},
  });
  github.addReview(issuable, {by: 'jonas'});
  github.addReview(issuable, {
    by: 'jonas',
    state: 'COMMENTED',
    body: 'One more thing',
  });
  const {checks, reviewers} = (await phone.open(reviewSummary, issuable.id))
    .data;
  expect(checks).toHaveLength(122);
  expect(checks.filter(({state}) => state !== 'passed')).toMatchObject([
    {name: 'lint', state: 'failed'},
    {name: 'deploy', state: 'running'},
  ]);
  expect(reviewers).toMatchObject([
    {person: {login: 'jonas'}, stance: 'approved'},
    {person: {login: 'mira'}, stance: 'requested'},
  ]);
});

test('checks that hang hold up nothing else, and show when they come', async () => {
  const {github, phone, issuable} = await pullThread({
    checks: {unit: 'SUCCESS'},
  });
  const summary = phone.loader(reviewSummary, issuable.id);
  const checks = github.hold('ChecksOfSeveral');
  const loading = summary.load('pull');
  await eventually(() =>
    expect(summary.state().data?.merge.headCommit).toBe(issuable.headRefOid),
  );
  expect(summary.state().data.checks).toBeUndefined();
  checks.release();
  expect((await loading).data.checks).toMatchObject([{name: 'unit'}]);
});
