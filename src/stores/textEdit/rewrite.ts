import type {GitHubClient} from '../../api/github/transport/client';
import type {Outcome} from '../../domain/outcome';
import {
  changedParts,
  mergeEdit,
  type TextEdit,
  type Texts,
} from '../../domain/textEdit/merge';
import {
  defineStep,
  nothingToSend,
  runStep,
  type EditTarget,
  type PlannedStep,
} from '../edit';
import {inTurn} from '../edit/queues';
import type {Account} from '../scope';
import type {UnsentSlot} from '../unsentKind';

/** Something on GitHub that has text. `Held` is that thing as the API gives it. */
export interface TextHolder<Held, Part extends string> {
  target: EditTarget;
  fetch(): Promise<Held>;
  textOf(held: Held): Texts<Part>;
  send(
    github: GitHubClient,
    held: Held,
    change: Partial<Texts<Part>>,
  ): Promise<Held>;
  store(held: Held): void | Promise<void>;
}

interface RewriteOptions {
  isQuiet?: boolean;
  /** Runs once GitHub is known to have the text, which can be long after a lost reply. */
  onSaved?(): unknown;
}

const isEmpty = (change: object) => Object.keys(change).length === 0;

/** Reads the present text, and sends the parts that `revise` wants otherwise. */
export function rewriteText<Held, Part extends string>(
  account: Account,
  holder: TextHolder<Held, Part>,
  revise: (present: Texts<Part>) => Partial<Texts<Part>>,
  {isQuiet, onSaved}: RewriteOptions = {},
): Promise<Outcome<Held>> {
  const rewriteStep = defineStep({
    target: () => holder.target,
    expected: () => ({of: 'unverifiable', name: 'text'}),
    async plan(): Promise<PlannedStep<Held>> {
      const held = await holder.fetch();
      await holder.store(held);
      const present = holder.textOf(held);
      const change = changedParts(present, revise(present));
      if (isEmpty(change)) {
        return nothingToSend(held, onSaved);
      }
      return {
        send: github => holder.send(github, held, change),
        async readBack() {
          const found = await holder.fetch();
          return isEmpty(changedParts(holder.textOf(found), change))
            ? found
            : undefined;
        },
        async apply(found) {
          await holder.store(found);
          await onSaved?.();
        },
      };
    },
  });
  return runStep(account, rewriteStep(holder), {isQuiet});
}

/**
 * Saves an edit without a toast, and discards its kept copy once GitHub has it.
 * Text typed since then stays. It may fail with a `TextConflict`.
 */
export function saveKeptEdit<Held, Part extends string>(
  account: Account,
  holder: TextHolder<Held, Part>,
  slot: UnsentSlot<TextEdit<Part>>,
  edit: TextEdit<Part>,
): Promise<Outcome<Held>> {
  const typed = (slot.get() ?? edit).edited;
  function onSaved() {
    const kept = slot.get();
    return kept && !isEmpty(changedParts(typed, kept.edited))
      ? slot.keep({...kept, base: edit.edited})
      : slot.discard();
  }
  return rewriteText(account, holder, present => mergeEdit(edit, present), {
    isQuiet: true,
    onSaved,
  });
}

/** After a save that a kill cut off: whether GitHub has the edit. If so, its kept copy goes. */
export function discardIfSaved<Held, Part extends string, Kept>(
  account: Account,
  holder: TextHolder<Held, Part>,
  slot: UnsentSlot<Kept>,
  {base, edited}: TextEdit<Part>,
): Promise<boolean> {
  const change = changedParts(base, edited);
  const typed = JSON.stringify(slot.get());
  return inTurn(account, holder.target, async () => {
    const held = await holder.fetch();
    await holder.store(held);
    const isSaved =
      !isEmpty(change) && isEmpty(changedParts(holder.textOf(held), change));
    if (isSaved && JSON.stringify(slot.get()) === typed) {
      await slot.discard();
    }
    return isSaved;
  });
}
