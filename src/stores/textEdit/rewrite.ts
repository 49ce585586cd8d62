import type {GitHubClient} from '../../api/github/transport/client';
import type {Outcome} from '../../domain/outcome';
import {changedParts, type Texts} from '../../domain/textEdit/merge';
import {rewriteQueueOf, runEdit, type EditTarget} from '../edit/editStore';
import type {Account} from '../scope';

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

const isEmpty = (change: object) => Object.keys(change).length === 0;

/** Reads the present text, and sends the parts that `revise` wants otherwise. */
export function rewriteText<Held, Part extends string>(
  account: Account,
  holder: TextHolder<Held, Part>,
  revise: (present: Texts<Part>) => Partial<Texts<Part>>,
  {isQuiet = false} = {},
): Promise<Outcome<Held>> {
  let sent: Partial<Texts<Part>> | undefined;
  return runEdit(account, {
    isQuiet,
    targets: [holder.target],
    send: () =>
      rewriteQueueOf(account)(async () => {
        const held = await holder.fetch();
        await holder.store(held);
        const present = holder.textOf(held);
        sent = changedParts(present, revise(present));
        return isEmpty(sent) ? held : holder.send(account.github, held, sent);
      }),
    async readBack() {
      const found = sent && (await holder.fetch());
      return sent && found && isEmpty(changedParts(holder.textOf(found), sent))
        ? found
        : undefined;
    },
    apply: holder.store,
  });
}
