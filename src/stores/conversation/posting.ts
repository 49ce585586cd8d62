import {addComment, addReview} from '../../api/github/conversation/comments';
import {fetchNewestComments} from '../../api/github/conversation/conversation';
import type {Content} from '../../domain/content';
import {trimBody, type Comment, type Verdict} from '../../domain/conversation';
import {Failure} from '../../domain/failure';
import type {Outcome} from '../../domain/outcome';
import {runEdit} from '../edit/editStore';
import {singleFlight, lookForWrite, sendNoted} from '../edit/sendOnce';
import {correctMyWork} from '../myWork/myWork';
import {loaderOf} from '../resource';
import {reviewSummary} from '../review/review';
import type {Account} from '../scope';
import {conversation, showComment} from './conversation';
import {
  changePost,
  findArrival,
  postKey,
  saysTheSame,
  markPosted,
  unsentPost,
  type PostAttempt,
  type Post,
} from './unsentPosts';

type Subject = Pick<Content, 'id' | 'updatedAt'>;
type Review = {verdict: Verdict; commit: string};

const startOrJoin = singleFlight<Outcome<Comment>>();

/**
 * Sends the unsent text so that it can't appear twice. The attempt is on the
 * disk before it leaves, and is looked for on GitHub before anything follows it.
 */
function postOnce(
  account: Account,
  content: Subject,
  review: Review | undefined,
  send: (body: string) => Promise<Comment>,
): Promise<Outcome<Comment>> {
  const post: Post = {
    kind: review ? 'review' : 'comment',
    contentId: content.id,
  };
  const {text, attempt: earlier} = unsentPost(account, post);
  const words = {body: trimBody(text), ...review};
  const known = loaderOf(account, conversation, content.id).state().data;
  const attempt: PostAttempt = {
    ...words,
    since: content.updatedAt,
    twinIds: (known?.comments ?? [])
      .filter(comment => comment.isOwn && saysTheSame(comment, words))
      .map(({id}) => id),
  };

  const lookFor = async (sent: PostAttempt) =>
    findArrival(await fetchNewestComments(account.github, content.id), sent);

  async function apply(comment: Comment) {
    await showComment(account, content.id, comment);
    await markPosted(account, post, comment);
  }

  async function sendUnlessThere(): Promise<Comment> {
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
      targets: [{id: content.id, aspect: post.kind}],
      isQuiet: true,
      send: sendUnlessThere,
      readBack: () => lookFor(attempt),
      apply,
    }),
  );
}

export const postComment = (account: Account, content: Subject) =>
  postOnce(account, content, undefined, body =>
    addComment(account.github, content.id, body),
  );

export async function submitReview(
  account: Account,
  pull: Subject,
  review: Review,
): Promise<Outcome<Comment>> {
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
