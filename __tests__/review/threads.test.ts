import {reviewSummary} from '../../src/stores/review/review';
import {removeComment} from '../../src/stores/conversation/commentEdits';
import {conversation} from '../../src/stores/conversation/conversation';
import {
  beginCommentEdit,
  unsavedCommentEdits,
} from '../../src/stores/conversation/unsavedCommentEdit';
import {sendReply, setResolved} from '../../src/stores/review/threads';
import {changeReply, unsentReply} from '../../src/stores/review/unsentReplies';
import {cutOffAfter, startReview, WICK_MOVED_DOWN} from './fixtures';

async function openThread() {
  const review = await startReview();
  const {github, pull, account, phone} = review;
  github.addReview(pull, {
    by: 'jonas',
    state: 'COMMENTED',
    comments: [{path: 'wick.ts', line: 2, body: 'Why?'}],
  });
  const loader = phone.loader(conversation, pull.id);
  await loader.load('pull');
  const [held] = pull.threads;
  const ref = {pullRequestId: pull.id, threadId: held.id};
  return {
    ...review,
    held,
    ref,
    loader,
    thread: () => loader.state().data.threads[0],
    async reply(text) {
      await changeReply(account, held.id, {text});
      return sendReply(account, ref);
    },
  };
}

test('a reply whose answer is lost is made once, and the same words can follow it', async () => {
  const {github, held, reply, thread} = await openThread();
  github.fail('addPullRequestReviewThreadReply', 'badGateway', {
    afterApplying: true,
  });
  await reply('Soot');
  await reply('Soot');
  expect(held.comments.map(({body}) => body)).toEqual(['Why?', 'Soot', 'Soot']);
  expect(thread().commentIds).toEqual(held.comments.map(({id}) => id));
});

test('the next launch finds an unconfirmed reply, and empties its box', async () => {
  const {github, held, reply, relaunch} = await openThread();
  cutOffAfter(github, 'addPullRequestReviewThreadReply');
  expect((await reply('Soot')).ok).toBe(false);
  github.clearFaults();
  const next = await relaunch();
  expect(next.shown()).toContain('Soot');
  expect(unsentReply(next.account, held.id)).toEqual({text: ''});
});

test('an unconfirmed reply that a colleague has added to is not made again', async () => {
  const {github, account, held, reply} = await openThread();
  cutOffAfter(github, 'addPullRequestReviewThreadReply');
  await reply('Soot');
  github.clearFaults();
  github.editComment(held.comments[1], 'Soot, mostly');
  expect((await reply('Soot')).ok).toBe(true);
  expect(held.comments.map(({body}) => body)).toEqual(['Why?', 'Soot, mostly']);
  expect(unsentReply(account, held.id)).toEqual({text: ''});
});

test('a reply that GitHub puts into a pending review shows as pending', async () => {
  const {github, pull, reply} = await openThread();
  github.addReview(pull, {by: 'mira', state: 'PENDING'});
  expect((await reply('Soot')).value.isPending).toBe(true);
});

test('neither a reply nor a pending review counts as having reviewed a commit', async () => {
  const {github, phone, pull, reply, status} = await openThread();
  const {oid} = github.addReview(pull, {by: 'mira'});
  github.pushCommit(pull);
  await reply('Soot');
  const summary = phone.loader(reviewSummary, pull.id);
  const reviewed = async () => [
    (await status()).reviewedCommit,
    (await summary.load('pull')).data.merge.reviewedCommit,
  ];
  expect(await reviewed()).toEqual([oid, oid]);
  github.addReview(pull, {by: 'mira', state: 'PENDING'});
  expect(await reviewed()).toEqual([oid, oid]);
});

test('resolving and at once unresolving ends as last asked', async () => {
  const {github, account, held, ref, thread} = await openThread();
  github.fail('resolveReviewThread', 'badGateway', {afterApplying: true});
  const [resolved] = await Promise.all([
    setResolved(account, ref, true),
    setResolved(account, ref, false),
  ]);
  expect(resolved.value.isResolved).toBe(true);
  expect(held.isResolved).toBe(false);
  expect(thread()).toMatchObject({isResolved: false, canResolve: true});
});

test('a thread follows its line through a push', async () => {
  const {github, pull, loader, thread} = await openThread();
  github.pushCommit(pull, [WICK_MOVED_DOWN]);
  await loader.load('pull');
  expect(thread()).toMatchObject({line: 2, currentLine: 3, isOutdated: false});
});

test('deleting the comment that is being edited closes its editor', async () => {
  const {account, pull, reply} = await openThread();
  const {value: comment} = await reply('Soot');
  await beginCommentEdit(account, pull.id, comment);
  await removeComment(account, pull.id, comment);
  expect(unsavedCommentEdits.at(account, pull.id).get()).toBeUndefined();
});
