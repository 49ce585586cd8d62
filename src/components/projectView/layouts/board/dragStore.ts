import {createStore} from 'zustand';
import type {Entry} from '../../../../domain/project';
import {planMove} from '../../../../domain/projectItem/plans';
import {
  nearestSlot,
  positionFor,
  slotsFor,
  type Ordering,
  type Slots,
} from '../../../../domain/projectItem/slots';
import type {Group} from '../../../../domain/projectView/grouping';
import type {Move} from '../../../../stores/projectItem/itemMoves';
import {
  cardsOf,
  columnAt,
  type BoardGeometry,
  type DropPosition,
} from './columnModel';

/** In points from the board's top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** What a mounted column knows about its cards, by height on the board. */
export interface ColumnProbe {
  cardAt(y: number): {entry: Entry; index: number; top: number} | undefined;
  slotAt(y: number): number;
}

/** The board as it is now. */
export interface DragSetting {
  view: Ordering & {groups: readonly Group[]};
  geometry: BoardGeometry;
  scrollX(): number;
  canMove(entry: Entry): boolean;
  offerMove(entry: Entry): void;
  move(entry: Entry, move: Move): Promise<void>;
}

export interface DragState {
  /** The card in hand, and where on it the finger is. */
  lifted?: DropPosition & {grip: Point};
  /** Where it would land. Over a column that can't take it, that is where it came from. */
  gap?: DropPosition;
  hovered?: {groupKey: string; isRefused: boolean};
  /** Dropped cards that wait for GitHub. */
  pendingDrops: DropPosition[];
  probes: Map<string, ColumnProbe>;
  lift(point: Point): void;
  /** Without a point, the board has scrolled under the last one. */
  aim(point?: Point): void;
  release(how: 'dropped' | 'held' | 'cancelled'): void;
}

export type DragStore = ReturnType<typeof createDragStore>;

/** Decides what a drag means. Following the finger and scrolling happen on the UI thread. */
export const createDragStore = (setting: () => DragSetting) =>
  createStore<DragState>((set, get) => {
    let pointer: Point | undefined;
    let target: {group: Group; slots: Slots} | undefined;

    function columnUnder({x}: Point) {
      const {view, geometry, scrollX} = setting();
      const offset = scrollX();
      const index = columnAt(x + offset, geometry, view.groups.length);
      const left =
        geometry.margin + index * geometry.stride + geometry.gutter - offset;
      return {group: view.groups[index], left};
    }

    function slotsIn(group: Group, entry: Entry): Slots {
      if (target?.group !== group) {
        const {pendingDrops} = get();
        const slots = slotsFor(
          entry,
          cardsOf(group, pendingDrops),
          setting().view,
        );
        // The view's order doesn't know earlier drops yet, so no slot comes by itself.
        const hasPendingDrop =
          pendingDrops.length > 0 && slots.first < slots.last;
        target = {
          group,
          slots: hasPendingDrop ? {...slots, natural: -1} : slots,
        };
      }
      return target.slots;
    }

    async function land(dropPosition: DropPosition, move: Move) {
      set({pendingDrops: [...get().pendingDrops, dropPosition]});
      await setting().move(dropPosition.entry, move);
      set({
        pendingDrops: get().pendingDrops.filter(
          other => other !== dropPosition,
        ),
      });
    }

    return {
      pendingDrops: [],
      probes: new Map(),

      lift(point) {
        const {group, left} = columnUnder(point);
        const card = group && get().probes.get(group.key)?.cardAt(point.y);
        const {geometry, canMove, offerMove} = setting();
        if (!card || point.x > left + geometry.stride) {
          return;
        }
        const {entry, index, top} = card;
        if (!canMove(entry)) {
          return offerMove(entry);
        }
        const dropPosition = {entry, index, groupKey: group.key};
        set({
          lifted: {
            ...dropPosition,
            grip: {x: point.x - left, y: point.y - top},
          },
          gap: dropPosition,
        });
      },

      aim(point = pointer) {
        const {lifted, gap, hovered, probes} = get();
        const group = lifted && point && columnUnder(point).group;
        if (!group) {
          return;
        }
        pointer = point;
        const {entry} = lifted;
        const groupKey = group.key;
        const isRefused =
          groupKey !== lifted.groupKey &&
          Boolean(planMove(entry, group).refusal);
        const index = nearestSlot(
          slotsIn(group, entry),
          probes.get(groupKey)?.slotAt(point.y) ?? 0,
        );
        const dropPosition = isRefused ? lifted : {entry, groupKey, index};
        if (hovered?.groupKey !== groupKey) {
          set({hovered: {groupKey, isRefused}});
        }
        if (
          dropPosition.groupKey !== gap?.groupKey ||
          dropPosition.index !== gap.index
        ) {
          set({gap: dropPosition});
        }
      },

      release(how) {
        const {lifted, gap, hovered} = get();
        const aimed = target;
        pointer = target = undefined;
        set({lifted: undefined, gap: undefined, hovered: undefined});
        if (lifted && how === 'held') {
          setting().offerMove(lifted.entry);
        } else if (lifted && gap && aimed && how === 'dropped') {
          land(gap, {
            group:
              aimed.group.key === lifted.groupKey ? undefined : aimed.group,
            position: hovered?.isRefused
              ? undefined
              : positionFor(aimed.slots, gap.index),
          });
        }
      },
    };
  });
