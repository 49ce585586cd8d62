import type {Content} from '../../domain/content';
import {
  readsAlike,
  type Comment,
  type Verdict,
} from '../../domain/conversation';
import {Failure} from '../../domain/failure';
import {union, without} from '../../domain/lists';
import {joinBlocks} from '../../domain/markdown/writing';
import {outcomeOf, valueOrThrow, type Outcome} from '../../domain/outcome';
import {placeText} from '../../domain/review/place';
import type {
  PendingReview,
  ReviewStatus,
} from '../../domain/review/reviewStatus';
import {conversation} from '../conversation/conversation';
import {submitReview} from '../conversation/posting';
import {setPostText, unsentPost} from '../conversation/unsentPosts';
import {singleFlight} from '../edit/sendOnce';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {
  draftComments,
  draftsOn,
  isInReview,
  type KeptDraft,
} from './draftComments';
import {
  deletePending,
  publishPending,
  confirmSentDrafts,
  uploadDrafts,
} from './pendingReview';
import {refuseReplacedCommits, unchangedStatus} from './reviewGuards';
import {reviewStatus} from './reviewStatus';

interface Decision {
  verdict: Verdict;
  /** The commit that the person has read. */
  commit: string;
  /** What they were shown as they decided. */
  seen: ReviewStatus;
}

export const summaryOf = (contentId: string) =>
  ({kind: 'review', contentId}) as const;

/**
 * A review has one commit, and a comment's line means something only in its own.
 * So comments on other commits go ahead of the verdict, as a review for each.
 */
async function deliver(
  account: Account,
  pull: Content,
  {verdict, commit, seen}: Decision,
) {
  const {id} = pull;
  const countBefore = draftsOn(account, id).length;
  const checkStatus = () =>
    unchangedStatus(
      account,
      id,
      seen,
      countBefore - draftsOn(account, id).length,
    );
  await confirmSentDrafts(account, id);
  const status = await checkStatus();
  await refuseReplacedCommits(account, pull, {...status, commit});

  const summary = unsentPost(account, summaryOf(id)).text;
  const all = draftsOn(account, id).filter(isInReview);
  let {pending} = status;
  const drafted = union(all.map(({value}) => value.place.commit));
  const commented = union(pending?.commit ? [pending.commit] : [], drafted);
  // Only an approval may say nothing, so any other verdict without a summary goes with comments.
  const saysEnough =
    verdict === 'approved' || summary.trim() !== '' || drafted.includes(commit);
  const last = saysEnough
    ? commit
    : (drafted.at(-1) ?? pending?.commit ?? commit);

  for (const current of [...without(commented, last), last]) {
    const drafts = all.filter(({value}) => value.place.commit === current);
    const canJoin =
      pending?.commit === current &&
      (drafts.length === 0 || current === status.headCommit);
    if (pending && !canJoin) {
      const body = readsAlike(pending.body, summary) ? '' : pending.body;
      await publishPending(account, id, {...pending, body});
      pending = undefined;
    }
    if (drafts.length > 0) {
      const lost = await uploadDrafts(account, id, {
        commit: current,
        drafts,
        pending,
      });
      ({pending} = await checkStatus());
      if (lost) {
        throw new Failure(
          'rejected',
          `GitHub left out your comment on ${placeText(lost.value.place)}, so the review is still pending. Try again, or move that comment to the summary.`,
        );
      }
    }
  }
  return valueOrThrow(
    await submitReview(account, pull, {
      verdict,
      commit: last,
      pendingId: pending?.id,
    }),
  );
}

/** However it ended, GitHub may now hold other comments and another pending review. */
async function thenReload<Value>(
  account: Account,
  id: string,
  work: Promise<Value>,
) {
  const outcome = await outcomeOf(work);
  loaderOf(account, conversation, id).load('changed');
  const reloading = loaderOf(account, reviewStatus, id).load('changed');
  if (!outcome.ok) {
    // The next try starts from the status on screen.
    await reloading;
  }
  return outcome;
}

const startOrJoin = singleFlight<Outcome<Comment>>();

/** Sends the summary and the line comments with a verdict, without a toast. */
export const sendReview = (
  account: Account,
  pull: Content,
  decision: Decision,
) =>
  startOrJoin(account, pull.id, () =>
    thenReload(account, pull.id, deliver(account, pull, decision)),
  );

/** Deletes the summary and the line comments, here and in the pending review that was shown. */
export function discardReview(
  account: Account,
  id: string,
  pending?: PendingReview,
) {
  async function discard() {
    if (pending) {
      await deletePending(account, id, pending);
    }
    await Promise.all([
      setPostText(account, summaryOf(id), ''),
      ...draftsOn(account, id).map(draft =>
        draftComments.at(account, draft.id).discard(),
      ),
    ]);
  }
  return thenReload(account, id, discard());
}

/** For a comment that GitHub won't take on its line. */
export async function moveToSummary(
  account: Account,
  pullRequestId: string,
  {id, value}: KeptDraft,
) {
  const post = summaryOf(pullRequestId);
  const text = joinBlocks([
    unsentPost(account, post).text.trimEnd(),
    `On \`${placeText(value.place)}\`:`,
    value.text,
  ]);
  const kept = await setPostText(account, post, text);
  return kept.ok ? draftComments.at(account, id).discard() : kept;
}
