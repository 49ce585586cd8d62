import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useState} from 'react';
import {View} from 'react-native';
import {useScrollOffset, type AnimatedRef} from 'react-native-reanimated';
import {useStore} from 'zustand';
import type {Group} from '../../../../domain/projectView/grouping';
import {PAGE_LIST} from '../../../layout';
import {usePacedRows} from '../pacing';
import {usePinnedPull, type WindowStyle} from '../usePinnedPull';
import type {Slot} from './dragStore';
import {EdgeScroller} from './EdgeScroller';
import type {CardDrag} from './useCardDrag';
import {useOwnPull} from './useOwnPull';
import {useSlotFinder} from './useSlotFinder';

interface DropListProps<Row> extends Omit<FlashListProps<Row>, 'onScroll'> {
  data: readonly Row[];
  list: AnimatedRef<FlashListRef<Row>>;
  columns: readonly Group[];
  drag: CardDrag;
  /** The slot at a height in the list. */
  findSlot(y: number, groupKey: string): Slot;
  windowStyle?: WindowStyle;
  onOffset?(y: number): void;
}

/** A list of one or more columns' cards, which takes a dragged card and scrolls under it. */
export function DropList<Row>({
  list,
  columns,
  drag: {store, pointer},
  findSlot,
  windowStyle,
  onOffset,
  refreshControl,
  ...rows
}: DropListProps<Row>) {
  const offset = useScrollOffset(list);
  const [frame, setFrame] = useState({y: 0, height: 0});
  const aimAt = useSlotFinder(store, columns, frame, findSlot);
  const paceAt = usePacedRows(rows.data);
  const {pull, spinner} = usePinnedPull(
    useOwnPull(refreshControl),
    windowStyle,
  );
  const isHovered = useStore(store, ({hovered}) =>
    columns.some(({key}) => key === hovered?.groupKey),
  );
  return (
    <View
      className="flex-1"
      onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)}>
      <FlashList
        {...PAGE_LIST}
        {...rows}
        ref={list}
        refreshControl={pull}
        onScroll={({nativeEvent: {contentOffset}}) => {
          paceAt(contentOffset.y);
          onOffset?.(contentOffset.y);
          aimAt(contentOffset.y);
        }}
      />
      {spinner}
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
}
