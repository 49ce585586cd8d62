import {createContext, useContext, useMemo} from 'react';
import {isSameList} from '../../domain/lists';
import {memoize} from '../../domain/memo';
import type {Entry, Project, ProjectItem} from '../../domain/project';
import {perRevision, useRecords, type RecordState} from './recordStore';

type HeldRecords = Pick<
  RecordState,
  'projects' | 'orders' | 'items' | 'contents'
>;

const lastEntryOf = new WeakMap<ProjectItem, Entry>();

function entryOf(
  {contents}: HeldRecords,
  item: ProjectItem,
  project: Project,
): Entry {
  const content = item.contentId ? contents.get(item.contentId) : undefined;
  let entry = lastEntryOf.get(item);
  if (!entry || entry.content !== content || entry.project !== project) {
    entry = {item, content, project};
    lastEntryOf.set(item, entry);
  }
  return entry;
}

/** The projects' unarchived items that have arrived, by project and position. */
export function entriesOf(
  records: HeldRecords,
  projectIds: readonly string[],
): Entry[] {
  const {projects, orders, items} = records;
  const entries: Entry[] = [];
  for (const project of projectIds.flatMap(id => projects.get(id) ?? [])) {
    for (const id of orders.get(project.id) ?? []) {
      const item = items.get(id);
      if (item && !item.archived) {
        entries.push(entryOf(records, item, project));
      }
    }
  }
  return entries;
}

/** The project's archived items that are in memory. */
export function archivedEntriesOf(
  records: HeldRecords,
  projectId: string,
): Entry[] {
  const project = records.projects.get(projectId);
  const entries: Entry[] = [];
  records.items.forEach(item => {
    if (project && item.archived && item.projectId === projectId) {
      entries.push(entryOf(records, item, project));
    }
  });
  return entries;
}

/** True for a screen that others hide. Its entries stand still, so that edits in front don't redo it. */
export const PausedContext = createContext(false);

/** The same array until one of its entries changes. */
function useStableEntries<Key>(
  find: (records: RecordState, key: Key) => Entry[],
  key: Key,
): Entry[] {
  const isPaused = useContext(PausedContext);
  const select = useMemo(() => {
    let revision: number | undefined;
    let entries: Entry[] = [];
    return (records: RecordState, keepsLast: boolean) => {
      if (keepsLast ? revision === undefined : revision !== records.revision) {
        revision = records.revision;
        const current = find(records, key);
        entries = isSameList(entries, current) ? entries : current;
      }
      return entries;
    };
  }, [find, key]);
  return useRecords(records => select(records, isPaused));
}

/** Stacked screens list the same projects, and share one pass for each state of the store. */
const listsOf = perRevision(records =>
  memoize(joinedIds => entriesOf(records, joinedIds.split(' '))),
);

const sharedEntriesOf = (records: RecordState, projectIds: readonly string[]) =>
  listsOf(records)(projectIds.join(' '));

/** Keep `projectIds` stable. */
export const useEntries = (projectIds: readonly string[]): Entry[] =>
  useStableEntries(sharedEntriesOf, projectIds);

export const useArchivedEntries = (projectId: string): Entry[] =>
  useStableEntries(archivedEntriesOf, projectId);

export const useProjectEntries = (projectId: string | undefined): Entry[] =>
  useEntries(useMemo(() => (projectId ? [projectId] : []), [projectId]));
