import {addComment, addReview} from '../../api/github/conversation/comments';
import {fetchNewestComments} from '../../api/github/conversation/conversation';
import {submitPendingReview} from '../../api/github/review/pendingReview';
import type {GitHubClient} from '../../api/github/transport/client';
import type {Content} from '../../domain/content';
import {trimBody, type Comment, type Verdict} from '../../domain/conversation';
import {Failure} from '../../domain/failure';
import type {Outcome} from '../../domain/outcome';
import {defineStep, nothingToSend, runStep, type StepMaker} from '../edit';
import {lookForWrite, sendNoted, singleFlight} from '../edit/sendOnce';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {conversation, showComment} from './conversation';
import {lateArrivalOf, setLateArrival} from './lateArrivals';
import {
  changePost,
  couldComeOf,
  findArrival,
  markArrivedPosts,
  markPosted,
  postKey,
  saysTheSame,
  unsentPost,
  type Post,
  type PostAttempt,
} from './unsentPosts';

export type Subject = Pick<Content, 'id' | 'updatedAt'>;

interface Review {
  verdict: Verdict;
  commit: string;
  /** The pending review on that commit, which gets the verdict. */
  pendingId?: string;
}

interface Posting {
  post: Post;
  body: string;
  review?: Review;
  /** The subject's last update, by GitHub's clock. */
  since: string;
}

function publish(github: GitHubClient, {post, body, review}: Posting) {
  if (!review) {
    return addComment(github, post.contentId, body);
  }
  const {verdict, commit, pendingId} = review;
  return pendingId
    ? submitPendingReview(github, pendingId, {verdict, body})
    : addReview(github, post.contentId, {verdict, commit, body});
}

/**
 * Posts so that nothing can appear twice. The attempt is on the disk before it
 * leaves, and is looked for on GitHub before anything follows it.
 */
const postStep: StepMaker<Posting, Comment> = defineStep({
  target: ({post}) => ({id: post.contentId, aspect: post.kind}),

  async plan(account, posting) {
    const {post, body, review, since} = posting;
    const {contentId} = post;
    const words = {body, verdict: review?.verdict, commit: review?.commit};
    const lookFor = async (sent: PostAttempt) =>
      findArrival(await fetchNewestComments(account.github, contentId), sent);

    async function apply(comment: Comment, isLate = false) {
      await showComment(account, contentId, comment);
      await (isLate
        ? markArrivedPosts(account, contentId, [comment])
        : markPosted(account, post, comment));
    }

    // If an earlier attempt has just been confirmed, the box is empty and a retry has nothing to send.
    const late = lateArrivalOf(account, postKey(post));
    if (late && couldComeOf(late, {...words, body: body || late.body})) {
      return nothingToSend(late);
    }

    const earlier = unsentPost(account, post).attempt;
    const arrived =
      earlier && (await lookForWrite(account, () => lookFor(earlier)));
    if (arrived && !saysTheSame(earlier, words)) {
      await apply(arrived);
      throw new Failure(
        'rejected',
        `Your earlier ${post.kind} did reach GitHub. Send this one again to add it as well.`,
      );
    }
    if (arrived) {
      return nothingToSend(arrived, apply);
    }

    const known = loaderOf(account, conversation, contentId).state().data;
    const attempt: PostAttempt = {
      ...words,
      since,
      twinIds: (known?.comments ?? [])
        .filter(comment => couldComeOf(comment, words))
        .map(({id}) => id),
    };
    return {
      send: github =>
        sendNoted({
          note: () => changePost(account, post, {attempt}),
          send: () => publish(github, posting),
          withdraw: () => changePost(account, post, {attempt: undefined}),
        }),
      readBack: () => lookFor(attempt),
      apply,
    };
  },
});

const startOrJoin = singleFlight<Outcome<Comment>>();

/** Sends the unsent text, without a toast. */
function sendPost(account: Account, subject: Subject, review?: Review) {
  const post: Post = {
    kind: review ? 'review' : 'comment',
    contentId: subject.id,
  };
  const body = trimBody(unsentPost(account, post).text);
  const step = postStep({post, body, review, since: subject.updatedAt});
  return startOrJoin(account, postKey(post), async () => {
    const outcome = await runStep(account, step, {isQuiet: true});
    if (outcome.ok) {
      // The caller tells the person.
      setLateArrival(account, postKey(post), undefined);
    }
    return outcome;
  });
}

export const postComment = (account: Account, content: Subject) =>
  sendPost(account, content);

export const submitReview = (account: Account, pull: Subject, review: Review) =>
  sendPost(account, pull, review);
