import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {memo, useCallback, useMemo, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import type {Entry} from '../../../domain/project';
import type {Group} from '../../../domain/projectView/grouping';
import {useIsWide} from '../../../theme';
import {EmptyState, useStaggeredRender} from '../../common';
import {CLEAR_OF_BUTTON, COLUMN, PAGE_LIST} from '../../layout';
import {GroupHeader} from './GroupHeader';
import {usePacedRows} from './pacing';
import {
  edgesAt,
  isHeader,
  listModelOf,
  rowKeyOf,
  type ListRow,
  type RowEdges,
} from './rowModel';
import type {ItemLayoutProps} from './types';
import {usePinnedPull, type WindowStyle} from './usePinnedPull';
import {useScrollPosition} from './useScrollPosition';
import {useStickyHeaders} from './useStickyHeaders';

/** Three rows, since each has many cells or a bar. */
const WIDE_DRAW_DISTANCE = 132;

const NO_ITEMS = (
  <EmptyState
    icon="square-kanban"
    title="No items yet"
    detail="Issues, pull requests and drafts show up here once they’re added."
  />
);

const typeOf = (row: ListRow) => (isHeader(row) ? 'header' : 'entry');

/** `renderEntry` and `windowStyle` must keep their identity, or every row is drawn again. */
interface GroupedListProps extends ItemLayoutProps {
  isComplete: boolean;
  /** The view's groups, unless given. */
  groups?: readonly Group[];
  renderEntry(entry: Entry, edges: RowEdges): ReactElement;
  /** For a list that is wider than the window. Its headers are then bands. */
  windowStyle?: WindowStyle;
}

/** Places a group's header or the empty state within the window. */
const framed = (content: ReactElement, windowStyle: WindowStyle) =>
  windowStyle ? (
    <Animated.View style={windowStyle}>{content}</Animated.View>
  ) : (
    <View className={`${COLUMN} bg-page`}>{content}</View>
  );

const Rows = memo(function GroupedRows({
  view,
  groups = view.groups,
  revealedId,
  refreshControl,
  isComplete,
  renderEntry,
  windowStyle,
}: GroupedListProps) {
  const {state, collapsed, toggleGroup} = view;
  const {rows, headerIndices} = useMemo(
    () => listModelOf(groups, collapsed),
    [groups, collapsed],
  );
  const list = useRef<FlashListRef<ListRow>>(null);
  const {togglerOf, noteOffset} = useStickyHeaders(list, toggleGroup);
  const paceAt = usePacedRows(rows);
  const {pull, spinner} = usePinnedPull(refreshControl, windowStyle);
  useScrollToTop(list);
  useScrollPosition(list, {state, rows, keyOf: rowKeyOf, revealedId});

  const renderRow = useCallback(
    (info: ListRenderItemInfo<ListRow>) => {
      const row = info.item;
      if (!isHeader(row)) {
        return renderEntry(row, edgesAt(rows, info.index));
      }
      const toggle = togglerOf(row.group.key, info);
      return !toggle
        ? null
        : framed(
            <GroupHeader
              group={row.group}
              isCollapsed={row.isCollapsed}
              isBand={Boolean(windowStyle)}
              onToggle={toggle}
            />,
            windowStyle,
          );
    },
    [rows, togglerOf, renderEntry, windowStyle],
  );

  return (
    <View className="flex-1">
      <FlashList
        {...PAGE_LIST}
        ref={list}
        testID="item-list"
        data={rows}
        keyExtractor={rowKeyOf}
        getItemType={typeOf}
        renderItem={renderRow}
        drawDistance={windowStyle ? WIDE_DRAW_DISTANCE : undefined}
        stickyHeaderIndices={headerIndices}
        onScroll={({nativeEvent: {contentOffset}}) => {
          paceAt(contentOffset.y);
          noteOffset(contentOffset.y);
        }}
        contentContainerStyle={CLEAR_OF_BUTTON}
        refreshControl={pull}
        ListFooterComponent={
          view.totalCount === 0 && isComplete
            ? framed(NO_ITEMS, windowStyle)
            : undefined
        }
      />
      {spinner}
    </View>
  );
});

/** Rows under headers that fold and stay in view. */
export function GroupedList(props: GroupedListProps) {
  const isWide = useIsWide();
  // A table's or roadmap's own frame takes the first task.
  if (useStaggeredRender(undefined, 1) === 0 && props.windowStyle) {
    return null;
  }
  // Moving the tab bar resets a list's scroll position without telling it.
  return <Rows key={String(isWide)} {...props} />;
}
