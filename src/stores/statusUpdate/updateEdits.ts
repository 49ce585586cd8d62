import {
  deleteStatusUpdate,
  editStatusUpdate,
  fetchStatusUpdate,
} from '../../api/github/statusUpdate/updates';
import {
  trimUpdate,
  type StatusUpdate,
  type UpdateText,
} from '../../domain/statusUpdate';
import type {TextEdit} from '../../domain/textEdit/merge';
import {defineStep, runStep} from '../edit';
import {trueIfGone} from '../edit/step';
import type {Account} from '../scope';
import {
  discardIfSaved,
  saveKeptEdit,
  type TextHolder,
} from '../textEdit/rewrite';
import {dropUpdate, showUpdate} from './statusUpdates';
import {unsavedUpdateEdits} from './unsentUpdates';

const holderOf = (
  account: Account,
  id: string,
  projectId?: string,
): TextHolder<StatusUpdate, keyof UpdateText> => ({
  target: {id, aspect: 'text'},
  fetch: () => fetchStatusUpdate(account.github, id),
  textOf: ({text}) => text,
  send: (github, {text}, change) =>
    editStatusUpdate(github, id, {...text, ...change}),
  store: update =>
    projectId ? showUpdate(account, projectId, update) : undefined,
});

export const saveUpdateEdit = (
  account: Account,
  projectId: string,
  id: string,
  {base, edited}: TextEdit<keyof UpdateText>,
) =>
  saveKeptEdit(
    account,
    holderOf(account, id, projectId),
    unsavedUpdateEdits.at(account, id),
    {base, edited: trimUpdate(edited)},
  );

/** Its project isn't kept, so the list shows the edit once it is read again. */
export async function discardUpdateEditIfSaved(account: Account, id: string) {
  const slot = unsavedUpdateEdits.at(account, id);
  const kept = slot.get();
  return (
    kept &&
    discardIfSaved(account, holderOf(account, id), slot, {
      ...kept,
      edited: trimUpdate(kept.edited),
    })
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
