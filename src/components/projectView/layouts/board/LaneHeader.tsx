import clsx from 'clsx';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useStore} from 'zustand';
import type {Group} from '../../../../domain/projectView/grouping';
import {cellAt, type Grid} from '../../../../domain/projectView/swimlanes';
import {GroupHeader} from '../GroupHeader';
import type {WindowStyle} from '../usePinnedPull';
import type {BoardGeometry} from './columnModel';
import type {DragStore} from './dragStore';
import {holdsJust, type HeaderRow} from './laneModel';

export interface LaneHeaderProps {
  row: HeaderRow;
  /** Without the moves that are pending, for the count. */
  confirmed: Grid;
  columns: readonly Group[];
  geometry: BoardGeometry;
  windowStyle?: WindowStyle;
  store: DragStore;
  onToggle(): void;
}

/** A lane's band. Where the lane shows no cards, the band itself takes a drop. */
export function LaneHeader({
  row,
  confirmed,
  columns,
  geometry: {stride, gutter, margin},
  windowStyle,
  store,
  onToggle,
}: LaneHeaderProps) {
  const {lane, isCollapsed, showsCards} = row;
  const pageKey = columns.length === 1 ? columns[0]?.key : undefined;
  const share = pageKey
    ? cellAt(confirmed, pageKey, lane.key)
    : confirmed.lanes?.find(({key}) => key === lane.key);
  const counted = {...lane, entries: share?.entries ?? []};
  const isPending = share !== lane && !holdsJust(row, counted.entries);
  const hovered = useStore(store, state =>
    !showsCards && state.hovered?.laneKey === lane.key
      ? state.hovered
      : undefined,
  );
  const place = columns.findIndex(({key}) => key === hovered?.groupKey);
  return (
    <View className="border-t border-line bg-panel">
      <Animated.View style={windowStyle}>
        <GroupHeader
          group={counted}
          isCollapsed={isCollapsed}
          isPending={isPending}
          isBand
          hasQuickAdd={false}
          onToggle={onToggle}
        />
      </Animated.View>
      {place >= 0 && (
        <View
          testID="drop-line"
          style={{
            left: margin + place * stride + gutter / 2,
            width: stride - gutter,
          }}
          className={clsx(
            'absolute inset-y-1 rounded-md border-2',
            hovered?.isRefused ? 'border-bad' : 'border-brand',
          )}
        />
      )}
    </View>
  );
}
