import clsx from 'clsx';
import {memo, useMemo} from 'react';
import {View, type ViewStyle} from 'react-native';
import {useStore} from 'zustand';
import type {Entry} from '../../../../domain/project';
import type {Group} from '../../../../domain/projectView/grouping';
import {useStaggeredRender} from '../../../common';
import {Deferred, RoomContext} from '../pacing';
import {BoardCard} from './BoardCard';
import type {BoardGeometry} from './columnModel';
import {isSameCell, type DragState, type DragStore} from './dragStore';
import type {CardsRow} from './laneModel';

const CARDS_PER_TASK = 2;

/** Above the cards of a lane's row. */
const paddingAt = (index: number) => (index === 0 ? 10 : 0);

/** Columns from `start` up to `end` are mounted. */
export interface ColumnRange {
  start: number;
  end: number;
}

/** The row above which the dragged card would land. It still takes up its own. */
function landingRowOf({gap, lifted}: DragState): number | undefined {
  if (!gap || !lifted || !isSameCell(gap, lifted) || gap.index < lifted.index) {
    return gap?.index;
  }
  return gap.index === lifted.index ? undefined : gap.index + 1;
}

interface SlotProps {
  store: DragStore;
  groupKey: string;
  laneKey: string;
  index: number;
  label: string;
  entry?: Entry;
  stride: number;
  gutter: number;
}

function markOf(state: DragState, slot: SlotProps) {
  if (!isSameCell(slot, state.hovered)) {
    return undefined;
  }
  if (state.hovered?.isRefused) {
    return 'refused';
  }
  const row = landingRowOf(state);
  if (row === slot.index + 1) {
    return 'below';
  }
  return row === 0 && slot.index === 0 ? 'above' : 'hovered';
}

/** A line marks where a card would land, since a gap would shift the lanes under the finger. */
const CardSlot = memo(function Slot(slot: SlotProps) {
  const {store, groupKey, laneKey, index, label, entry, stride, gutter} = slot;
  const place = useMemo(
    () => ({groupKey, laneKey, index}),
    [groupKey, laneKey, index],
  );
  const mark = useStore(store, state => markOf(state, slot));
  return (
    <View
      role="group"
      aria-label={label}
      aria-hidden={!entry}
      style={{
        width: stride,
        paddingHorizontal: gutter,
        paddingTop: paddingAt(index),
      }}
      className={clsx(
        !mark && 'bg-transparent',
        mark && (mark === 'refused' ? 'bg-bad-tint' : 'bg-brand-tint'),
      )}>
      {mark === 'above' && (
        <View testID="drop-line" className="-mt-1.5 mb-1 h-0.5 bg-brand" />
      )}
      {entry && <BoardCard entry={entry} store={store} place={place} />}
      {mark === 'below' && (
        <View
          testID="drop-line"
          className="-mt-[5px] mb-[3px] h-0.5 bg-brand"
        />
      )}
    </View>
  );
});

interface LaneCardsProps {
  row: CardsRow;
  columns: readonly Group[];
  range: ColumnRange;
  geometry: BoardGeometry;
  /** The room that the list has left for the row. */
  height?: number;
  store: DragStore;
}

export function LaneCards({
  row: {key: rowKey, lane, cells, index},
  columns,
  range: {start, end},
  geometry: {stride, gutter, margin},
  height,
  store,
}: LaneCardsProps) {
  const mounted = columns.slice(start, end);
  const turn = useStaggeredRender(rowKey, mounted.length / CARDS_PER_TASK - 1);
  const drawn = start + (turn + 1) * CARDS_PER_TASK;
  // Until it is whole, a recycled row hides its old cards and shifts no other row.
  const unfinished: ViewStyle | undefined =
    drawn < start + mounted.length
      ? {width: margin + drawn * stride, height, overflow: 'hidden'}
      : undefined;
  // Without a height, the list would mount every row whose cards are out of view.
  const hasCards = cells.slice(start, end).some(cell => cell[index]);
  return (
    <View
      className={hasCards ? 'min-h-11 flex-row' : 'min-h-28 flex-row'}
      style={{paddingLeft: margin + start * stride, ...unfinished}}>
      <RoomContext value={height && height - paddingAt(index)}>
        {mounted.map(({key, title}, offset) => (
          <Deferred key={key} isDue={start + offset < drawn}>
            <CardSlot
              store={store}
              groupKey={key}
              laneKey={lane.key}
              index={index}
              label={`${title}, ${lane.title}`}
              entry={cells[start + offset]?.[index]}
              stride={stride}
              gutter={gutter}
            />
          </Deferred>
        ))}
      </RoomContext>
    </View>
  );
}
