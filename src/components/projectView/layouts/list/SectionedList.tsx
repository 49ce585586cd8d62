import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import type {Entry} from '../../../../domain/project';
import {CardSlice} from '../../../common';
import {CLEAR_OF_BUTTON, COLUMN, PAGE_LIST} from '../../../layout';
import {EntryButton} from '../../card/EntryButton';
import {GroupHeader} from '../GroupHeader';
import {useStaggeredRender, Deferred} from '../staggeredRender';
import type {ItemLayoutProps} from '../types';
import {useScrollPosition} from '../useScrollPosition';
import {listModelOf, type ListRow} from './rowModel';

/** FlashList's default on phones, which it doesn't return to by itself. */
const DRAW_DISTANCE = 250;

const keyOf = (row: ListRow) => row.key;
const typeOf = (row: ListRow) => row.type;

const EntryRow = memo(function Slice({
  entry,
  ...edges
}: {
  entry: Entry;
  first: boolean;
  last: boolean;
}) {
  return (
    <View className={COLUMN}>
      <CardSlice {...edges}>
        <EntryButton entry={entry} />
      </CardSlice>
    </View>
  );
});

type ListProps = ItemLayoutProps & {footer?: ReactElement};

const Sections = memo(function SectionRows({
  view,
  revealedId,
  refreshControl,
  footer,
  drawDistance,
}: ListProps & {drawDistance: number}) {
  const {groups, collapsed, toggleGroup} = view;
  const {rows, headerIndices} = useMemo(
    () => listModelOf(groups, collapsed),
    [groups, collapsed],
  );
  const list = useRef<FlashListRef<ListRow>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  useScrollToTop(list);
  useScrollPosition(list, {view, rows, keyOf, revealedId});

  const renderRow = useCallback(
    ({item: row, index, target}: ListRenderItemInfo<ListRow>) => {
      if (row.type === 'entry') {
        return <EntryRow entry={row.entry} first={row.first} last={row.last} />;
      }
      const isPinned = target === 'StickyHeader';
      const toggle = () => {
        // Folding from deep inside a section would otherwise end far below it.
        if (isPinned) {
          list.current?.scrollToOffset({
            offset: list.current.getLayout(index)?.y ?? 0,
            animated: false,
          });
        }
        toggleGroup(row.key);
      };
      return isPinned && !isScrolled ? null : (
        <View className={`${COLUMN} bg-page`}>
          <GroupHeader
            group={row.group}
            isCollapsed={row.isCollapsed}
            onToggle={toggle}
          />
        </View>
      );
    },
    [isScrolled, toggleGroup],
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
      onScroll={({nativeEvent}) =>
        setIsScrolled(nativeEvent.contentOffset.y > 0)
      }
      contentContainerStyle={CLEAR_OF_BUTTON}
      refreshControl={refreshControl}
      ListFooterComponent={footer}
    />
  );
});

/** Finding the rows, drawing those in view and drawing ahead take a task each. */
export function SectionedList(props: ListProps) {
  const turn = useStaggeredRender(props.view.state, 2);
  return (
    <Deferred isDue={turn > 0}>
      <Sections {...props} drawDistance={turn === 1 ? 0 : DRAW_DISTANCE} />
    </Deferred>
  );
}
