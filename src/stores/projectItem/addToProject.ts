import {addProjectItem} from '../../api/github/projectItem/creation';
import type {ItemRecords} from '../../api/github/projectItem/itemMapping';
import {fetchItemsById} from '../../api/github/projectItem/items';
import {fetchMemberships} from '../../api/github/projectItem/memberships';
import {toFailure} from '../../domain/failure';
import type {Outcome} from '../../domain/outcome';
import type {ProjectItem} from '../../domain/project';
import {runEdit} from '../edit/editStore';
import {recordsOf} from '../records/recordStore';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {storeAddedItems} from './heldItems';
import {changeItems} from './itemEdits';
import {projectSync} from './sync/projectSync';

interface Addition {
  /** Missing if GitHub says that it is there, but not yet where. */
  item?: ProjectItem;
  wasPresent: boolean;
}

type Reply = Partial<ItemRecords> & {wasPresent: boolean};

/** Adds an issue or pull request to a project, or brings it back from the archive. No toast. */
export async function addToProject(
  account: Account,
  projectId: string,
  contentId: string,
  {isNew = false} = {},
): Promise<Outcome<Addition>> {
  const {github} = account;

  // A miss proves nothing: see readMemberships.
  async function findItemId(): Promise<string | undefined> {
    const {items} = await fetchMemberships(github, contentId);
    return items.find(item => item.projectId === projectId)?.id;
  }

  async function findExisting(): Promise<ItemRecords | undefined> {
    const id = await findItemId();
    return id ? fetchItemsById(github, projectId, [id]) : undefined;
  }

  const isKnown = ({items}: ItemRecords) =>
    items.some(({id}) => recordsOf(account).items.has(id));

  const outcome = await runEdit<Reply>(account, {
    isQuiet: true,
    targets: [{id: contentId, aspect: 'projects'}],
    async send() {
      // A repeat answers just like an addition, so it is asked about beforehand.
      const listedId = !isNew && (await findItemId().catch(() => undefined));
      try {
        const added = await addProjectItem(github, {projectId, contentId});
        return {...added, wasPresent: Boolean(listedId) || isKnown(added)};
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
    apply: reply => storeAddedItems(account, reply),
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
