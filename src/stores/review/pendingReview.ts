import {fetchThreads} from '../../api/github/conversation/threads';
import {
  addToPendingReview,
  beginReview,
  deletePendingReview,
  fetchReviewStatus,
  submitPendingReview,
} from '../../api/github/review/pendingReview';
import type {GitHubClient} from '../../api/github/transport/client';
import {readerWith} from '../../api/github/transport/reader';
import type {Comment} from '../../domain/conversation';
import {fullThreads, type FullThread} from '../../domain/conversation/threads';
import {DONE, valueOrThrow} from '../../domain/outcome';
import {arrivalOf, misplacedCopyOf} from '../../domain/review/draftComment';
import type {PendingReview} from '../../domain/review/reviewStatus';
import {removeComment, saveCommentEdit} from '../conversation/commentEdits';
import {conversation} from '../conversation/conversation';
import {defineStep, type PlannedStep} from '../edit';
import {enqueue} from '../edit/engine';
import {lookForWrite, sendNoted} from '../edit/sendOnce';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {
  draftComments,
  draftsOn,
  dropArrivedDrafts,
  type KeptDraft,
} from './draftComments';

// The writes that come before a verdict. Each can be repeated after a lost reply or a relaunch.

interface Preparation {
  pullRequestId: string;
  send(github: GitHubClient): Promise<unknown>;
  isDone(): Promise<boolean>;
}

const preparationStep = defineStep<Preparation, true>({
  target: ({pullRequestId}) => ({id: pullRequestId, aspect: 'review'}),
  plan: (_, {send, isDone}): PlannedStep<true> => ({
    send: github => send(github).then(() => true),
    readBack: async () => (await isDone()) || undefined,
    apply() {},
  }),
});

/** Not by `runStep`, whose late "saved after all" would read as if the review had been sent. */
async function prepare(account: Account, preparation: Preparation) {
  const steps = [preparationStep(preparation)];
  const [result] = await enqueue(account, [{steps}]).run();
  if (result?.failure) {
    throw result.failure;
  }
}

export const fetchStatus = async (
  {github, viewer}: Account,
  pullRequestId: string,
) => (await fetchReviewStatus(github, pullRequestId, viewer.login)).status;

const sentDrafts = (account: Account, pullRequestId: string) =>
  draftsOn(account, pullRequestId).filter(({value}) => value.sentText);

/** Shows GitHub's threads, in place of the drafts that they came from. */
async function readThreads(account: Account, pullRequestId: string) {
  // A hole in the answer could be the very comment that is looked for.
  const reader = readerWith(account.github, {}, cause => {
    if (cause.kind !== 'incomplete') {
      throw cause;
    }
  });
  const read = await fetchThreads(reader, pullRequestId);
  await loaderOf(account, conversation, pullRequestId).update(data => ({
    ...data,
    threads: read.threads,
    comments: [
      ...data.comments.filter(({kind}) => kind !== 'line_comment'),
      ...read.comments,
    ],
  }));
  await dropArrivedDrafts(account, pullRequestId, read);
  return fullThreads(read);
}

/** Takes back what GitHub put on the wrong code. Those drafts are unsent again. */
async function removeMisplaced(
  account: Account,
  pullRequestId: string,
  threads: FullThread[],
) {
  for (const draft of sentDrafts(account, pullRequestId)) {
    const copy = misplacedCopyOf(draft.value, threads);
    if (copy) {
      valueOrThrow(await removeComment(account, pullRequestId, copy));
      await noteSent(account, [draft], false);
    }
  }
}

/** Gives the comment that a draft became the draft's later words. */
async function correct(
  account: Account,
  pullRequestId: string,
  {id, value}: KeptDraft,
  comment: Comment,
) {
  const slot = draftComments.at(account, id);
  valueOrThrow(await slot.keep({...value, commentId: comment.id}));
  const edit = {base: {body: comment.body}, edited: {body: value.text}};
  valueOrThrow(await saveCommentEdit(account, pullRequestId, comment, edit));
  await slot.discard();
}

/** Finds out what became of drafts whose reply never came. One that was edited since is corrected on GitHub. */
export async function confirmSentDrafts(
  account: Account,
  pullRequestId: string,
): Promise<void> {
  const areAllConfirmed = () => sentDrafts(account, pullRequestId).length === 0;
  if (areAllConfirmed()) {
    return;
  }
  await lookForWrite(account, async () => {
    const threads = await readThreads(account, pullRequestId);
    await removeMisplaced(account, pullRequestId, threads);
    for (const draft of sentDrafts(account, pullRequestId)) {
      const arrived = arrivalOf(draft.value, threads);
      if (arrived) {
        await correct(account, pullRequestId, draft, arrived);
      }
    }
    return areAllConfirmed();
  });
}

export async function noteSent(
  account: Account,
  drafts: KeptDraft[],
  isSent: boolean,
) {
  const outcomes = await Promise.all(
    drafts.map(({id, value}) =>
      draftComments
        .at(account, id)
        .keep({...value, sentText: isSent ? value.text : undefined}),
    ),
  );
  return outcomes.find(({ok}) => !ok) ?? DONE;
}

/** Puts one commit's drafts into the pending review, or a new one. Gives the first that isn't there afterwards. */
export async function uploadDrafts(
  account: Account,
  pullRequestId: string,
  {
    commit,
    drafts,
    pending,
  }: {commit: string; drafts: KeptDraft[]; pending?: PendingReview},
): Promise<KeptDraft | undefined> {
  const isMissing = ({id}: KeptDraft) => draftComments.at(account, id).get();
  const upload = (sent: KeptDraft[], send: Preparation['send']) =>
    prepare(account, {
      pullRequestId,
      send: github =>
        sendNoted({
          note: () => noteSent(account, sent, true),
          send: () => send(github),
          withdraw: () => noteSent(account, sent, false),
        }),
      async isDone() {
        await readThreads(account, pullRequestId);
        return !sent.some(isMissing);
      },
    });

  if (pending) {
    for (const draft of drafts) {
      await upload([draft], github =>
        addToPendingReview(github, pending.id, draft.value),
      );
    }
  } else {
    const values = drafts.map(({value}) => value);
    await upload(drafts, github =>
      beginReview(github, pullRequestId, commit, values),
    );
  }
  const threads = await readThreads(account, pullRequestId);
  await removeMisplaced(account, pullRequestId, threads);
  return drafts.find(isMissing);
}

const endPending = (
  account: Account,
  pullRequestId: string,
  {id}: PendingReview,
  send: Preparation['send'],
) =>
  prepare(account, {
    pullRequestId,
    send,
    isDone: async () =>
      (await fetchStatus(account, pullRequestId)).pending?.id !== id,
  });

export const deletePending = (
  account: Account,
  pullRequestId: string,
  pending: PendingReview,
) =>
  endPending(account, pullRequestId, pending, github =>
    deletePendingReview(github, pending.id),
  );

/** Publishes a pending review without a verdict, to make way for one on another commit. */
export const publishPending = (
  account: Account,
  pullRequestId: string,
  pending: PendingReview,
) =>
  pending.commentCount === 0 && !pending.body
    ? deletePending(account, pullRequestId, pending)
    : endPending(account, pullRequestId, pending, github =>
        submitPendingReview(github, pending.id, {
          verdict: 'commented',
          body: pending.body,
        }),
      );
