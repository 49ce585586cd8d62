import * as v from 'valibot';
import {readsAlike, VERDICTS, type Comment} from '../../domain/conversation';
import type {Account} from '../scope';
import {unsentTextOf, useUnsentText} from '../unsentTextStore';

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

function postIn(values: Record<string, unknown>, post: Post): UnsentPost {
  const value = values[postKey(post)];
  return v.is(UnsentPost, value) ? value : NOTHING;
}

export const usePostText = (post: Post): string =>
  useUnsentText(({values}) => postIn(values, post).text);

export const unsentPost = (account: Account, post: Post): UnsentPost =>
  postIn(unsentTextOf(account).values, post);

export function changePost(
  account: Account,
  post: Post,
  changes: Partial<UnsentPost>,
) {
  const next = {...unsentPost(account, post), ...changes};
  const {keep, discard} = unsentTextOf(account);
  return next.text || next.attempt
    ? keep(postKey(post), next)
    : discard(postKey(post));
}

/** Emptying the box starts afresh: what comes next repeats no earlier attempt. */
export const setPostText = (account: Account, post: Post, text: string) =>
  changePost(account, post, text ? {text} : {text, attempt: undefined});

type Words = Pick<Comment, 'body' | 'verdict' | 'commit'>;

export const saysTheSame = (one: Words, other: Words): boolean =>
  one.verdict === other.verdict &&
  one.commit === other.commit &&
  readsAlike(one.body, other.body);

export const findArrival = (comments: Comment[], attempt: PostAttempt) =>
  comments.find(
    comment =>
      comment.isOwn &&
      comment.kind !== 'line_comment' &&
      saysTheSame(comment, attempt) &&
      Date.parse(comment.createdAt) >= Date.parse(attempt.since) &&
      !attempt.twinIds.includes(comment.id),
  );

/** Forgets the attempt, and the text too unless it has changed since. */
export function markPosted(account: Account, post: Post, arrived: Comment) {
  const {text} = unsentPost(account, post);
  return changePost(account, post, {
    text: readsAlike(text, arrived.body) ? '' : text,
    attempt: undefined,
  });
}

/** Settles attempts whose reply never came, but whose comment is there. */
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
      await markPosted(account, {kind, contentId}, arrived);
    }
  }
}
