import {fetchItemsById} from '../../api/github/projectItem/items';
import {
  fetchMemberships,
  searchMemberships,
  type ItemAddress,
} from '../../api/github/projectItem/memberships';
import {readerWith} from '../../api/github/transport/reader';
import type {IssueValue} from '../../domain/content/detail';
import type {ActivityEvent} from '../../domain/conversation/activity';
import {Failure} from '../../domain/failure';
import {union} from '../../domain/lists';
import type {ProjectItem} from '../../domain/project';
import {followedIdsOf} from '../preferences/followsStore';
import {projectFields} from '../project/projectFields';
import {recordsOf, type RecordState} from '../records/recordStore';
import {defineResource, loaderOf, type FetchContext} from '../resource';
import {storeRemovedItem, knownItemsOfContent} from './heldItems';

interface Memberships {
  itemIds: string[];
  /** The issue's own field values that none of its items carries. */
  issueValues: IssueValue[];
  /** Read here, since they need project scope and the conversation must not. */
  statusEvents?: ActivityEvent[];
}

type Context = FetchContext<Memberships>;

/** Other owners' projects that the viewer cares about. One that fails may not even hold the content. */
async function searchElsewhere(contentId: string, {account, signal}: Context) {
  const content = recordsOf(account).contents.get(contentId);
  if (!content?.repository) {
    return [];
  }
  const followedIds = await followedIdsOf(account);
  const github = readerWith(account.github, {signal});
  return searchMemberships(github, content, followedIds).catch(() => []);
}

/** The cache may be old and a search may lag, but a read by id is current. */
async function recheck(
  {id, projectId}: ItemAddress,
  {account, github, put}: Context,
) {
  const found = await fetchItemsById(github, projectId, [id]);
  put(found);
  const held = recordsOf(account).items.get(id);
  if (held && found.goneIds.length > 0) {
    storeRemovedItem(account, held);
  }
  return found.items;
}

async function showWithProjects(
  items: ProjectItem[],
  {account, put, reason}: Context,
) {
  put({items});
  const shown = items.filter(item => !item.archived);
  await Promise.all(
    shown.map(async ({projectId}) => {
      const loader = loaderOf(account, projectFields, projectId);
      const {failure} = await loader.load(reason === 'pull' ? reason : 'open');
      if (failure) {
        throw failure;
      }
    }),
  );
  return shown;
}

const isCarriedBy = (
  {projects}: RecordState,
  item: ProjectItem,
  {field}: IssueValue,
) =>
  projects
    .get(item.projectId)
    ?.fields.some(
      ({id, issueFieldId}) => issueFieldId === field.id && item.fieldValues[id],
    );

/** The projects that hold a content, by its id. */
export const memberships = defineResource<string, Memberships>({
  name: 'memberships',
  holds: ({itemIds}) => ({itemIds}),
  async fetch(contentId, context) {
    const {account, github} = context;
    if (!account.access.readProjects) {
      throw new Failure('missingScope');
    }
    const listing = fetchMemberships(github, contentId, {withEvents: true});
    const [listed, known, searched] = await Promise.all([
      listing.then(({items}) => showWithProjects(items, context)),
      knownItemsOfContent(account, contentId),
      searchElsewhere(contentId, context),
    ]);
    const unlisted = new Map(
      [...known.filter(item => !item.archived), ...searched].map(item => [
        item.id,
        item,
      ]),
    );
    listed.forEach(({id}) => unlisted.delete(id));
    const rechecked = await Promise.all(
      [...unlisted.values()].map(async item =>
        showWithProjects(await recheck(item, context), context),
      ),
    );

    const items = [listed, ...rechecked].flat();
    const records = recordsOf(account);
    return {
      itemIds: union(items.map(({id}) => id)),
      statusEvents: (await listing).statusEvents,
      issueValues: (await listing).issueValues.filter(
        value => !items.some(item => isCarriedBy(records, item, value)),
      ),
    };
  },
});
