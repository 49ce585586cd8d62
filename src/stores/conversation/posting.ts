import {readNewestRemarks} from '../../api/github/conversation/conversation';
import {sendComment, sendReview} from '../../api/github/conversation/remarks';
import type {Content} from '../../domain/content';
import {trimBody, type Remark, type Verdict} from '../../domain/conversation';
import {Failure} from '../../domain/failure';
import type {Outcome} from '../../domain/outcome';
import {runEdit} from '../edits/editStore';
import {createJoiner, lookForWrite, sendNoted} from '../edits/sendOnce';
import {correctMyWork} from '../myWork/myWork';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {conversation, showRemark} from './conversation';
import {reviewSummary} from './review';
import {
  changePost,
  findArrival,
  postKey,
  saysTheSame,
  settlePost,
  unsentPost,
  type PostAttempt,
  type Post,
} from './unsentPosts';

type Topic = Pick<Content, 'id' | 'updatedAt'>;
type Review = {verdict: Verdict; commit: string};

const startOrJoin = createJoiner<Outcome<Remark>>();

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
  const attempt: PostAttempt = {
    ...words,
    since: topic.updatedAt,
    twinIds: (known?.remarks ?? [])
      .filter(remark => remark.isOwn && saysTheSame(remark, words))
      .map(({id}) => id),
  };

  const lookFor = async (sent: PostAttempt) =>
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
    return sendNoted({
      note: () => changePost(account, post, {attempt}),
      send: () => send(words.body),
      withdraw: () => changePost(account, post, {attempt: undefined}),
    });
  }

  return startOrJoin(account, postKey(post), () =>
    runEdit(account, {
      targets: [{id: topic.id, aspect: post.kind}],
      isQuiet: true,
      send: sendUnlessThere,
      readBack: () => lookFor(attempt),
      apply,
    }),
  );
}

export const postComment = (account: Account, topic: Topic) =>
  postOnce(account, topic, undefined, body =>
    sendComment(account.github, topic.id, body),
  );

export async function submitReview(
  account: Account,
  pull: Topic,
  review: Review,
): Promise<Outcome<Remark>> {
  const outcome = await postOnce(account, pull, review, body =>
    sendReview(account.github, pull.id, {...review, body}),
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
