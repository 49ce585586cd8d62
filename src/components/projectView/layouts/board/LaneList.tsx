import type {FlashListRef, ListRenderItemInfo} from '@shopify/flash-list';
import {memo, useMemo} from 'react';
import {useAnimatedRef} from 'react-native-reanimated';
import type {Group} from '../../../../domain/projectView/grouping';
import {useStaggeredRender} from '../../../common';
import {CLEAR_OF_BUTTON} from '../../../layout';
import {Deferred} from '../pacing';
import type {ItemLayoutProps} from '../types';
import {useScrollPosition} from '../useScrollPosition';
import {useStickyHeaders} from '../useStickyHeaders';
import {isSameCell} from './dragStore';
import {DropList} from './DropList';
import {LaneCards, type ColumnRange} from './LaneCards';
import {LaneHeader, type LaneHeaderProps} from './LaneHeader';
import {laneModelOf, laneSlotAt, rowHolding, type LaneRow} from './laneModel';
import type {CardDrag} from './useCardDrag';

/** About one row, since each has several cards. */
const DRAW_DISTANCE = 100;

const keyOf = (row: LaneRow) => row.key;
const typeOf = (row: LaneRow) => row.type;

export interface LaneListProps
  extends
    ItemLayoutProps,
    Pick<LaneHeaderProps, 'columns' | 'geometry' | 'windowStyle'> {
  /** Like the columns, with the moves that are pending. */
  lanes: readonly Group[];
  range: ColumnRange;
  drag: CardDrag;
}

const Lanes = memo(function LaneRows({
  view,
  lanes,
  columns,
  range,
  geometry,
  windowStyle,
  drag,
  revealedId,
  refreshControl,
}: LaneListProps) {
  const {store} = drag;
  const {rows, headerIndices} = useMemo(
    () => laneModelOf(lanes, columns, view.collapsed),
    [lanes, columns, view.collapsed],
  );
  const list = useAnimatedRef<FlashListRef<LaneRow>>();
  const {togglerOf, noteOffset} = useStickyHeaders(list, view.toggleGroup);

  const revealedRow = useMemo(
    () => revealedId && rowHolding(rows, revealedId),
    [rows, revealedId],
  );
  useScrollPosition(list, {
    state: view.state,
    rows,
    keyOf: row => (row === revealedRow && revealedId) || row.key,
    revealedId,
  });

  function findSlot(y: number, groupKey: string) {
    const {laneKey, index} = laneSlotAt(y, rows, row =>
      list.current?.getLayout(row),
    );
    const {lifted} = store.getState();
    // The lifted card keeps its row, but isn't counted among the others.
    return index &&
      lifted &&
      isSameCell({groupKey, laneKey}, lifted) &&
      index > lifted.index
      ? {laneKey, index: index - 1}
      : {laneKey, index};
  }

  function renderRow(info: ListRenderItemInfo<LaneRow>) {
    const row = info.item;
    const board = {columns, geometry, store};
    if (row.type === 'cards') {
      const height = list.current?.getLayout(info.index)?.height;
      return <LaneCards {...board} row={row} range={range} height={height} />;
    }
    const toggle = togglerOf(row.key, info);
    return toggle ? (
      <LaneHeader
        {...board}
        row={row}
        confirmed={view}
        windowStyle={windowStyle}
        onToggle={toggle}
      />
    ) : null;
  }

  return (
    <DropList
      list={list}
      columns={columns}
      drag={drag}
      findSlot={findSlot}
      windowStyle={windowStyle}
      onOffset={noteOffset}
      testID="lanes"
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderRow}
      drawDistance={DRAW_DISTANCE}
      stickyHeaderIndices={headerIndices}
      contentContainerStyle={CLEAR_OF_BUTTON}
      refreshControl={refreshControl}
    />
  );
});

/** Swimlanes across the given columns, which scroll as one. */
export function LaneList(props: LaneListProps) {
  // A drop's own task regroups all cards by column and by lane, which is enough for one.
  const turn = useStaggeredRender(props.lanes, 1);
  return (
    <Deferred isDue={turn > 0}>
      <Lanes {...props} />
    </Deferred>
  );
}
