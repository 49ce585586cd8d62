import {useMemo} from 'react';
import {isSameList} from '../../domain/lists';
import type {Entry, ProjectItem} from '../../domain/project';
import {useRecords, type RecordState} from './recordStore';

type HeldRecords = Pick<
  RecordState,
  'projects' | 'orders' | 'items' | 'contents'
>;

const lastEntryOf = new WeakMap<ProjectItem, Entry>();

/** The projects' unarchived items that have arrived, by project and position. */
export function entriesOf(
  {projects, orders, items, contents}: HeldRecords,
  projectIds: readonly string[],
): Entry[] {
  const entries: Entry[] = [];
  for (const project of projectIds.flatMap(id => projects.get(id) ?? [])) {
    for (const id of orders.get(project.id) ?? []) {
      const item = items.get(id);
      if (!item || item.archived) {
        continue;
      }
      const content = item.contentId ? contents.get(item.contentId) : undefined;
      let entry = lastEntryOf.get(item);
      if (!entry || entry.content !== content || entry.project !== project) {
        entry = {item, content, project};
        lastEntryOf.set(item, entry);
      }
      entries.push(entry);
    }
  }
  return entries;
}

/** The same array until one of its entries changes. Keep `projectIds` stable. */
export function useEntries(projectIds: readonly string[]): Entry[] {
  const select = useMemo(() => {
    let revision = -1;
    let entries: Entry[] = [];
    return (records: RecordState) => {
      if (revision !== records.revision) {
        revision = records.revision;
        const current = entriesOf(records, projectIds);
        entries = isSameList(entries, current) ? entries : current;
      }
      return entries;
    };
  }, [projectIds]);
  return useRecords(select);
}

export const useProjectEntries = (projectId: string | undefined): Entry[] =>
  useEntries(useMemo(() => (projectId ? [projectId] : []), [projectId]));
