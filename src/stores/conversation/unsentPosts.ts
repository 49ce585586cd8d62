import * as v from 'valibot';
import {
  readsAlike,
  saysAllOf,
  VERDICTS,
  type Comment,
} from '../../domain/conversation';
import {correctMyWork} from '../myWork/myWork';
import {loaderOf} from '../resource';
import {reviewSummary} from '../review/review';
import {useAccount, type Account} from '../scope';
import {defineUnsent, useUnsent} from '../unsentKind';
import {unsentTextOf} from '../unsentTextStore';
import {setLateArrival, useLateArrivals} from './lateArrivals';

const POST_KINDS = ['comment', 'review'] as const;

/** The comment or the review that is being written on one issue or pull request. */
export interface Post {
  kind: (typeof POST_KINDS)[number];
  contentId: string;
}

/** Something that was sent, and may or may not have arrived. */
const PostAttempt = v.object({
  body: v.string(),
  verdict: v.optional(v.picklist(VERDICTS)),
  commit: v.optional(v.string()),
  /** By GitHub's clock, it is no older than this. */
  since: v.string(),
  /** The viewer's earlier comments with the same words. */
  twinIds: v.array(v.string()),
});
export type PostAttempt = v.InferOutput<typeof PostAttempt>;

const UnsentPost = v.object({
  text: v.string(),
  attempt: v.optional(PostAttempt),
});
type UnsentPost = v.InferOutput<typeof UnsentPost>;

const NOTHING: UnsentPost = {text: ''};

export const postKey = ({kind, contentId}: Post) => `${kind}/${contentId}`;

export const unsentPosts = {
  comment: defineUnsent({name: 'comment', schema: UnsentPost}),
  review: defineUnsent({name: 'review', schema: UnsentPost}),
};

const slotOf = (account: Account, {kind, contentId}: Post) =>
  unsentPosts[kind].at(account, contentId);

export const usePostText = ({kind, contentId}: Post): string =>
  useUnsent(unsentPosts[kind], contentId)?.text ?? '';

export const unsentPost = (account: Account, post: Post): UnsentPost =>
  slotOf(account, post).get() ?? NOTHING;

export function changePost(
  account: Account,
  post: Post,
  changes: Partial<UnsentPost>,
) {
  const next = {...unsentPost(account, post), ...changes};
  const slot = slotOf(account, post);
  return next.text || next.attempt ? slot.keep(next) : slot.discard();
}

/** Emptying the box starts afresh: what comes next repeats no earlier attempt. */
export function setPostText(account: Account, post: Post, text: string) {
  setLateArrival(account, postKey(post), undefined);
  return changePost(account, post, text ? {text} : {text, attempt: undefined});
}

/** An unconfirmed post that turned out to have arrived, until `dismiss` or the next keystroke. */
export function useLateArrival(post: Post) {
  const account = useAccount();
  const key = postKey(post);
  return {
    arrived: useLateArrivals(arrivals => arrivals[key]),
    dismiss: () => setLateArrival(account, key, undefined),
  };
}

type Words = Pick<Comment, 'body' | 'verdict' | 'commit'>;

const hasSameVerdict = (one: Words, other: Words) =>
  one.verdict === other.verdict && one.commit === other.commit;

export const saysTheSame = (one: Words, other: Words): boolean =>
  hasSameVerdict(one, other) && readsAlike(one.body, other.body);

/** Whether sending these words could have made the comment. */
export const couldComeOf = (comment: Comment, words: Words): boolean =>
  comment.isOwn &&
  hasSameVerdict(comment, words) &&
  saysAllOf(comment, words.body);

export const findArrival = (comments: Comment[], attempt: PostAttempt) =>
  comments.find(
    comment =>
      comment.kind !== 'line_comment' &&
      couldComeOf(comment, attempt) &&
      Date.parse(comment.createdAt) >= Date.parse(attempt.since) &&
      !attempt.twinIds.includes(comment.id),
  );

/** Forgets the attempt, and the text too unless it has changed since. */
export async function markPosted(
  account: Account,
  post: Post,
  arrived: Comment,
) {
  const {kind, contentId} = post;
  const {text, attempt = arrived} = unsentPost(account, post);
  await changePost(account, post, {
    text: readsAlike(text, attempt.body) ? '' : text,
    attempt: undefined,
  });
  if (kind === 'review') {
    loaderOf(account, reviewSummary, contentId).load('changed');
    await correctMyWork(account, {
      bucket: 'review_requested',
      contentId,
      belongs: false,
    });
  }
}

/** Finds the attempts whose reply never came among the comments, and tells whoever shows them. */
export async function markArrivedPosts(
  account: Account,
  contentId: string,
  comments: Comment[],
) {
  await unsentTextOf(account).whenLoaded;
  for (const kind of POST_KINDS) {
    const {attempt} = unsentPost(account, {kind, contentId});
    const arrived = attempt && findArrival(comments, attempt);
    if (arrived) {
      setLateArrival(account, postKey({kind, contentId}), arrived);
      await markPosted(account, {kind, contentId}, arrived);
    }
  }
}
