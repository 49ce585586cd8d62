import {useEffect} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {
  CONTENTS_A_REQUEST,
  fetchWorkItems,
} from '../../api/github/myWork/workItems';
import {chunksOf, union} from '../../domain/lists';
import {BUCKETS, type MyWorkBucket} from '../../domain/myWork';
import {hasUnknownStatus} from '../../domain/myWork/projectFacts';
import type {Entry, ProjectItem} from '../../domain/project';
import {projectFields} from '../project/projectFields';
import {useEntriesOfItems} from '../projectItem/memberEntries';
import {recordsOf, useRecords} from '../records/recordStore';
import {
  defineResource,
  loaderOf,
  restoreRecords,
  rowsInView,
  useHeldState,
} from '../resource';
import {idOf, stateIn, useResourceStates} from '../resource/stateStore';
import {useAccount, type Account} from '../scope';
import {myWork} from './myWork';

/** Item ids by content id, for the rows that have been read. */
type WorkItems = Record<string, string[] | undefined>;

/** Fields change rarely and cost a point a project, so the cache's will do. */
async function loadProjectsOf(account: Account, items: ProjectItem[]) {
  await restoreRecords(account, {projectIds: items.map(it => it.projectId)});
  const unexplained = items.filter(item => {
    const project = recordsOf(account).projects.get(item.projectId);
    return !project || hasUnknownStatus({item, project});
  });
  await Promise.all(
    union(unexplained.map(({projectId}) => projectId)).map(id =>
      loaderOf(account, projectFields, id).load('changed'),
    ),
  );
}

function pagesInView(account: Account, contentIds: string[]): string[][] {
  const pages = chunksOf(contentIds, CONTENTS_A_REQUEST);
  const shownIds = new Set(rowsInView(account).map(row => row.contentId));
  return pages.filter(
    (page, index) => index === 0 || page.some(id => shownIds.has(id)),
  );
}

/** The project items behind a list's rows. It is apart from the list, which needs no project scope. */
export const workItems = defineResource<MyWorkBucket, WorkItems>({
  name: 'workItems',
  isPinned: true,
  staleAfterMs: 5 * 60_000,
  holds: data => ({itemIds: Object.values(data).flatMap(ids => ids ?? [])}),

  async fetch(bucket, {account, github, previous, put, isAnyWithheld}) {
    const list = loaderOf(account, myWork, bucket).state().data;
    const contentIds = list?.contentIds ?? [];
    const pages = pagesInView(account, contentIds);
    const items = (
      await Promise.all(pages.map(ids => fetchWorkItems(github, ids)))
    ).flat();
    put({items});
    await loadProjectsOf(account, items);
    const readIds = new Set(pages.flat());
    function itemIdsOf(id: string) {
      const found = items.filter(it => it.contentId === id).map(it => it.id);
      const mayBeWithheld = found.length === 0 && isAnyWithheld();
      return (mayBeWithheld && previous?.[id]) || found;
    }
    return Object.fromEntries(
      contentIds.map(id => [
        id,
        readIds.has(id) ? itemIdsOf(id) : previous?.[id],
      ]),
    );
  },
});

/** Whether one of the lists has found the content in no project. */
export function useIsInNoProject(contentId: string): boolean {
  return useResourceStates(states =>
    BUCKETS.some(
      bucket =>
        stateIn<WorkItems>(states, idOf(workItems, bucket)).data?.[contentId]
          ?.length === 0,
    ),
  );
}

/** A row's projects. A row that is new, or newly in view, has them read. */
export function useWorkEntries(
  bucket: MyWorkBucket,
  contentId: string,
): Entry[] {
  const account = useAccount();
  const {data} = useHeldState(workItems, bucket);
  useEffect(() => {
    if (data && !data[contentId]) {
      const loader = loaderOf(account, workItems, bucket);
      loader.expire();
      loader.load('open');
    }
  }, [account, bucket, contentId, data]);

  const itemIds = data?.[contentId] ?? [];
  return useEntriesOfItems(
    useRecords(
      useShallow(({items}) => itemIds.flatMap(id => items.get(id) ?? [])),
    ),
  );
}
