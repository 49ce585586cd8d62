import {
  updateContent,
  type ContentSnapshot,
} from '../../api/github/content/detail';
import {
  cleanTitle,
  isSameText,
  type ItemText,
} from '../../domain/content/itemText';
import type {Task} from '../../domain/markdown/nodes';
import {toggleTask} from '../../domain/markdown/tasks';
import {mergeEdit, type TextEdit} from '../../domain/textEdit/merge';
import {rereadItems} from '../projectItem/sync/reread';
import {recordsOf} from '../records/recordStore';
import type {Account} from '../scope';
import {
  discardIfSaved,
  rewriteText,
  type TextHolder,
} from '../textEdit/rewrite';
import {
  fetchContent,
  replyOrNewer,
  storeContentSnapshot,
} from './contentDetail';
import {unsavedEditOf} from './unsavedEdits';

type ItemTextEdit = TextEdit<keyof ItemText>;

const holderOf = (
  account: Account,
  contentId: string,
): TextHolder<ContentSnapshot, keyof ItemText> => ({
  target: {id: contentId, aspect: 'text'},
  fetch: () => fetchContent(account, contentId),
  textOf: ({content, detail}) => ({title: content.title, body: detail.body}),
  send: (github, {content}, change) =>
    replyOrNewer(account, contentId, updateContent(github, content, change)),
  store: snapshot => storeContentSnapshot(account, snapshot),
});

/** Saves the parts that were edited, without a toast. It may fail with a `TextConflict`. */
export const saveText = (
  account: Account,
  contentId: string,
  edit: ItemTextEdit,
  onSaved?: () => unknown,
) =>
  rewriteText(
    account,
    holderOf(account, contentId),
    present => mergeEdit(edit, present),
    {isQuiet: true, onSaved},
  );

/** Flips one box in the body as GitHub has it now. */
export const toggleContentTask = (
  account: Account,
  contentId: string,
  task: Task,
) =>
  rewriteText(account, holderOf(account, contentId), ({body}) => ({
    body: toggleTask(body, task),
  }));

async function fetchContentIdOf(account: Account, itemId: string) {
  const item = recordsOf(account).items.get(itemId);
  await rereadItems(account, item ? [item] : []).catch(() => {});
  return recordsOf(account).items.get(itemId)?.contentId;
}

/** A title that wasn't edited stays as GitHub has it. */
function asSent({base, edited}: ItemTextEdit): ItemTextEdit {
  const title =
    edited.title === base.title ? base.title : cleanTitle(edited.title);
  return {base, edited: {title, body: edited.body}};
}

/** Saves the editor's text, and discards the kept copy only once GitHub has it. */
export async function saveEdit(
  account: Account,
  contentId: string,
  wanted: ItemTextEdit,
): ReturnType<typeof saveText> {
  const edit = asSent(wanted);
  const kept = unsavedEditOf(account, contentId);
  const typed = kept.get() ?? edit.edited;
  const draftItemId = kept.get()?.draftItemId;
  const outcome = await saveText(account, contentId, edit, () => {
    const now = kept.get();
    return now && !isSameText(now, typed)
      ? kept.keep({...now, base: edit.edited})
      : kept.discard();
  });
  if (!outcome.ok && outcome.failure.kind === 'notFound' && draftItemId) {
    // Someone may have converted the draft while it was being edited.
    const issueId = await fetchContentIdOf(account, draftItemId);
    if (issueId && issueId !== contentId) {
      return saveEdit(account, issueId, edit);
    }
  }
  return outcome;
}

export async function discardEditIfSaved(account: Account, contentId: string) {
  const slot = unsavedEditOf(account, contentId);
  const kept = slot.get();
  return (
    kept &&
    discardIfSaved(
      account,
      holderOf(account, contentId),
      slot,
      asSent({base: kept.base, edited: kept}),
    )
  );
}
