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
import type {Haptics} from '../../../../native/haptics';
import type {Move} from '../../../../stores/projectItem/itemMoves';
import {columnAt, type BoardGeometry, type DropPosition} from './columnModel';

/** In points from the board's top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** The card that a finger came down on, and where on that card. */
interface CardTouch {
  itemId: string;
  grip: Point;
}

/** The board as it is now, with the moves that GitHub has yet to confirm. */
export interface DragSetting {
  view: Ordering & {groups: readonly Group[]};
  geometry: BoardGeometry;
  haptics: Haptics;
  scrollX(): number;
  contains(point: Point): boolean;
  canMove(entry: Entry): boolean;
  offerMove(entry: Entry): void;
  move(entry: Entry, move: Move): void;
}

export interface DragState {
  /** The card in hand, and where on it the finger is. */
  lifted?: DropPosition & {grip: Point};
  /** Where it would land. Over a column that can't take it, that is where it came from. */
  gap?: DropPosition;
  hovered?: {groupKey: string; isRefused: boolean};
  /** The finger has left the board, so letting go cancels. */
  isOutside: boolean;
  /** For each mounted column, the slot at a height on the board. */
  slotFinders: Map<string, (y: number) => number>;
  touch(card: CardTouch | undefined): void;
  /** Lifts the touched card. */
  lift(): void;
  /** Without a point, the board has scrolled under the last one. */
  aim(point?: Point): void;
  release(how: 'dropped' | 'held' | 'cancelled'): void;
}

export type DragStore = ReturnType<typeof createDragStore>;

/** Decides what a drag means. Following the finger and scrolling happen on the UI thread. */
export const createDragStore = (setting: () => DragSetting) =>
  createStore<DragState>((set, get) => {
    let touched: CardTouch | undefined;
    let pointer: Point | undefined;
    let lastSlots: {group: Group; slots: Slots} | undefined;

    function positionOf(itemId: string): DropPosition | undefined {
      for (const group of setting().view.groups) {
        const index = group.entries.findIndex(({item}) => item.id === itemId);
        const entry = group.entries[index];
        if (entry) {
          return {entry, index, groupKey: group.key};
        }
      }
    }

    function groupAt({x}: Point) {
      const {view, geometry, scrollX} = setting();
      return view.groups[columnAt(x + scrollX(), geometry, view.groups.length)];
    }

    function slotsIn(group: Group, entry: Entry): Slots {
      if (lastSlots?.group !== group) {
        lastSlots = {
          group,
          slots: slotsFor(entry, group.entries, setting().view),
        };
      }
      return lastSlots.slots;
    }

    /** Goes by the board as it is now, since a refresh may have changed it under the finger. */
    function drop(gap: DropPosition, groupKey: string) {
      const origin = positionOf(gap.entry.item.id);
      const group = setting().view.groups.find(({key}) => key === groupKey);
      if (!origin || !group) {
        return;
      }
      const {entry} = origin;
      setting().move(entry, {
        group: groupKey === origin.groupKey ? undefined : group,
        position:
          groupKey === gap.groupKey
            ? positionFor(slotsIn(group, entry), gap.index)
            : undefined,
      });
    }

    return {
      isOutside: false,
      slotFinders: new Map(),

      touch(card) {
        touched = card;
      },

      lift() {
        const origin = touched && positionOf(touched.itemId);
        if (!touched || !origin) {
          return;
        }
        if (setting().canMove(origin.entry)) {
          lastSlots = undefined;
          setting().haptics.play('lift');
          set({lifted: {...origin, grip: touched.grip}, gap: origin});
        } else {
          setting().offerMove(origin.entry);
        }
      },

      aim(point = pointer) {
        const {lifted, gap, hovered, isOutside, slotFinders} = get();
        const group = lifted && point && groupAt(point);
        if (!group) {
          return;
        }
        pointer = point;
        if (!setting().contains(point)) {
          if (!isOutside) {
            set({isOutside: true, hovered: undefined, gap: lifted});
          }
          return;
        }
        const {entry} = lifted;
        const groupKey = group.key;
        const isRefused =
          groupKey !== lifted.groupKey &&
          Boolean(planMove(entry, group).refusal);
        const index = nearestSlot(
          slotsIn(group, entry),
          slotFinders.get(groupKey)?.(point.y) ?? 0,
        );
        const aimed = isRefused ? lifted : {entry, groupKey, index};
        if (hovered?.groupKey !== groupKey) {
          set({isOutside: false, hovered: {groupKey, isRefused}});
        }
        if (aimed.groupKey !== gap?.groupKey || aimed.index !== gap.index) {
          set({gap: aimed});
        }
      },

      release(how) {
        const {lifted, gap, hovered} = get();
        pointer = lastSlots = undefined;
        set({
          lifted: undefined,
          gap: undefined,
          hovered: undefined,
          isOutside: false,
        });
        if (lifted && how === 'held') {
          setting().offerMove(lifted.entry);
        } else if (gap && hovered && how === 'dropped') {
          // A refusal is felt with the toast that explains it.
          if (!hovered.isRefused) {
            setting().haptics.play('drop');
          }
          drop(gap, hovered.groupKey);
        }
      },
    };
  });
