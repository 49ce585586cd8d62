import {useMemo, useRef, useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useStore} from 'zustand';
import {
  groupingNoun,
  type Group,
} from '../../../../domain/projectView/grouping';
import {useProjectDisabledReasonOf} from '../../../../stores/edit/disabledReasons';
import {useDisplay} from '../../../../stores/preferences/displayStore';
import {moveEntry} from '../../../../stores/projectItem/itemMoves';
import {askedView} from '../../../../stores/projectView/askedView';
import {announceLostDrag} from '../../../../stores/projectView/lostDrag';
import {useAccount, useServices} from '../../../../stores/scope';
import {useStaggeredRender} from '../../../common';
import {useItemControls} from '../../itemsContext';
import {Deferred, useDrawnSteps} from '../pacing';
import type {ItemLayoutProps} from '../types';
import {CARD_INSET, Column} from './Column';
import {pagedGeometryOf, wideGeometryOf} from './columnModel';
import {ColumnTabs} from './ColumnTabs';
import {EdgeScroller} from './EdgeScroller';
import {LiftedCard} from './LiftedCard';
import {LaneGrid, LanePage} from './Swimlanes';
import {useCardDrag} from './useCardDrag';
import {useColumnScroll} from './useColumnScroll';

/** The gesture leaves out the quick add field, where holding selects text. */
const QUICK_ADD_HEIGHT = 120;

interface BoardProps extends ItemLayoutProps {
  /** One column a page, as on a phone. */
  isPaged: boolean;
  /** Stands at the foot of the column with this key, or under the swimlanes. */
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
  const steps = useDrawnSteps();
  const view = useMemo(
    () => askedView(steps, layout.view),
    [steps, layout.view],
  );
  const {groups, lanes} = view;
  const headers = groups.map(
    group => layout.view.groups.find(({key}) => key === group.key) ?? group,
  );
  const account = useAccount();
  const disabledReasonOf = useProjectDisabledReasonOf();
  const {isSelecting, offerMove} = useItemControls();
  const columnWidth = useDisplay(({display}) => display.boardColumnWidth);
  const geometry = useMemo(
    () =>
      isPaged
        ? pagedGeometryOf(width)
        : wideGeometryOf(width, columnWidth, groups.length),
    [isPaged, width, columnWidth, groups.length],
  );
  const {stride, gutter, margin} = geometry;

  const {scroller, offset, leading, scrollX, turnTo, noteScroll} =
    useColumnScroll({...layout, view}, geometry, width);
  const height = useRef(0);
  // Each column has a list of its own to lay out, which takes a task.
  const turn = useStaggeredRender(view.state, lanes ? 0 : width / stride);
  const range = {
    start: Math.max(0, leading - 1),
    end: Math.ceil(leading + width / stride + 0.5),
  };

  const {gesture, drag} = useCardDrag(
    {
      view,
      geometry,
      offerMove,
      haptics: useServices().haptics,
      scrollX,
      contains: ({x, y}) =>
        x >= 0 && x <= width && y >= 0 && y <= height.current,
      canMove: ({project}) => !disabledReasonOf(project),
      move: (entry, move) => moveEntry(account, entry, move),
      announceLoss: entry => announceLostDrag(account, entry),
    },
    {
      enabled: !isSelecting,
      hitSlop: {bottom: quickAdd && !lanes ? -QUICK_ADD_HEIGHT : 0},
    },
  );
  const isDragging = useStore(
    drag.store,
    state => state.hovered !== undefined || state.isOutside,
  );
  const touchedKey = useStore(drag.store, state => state.lifted?.touchedKey);

  // A column that holds the touch or the keyboard stays, however far away.
  const isMounted = (key: string, index: number) =>
    (index >= range.start && index < range.end) ||
    key === touchedKey ||
    key === quickAddKey;

  const renderColumn = (group: Group, index: number) =>
    lanes ? (
      <LanePage
        {...layout}
        group={group}
        lanes={lanes}
        geometry={geometry}
        drag={drag}
      />
    ) : (
      <View
        className={isPaged ? 'flex-1 pb-2' : 'flex-1 pb-4'}
        style={{paddingHorizontal: gutter}}>
        <Column
          state={view.state}
          revealedId={layout.revealedId}
          refreshControl={layout.refreshControl}
          group={group}
          drag={drag}
          header={isPaged ? undefined : headers[index]}
          footer={group.key === quickAddKey && quickAdd}
        />
      </View>
    );

  return (
    <>
      {isPaged && (
        <ColumnTabs groups={headers} page={leading} onTurn={turnTo} />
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
            contentContainerStyle={!lanes && {paddingHorizontal: margin}}
            scrollEventThrottle={16}
            onScroll={({nativeEvent}) => {
              noteScroll(nativeEvent.contentOffset.x);
              drag.store.getState().aim();
            }}>
            {lanes && !isPaged ? (
              <LaneGrid
                {...layout}
                columns={groups}
                headers={headers}
                lanes={lanes}
                range={range}
                geometry={geometry}
                width={width}
                offset={offset}
                drag={drag}
              />
            ) : (
              groups.map((group, index) => (
                <View
                  key={group.key}
                  className="h-full"
                  style={{width: stride}}>
                  {isMounted(group.key, index) && (
                    <Deferred isDue={index <= leading + turn}>
                      {renderColumn(group, index)}
                    </Deferred>
                  )}
                </View>
              ))
            )}
          </ScrollView>
          <LiftedCard
            drag={drag}
            width={stride - 2 * (gutter + (lanes ? 0 : CARD_INSET))}
          />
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
      {lanes && quickAdd ? (
        <View className="border-t border-line bg-panel px-4 py-3">
          {quickAdd}
        </View>
      ) : null}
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
