import {useEffect, useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {readItemsById} from '../../api/github/items';
import {
  readMemberships,
  searchMemberships,
  type ItemAddress,
} from '../../api/github/memberships';
import {readerWith} from '../../api/github/reader';
import type {Content} from '../../domain/content';
import type {IssueValue} from '../../domain/detail';
import {Failure} from '../../domain/failure';
import {oncePerRecord, oncePerText} from '../../domain/memo';
import {joinIds} from '../../domain/order';
import type {Entry, ProjectItem} from '../../domain/project';
import {sortedByName} from '../../domain/text';
import {acceptRemovedItem, knownItemsHolding} from '../itemEdits';
import {usePreferences} from '../preferencesStore';
import {projectFields} from '../projectFields';
import {useRecords, type RecordState} from '../recordStore';
import {defineResource, loaderOf, type FetchContext} from '../resource';
import {useAccount} from '../scope';

export interface Memberships {
  itemIds: string[];
  /** The issue's own field values that none of its items carries. */
  issueValues: IssueValue[];
}

type Context = FetchContext<Memberships>;

/** Other owners' projects that the viewer cares about. One that fails may not even hold the content. */
async function searchElsewhere(contentId: string, {account, signal}: Context) {
  const content = useRecords.of(account).getState().contents.get(contentId);
  if (!content?.repository) {
    return [];
  }
  const preferences = usePreferences.of(account.app);
  await preferences.getState().whenLoaded;
  const followedIds = preferences
    .getState()
    .followed.map(({projectId}) => projectId);
  const github = readerWith(account.github, {signal});
  return searchMemberships(github, content, followedIds).catch(() => []);
}

/** The cache may be old and a search may lag, but a read by id is current. */
async function recheck(
  {id, projectId}: ItemAddress,
  {account, github, put}: Context,
) {
  const found = await readItemsById(github, projectId, [id]);
  put(found);
  const held = useRecords.of(account).getState().items.get(id);
  if (held && found.goneIds.length > 0) {
    acceptRemovedItem(account, held);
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
    const listing = readMemberships(github, contentId);
    const [listed, known, searched] = await Promise.all([
      listing.then(({items}) => showWithProjects(items, context)),
      knownItemsHolding(account, contentId),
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
    const records = useRecords.of(account).getState();
    return {
      itemIds: joinIds(items.map(({id}) => id)),
      issueValues: (await listing).issueValues.filter(
        value => !items.some(item => isCarriedBy(records, item, value)),
      ),
    };
  },
});

/** The content's unarchived items in memory, sought once for each state of the store. */
const itemsHolding = oncePerRecord(({items}: RecordState) =>
  oncePerText(contentId => {
    const held: ProjectItem[] = [];
    items.forEach(item => {
      if (item.contentId === contentId && !item.archived) {
        held.push(item);
      }
    });
    return held;
  }),
);

/** The one item that holds a draft. Undefined for other content. */
export const useDraftHome = (content?: Content): ProjectItem | undefined =>
  useRecords(records =>
    content?.kind === 'draft'
      ? itemsHolding(records)(content.id)[0]
      : undefined,
  );

/** By project title. What this device knows shows before GitHub answers. */
export function useMemberEntries(contentId: string): Entry[] {
  const account = useAccount();
  useEffect(() => {
    knownItemsHolding(account, contentId);
  }, [account, contentId]);
  const items = useRecords(
    useShallow(records => itemsHolding(records)(contentId)),
  );
  const projects = useRecords(
    useShallow(records =>
      items.map(item => records.projects.get(item.projectId)),
    ),
  );
  return useMemo(() => {
    const entries = items.flatMap((item, index) => {
      const project = projects[index];
      return project ? {item, project} : [];
    });
    return sortedByName(entries, ({project}) => project.title);
  }, [items, projects]);
}
