import {isRefusal} from '../../../src/domain/failure';
import {useToasts} from '../../../src/stores/toastStore';
import {delay} from './time';

/** Mostly from either end of a list, where the shared and the new items are. */
export const pickNearEnds = ({pick}, list) =>
  pick(pick([list.slice(0, 3), list.slice(0, 8), list.slice(-3), list]));

/** Often the same as last time, so that edits overlap. */
export function pickEntry(run) {
  const entries = run.phone.entries();
  const entry =
    (run.roll(2) && entries.find(({item}) => item.id === run.lastItemId)) ||
    pickNearEnds(run, entries);
  run.lastItemId = entry.item.id;
  run.model.confirmed.delete(entry.item.id);
  return entry;
}

export const itemOnGitHub = ({projects}, itemId) =>
  projects.flatMap(({items}) => items).find(({id}) => id === itemId);

/** Of an edit with several parts, a failure doesn't say which were saved. */
export function toldBy(failure, partCount = 1) {
  if (!failure) {
    return 'saved';
  }
  return partCount === 1 && isRefusal(failure) ? 'refused' : 'unsure';
}

/** Enters in the ledger what the person wants, and then what `send` tells them. */
export async function askFor({model}, wishes, send, options) {
  const asked = model.ledger.ask(wishes, options);
  const outcome = await send();
  asked.end(toldBy(outcome.failure, wishes.length));
  return outcome;
}

/** What ticking and unticking asks for: the members that were left alone are nobody's wish. */
export const setWishes = ({model}, id, aspect, seen, wanted) =>
  [...seen, ...wanted]
    .filter(name => seen.includes(name) !== wanted.includes(name))
    .map(name => [
      model.ledger.cell(id, aspect, name),
      wanted.includes(name) || null,
    ]);

export const lastToast = ({app}) => useToasts.of(app).getState().toasts.at(-1);

/** Half the time, the person thinks again while the toast shows. Gives its Undo. */
export async function secondThoughts({phone, roll}, toast) {
  const {account} = phone;
  if (!toast?.action || roll(2)) {
    return undefined;
  }
  await delay(roll(4_000));
  return account && phone.account === account && !account.signal.aborted
    ? toast.action.run
    : undefined;
}

/** Often the person changes their mind about an item before GitHub has answered. */
export async function repeatedly(run, edit) {
  const {phone, roll} = run;
  const {account} = phone;
  const edits = [];
  let entry = pickEntry(run);
  const {id} = entry.item;
  while (entry) {
    edits.push(edit(entry));
    await delay(roll(300));
    const goesOn = edits.length < 3 && roll(2) && !account.signal.aborted;
    entry = goesOn && phone.entries().find(({item}) => item.id === id);
  }
  return Promise.all(edits);
}

/** `askFor`, where only a toast says how it went. Gives its Undo if the person goes for that. */
export async function askByToast(run, wishes, send, options) {
  const {phone, model} = run;
  const {account} = phone;
  const asked = model.ledger.ask(wishes, options);
  const earlier = lastToast(phone);
  await send();
  const toast = lastToast(phone) === earlier ? undefined : lastToast(phone);
  asked.end(
    toast?.tone === 'bad' || account.signal.aborted ? 'unsure' : 'saved',
  );
  return {asked, undo: await secondThoughts(run, toast)};
}
