import {
  deleteComment,
  fetchComment,
  updateComment,
} from '../../api/github/conversation/comments';
import {
  trimBody,
  type Comment,
  type CommentRef,
} from '../../domain/conversation';
import type {Task} from '../../domain/markdown/nodes';
import {toggleTask} from '../../domain/markdown/tasks';
import {mergeEdit, type TextEdit} from '../../domain/textEdit/merge';
import {defineStep, runStep} from '../edit';
import {inTurn} from '../edit/queues';
import {trueIfGone} from '../edit/step';
import type {Account} from '../scope';
import {
  discardIfSaved,
  rewriteText,
  type TextHolder,
} from '../textEdit/rewrite';
import {dropComment, showComment} from './conversation';
import {unsavedCommentEdits} from './unsavedCommentEdit';

const holderOf = (
  account: Account,
  contentId: string,
  comment: CommentRef,
): TextHolder<Comment, 'body'> => ({
  target: {id: comment.id, aspect: 'body'},
  fetch: () => fetchComment(account.github, comment.id),
  textOf: ({body}) => ({body}),
  send: (github, _, {body = ''}) => updateComment(github, comment, body),
  store: held => showComment(account, contentId, held),
});

/** Saves without a toast, and discards the kept copy. It may fail with a `TextConflict`. */
export function saveCommentEdit(
  account: Account,
  contentId: string,
  comment: CommentRef,
  {base, edited}: TextEdit<'body'>,
) {
  const edit = {base, edited: {body: trimBody(edited.body)}};
  const kept = unsavedCommentEdits.at(account, contentId);
  const typed = kept.get()?.text;
  function onSaved() {
    const now = kept.get();
    if (now?.id === comment.id) {
      return now.text === typed
        ? kept.discard()
        : kept.keep({...now, base: edit.edited.body});
    }
  }
  return rewriteText(
    account,
    holderOf(account, contentId, comment),
    present => mergeEdit(edit, present),
    {isQuiet: true, onSaved},
  );
}

export async function discardCommentEditIfSaved(
  account: Account,
  commentId: string,
) {
  const kept = unsavedCommentEdits
    .list(account)
    .find(({value}) => value.id === commentId);
  if (kept) {
    const {id: contentId, value} = kept;
    return discardIfSaved(
      account,
      holderOf(account, contentId, value),
      unsavedCommentEdits.at(account, contentId),
      {base: {body: value.base}, edited: {body: trimBody(value.text)}},
    );
  }
}

export const toggleCommentTask = (
  account: Account,
  contentId: string,
  comment: CommentRef,
  task: Task,
) =>
  rewriteText(account, holderOf(account, contentId, comment), ({body}) => ({
    body: toggleTask(body, task),
  }));

const removalStep = defineStep<{contentId: string; comment: CommentRef}, true>({
  target: ({comment}) => ({id: comment.id, aspect: 'removal'}),
  plan: (account, {contentId, comment}) => ({
    send: github => deleteComment(github, comment).then(() => true, trueIfGone),
    readBack: () =>
      fetchComment(account.github, comment.id).then(
        () => undefined,
        trueIfGone,
      ),
    async apply() {
      const edit = unsavedCommentEdits.at(account, contentId);
      if (edit.get()?.id === comment.id) {
        await edit.discard();
      }
      await dropComment(account, contentId, comment.id);
    },
  }),
});

export const removeComment = (
  account: Account,
  contentId: string,
  comment: CommentRef,
) => runStep(account, removalStep({contentId, comment}));

const refreshed = new WeakSet<Comment>();

/** Gets newly signed image addresses, with one request however many images ask. */
export async function refreshComment(
  account: Account,
  contentId: string,
  comment: Comment,
) {
  if (!refreshed.has(comment)) {
    refreshed.add(comment);
    await inTurn(account, {id: comment.id, aspect: 'body'}, async () =>
      showComment(
        account,
        contentId,
        await fetchComment(account.github, comment.id),
      ),
    ).catch(() => refreshed.delete(comment));
  }
}
