import {useDeferredValue, useMemo} from 'react';
import {View} from 'react-native';
import {useAnimatedStyle, type SharedValue} from 'react-native-reanimated';
import type {Group} from '../../../../domain/projectView/grouping';
import {ColumnHeader} from './ColumnHeader';
import {LaneList, type LaneListProps} from './LaneList';

const ONE_COLUMN = {start: 0, end: 1};

/** One column's share of every lane, as a page of a phone's board. */
export function LanePage({
  group,
  ...list
}: Omit<LaneListProps, 'columns' | 'range'> & {group: Group}) {
  const columns = useMemo(() => [group], [group]);
  return (
    <View role="region" aria-label={group.title} className="flex-1">
      <LaneList {...list} columns={columns} range={ONE_COLUMN} />
    </View>
  );
}

interface LaneGridProps extends LaneListProps {
  headers: Group[];
  /** The board's width, and how far it has scrolled sideways. */
  width: number;
  offset: SharedValue<number>;
}

/** Lanes across all columns, under the columns' headers. */
export function LaneGrid({headers, width, offset, ...list}: LaneGridProps) {
  const {stride, gutter, margin} = list.geometry;
  const {start, end} = list.range;
  // A column that comes near adds a card to every row, which React can then draw in slices.
  const range = useDeferredValue(useMemo(() => ({start, end}), [start, end]));
  const pinned = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}],
  }));
  const windowStyle = useMemo(() => [{width}, pinned], [width, pinned]);
  return (
    <View
      className="h-full"
      style={{width: Math.max(width, headers.length * stride + 2 * margin)}}>
      <View className="flex-row" style={{paddingLeft: margin + start * stride}}>
        {headers.slice(start, end).map(header => (
          <View key={header.key} style={{width: stride, paddingLeft: gutter}}>
            <ColumnHeader group={header} />
          </View>
        ))}
      </View>
      <LaneList {...list} range={range} windowStyle={windowStyle} />
    </View>
  );
}
