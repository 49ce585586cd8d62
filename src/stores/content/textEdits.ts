import {
  updateContent,
  type ContentSnapshot,
} from '../../api/github/content/detail';
import type {ItemText} from '../../domain/content/itemText';
import {
  changedText,
  isNoChange,
  touchSamePart,
  type TextChange,
} from '../../domain/content/textChange';
import {unsavedEditKey, type UnsavedEdit} from '../../domain/content/unsaved';
import type {Task} from '../../domain/markdown/nodes';
import {toggleTask} from '../../domain/markdown/tasks';
import type {Outcome} from '../../domain/outcome';
import {rewriteQueueOf, runEdit} from '../edit/editStore';
import type {Account} from '../scope';
import {unsentTextOf} from '../unsentTextStore';
import {storeContentSnapshot, fetchContent} from './contentDetail';

const textOf = ({content, detail}: ContentSnapshot): ItemText => ({
  title: content.title,
  body: detail.body,
});

/** Reads the present text, and sends the parts that `revise` wants otherwise. */
function rewrite(
  account: Account,
  contentId: string,
  revise: (present: ItemText) => TextChange,
  {isQuiet = false} = {},
): Promise<Outcome<ContentSnapshot>> {
  let sent: TextChange | undefined;
  return runEdit(account, {
    isQuiet,
    targets: [{id: contentId, aspect: 'text'}],
    send: () =>
      rewriteQueueOf(account)(async () => {
        const present = await fetchContent(account, contentId);
        await storeContentSnapshot(account, present);
        sent = changedText(textOf(present), revise(textOf(present)));
        return isNoChange(sent)
          ? present
          : updateContent(account.github, present.content, sent);
      }),
    async readBack() {
      if (!sent) {
        return undefined;
      }
      const found = await fetchContent(account, contentId);
      return isNoChange(changedText(textOf(found), sent)) ? found : undefined;
    },
    apply: snapshot => storeContentSnapshot(account, snapshot),
  });
}

interface TextEdit {
  /** The text from which the person started. */
  original: ItemText;
  edited: ItemText;
  overwrite?: boolean;
}

/**
 * Saves the parts that were edited, without a toast. If someone else changed
 * one of those meanwhile, nothing is sent and `conflict` holds GitHub's text.
 */
export async function saveText(
  account: Account,
  contentId: string,
  {original, edited, overwrite}: TextEdit,
): Promise<Outcome<{conflict?: ItemText}>> {
  let conflict: ItemText | undefined;
  function revise(present: ItemText): TextChange {
    const mine = changedText(present, changedText(original, edited));
    const theirs = changedText(original, present);
    conflict = !overwrite && touchSamePart(mine, theirs) ? present : undefined;
    return conflict ? {} : mine;
  }
  const outcome = await rewrite(account, contentId, revise, {isQuiet: true});
  return outcome.ok ? {ok: true, value: {conflict}} : outcome;
}

/** Flips one box in the body as GitHub has it now. */
export const toggleContentTask = (
  account: Account,
  contentId: string,
  task: Task,
) => rewrite(account, contentId, ({body}) => ({body: toggleTask(body, task)}));

/** Saves edited text, and lets go of it only once GitHub has it. */
export async function saveEdit(
  account: Account,
  contentId: string,
  {base, ...edited}: UnsavedEdit,
  {overwrite = false} = {},
): ReturnType<typeof saveText> {
  const outcome = await saveText(account, contentId, {
    original: base,
    edited,
    overwrite,
  });
  if (outcome.ok && !outcome.value.conflict) {
    await unsentTextOf(account).discard(unsavedEditKey(contentId));
  }
  return outcome;
}
