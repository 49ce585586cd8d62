import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {memo, useMemo, useState} from 'react';
import {View} from 'react-native';
import {useAnimatedRef, useScrollOffset} from 'react-native-reanimated';
import {useStore} from 'zustand';
import type {Group} from '../../../../domain/projectView/grouping';
import {CLEAR_OF_BUTTON, PAGE_LIST} from '../../../layout';
import type {ItemLayoutProps} from '../types';
import {useScrollPosition} from '../useScrollPosition';
import {useStickyHeaders} from '../useStickyHeaders';
import {isSameCell} from './dragStore';
import {EdgeScroller} from './EdgeScroller';
import {LaneCards, type ColumnRange} from './LaneCards';
import {LaneHeader, type LaneHeaderProps} from './LaneHeader';
import {laneModelOf, laneSlotAt, rowHolding, type LaneRow} from './laneModel';
import type {CardDrag} from './useCardDrag';
import {useOwnPull} from './useOwnPull';
import {useSlotFinder} from './useSlotFinder';

/** About one row, since each has several cards. */
const DRAW_DISTANCE = 100;

const keyOf = (row: LaneRow) => row.key;
const typeOf = (row: LaneRow) => row.type;

export interface LaneListProps
  extends
    ItemLayoutProps,
    Pick<LaneHeaderProps, 'columns' | 'geometry' | 'titleStyle'> {
  /** Like the columns, with the moves that are pending. */
  lanes: readonly Group[];
  range: ColumnRange;
  maxCardRows?: number;
  drag: CardDrag;
}

/** Swimlanes across the given columns, which scroll as one. */
export const LaneList = memo(function Lanes({
  view,
  lanes,
  columns,
  range,
  maxCardRows,
  geometry,
  titleStyle,
  drag: {store, pointer},
  revealedId,
  refreshControl,
}: LaneListProps) {
  const {rows, headerIndices} = useMemo(
    () => laneModelOf(lanes, columns, view.collapsed, maxCardRows),
    [lanes, columns, view.collapsed, maxCardRows],
  );
  const list = useAnimatedRef<FlashListRef<LaneRow>>();
  const offset = useScrollOffset(list);
  const [frame, setFrame] = useState({y: 0, height: 0});
  const {togglerOf, noteOffset} = useStickyHeaders(list, view.toggleGroup);
  const isHovered = useStore(store, ({hovered}) =>
    columns.some(({key}) => key === hovered?.groupKey),
  );

  const revealedRow = useMemo(
    () => revealedId && rowHolding(rows, revealedId),
    [rows, revealedId],
  );
  useScrollPosition(list, {
    view,
    rows,
    keyOf: row => (row === revealedRow && revealedId) || row.key,
    revealedId,
  });

  const onScroll = useSlotFinder(store, columns, frame, (y, groupKey) => {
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
  });

  function renderRow(info: ListRenderItemInfo<LaneRow>) {
    const row = info.item;
    const board = {columns, geometry, store};
    if (row.type === 'cards') {
      const height = list.current?.getLayout(info.index)?.height;
      return <LaneCards {...board} row={row} range={range} height={height} />;
    }
    const toggle = togglerOf(info);
    return toggle ? (
      <LaneHeader
        {...board}
        row={row}
        confirmed={view}
        titleStyle={titleStyle}
        onToggle={toggle}
      />
    ) : null;
  }

  return (
    <View
      className="flex-1"
      onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)}>
      <FlashList
        {...PAGE_LIST}
        ref={list}
        testID="lanes"
        data={rows}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        drawDistance={DRAW_DISTANCE}
        stickyHeaderIndices={headerIndices}
        onScroll={event => {
          noteOffset(event.nativeEvent.contentOffset.y);
          onScroll(event);
        }}
        contentContainerStyle={CLEAR_OF_BUTTON}
        refreshControl={useOwnPull(refreshControl)}
      />
      {isHovered && (
        <EdgeScroller
          scroller={list}
          offset={offset}
          pointer={pointer}
          axis="y"
          start={frame.y}
          end={frame.y + frame.height}
        />
      )}
    </View>
  );
});
