import {
  deleteComment,
  fetchComment,
  updateComment,
} from '../../api/github/conversation/comments';
import {
  readsAlike,
  type Comment,
  type CommentRef,
} from '../../domain/conversation';
import {toFailure} from '../../domain/failure';
import type {Task} from '../../domain/markdown/nodes';
import {toggleTask} from '../../domain/markdown/tasks';
import {rewriteQueueOf, runEdit} from '../edit/editStore';
import type {Account} from '../scope';
import {dropComment, showComment} from './conversation';

/** Replaces a comment's body with one worked out from what GitHub has right now. */
export function rewriteComment(
  account: Account,
  contentId: string,
  comment: CommentRef,
  {rewrite, isQuiet}: {rewrite(current: string): string; isQuiet?: boolean},
) {
  const {github} = account;
  let wanted: string | undefined;
  return runEdit(account, {
    targets: [{id: comment.id, aspect: 'body'}],
    isQuiet,
    send: () =>
      rewriteQueueOf(account)(async () => {
        const current = await fetchComment(github, comment.id);
        await showComment(account, contentId, current);
        wanted = rewrite(current.body);
        return wanted === current.body
          ? current
          : updateComment(github, comment, wanted);
      }),
    async readBack() {
      const current = await fetchComment(github, comment.id);
      return wanted && readsAlike(current.body, wanted) ? current : undefined;
    },
    apply: updated => showComment(account, contentId, updated),
  });
}

export const toggleCommentTask = (
  account: Account,
  contentId: string,
  comment: CommentRef,
  task: Task,
) =>
  rewriteComment(account, contentId, comment, {
    rewrite: body => toggleTask(body, task),
  });

function trueIfGone(error: unknown): true {
  if (toFailure(error).kind !== 'notFound') {
    throw error;
  }
  return true;
}

export const removeComment = (
  account: Account,
  contentId: string,
  comment: CommentRef,
) =>
  runEdit(account, {
    targets: [{id: comment.id, aspect: 'removal'}],
    send: () =>
      deleteComment(account.github, comment).then(() => true, trueIfGone),
    readBack: () =>
      fetchComment(account.github, comment.id).then(
        () => undefined,
        trueIfGone,
      ),
    apply: () => dropComment(account, contentId, comment.id),
  });

const refreshed = new WeakSet<Comment>();

/** Gets newly signed image addresses, with one request however many images ask. */
export async function refreshComment(
  account: Account,
  contentId: string,
  comment: Comment,
) {
  if (!refreshed.has(comment)) {
    refreshed.add(comment);
    await rewriteQueueOf(account)(async () =>
      showComment(
        account,
        contentId,
        await fetchComment(account.github, comment.id),
      ),
    ).catch(() => refreshed.delete(comment));
  }
}
