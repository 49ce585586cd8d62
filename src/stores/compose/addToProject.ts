import {findItemId, sendProjectAddition} from '../../api/github/creation';
import type {ItemRecords} from '../../api/github/itemMapping';
import {readItemsById} from '../../api/github/items';
import {toFailure, type Outcome} from '../../domain/failure';
import type {ProjectItem} from '../../domain/project';
import {runEdit} from '../editStore';
import {acceptAddedItems, changeItems} from '../itemEdits';
import {useRecords} from '../recordStore';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {projectSync} from '../sync/projectSync';

export interface Addition {
  /** Missing if GitHub says that it is there, but not yet where. */
  item?: ProjectItem;
  wasPresent: boolean;
}

type Reply = Partial<ItemRecords> & {wasPresent: boolean};

const JUST_NOW_MS = 60_000;

/** Adds an issue or pull request to a project, or brings it back from the archive. No toast. */
export async function addToProject(
  account: Account,
  projectId: string,
  contentId: string,
): Promise<Outcome<Addition>> {
  const {github} = account;

  async function findExisting(): Promise<ItemRecords | undefined> {
    const id = await findItemId(github, projectId, contentId);
    return id ? readItemsById(github, projectId, [id]) : undefined;
  }

  // A repeat answers like an addition, with an item that is known or isn't new.
  const isRepeat = ({items, createdAt}: ItemRecords & {createdAt: string}) =>
    items.some(({id}) => useRecords.of(account).getState().items.has(id)) ||
    Date.parse(createdAt) < Date.now() - JUST_NOW_MS;

  const outcome = await runEdit<Reply>(account, {
    isQuiet: true,
    targets: [{id: contentId, aspect: 'projects'}],
    async send() {
      try {
        const added = await sendProjectAddition(github, {projectId, contentId});
        return {...added, wasPresent: isRepeat(added)};
      } catch (error) {
        if (/already exists/i.test(toFailure(error).message)) {
          return {...(await findExisting()), wasPresent: true};
        }
        throw error;
      }
    },
    async readBack() {
      const existing = await findExisting();
      return existing && {...existing, wasPresent: false};
    },
    apply: reply => acceptAddedItems(account, reply),
  });
  if (!outcome.ok) {
    return outcome;
  }

  const item = outcome.value.items?.[0];
  if (!item) {
    loaderOf(account, projectSync, projectId).load('changed');
  } else if (item.archived) {
    const restored = await changeItems(account, [{item, archived: false}]);
    return (
      restored.find(result => !result.ok) ?? {
        ok: true,
        value: {item, wasPresent: false},
      }
    );
  }
  return {ok: true, value: {item, wasPresent: outcome.value.wasPresent}};
}
