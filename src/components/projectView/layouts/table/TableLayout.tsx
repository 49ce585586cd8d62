import {useCallback, useMemo, useState, type ComponentRef} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {
  useAnimatedRef,
  useAnimatedStyle,
  useScrollOffset,
} from 'react-native-reanimated';
import {isSameList} from '../../../../domain/lists';
import type {Entry} from '../../../../domain/project';
import {nestSubIssues} from '../../../../domain/projectView/nesting';
import {MAX_TEXT_SCALE} from '../../../common';
import {useItemControls} from '../../itemsContext';
import {GroupedList} from '../GroupedList';
import {Measured} from '../Measured';
import type {LayoutProps} from '../types';
import {CellPicker} from './CellPicker';
import {columnsAt, tableGeometryOf} from './columnModel';
import {
  ColumnsContext,
  TableContext,
  type CellAddress,
  type Table,
} from './tableContext';
import {TableHeader} from './TableHeader';
import {TableRow} from './TableRow';

function Grid({width, ...layout}: LayoutProps & {width: number}) {
  const {view} = layout;
  const {fields, projects} = useItemControls().look;
  const textScale = Math.min(
    Math.max(useWindowDimensions().fontScale, 1),
    MAX_TEXT_SCALE,
  );
  const geometry = useMemo(
    () => tableGeometryOf(fields, projects, width, textScale),
    [fields, projects, width, textScale],
  );
  const {groups, depths} = useMemo(
    () => nestSubIssues(view.groups),
    [view.groups],
  );

  const scroller = useAnimatedRef<ComponentRef<typeof ScrollView>>();
  const offset = useScrollOffset(scroller);
  const pinned = useAnimatedStyle(() => ({
    transform: [{translateX: offset.value}],
  }));
  // Follows the offset only when that brings other columns near the window.
  const [drawnOffset, setDrawnOffset] = useState(0);
  const columns = useMemo(
    () => columnsAt(geometry, drawnOffset),
    [geometry, drawnOffset],
  );
  const [edited, setEdited] = useState<CellAddress>();
  const table = useMemo<Table>(
    () => ({
      titleWidth: geometry.titleWidth,
      pinned,
      editCell: setEdited,
    }),
    [geometry.titleWidth, pinned],
  );
  const editedEntry =
    edited && view.entries.find(({item}) => item.id === edited.itemId);

  const renderEntry = useCallback(
    (entry: Entry) => (
      <TableRow entry={entry} depth={depths.get(entry.item.id) ?? 0} />
    ),
    [depths],
  );
  const windowStyle = useMemo(() => [{width}, pinned], [width, pinned]);

  return (
    <TableContext value={table}>
      <ScrollView
        ref={scroller}
        testID="table"
        horizontal
        bounces={false}
        overScrollMode="never"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({nativeEvent: {contentOffset}}) => {
          if (!isSameList(columnsAt(geometry, contentOffset.x), columns)) {
            setDrawnOffset(contentOffset.x);
          }
        }}>
        <View className="h-full" style={{width: geometry.totalWidth}}>
          <TableHeader
            scope={view.scope}
            sort={view.sort}
            columns={geometry.columns}
          />
          <ColumnsContext value={columns}>
            <GroupedList
              {...layout}
              groups={groups}
              renderEntry={renderEntry}
              windowStyle={windowStyle}
            />
          </ColumnsContext>
        </View>
      </ScrollView>
      {editedEntry && (
        <CellPicker
          entry={editedEntry}
          shown={edited.field}
          onClose={() => setEdited(undefined)}
        />
      )}
    </TableContext>
  );
}

/** Items as rows and fields as columns. Only the cells in or near view are mounted. */
export const TableLayout = (props: LayoutProps) => (
  <Measured testID="table-window">
    {width => <Grid {...props} width={width} />}
  </Measured>
);
