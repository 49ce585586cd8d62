import {reviewSummary, submitReview} from '../../src/stores/conversation';
import {myWork} from '../../src/stores/myWork/myWork';
import {eventually} from '../support/app';
import {REFUSAL} from '../support/requests';
import {pullThread} from './fixtures';

const submit = (
  {account, content, topic},
  verdict,
  commit = topic.headRefOid,
) => submitReview(account, content(), {verdict, commit});

const reviewsOn = ({github, topic}) =>
  github.reviews(topic).map(({state, body, oid}) => ({state, body, oid}));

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
    const oid = thread.topic.headRefOid;
    thread.github.pushCommit(thread.topic);
    await thread.type(body, 'review');
    await submit(thread, verdict, oid);
    expect(reviewsOn(thread)).toEqual([{state, body, oid}]);
    expect(thread.remarks()).toMatchObject([{verdict, body}]);
    expect(thread.unsent('review')).toBe('');
  },
);

test('an answered request leaves My Work while search still lists it, and its row shows the verdict', async () => {
  const thread = await pullThread();
  const {id} = thread.topic;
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
  expect(await requestedIds(thread)).toContain(thread.topic.id);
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
  thread.github.addReview(thread.topic, {by: 'mira'});
  const commit = thread.github.pushCommit(thread.topic);
  thread.github.fail('addPullRequestReview', 'drop');
  expect(
    (await submitReview(thread.account, before, {verdict: 'approved', commit}))
      .ok,
  ).toBe(false);
});

test('the summary has every check, and where each reviewer stands', async () => {
  const shards = Array.from({length: 120}, (_, n) => [`shard ${n}`, 'SUCCESS']);
  const {github, phone, topic} = await pullThread({
    checks: {...Object.fromEntries(shards), lint: 'FAILURE'},
    commitStatuses: {deploy: 'PENDING'},
  });
  github.addReview(topic, {by: 'jonas'});
  github.addReview(topic, {
    by: 'jonas',
    state: 'COMMENTED',
    body: 'One more thing',
  });
  const {checks, reviewers} = (await phone.open(reviewSummary, topic.id)).data;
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
