import {isClosed, type Content} from '../content';
import type {ConversationLock} from '../conversation';

/** A review that GitHub holds unsubmitted. A person has at most one on a pull request. */
export interface PendingReview {
  id: string;
  /** Missing once GitHub has forgotten the commit. */
  commit?: string;
  body: string;
  commentCount: number;
}

/** What the viewer must know before giving a verdict. */
export interface ReviewStatus {
  headCommit: string;
  state: Content['state'];
  isOwn: boolean;
  lock?: ConversationLock;
  reviewedCommit?: string;
  pending?: PendingReview;
}

/** What has happened since `seen` that could change the person's mind. */
export function describeChangesSince(
  seen: ReviewStatus,
  now: ReviewStatus,
  commentsSentSince: number,
): string | undefined {
  if (now.state !== seen.state) {
    return `This pull request is now ${now.state === 'draft' ? 'a draft' : now.state}.`;
  }
  if (now.headCommit !== seen.headCommit) {
    return 'A commit was pushed just now.';
  }
  const known = (seen.pending?.commentCount ?? 0) + commentsSentSince;
  return (now.pending?.commentCount ?? 0) > known
    ? 'Your pending review on GitHub has more comments than were shown.'
    : undefined;
}

export function whyOnlyComment({isOwn, state}: ReviewStatus) {
  if (isOwn) {
    return 'On your own pull request, you can only comment.';
  }
  return isClosed({state})
    ? `This pull request is ${state}, so you can only comment.`
    : undefined;
}
