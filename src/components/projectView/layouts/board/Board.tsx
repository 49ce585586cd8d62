import {useRef, useState, type ComponentRef, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {
  useAnimatedRef,
  useReducedMotion,
  useScrollOffset,
} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {groupingNoun} from '../../../../domain/projectView/grouping';
import {useProjectDisabledReasonOf} from '../../../../stores/edit/disabledReasons';
import {useDisplay} from '../../../../stores/preferences/displayStore';
import {moveEntry} from '../../../../stores/projectItem/itemMoves';
import {useAskedView} from '../../../../stores/projectView/askedView';
import {useAccount, useServices} from '../../../../stores/scope';
import {useItemControls} from '../../itemsContext';
import type {ItemLayoutProps} from '../types';
import {useStaggeredRender, Deferred} from '../staggeredRender';
import {Column} from './Column';
import {columnAt, pagedGeometryOf, wideGeometryOf} from './columnModel';
import {ColumnTabs} from './ColumnTabs';
import {EdgeScroller} from './EdgeScroller';
import {LiftedCard} from './LiftedCard';
import {useCardDrag} from './useCardDrag';

/** The gesture leaves out the quick add field, where holding selects text. */
const QUICK_ADD_HEIGHT = 120;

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
  const view = useAskedView(layout.view);
  const {groups} = view;
  const headers = groups.map(
    group => layout.view.groups.find(({key}) => key === group.key) ?? group,
  );
  const account = useAccount();
  const disabledReasonOf = useProjectDisabledReasonOf();
  const {isSelecting, offerMove} = useItemControls();
  const columnWidth = useDisplay(({display}) => display.boardColumnWidth);
  const geometry = isPaged
    ? pagedGeometryOf(width)
    : wideGeometryOf(width, columnWidth, groups.length);
  const {stride, gutter, margin} = geometry;

  const scroller = useAnimatedRef<ComponentRef<typeof ScrollView>>();
  const offset = useScrollOffset(scroller);
  const scrollX = useRef(0);
  const height = useRef(0);
  const [scrolledTo, setScrolledTo] = useState(0);
  const leading = Math.min(scrolledTo, groups.length - 1);
  const turn = useStaggeredRender(view.state, width / stride + 1);
  const animated = !useReducedMotion();

  const {gesture, drag} = useCardDrag(
    {
      view,
      geometry,
      offerMove,
      haptics: useServices().haptics,
      scrollX: () => scrollX.current,
      contains: ({x, y}) =>
        x >= 0 && x <= width && y >= 0 && y <= height.current,
      canMove: ({project}) => !disabledReasonOf(project),
      move: (entry, move) => moveEntry(account, entry, move),
    },
    {
      enabled: !isSelecting,
      hitSlop: {bottom: quickAdd ? -QUICK_ADD_HEIGHT : 0},
    },
  );
  const isDragging = useStore(
    drag.store,
    state => state.hovered !== undefined || state.isOutside,
  );
  const originKey = useStore(drag.store, state => state.lifted?.groupKey);

  function noteScroll(x: number) {
    scrollX.current = x;
    drag.store.getState().aim();
    setScrolledTo(columnAt(x + stride / 2, geometry, groups.length));
  }

  // A column that holds the touch or the keyboard stays, however far away.
  const isMounted = (key: string, index: number) =>
    (index >= leading - 1 && index < leading + width / stride + 0.5) ||
    key === originKey ||
    key === quickAddKey;

  return (
    <>
      {isPaged && (
        <ColumnTabs
          groups={headers}
          page={leading}
          onTurn={page =>
            scroller.current?.scrollTo({x: page * stride, animated})
          }
        />
      )}
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View
          collapsable={false}
          className="flex-1"
          onLayout={({nativeEvent}) =>
            (height.current = nativeEvent.layout.height)
          }
          // Runs before the touched card's own, so a touch beside the cards lifts none.
          onStartShouldSetResponderCapture={() => {
            drag.store.getState().touch(undefined);
            return false;
          }}>
          <ScrollView
            ref={scroller}
            testID="board"
            horizontal
            pagingEnabled={isPaged}
            showsHorizontalScrollIndicator={!isPaged}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{paddingHorizontal: margin}}
            scrollEventThrottle={16}
            onScroll={({nativeEvent}) =>
              noteScroll(nativeEvent.contentOffset.x)
            }>
            {groups.map((group, index) => (
              <View
                key={group.key}
                className={isPaged ? 'h-full pb-2' : 'h-full pb-4'}
                style={{width: stride, paddingHorizontal: gutter}}>
                {isMounted(group.key, index) && (
                  <Deferred isDue={index - leading < turn}>
                    <Column
                      {...layout}
                      group={group}
                      drag={drag}
                      header={isPaged ? undefined : headers[index]}
                      footer={group.key === quickAddKey && quickAdd}
                    />
                  </Deferred>
                )}
              </View>
            ))}
          </ScrollView>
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
  const {isSelecting} = useItemControls();
  const [width, setWidth] = useState(0);
  // Pages of another width, or other columns, start again from the first.
  const key = `${props.isPaged && width}/${groupingNoun(props.view.grouping)}`;
  return (
    <View
      className={isSelecting && !props.isPaged ? 'flex-1 pt-4' : 'flex-1'}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}>
      {width > 0 && <Columns key={key} {...props} width={width} />}
    </View>
  );
}
