import {conflictOf, rebaseEdit} from '../../../src/domain/textEdit/merge';
import {perScope} from '../../../src/stores/scope';
import {itemOnGitHub, setWishes, toldBy} from './asking';
import {marksIn} from './cells';
import {allContents} from './model';

/** A form takes no typing while it is being saved. */
const savingIn = perScope(() => new Set());

/** Shown a conflict, the person overwrites. That gives up the words shown, and no later ones. */
export async function saveOrOverwrite(run, subject, edit, {save, rival}) {
  const {ledger} = run.model;
  const [seen, wanted] = [edit.base, edit.edited].map(parts =>
    marksIn(Object.values(parts).join(' ')),
  );
  const asked = ledger.ask(setWishes(run, subject.id, 'text', seen, wanted), {
    writesWhole: true,
  });
  const outcome = await save(edit);
  asked.end(toldBy(outcome.failure));
  if (!conflictOf(outcome.failure)) {
    return outcome;
  }
  if (run.roll(2) && run.github.exists(subject)) {
    rival(run, subject);
  }
  return saveOrOverwrite(run, subject, rebaseEdit(edit, outcome.failure), {
    save,
    rival,
  });
}

export const idIn = key => key.slice(key.indexOf('/') + 1);
export const contentIdIn = key => key.split('/')[1];

export const contentOfKey = (run, key) =>
  allContents(run).find(({id}) => id === contentIdIn(key)) ??
  itemOnGitHub(run, run.phone.unsent().values[key]?.draftItemId)?.content;

/** Line comments are sent by their review's sheet. */
const formOf = key => key.replace(/^lineComment\/(.*)\/.*/, 'review/$1');

/** `run.senders` has what each Save button does, by the first part of its text's key. */
export async function sendUnsent(run, key) {
  const {account} = run.phone;
  const saving = savingIn(account);
  if (saving.has(formOf(key))) {
    return undefined;
  }
  saving.add(formOf(key));
  const kept = run.phone.unsent().values[key];
  const outcome = await run.senders[key.split('/')[0]](run, account, key, kept);
  saving.delete(formOf(key));
  return outcome;
}

/** Adds a word to a form. Mostly it is then sent, and at once again if that fails. */
export async function write(run, key, keep) {
  const {account} = run.phone;
  if (savingIn(account).has(formOf(key))) {
    return undefined;
  }
  run.model.type(keep);
  const [sends, insists] = [run.roll(4) > 0, run.roll(2) > 0];
  const outcome = sends && (await sendUnsent(run, key));
  const canRetry =
    run.phone.account === account && key in run.phone.unsent().values;
  return outcome?.failure && insists && canRetry
    ? sendUnsent(run, key)
    : outcome;
}

export const retrying = {
  sendAgain(run) {
    const key = run.pick(Object.keys(run.phone.unsent().values));
    return key && sendUnsent(run, key);
  },
};
