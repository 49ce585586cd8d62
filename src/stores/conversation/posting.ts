import {readNewestRemarks} from '../../api/github/conversation';
import {addComment, addReview} from '../../api/github/remarks';
import type {Content} from '../../domain/content';
import {trimBody, type Remark, type Verdict} from '../../domain/conversation';
import {
  Failure,
  isRefusal,
  toFailure,
  valueOf,
  type Outcome,
} from '../../domain/failure';
import {lookForWrite, runEdit} from '../editStore';
import {correctMyWork} from '../myWork';
import {loaderOf} from '../resource';
import {reviewSummary} from '../review';
import {perScope, type Account} from '../scope';
import {conversation, showRemark} from './conversation';
import {
  changePost,
  findArrival,
  postKey,
  saysTheSame,
  settlePost,
  unsentPost,
  type Attempt,
  type Post,
} from './unsentPosts';

type Topic = Pick<Content, 'id' | 'updatedAt'>;
type Review = {verdict: Verdict; commit: string};

const underWayIn = perScope<Account, Map<string, Promise<Outcome<Remark>>>>(
  () => new Map(),
);

/**
 * Sends the unsent text so that it can't appear twice. The attempt is on the
 * disk before it leaves, and is looked for on GitHub before anything follows it.
 */
function postOnce(
  account: Account,
  topic: Topic,
  review: Review | undefined,
  send: (body: string) => Promise<Remark>,
): Promise<Outcome<Remark>> {
  const post: Post = {
    kind: review ? 'review' : 'comment',
    contentId: topic.id,
  };
  const {text, attempt: earlier} = unsentPost(account, post);
  const words = {body: trimBody(text), ...review};
  const known = loaderOf(account, conversation, topic.id).state().data;
  const attempt: Attempt = {
    ...words,
    since: topic.updatedAt,
    twinIds: (known?.remarks ?? [])
      .filter(remark => remark.isOwn && saysTheSame(remark, words))
      .map(({id}) => id),
  };

  const lookFor = async (sent: Attempt) =>
    findArrival(await readNewestRemarks(account.github, topic.id), sent);

  async function apply(remark: Remark) {
    await showRemark(account, topic.id, remark);
    await settlePost(account, post, remark);
  }

  async function sendUnlessThere(): Promise<Remark> {
    const arrived =
      earlier && (await lookForWrite(account, () => lookFor(earlier)));
    if (arrived && !saysTheSame(arrived, words)) {
      await apply(arrived);
      throw new Failure(
        'rejected',
        `Your earlier ${post.kind} did reach GitHub. Send this one again to add it as well.`,
      );
    }
    if (arrived) {
      return arrived;
    }
    try {
      valueOf(await changePost(account, post, {attempt}));
      return await send(words.body);
    } catch (error) {
      if (isRefusal(toFailure(error))) {
        await changePost(account, post, {attempt: undefined});
      }
      throw error;
    }
  }

  const underWay = underWayIn(account);
  const outcome =
    underWay.get(postKey(post)) ??
    runEdit(account, {
      targets: [{id: topic.id, aspect: post.kind}],
      isQuiet: true,
      send: sendUnlessThere,
      readBack: () => lookFor(attempt),
      apply,
    }).finally(() => underWay.delete(postKey(post)));
  underWay.set(postKey(post), outcome);
  return outcome;
}

export const postComment = (account: Account, topic: Topic) =>
  postOnce(account, topic, undefined, body =>
    addComment(account.github, topic.id, body),
  );

export async function submitReview(
  account: Account,
  pull: Topic,
  review: Review,
): Promise<Outcome<Remark>> {
  const outcome = await postOnce(account, pull, review, body =>
    addReview(account.github, pull.id, {...review, body}),
  );
  if (outcome.ok) {
    loaderOf(account, reviewSummary, pull.id).load('changed');
    await correctMyWork(account, {
      bucket: 'review_requested',
      contentId: pull.id,
      belongs: false,
    });
  }
  return outcome;
}
