import {
  deleteStatusUpdate,
  editStatusUpdate,
  fetchStatusUpdate,
} from '../../api/github/statusUpdate/updates';
import {
  isSameUpdate,
  trimUpdate,
  type StatusUpdate,
  type UpdateText,
} from '../../domain/statusUpdate';
import {mergeEdit, type TextEdit} from '../../domain/textEdit/merge';
import {defineStep, runStep} from '../edit';
import {trueIfGone} from '../edit/step';
import type {Account} from '../scope';
import {rewriteText, type TextHolder} from '../textEdit/rewrite';
import {dropUpdate, showUpdate} from './statusUpdates';
import {unsavedUpdateEdits} from './unsentUpdates';

const holderOf = (
  account: Account,
  projectId: string,
  id: string,
): TextHolder<StatusUpdate, keyof UpdateText> => ({
  target: {id, aspect: 'text'},
  fetch: () => fetchStatusUpdate(account.github, id),
  textOf: ({text}) => text,
  send: (github, {text}, change) =>
    editStatusUpdate(github, id, {...text, ...change}),
  store: update => showUpdate(account, projectId, update),
});

/** Saves without a toast, and discards the kept copy. It may fail with a `TextConflict`. */
export function saveUpdateEdit(
  account: Account,
  projectId: string,
  id: string,
  {base, edited}: TextEdit<keyof UpdateText>,
) {
  const edit = {base, edited: trimUpdate(edited)};
  const slot = unsavedUpdateEdits.at(account, id);
  const typed = slot.get()?.edited ?? edited;
  function onSaved() {
    const kept = slot.get();
    return kept && !isSameUpdate(kept.edited, typed)
      ? slot.keep({...kept, base: edit.edited})
      : slot.discard();
  }
  return rewriteText(
    account,
    holderOf(account, projectId, id),
    present => mergeEdit(edit, present),
    {isQuiet: true, onSaved},
  );
}

const removalStep = defineStep<{projectId: string; id: string}, true>({
  target: ({id}) => ({id, aspect: 'removal'}),
  plan: (account, {projectId, id}) => ({
    send: github => deleteStatusUpdate(github, id).then(() => true, trueIfGone),
    readBack: () =>
      fetchStatusUpdate(account.github, id).then(() => undefined, trueIfGone),
    async apply() {
      await dropUpdate(account, projectId, id);
      await unsavedUpdateEdits.at(account, id).discard();
    },
  }),
});

export const removeUpdate = (account: Account, projectId: string, id: string) =>
  runStep(account, removalStep({projectId, id}));
