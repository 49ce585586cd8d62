import * as v from 'valibot';
import {
  readsAlike,
  saysAllOf,
  type Comment,
  type Conversation,
} from '../../domain/conversation';
import {fullThreads} from '../../domain/conversation/threads';
import type {Account} from '../scope';
import {defineUnsent, useUnsent} from '../unsentKind';
import {unsentTextOf} from '../unsentTextStore';

/** A reply that was sent, and may or may not have arrived. */
const ReplyAttempt = v.object({
  body: v.string(),
  /** The comments that the thread had before. */
  earlierIds: v.array(v.string()),
});

const UnsentReply = v.object({
  text: v.string(),
  attempt: v.optional(ReplyAttempt),
});
type UnsentReply = v.InferOutput<typeof UnsentReply>;

/** By the id of a thread. */
export const unsentReplies = defineUnsent({name: 'reply', schema: UnsentReply});

export const unsentReply = (account: Account, threadId: string): UnsentReply =>
  unsentReplies.at(account, threadId).get() ?? {text: ''};

export const useReplyText = (threadId: string): string =>
  useUnsent(unsentReplies, threadId)?.text ?? '';

export function changeReply(
  account: Account,
  threadId: string,
  changes: Partial<UnsentReply>,
) {
  const next = {...unsentReply(account, threadId), ...changes};
  const slot = unsentReplies.at(account, threadId);
  return next.text || next.attempt ? slot.keep(next) : slot.discard();
}

export const findReply = (
  comments: Comment[],
  {body, earlierIds}: v.InferOutput<typeof ReplyAttempt>,
) =>
  comments.find(
    comment =>
      comment.isOwn &&
      saysAllOf(comment, body) &&
      !earlierIds.includes(comment.id),
  );

/** Forgets the attempt, and the text too unless it has changed since. */
export function markReplied(
  account: Account,
  threadId: string,
  reply: Comment,
) {
  const {text, attempt = reply} = unsentReply(account, threadId);
  return changeReply(account, threadId, {
    text: readsAlike(text, attempt.body) ? '' : text,
    attempt: undefined,
  });
}

/** Forgets the unconfirmed replies that GitHub turns out to hold. */
export async function dropArrivedReplies(
  account: Account,
  read: Conversation,
): Promise<void> {
  await unsentTextOf(account).whenLoaded;
  for (const {thread, comments} of fullThreads(read)) {
    const {attempt} = unsentReply(account, thread.id);
    const reply = attempt && findReply(comments, attempt);
    if (reply) {
      await markReplied(account, thread.id, reply);
    }
  }
}
