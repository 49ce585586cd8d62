import {fetchComparison} from '../../api/github/review/changedFiles';
import {required} from '../../api/github/transport/answer';
import type {Content} from '../../domain/content';
import {Failure} from '../../domain/failure';
import {union, without} from '../../domain/lists';
import {
  describeChangesSince,
  type ReviewStatus,
} from '../../domain/review/reviewStatus';
import {countOf} from '../../domain/text';
import type {Account} from '../scope';
import {draftsOn, isInReview} from './draftComments';
import {fetchStatus, noteSent} from './pendingReview';

/** GitHub's present status. Refuses if it has changed in a way that the person hasn't seen. */
export async function unchangedStatus(
  account: Account,
  pullRequestId: string,
  seen: ReviewStatus,
  commentsSentSince: number,
): Promise<ReviewStatus> {
  const status = await fetchStatus(account, pullRequestId);
  const unseen = describeChangesSince(seen, status, commentsSentSince);
  if (unseen) {
    throw new Failure('rejected', `${unseen} Your review wasn’t sent.`);
  }
  return status;
}

/** GitHub would refuse such a commit only after other parts of the review had been published. */
export async function refuseReplacedCommits(
  account: Account,
  {id, repository}: Content,
  {commit, headCommit}: {commit: string; headCommit: string},
): Promise<void> {
  const drafts = draftsOn(account, id).filter(isInReview);
  const drafted = drafts.map(({value}) => value.place.commit);
  for (const from of without(union([commit], drafted), headCommit)) {
    const {kind} = await fetchComparison(account.github, {
      repository: required(repository).nameWithOwner,
      from,
      to: headCommit,
    });
    if (kind === 'rewritten') {
      const stranded = drafts.filter(({value}) => value.place.commit === from);
      // GitHub doesn't have these drafts, and only unsent ones can be moved.
      await noteSent(account, stranded, false);
      throw new Failure(
        'rejected',
        from === commit
          ? 'A force push replaced the commit that you saw, so nothing was sent. Read the new changes first.'
          : `A force push replaced the commit under ${countOf(stranded.length, 'comment')}, so nothing was sent. In Files changed, move each to the new commit or the summary.`,
      );
    }
  }
}
