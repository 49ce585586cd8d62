import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  cloneElement,
  memo,
  useCallback,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import type {Group} from '../../../domain/projectView/grouping';
import {useIsWide} from '../../../theme';
import {EmptyState, Spinner} from '../../common';
import {CLEAR_OF_BUTTON, PAGE_LIST} from '../../layout';
import {GroupHeader} from './GroupHeader';
import {listModelOf, type EntryRow, type ListRow} from './rowModel';
import {Deferred, useStaggeredRender} from './staggeredRender';
import type {ItemLayoutProps} from './types';
import {useScrollPosition} from './useScrollPosition';
import {useStickyHeaders} from './useStickyHeaders';

/** FlashList's default on phones, which it doesn't return to by itself. */
const DRAW_DISTANCE = 250;

const NO_ITEMS = (
  <EmptyState
    icon="square-kanban"
    title="No items yet"
    detail="Issues, pull requests and drafts show up here once they’re added."
  />
);

const SPINNER = (
  <View className="mt-3 self-center rounded-full border border-line bg-card p-2">
    <Spinner label="Refreshing" tone="brand-ink" />
  </View>
);
const ABOVE_THE_LIST = {progressViewOffset: -200};

const keyOf = (row: ListRow) => row.key;
const typeOf = (row: ListRow) => row.type;

/** Its functions must keep their identity, or every row is drawn again. */
interface GroupedListProps extends ItemLayoutProps {
  isComplete: boolean;
  /** The view's groups, unless given. */
  groups?: readonly Group[];
  renderEntry(row: EntryRow): ReactElement;
  /** Places a group's header or the empty state within the list's width. */
  renderFrame(content: ReactElement): ReactElement;
  /** It is wider than the window, and its headers are bands. */
  scrollsSideways?: boolean;
  drawDistance?: number;
}

const Rows = memo(function GroupedRows({
  view,
  groups = view.groups,
  revealedId,
  refreshControl,
  isComplete,
  renderEntry,
  renderFrame,
  scrollsSideways,
  drawDistance,
}: GroupedListProps) {
  const {collapsed, toggleGroup} = view;
  const {rows, headerIndices} = useMemo(
    () => listModelOf(groups, collapsed),
    [groups, collapsed],
  );
  const list = useRef<FlashListRef<ListRow>>(null);
  const {togglerOf, noteOffset} = useStickyHeaders(list, toggleGroup);
  useScrollToTop(list);
  useScrollPosition(list, {view, rows, keyOf, revealedId});

  const renderRow = useCallback(
    (info: ListRenderItemInfo<ListRow>) => {
      const row = info.item;
      if (row.type === 'entry') {
        return renderEntry(row);
      }
      const toggle = togglerOf(info);
      return !toggle
        ? null
        : renderFrame(
            <GroupHeader
              group={row.group}
              isCollapsed={row.isCollapsed}
              isBand={scrollsSideways}
              onToggle={toggle}
            />,
          );
    },
    [togglerOf, renderEntry, renderFrame, scrollsSideways],
  );

  return (
    <FlashList
      {...PAGE_LIST}
      ref={list}
      testID="item-list"
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderRow}
      drawDistance={drawDistance}
      stickyHeaderIndices={headerIndices}
      onScroll={({nativeEvent}) => noteOffset(nativeEvent.contentOffset.y)}
      contentContainerStyle={CLEAR_OF_BUTTON}
      refreshControl={refreshControl}
      ListFooterComponent={
        view.totalCount === 0 && isComplete ? renderFrame(NO_ITEMS) : undefined
      }
    />
  );
});

/**
 * Rows under headers that fold and stay in view. Finding the rows, drawing
 * those in view and drawing ahead take a task each.
 */
export function GroupedList({
  drawDistance = DRAW_DISTANCE,
  ...props
}: GroupedListProps) {
  const turn = useStaggeredRender(props.view.state, 2);
  const {refreshControl, scrollsSideways, renderFrame} = props;
  // The platform centres its spinner on the list's whole width, often out of sight.
  const pull = useMemo(
    () =>
      refreshControl && scrollsSideways
        ? cloneElement(refreshControl, ABOVE_THE_LIST)
        : refreshControl,
    [refreshControl, scrollsSideways],
  );
  return (
    <View className="flex-1">
      {/* Moving the tab bar resets a list's scroll position without telling it. */}
      <Deferred key={String(useIsWide())} isDue={turn > 0}>
        <Rows
          {...props}
          refreshControl={pull}
          drawDistance={turn === 1 ? 0 : drawDistance}
        />
      </Deferred>
      {scrollsSideways && pull?.props.refreshing && (
        <View className="pointer-events-none absolute">
          {renderFrame(SPINNER)}
        </View>
      )}
    </View>
  );
}
