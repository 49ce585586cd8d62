import type {FlashListRef} from '@shopify/flash-list';
import clsx from 'clsx';
import {memo, useCallback, useMemo, type ReactNode} from 'react';
import {View} from 'react-native';
import {useAnimatedRef} from 'react-native-reanimated';
import {useStore} from 'zustand';
import type {Entry} from '../../../../domain/project';
import type {Group} from '../../../../domain/projectView/grouping';
import type {ViewState} from '../../../../stores/projectView/viewStateStore';
import {Text} from '../../../common';
import {CLEAR_OF_BUTTON} from '../../../layout';
import type {ItemLayoutProps} from '../types';
import {useScrollPosition} from '../useScrollPosition';
import {BoardCard} from './BoardCard';
import {ColumnHeader} from './ColumnHeader';
import {cardsOf, slotAt, type CardFrame} from './columnModel';
import {DropList} from './DropList';
import type {CardDrag} from './useCardDrag';

/** From a column's outer edge to its cards: its border, and their margin. */
export const CARD_INSET = 11;

/** Less than a list's usual, since several columns draw at once. */
const DRAW_DISTANCE = 150;

const NO_CARDS = (
  <Text size="footnote" tone="ink-faint" className="py-6 text-center">
    No items
  </Text>
);

const keyOf = ({item}: Entry) => item.id;

function useCards(group: Group, {store}: CardDrag): Entry[] {
  const gap = useStore(store, state =>
    [state.lifted, state.gap].some(
      dropPosition => dropPosition?.groupKey === group.key,
    )
      ? state.gap
      : undefined,
  );
  return useMemo(() => cardsOf(group, gap), [group, gap]);
}

interface ColumnProps extends Omit<ItemLayoutProps, 'view'> {
  /** Not the whole view, which changes with every column's cards. */
  state: ViewState;
  /** With the moves that are pending. */
  group: Group;
  /** Without them, for its count. A paged board has its headers elsewhere. */
  header?: Group;
  drag: CardDrag;
  footer?: ReactNode;
}

export const Column = memo(function CardColumn({
  state,
  group,
  drag,
  header,
  footer,
  revealedId,
  refreshControl,
}: ColumnProps) {
  const {store} = drag;
  const cards = useCards(group, drag);
  const hovered = useStore(store, ({hovered: cell}) =>
    cell?.groupKey === group.key ? cell : undefined,
  );
  const list = useAnimatedRef<FlashListRef<Entry>>();
  useScrollPosition(list, {state, rows: cards, keyOf, revealedId});

  function findSlot(y: number) {
    const liftedId = store.getState().lifted?.entry.item.id;
    // Only down to the finger, since this runs at its every move.
    const frames: CardFrame[] = [];
    while (frames.length < cards.length) {
      const frame = list.current?.getLayout(frames.length);
      if (!frame || frame.y > y) {
        break;
      }
      frames.push(frame);
    }
    const gapIndex = cards
      .slice(0, frames.length)
      .findIndex(({item}) => item.id === liftedId);
    return {index: slotAt(y, frames, gapIndex)};
  }

  const renderCard = useCallback(
    ({item}: {item: Entry}) => (
      <BoardCard entry={item} store={store} className="mx-2.5" />
    ),
    [store],
  );

  return (
    <View
      role="region"
      aria-label={group.title}
      className={clsx(
        'flex-1 overflow-hidden rounded-lg border bg-panel',
        !hovered && 'border-line',
        hovered && (hovered.isRefused ? 'border-bad' : 'border-brand'),
      )}>
      <View className="min-h-2.5 pl-3.5">
        {header && <ColumnHeader group={header} />}
      </View>
      <DropList
        list={list}
        columns={[group]}
        drag={drag}
        findSlot={findSlot}
        data={cards}
        keyExtractor={keyOf}
        renderItem={renderCard}
        drawDistance={DRAW_DISTANCE}
        contentContainerStyle={footer ? undefined : CLEAR_OF_BUTTON}
        refreshControl={refreshControl}
        ListEmptyComponent={NO_CARDS}
      />
      {footer ? (
        <View className="border-t border-line px-2.5 py-3">{footer}</View>
      ) : null}
    </View>
  );
});
