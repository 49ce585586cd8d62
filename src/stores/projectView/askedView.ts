import {useMemo} from 'react';
import type {Entry} from '../../domain/project';
import {groupEntries} from '../../domain/projectView/grouping';
import {askedContent, askedItem, usePendingSteps, type Step} from '../edit';
import type {ItemView} from './itemView';

const askedEntry = (steps: readonly Step[], entry: Entry): Entry => ({
  ...entry,
  item: askedItem(steps, entry.item),
  content: entry.content && askedContent(steps, entry.content),
});

/** One project's entries, in the order that the steps will give them. */
function inAskedOrder(steps: readonly Step[], entries: Entry[]): Entry[] {
  const byId = new Map(entries.map(entry => [entry.item.id, entry]));
  return steps
    .filter(({target}) => byId.has(target.id))
    .reduce(
      (ids, {kind, data}) => kind.expectOrder?.(ids, data) ?? ids,
      [...byId.keys()],
    )
    .flatMap(id => byId.get(id) ?? []);
}

/** The view as it will be once the steps are done. Entries that they don't change keep their identity. */
export function askedView(steps: readonly Step[], view: ItemView): ItemView {
  const ids = new Set<string | undefined>(
    steps
      .filter(({kind}) => kind.expectItem ?? kind.expectContent)
      .map(({target}) => target.id),
  );
  const reorders =
    view.sort.length === 0 && steps.some(({kind}) => kind.expectOrder);
  if (ids.size === 0 && !reorders) {
    return view;
  }

  const changed = view.entries.map(entry =>
    ids.has(entry.item.id) || ids.has(entry.item.contentId)
      ? askedEntry(steps, entry)
      : entry,
  );
  const entries = reorders
    ? view.projects.flatMap(({id}) =>
        inAskedOrder(
          steps,
          changed.filter(({item}) => item.projectId === id),
        ),
      )
    : changed;
  const matchIds = new Set(view.matches.map(({item}) => item.id));
  const matches = entries.filter(({item}) => matchIds.has(item.id));
  const regrouped = new Map(
    groupEntries(matches, view.projects, view.grouping).map(group => [
      group.key,
      group,
    ]),
  );
  // A group that is losing its last entry stays until GitHub confirms that.
  const emptied = view.groups.map(
    group => [group.key, {...group, entries: [] as Entry[]}] as const,
  );
  const groups = [...new Map([...emptied, ...regrouped]).values()];
  return {...view, entries, matches, groups};
}

/** What a move starts from, and where a dropped card waits for GitHub. */
export function useAskedView(view: ItemView): ItemView {
  const steps = usePendingSteps();
  return useMemo(() => askedView(steps, view), [steps, view]);
}
