import {lastOfEach} from '../lists';
import type {Group} from '../projectView/grouping';

/** A row of a list that previous and next step through. */
export interface ListedItem {
  /** Outlasts the content's id, which changes when a draft becomes an issue. */
  key: string;
  contentId: string;
  projectId?: string;
}

/** The items that can be opened, each once, where it first shows. */
export const listedItemsOf = (groups: readonly Group[]): ListedItem[] =>
  lastOfEach(
    groups.flatMap(({entries}) => entries),
    ({item}) => item.id,
  ).flatMap(({item, content}) =>
    content
      ? {key: item.id, contentId: content.id, projectId: item.projectId}
      : [],
  );

/**
 * The list's present items in their earlier order, so that Next after an edit
 * leads to what came next before it. The open item stays even if it left the list.
 */
export function inEarlierOrder(
  earlier: readonly ListedItem[],
  present: readonly ListedItem[],
  openKey: string | undefined,
): ListedItem[] {
  const runs = new Map<string, ListedItem[]>(
    earlier.map(item => [item.key, item.key === openKey ? [item] : []]),
  );
  // A newcomer follows the item that it follows in the list.
  const leading: ListedItem[] = [];
  let run = leading;
  for (const item of present) {
    if (runs.has(item.key)) {
      run = [];
      runs.set(item.key, run);
    }
    run.push(item);
  }
  return [leading, ...runs.values()].flat();
}

/** The list as the person has rearranged it. An open item that it lacks goes first. */
export function inNewOrder(
  earlier: readonly ListedItem[],
  present: readonly ListedItem[],
  openKey: string | undefined,
): readonly ListedItem[] {
  const isOpen = ({key}: ListedItem) => key === openKey;
  return present.some(isOpen)
    ? present
    : [...earlier.filter(isOpen), ...present];
}
