import {conversation} from '../../src/stores/conversation/conversation';
import {discardReview, moveToSummary} from '../../src/stores/review/sendReview';
import {REFUSAL} from '../support/requests';
import {cutOffAfter, startReview, WICK_MOVED_DOWN} from './fixtures';

const beginOnWeb = ({github, pull}) =>
  github.addReview(pull, {
    by: 'mira',
    state: 'PENDING',
    comments: [{path: 'wick.ts', line: 1, body: 'From the web'}],
  });

test('comments outlive a relaunch, and a double tap sends them with the verdict as one review', async () => {
  const before = await startReview();
  await before.comment('long', 'Why not?');
  await before.comment('short', 'How short?');
  const unfinished = await before.comment('oil', 'Hm');
  await unfinished.keep({...unfinished.get(), isAdded: false});
  const review = await before.relaunch();
  const seen = await review.status();
  await Promise.all([
    review.send('changes_requested', seen),
    review.send('changes_requested', seen),
  ]);
  expect(review.reviews()).toEqual([
    ['CHANGES_REQUESTED', 'Why not?', 'How short?'],
  ]);
  expect(review.drafts()).toMatchObject([{value: {text: 'Hm'}}]);
});

test('after a push, each comment goes to the commit that it was written on', async () => {
  const review = await startReview();
  const first = review.pull.headRefOid;
  await review.comment('short', 'Before');
  const second = review.github.pushCommit(review.pull, [WICK_MOVED_DOWN]);
  await review.comment('short', 'After');
  await review.send('approved');
  expect(review.reviews()).toEqual([
    ['COMMENTED', 'Before'],
    ['APPROVED', 'After'],
  ]);
  expect(review.pull.threads.map(({oid, line}) => [oid, line])).toEqual([
    [first, 2],
    [second, 3],
  ]);
});

test('a comment on a commit that a force push dropped is kept, and can go in the summary', async () => {
  const review = await startReview();
  await review.comment('short', 'How short?');
  review.github.pushCommit(review.pull, [WICK_MOVED_DOWN], {isForced: true});
  expect((await review.send('approved')).ok).toBe(false);
  expect(review.reviews()).toEqual([]);
  await moveToSummary(review.account, review.pull.id, review.drafts()[0]);
  await review.send('approved');
  expect(review.github.reviews(review.pull).map(({body}) => body)).toEqual([
    'On `wick.ts:2`:\n\nHow short?',
  ]);
});

test('after a force push, nothing of a review begun on the web is published ahead of the refusal', async () => {
  const review = await startReview();
  await review.comment('short', 'How short?');
  review.github.pushCommit(review.pull, [WICK_MOVED_DOWN], {isForced: true});
  beginOnWeb(review);
  expect((await review.send('approved')).failure.message).toMatch(
    /force push .* 1 comment/,
  );
  expect(review.reviews()).toEqual([['PENDING', 'From the web']]);
});

test.each([
  ['answered', () => {}],
  ['cut off', github => cutOffAfter(github, 'addPullRequestReviewThread')],
])(
  'a comment that a push overtakes, %s, ends up once and on its own code',
  async (_, disturb) => {
    const before = await startReview();
    const {github, pull} = before;
    beginOnWeb(before);
    await before.comment('short', 'How short?');
    const request = github.hold('addPullRequestReviewThread', {
      beforeApplying: true,
    });
    disturb(github);
    const sending = before.send('approved');
    await request.arrived;
    github.pushCommit(pull, [WICK_MOVED_DOWN]);
    request.release();
    expect((await sending).ok).toBe(false);

    github.clearFaults();
    const review = await before.relaunch();
    expect((await review.send('approved')).ok).toBe(true);
    expect(
      pull.threads
        .slice(1)
        .flatMap(({comments}) => comments.map(({diffHunk}) => diffHunk)),
    ).toEqual([expect.stringMatching(/\+short$/)]);
  },
);

test('a push while the comments are on their way holds back the verdict', async () => {
  const review = await startReview();
  await review.comment('short', 'How short?');
  const reply = review.github.hold('addPullRequestReview');
  const sending = review.send('approved');
  await reply.arrived;
  review.github.pushCommit(review.pull);
  reply.release();
  expect((await sending).failure.message).toMatch(/pushed/);
  expect(review.reviews()).toEqual([['PENDING', 'How short?']]);
});

test('a review begun on the web shows as pending, and is finished here', async () => {
  const review = await startReview();
  beginOnWeb(review);
  await review.phone.loader(conversation, review.pull.id).load('pull');
  expect(review.comments()).toMatchObject([
    {body: 'From the web', isPending: true},
  ]);
  await review.comment('short', 'From the phone');
  await review.send('commented');
  expect(review.reviews()).toEqual([
    ['COMMENTED', 'From the web', 'From the phone'],
  ]);
});

test('a comment never joins a pending review where GitHub would count its line in a newer commit', async () => {
  const review = await startReview();
  beginOnWeb(review);
  await review.comment('short', 'How short?');
  review.github.pushCommit(review.pull, [WICK_MOVED_DOWN]);
  expect((await review.send('commented')).ok).toBe(true);
  expect(review.pull.threads[1].comments[0].diffHunk).toMatch(/\+short$/);
});

test.each([
  ['a push', ({github, pull}) => github.pushCommit(pull), /pushed/],
  ['a merge', ({github, pull}) => github.merge(pull), /merged/],
  ['a comment begun on the web', beginOnWeb, /more comments/],
])(
  '%s just before sending stops the review, and says so',
  async (_, happen, words) => {
    const review = await startReview();
    const seen = await review.status();
    happen(review);
    expect((await review.send('approved', seen)).failure.message).toMatch(
      words,
    );
    expect(review.reviews().filter(([state]) => state !== 'PENDING')).toEqual(
      [],
    );
  },
);

test('a comment that GitHub loses silently is kept, and holds back the verdict', async () => {
  const review = await startReview();
  await review.comment('short', 'Fine');
  const lost = await review.comment('oil', 'Lost');
  await lost.keep({...lost.get(), place: {...lost.get().place, line: 40}});
  expect((await review.send('approved')).failure.message).toMatch(
    /wick\.ts:40/,
  );
  expect(review.reviews()).toEqual([['PENDING', 'Fine']]);
  expect(review.drafts()).toMatchObject([{value: {text: 'Lost'}}]);
});

test.each(['addPullRequestReview', 'submitPullRequestReview'])(
  'losing the reply to %s, or a refusal of it, doubles nothing',
  async mutation => {
    const review = await startReview();
    await review.comment('short', 'How short?');
    review.github.fail(mutation, REFUSAL);
    expect((await review.send('approved')).ok).toBe(false);
    review.github.fail(mutation, 'badGateway', {afterApplying: true});
    expect((await review.send('approved')).ok).toBe(true);
    expect(review.reviews()).toEqual([['APPROVED', 'How short?']]);
  },
);

test('a comment edited after its reply was lost is corrected, not doubled, by the next launch', async () => {
  const before = await startReview();
  const slot = await before.comment('short', 'How shrot?');
  cutOffAfter(before.github, 'addPullRequestReview');
  expect((await before.send('approved')).ok).toBe(false);
  await slot.keep({...slot.get(), text: 'How short?'});
  before.github.clearFaults();
  const review = await before.relaunch();
  await review.send('approved');
  expect(review.reviews()).toEqual([['APPROVED', 'How short?']]);
  expect(review.drafts()).toEqual([]);
});

test('a comment is not doubled when the reply to its correction is lost as well', async () => {
  const review = await startReview();
  const slot = await review.comment('short', 'How shrot?');
  const seen = await review.status();
  async function sendAndRetype(mutation, text) {
    cutOffAfter(review.github, mutation);
    expect((await review.send('approved', seen)).ok).toBe(false);
    review.github.clearFaults();
    await slot.keep({...slot.get(), text});
  }
  await sendAndRetype('addPullRequestReview', 'How short?');
  await sendAndRetype('updatePullRequestReviewComment', 'Why so short?');
  const next = await review.relaunch();
  await next.send('approved');
  expect(next.reviews()).toEqual([['APPROVED', 'Why so short?']]);
  expect(next.drafts()).toEqual([]);
});

test('discarding removes the review from the device and from GitHub', async () => {
  const review = await startReview();
  beginOnWeb(review);
  await review.comment('short', 'How short?');
  await review.type('Nearly', 'review');
  await discardReview(
    review.account,
    review.pull.id,
    (await review.status()).pending,
  );
  expect([review.reviews(), review.drafts(), review.unsent('review')]).toEqual([
    [],
    [],
    '',
  ]);
});

test('checks that can’t be read bar no review', async () => {
  const review = await startReview({checks: {unit: 'SUCCESS'}});
  review.github.settings.failingFields = ['PullRequest.statusCheckRollup'];
  review.github.fail('ChecksOfSeveral', 'internal', {times: Infinity});
  await review.send('approved');
  expect(review.reviews()).toEqual([['APPROVED']]);
});
