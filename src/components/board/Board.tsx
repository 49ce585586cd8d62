import {useRef, useState, type ReactNode} from 'react';
import {FlatList, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {
  useAnimatedRef,
  useReducedMotion,
  useScrollOffset,
} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {groupingNoun, type Group} from '../../domain/grouping';
import {useEditBarrierOf} from '../../stores/editBarrier';
import {moveEntry} from '../../stores/itemMoves';
import {usePreferences} from '../../stores/preferencesStore';
import {useAccount} from '../../stores/scope';
import {useItemControls, type ItemLayoutProps} from '../project';
import {Column} from './Column';
import {columnAt, geometryOf} from './columnModel';
import {ColumnTabs} from './ColumnTabs';
import {EdgeScroller} from './EdgeScroller';
import {LiftedCard} from './LiftedCard';
import {useCardDrag} from './useCardDrag';

interface BoardProps extends ItemLayoutProps {
  /** One column a page, as on a phone. */
  isPaged: boolean;
  /** Stands at the foot of the column with this key. */
  quickAdd?: ReactNode;
  quickAddKey?: string;
}

function Columns({
  width,
  isPaged,
  quickAdd,
  quickAddKey,
  ...layout
}: BoardProps & {width: number}) {
  const {view} = layout;
  const {groups} = view;
  const account = useAccount();
  const barrierOf = useEditBarrierOf();
  const {isSelecting, offerMove} = useItemControls();
  const columnWidth = usePreferences(({display}) => display.boardColumnWidth);
  const geometry = geometryOf(columnWidth, isPaged ? width : undefined);
  const {stride, gutter, margin} = geometry;

  const scroller = useAnimatedRef<FlatList<Group>>();
  const offset = useScrollOffset(scroller);
  const scrollX = useRef(0);
  const [page, setPage] = useState(0);
  const animated = !useReducedMotion();

  const {gesture, drag} = useCardDrag(
    {
      view,
      geometry,
      offerMove,
      scrollX: () => scrollX.current,
      canMove: ({project}) => !barrierOf(project),
      move: (entry, move) => moveEntry(account, entry, move),
    },
    // Holding the quick add field has to select text.
    !isSelecting && !quickAdd,
  );
  const isDragging = useStore(drag.store, state => state.hovered !== undefined);

  function noteScroll(x: number) {
    scrollX.current = x;
    drag.store.getState().aim();
    setPage(isPaged ? columnAt(x + width / 2, geometry, groups.length) : 0);
  }

  return (
    <>
      {isPaged && (
        <ColumnTabs
          groups={groups}
          page={Math.min(page, groups.length - 1)}
          onTurn={index => scroller.current?.scrollToIndex({index, animated})}
        />
      )}
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View collapsable={false} className="flex-1">
          <FlatList
            ref={scroller}
            testID="board"
            horizontal
            pagingEnabled={isPaged}
            showsHorizontalScrollIndicator={!isPaged}
            keyboardShouldPersistTaps="handled"
            removeClippedSubviews={false}
            data={groups}
            initialNumToRender={Math.ceil(width / stride)}
            maxToRenderPerBatch={1}
            windowSize={isPaged ? 3 : 2}
            getItemLayout={(_, index) => ({
              index,
              length: stride,
              offset: margin + index * stride,
            })}
            contentContainerStyle={{paddingHorizontal: margin}}
            scrollEventThrottle={16}
            onScroll={({nativeEvent}) =>
              noteScroll(nativeEvent.contentOffset.x)
            }
            renderItem={({item: group}) => (
              <View
                className={isPaged ? 'pb-2' : 'pb-4'}
                style={{width: stride, paddingHorizontal: gutter}}>
                <Column
                  {...layout}
                  group={group}
                  drag={drag}
                  hasHeader={!isPaged}
                  footer={group.key === quickAddKey && quickAdd}
                />
              </View>
            )}
          />
          <LiftedCard drag={drag} columnWidth={stride - 2 * gutter} />
          {isDragging && (
            <EdgeScroller
              scroller={scroller}
              offset={offset}
              pointer={drag.pointer}
              axis="x"
              start={0}
              end={width}
              pageSize={isPaged ? stride : undefined}
            />
          )}
        </View>
      </GestureDetector>
    </>
  );
}

/** Groups as columns. Only the columns and cards in or near view are mounted. */
export function Board(props: BoardProps) {
  const [width, setWidth] = useState(0);
  // Pages of another width, or other columns, start again from the first.
  const key = `${props.isPaged && width}/${groupingNoun(props.view.grouping)}`;
  return (
    <View
      className="flex-1"
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}>
      {width > 0 && <Columns key={key} {...props} width={width} />}
    </View>
  );
}
