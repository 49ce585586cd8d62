import {required} from '../../api/github/transport/answer';
import {isSameText} from '../../domain/content/itemText';
import {
  asUnsavedItem,
  asUnsavedEdit,
  unsavedEditKey,
  type Attempt,
  type NewItem,
  type UnsavedEdit,
} from '../../domain/content/unsaved';
import {Failure} from '../../domain/failure';
import {valueOrThrow, type Outcome} from '../../domain/outcome';
import type {ProjectItem} from '../../domain/project';
import {runEdit} from '../edit/editStore';
import {singleFlight, sendNoted} from '../edit/sendOnce';
import {addToProject} from '../projectItem/addToProject';
import {storeAddedItems} from '../projectItem/heldItems';
import type {Account} from '../scope';
import {unsentTextOf} from '../unsentTextStore';
import {findAttempt, prepareAttempt, sendAttempt, type Made} from './attempts';

export interface Created {
  contentId: string;
  /** Missing only if something else added the new issue to the project first. */
  item?: ProjectItem;
  /** An earlier attempt had made it. What was typed since is kept as an unsent edit. */
  hasUnsentChanges: boolean;
}

const AFTER_LOST_REPLY_MS = 3_000;
const UNCONFIRMED = 'unconfirmed';

/** A draft may exist unseen. Only the person can decide to send it again, by `mayResend`. */
export const isUnconfirmed = ({facts}: Failure): boolean =>
  facts.code === UNCONFIRMED;

const startOrJoin = singleFlight<Outcome<Created>>();

async function create(
  account: Account,
  key: string,
  wanted: NewItem,
  mayResend: boolean,
): Promise<Outcome<Created>> {
  const unsent = () => unsentTextOf(account);
  await unsent().whenLoaded;
  const earlier = asUnsavedItem(unsent().values[key])?.attempt;
  const remember = (attempt?: Attempt) =>
    unsent().keep(key, {...wanted, attempt});
  let unanswered: Attempt | undefined;
  remember(earlier);

  async function enterProject(attempt: Attempt, made: Made) {
    if ('issueId' in made) {
      await remember({...attempt, issueId: made.issueId});
      const {item} = valueOrThrow(
        await addToProject(account, wanted.projectId, made.issueId, {
          isNew: true,
        }),
      );
      return {item, contentId: made.issueId};
    }
    await storeAddedItems(account, made.draft);
    const [item] = made.draft.items;
    return {item, contentId: required(item?.contentId)};
  }

  async function keepAsEdit(attempt: Attempt, contentId: string) {
    const begun = asUnsavedEdit(unsent().values[unsavedEditKey(contentId)]);
    if (begun && !isSameText(begun, wanted)) {
      throw new Failure(
        'rejected',
        'The first try did go through, and you have begun to edit it. Save or discard that edit first.',
      );
    }
    const base = {title: attempt.title, body: attempt.body};
    const unsavedEdit: UnsavedEdit = {
      title: wanted.title,
      body: wanted.body,
      base,
    };
    valueOrThrow(await unsent().keep(unsavedEditKey(contentId), unsavedEdit));
  }

  async function finish(attempt: Attempt, made: Made): Promise<Created> {
    unanswered = undefined;
    const entered = await enterProject(attempt, made);
    const hasUnsentChanges = !isSameText(attempt, wanted);
    if (hasUnsentChanges) {
      await keepAsEdit(attempt, entered.contentId);
    }
    return {...entered, hasUnsentChanges};
  }

  async function sendAnew(): Promise<Created> {
    const attempt = await prepareAttempt(account, wanted);
    const made = await sendNoted({
      note: () => remember(attempt),
      send() {
        unanswered = attempt;
        return sendAttempt(account, attempt);
      },
      withdraw: () => remember(earlier),
    });
    return finish(attempt, made);
  }

  return runEdit(account, {
    isQuiet: true,
    targets: [{id: key, aspect: 'creation'}],
    async send() {
      const made = earlier && (await findAttempt(account, earlier));
      if (made) {
        return finish(earlier, made);
      }
      // A repository's list of issues is current. A project's list can lag by minutes.
      if (earlier && !earlier.repository && !mayResend) {
        throw new Failure(
          'rejected',
          'GitHub may already have this draft, and doesn’t list it yet.',
          {code: UNCONFIRMED},
        );
      }
      return sendAnew();
    },
    async readBack() {
      const attempt = unanswered;
      const made =
        attempt &&
        (await findAttempt(
          account,
          attempt,
          attempt.sentAt + AFTER_LOST_REPLY_MS,
        ));
      return made && finish(attempt, made);
    },
    async apply() {
      await unsent().discard(key);
    },
  });
}

/**
 * Creates an issue, or without a repository a draft, in a project. However often
 * it is called with one key, across restarts too, it makes one. No toast.
 */
export function createItem(
  account: Account,
  key: string,
  wanted: NewItem,
  {mayResend = false} = {},
): Promise<Outcome<Created>> {
  return startOrJoin(account, key, () =>
    create(account, key, wanted, mayResend),
  );
}
