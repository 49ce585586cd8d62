import {nodesOf} from '../transport/paging';
import type {ReviewedCommitFragment} from './generated/reviewedCommit';

/** GitHub wraps each reply in a review, which doesn't mean that the diff was read. */
const isReply = ({state, body, comments}: ReviewedCommitFragment) =>
  state === 'COMMENTED' &&
  !body &&
  comments.totalCount === 1 &&
  Boolean(nodesOf(comments)[0]?.replyTo);

/** The commit of the last review that was submitted. */
export const reviewedCommitIn = (reviews: ReviewedCommitFragment[]) =>
  reviews
    .filter(review => review.state !== 'PENDING' && !isReply(review))
    .at(-1)?.commit?.oid;
