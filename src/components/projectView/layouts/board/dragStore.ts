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
import {
  cellAt,
  cellHolding,
  type Cell,
  type Grid,
} from '../../../../domain/projectView/swimlanes';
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

type CellAddress = Pick<DropPosition, 'groupKey' | 'laneKey'>;

export type Place = Omit<DropPosition, 'entry'>;

/** Without an index, as over a folded lane, the card keeps its position. */
export type Slot = Partial<Pick<DropPosition, 'laneKey' | 'index'>>;

export const isSameCell = (cell: CellAddress, other?: CellAddress): boolean =>
  cell.groupKey === other?.groupKey && cell.laneKey === other.laneKey;

/** The column and the lane to move to, where they differ from the origin's. */
const moveBetween = (origin: CellAddress, {group, lane}: Cell): Move => ({
  group: group.key === origin.groupKey ? undefined : group,
  lane: lane?.key === origin.laneKey ? undefined : lane,
});

/** The board as it is now, with the moves that GitHub has yet to confirm. */
export interface DragSetting {
  view: Ordering & Grid;
  geometry: BoardGeometry;
  haptics: Haptics;
  scrollX(): number;
  contains(point: Point): boolean;
  canMove(entry: Entry): boolean;
  offerMove(entry: Entry): void;
  move(entry: Entry, move: Move): Promise<void>;
  announceLoss(entry: Entry): void;
}

export interface DragState {
  /** The card in hand, where on it the finger is, and the column that it was lifted from. */
  lifted?: DropPosition & {grip: Point; touchedKey: string};
  /** Where it would land. Over a column that can't take it, that is where it came from. */
  gap?: DropPosition;
  hovered?: CellAddress & {isRefused: boolean};
  /** Where the last dropped card came from, until its move ends. Swimlanes take some tasks to draw it elsewhere. */
  vacated?: DropPosition;
  /** The finger has left the board, so letting go cancels. */
  isOutside: boolean;
  /** For each mounted column, the slot at a height on the board. */
  slotFinders: Map<string, (y: number) => Slot>;
  touch(card: CardTouch | undefined): void;
  /** Lifts the touched card. */
  lift(): void;
  /** Without a point, the board has scrolled under the last one. */
  aim(point?: Point): void;
  /** The board has changed, perhaps the card in hand too. */
  follow(): void;
  release(how: 'dropped' | 'held' | 'cancelled'): void;
}

/** Whether a card is drawn as a gap. In swimlanes, give its place too. */
export const isGap = (
  {lifted, vacated}: DragState,
  entry: Entry,
  place?: Place,
): boolean =>
  lifted?.entry.item.id === entry.item.id ||
  // A card that another edit has brought back has a new entry.
  (vacated?.entry === entry &&
    isSameCell(vacated, place) &&
    vacated.index === place?.index);

export type DragStore = ReturnType<typeof createDragStore>;

/** Decides what a drag means. Following the finger and scrolling happen on the UI thread. */
export const createDragStore = (setting: () => DragSetting) =>
  createStore<DragState>((set, get) => {
    let touched: CardTouch | undefined;
    let pointer: Point | undefined;
    let lastSlots: {entries: readonly Entry[]; slots: Slots} | undefined;

    function positionOf(itemId: string): DropPosition | undefined {
      const cell = cellHolding(setting().view, itemId);
      const index =
        cell?.entries.findIndex(({item}) => item.id === itemId) ?? -1;
      const entry = cell?.entries[index];
      return (
        cell &&
        entry && {
          entry,
          index,
          groupKey: cell.group.key,
          laneKey: cell.lane?.key,
        }
      );
    }

    function groupAt({x}: Point) {
      const {view, geometry, scrollX} = setting();
      return view.groups[columnAt(x + scrollX(), geometry, view.groups.length)];
    }

    function slotsIn({entries}: Cell, entry: Entry): Slots {
      if (lastSlots?.entries !== entries) {
        lastSlots = {entries, slots: slotsFor(entry, entries, setting().view)};
      }
      return lastSlots.slots;
    }

    /** Goes by the board as it is now, since a refresh may have changed it under the finger. */
    async function drop(gap: DropPosition, target: CellAddress) {
      const origin = positionOf(gap.entry.item.id);
      const cell = cellAt(setting().view, target.groupKey, target.laneKey);
      if (!origin || !cell) {
        return;
      }
      const {entry} = origin;
      set({vacated: origin});
      await setting().move(entry, {
        ...moveBetween(origin, cell),
        position: isSameCell(gap, target)
          ? positionFor(slotsIn(cell, entry), gap.index)
          : undefined,
      });
      if (get().vacated === origin) {
        set({vacated: undefined});
      }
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
          set({
            lifted: {
              ...origin,
              grip: touched.grip,
              touchedKey: origin.groupKey,
            },
            gap: origin,
          });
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
        const slot = slotFinders.get(groupKey)?.(point.y) ?? {
          ...lifted,
          index: 0,
        };
        const target = {groupKey, laneKey: slot.laneKey};
        const cell = cellAt(setting().view, groupKey, slot.laneKey);
        if (!cell) {
          return;
        }
        const move = moveBetween(lifted, cell);
        const isRefused = [move.group, move.lane].some(
          to => to && planMove(entry, to).refusal,
        );
        const slots = slotsIn(cell, entry);
        const index = nearestSlot(slots, slot.index ?? slots.natural);
        const aimed = isRefused ? lifted : {...target, entry, index};
        if (!isSameCell(target, hovered)) {
          set({isOutside: false, hovered: {...target, isRefused}});
        }
        if (!isSameCell(aimed, gap) || aimed.index !== gap?.index) {
          set({gap: aimed});
        }
      },

      follow() {
        const {lifted, gap, hovered, release} = get();
        if (!lifted) {
          return;
        }
        const origin = positionOf(lifted.entry.item.id);
        if (!origin) {
          release('cancelled');
          setting().announceLoss(lifted.entry);
          return;
        }
        const isAimed = gap && hovered && !hovered.isRefused;
        set({
          lifted: {...lifted, ...origin},
          gap: isAimed ? {...gap, entry: origin.entry} : origin,
        });
      },

      release(how) {
        const {lifted, gap, hovered} = get();
        pointer = lastSlots = undefined;
        set({
          lifted: undefined,
          gap: undefined,
          hovered: undefined,
          vacated: undefined,
          isOutside: false,
        });
        if (lifted && how === 'held') {
          setting().offerMove(lifted.entry);
        } else if (gap && hovered && how === 'dropped') {
          // A refusal is felt with the toast that explains it.
          if (!hovered.isRefused) {
            setting().haptics.play('drop');
          }
          drop(gap, hovered);
        }
      },
    };
  });
