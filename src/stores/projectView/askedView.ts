import {useMemo} from 'react';
import {lastOfEach, placeAfter} from '../../domain/lists';
import type {Entry} from '../../domain/project';
import {groupEntries, type Group} from '../../domain/projectView/grouping';
import {regroup} from '../../domain/projectView/regrouping';
import type {Grouping} from '../../domain/projectView/viewConfig';
import {askedContent, askedItem, usePendingSteps, type Step} from '../edit';
import type {ItemView} from './itemView';

const askedEntry = (steps: readonly Step[], entry: Entry): Entry => ({
  ...entry,
  item: askedItem(steps, entry.item),
  content: entry.content && askedContent(steps, entry.content),
});

/** One project's entries, in the order that the steps will give them. */
function inAskedOrder(steps: readonly Step[], entries: Entry[]): Entry[] {
  const find = (id: string) => entries.find(({item}) => item.id === id);
  return steps.reduce((ordered, {kind, data, target}) => {
    const position = kind.expectPosition?.(data);
    const moved = position && find(target.id);
    if (!moved) {
      return ordered;
    }
    const {afterId} = position;
    return placeAfter(ordered, moved, afterId === null ? null : find(afterId));
  }, entries);
}

function matchesAmong(entries: Entry[], {matches}: ItemView): Entry[] {
  if (matches.length === entries.length) {
    return entries;
  }
  const matchIds = new Set(matches.map(({item}) => item.id));
  return entries.filter(({item}) => matchIds.has(item.id));
}

/** The view as it will be once the steps are done. Entries and groups that they don't change keep their identity. */
export function askedView(steps: readonly Step[], view: ItemView): ItemView {
  const ids = new Set<string | undefined>(
    steps
      .filter(({kind}) => kind.expectItem ?? kind.expectContent)
      .map(({target}) => target.id),
  );
  const reorders =
    view.sort.length === 0 && steps.some(({kind}) => kind.expectPosition);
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
  const matches = matchesAmong(entries, view);
  const askedGroups = (groups: Group[], grouping: Grouping) =>
    lastOfEach(
      [
        // A group that is losing its last entry stays until GitHub confirms that.
        ...groups.map(group => ({...group, entries: []})),
        ...regroup({entries: view.matches, groups}, matches, some =>
          groupEntries(some, view.projects, grouping),
        ),
      ],
      ({key}) => key,
    );
  return {
    ...view,
    entries,
    matches,
    groups: askedGroups(view.groups, view.grouping),
    lanes:
      view.lanes && view.swimlanes && askedGroups(view.lanes, view.swimlanes),
  };
}

/** What a move starts from. */
export function useAskedView(view: ItemView): ItemView {
  const steps = usePendingSteps();
  return useMemo(() => askedView(steps, view), [steps, view]);
}
