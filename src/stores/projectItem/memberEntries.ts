import {useEffect, useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {Content} from '../../domain/content';
import {memoize} from '../../domain/memo';
import type {Entry, ProjectItem} from '../../domain/project';
import {sortedByName} from '../../domain/text';
import {perRevision, useRecords} from '../records/recordStore';
import {useAccount} from '../scope';
import {knownItemsOfContent} from './heldItems';

/** The content's unarchived items in memory, sought once for each state of the store. */
const itemsOfContent = perRevision(({items}) =>
  memoize(contentId => {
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
      ? itemsOfContent(records)(content.id)[0]
      : undefined,
  );

export const useIsInHeldProject = (contentId: string): boolean =>
  useRecords(records =>
    itemsOfContent(records)(contentId).some(({projectId}) =>
      records.projects.has(projectId),
    ),
  );

/** By project title. Keep `items` stable. */
export function useEntriesOfItems(items: ProjectItem[]): Entry[] {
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

/** What this device knows shows before GitHub answers. */
export function useMemberEntries(contentId: string): Entry[] {
  const account = useAccount();
  useEffect(() => {
    knownItemsOfContent(account, contentId);
  }, [account, contentId]);
  const items = useRecords(
    useShallow(records => itemsOfContent(records)(contentId)),
  );
  return useEntriesOfItems(items);
}
