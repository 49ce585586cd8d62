import {union} from '../../domain/lists';
import {defineAccountStore} from '../scope';
import {toastsOf} from '../toastStore';

export const MAX_SELECTED = 50;

interface SelectionState {
  /** Item ids by scope key, for each scope that is in select mode. */
  selected: Record<string, readonly string[] | undefined>;
  /** Enters select mode with these items, or as many of them as the limit allows. */
  select(key: string, itemIds: readonly string[]): void;
  /** Adds the items, or removes them if no more of them can be added. */
  toggle(key: string, itemIds: readonly string[]): void;
  /** Removes items that are dealt with, and leaves select mode with the last of them. */
  release(key: string, itemIds: readonly string[]): void;
  leave(key: string): void;
}

/** Whether some of the items are selected, and the selection can take no more of them. */
export function isSaturated(
  selected: readonly string[],
  itemIds: readonly string[],
): boolean {
  const chosen = new Set(selected);
  const count = itemIds.filter(id => chosen.has(id)).length;
  return (
    count > 0 && (count === itemIds.length || selected.length === MAX_SELECTED)
  );
}

export const useSelection = defineAccountStore<SelectionState>(
  ({app}) =>
    (set, get) => ({
      selected: {},

      select(key, itemIds) {
        set({
          selected: {...get().selected, [key]: itemIds.slice(0, MAX_SELECTED)},
        });
        if (itemIds.length > MAX_SELECTED) {
          toastsOf(app).show({
            message: `You can select up to ${MAX_SELECTED} items at a time.`,
          });
        }
      },

      toggle(key, itemIds) {
        const selected = get().selected[key] ?? [];
        get().select(
          key,
          isSaturated(selected, itemIds)
            ? selected.filter(id => !itemIds.includes(id))
            : union(selected, itemIds),
        );
      },

      release(key, itemIds) {
        const remaining = get().selected[key]?.filter(
          id => !itemIds.includes(id),
        );
        if (remaining?.length) {
          get().select(key, remaining);
        } else {
          get().leave(key);
        }
      },

      leave: key => set({selected: {...get().selected, [key]: undefined}}),
    }),
);
