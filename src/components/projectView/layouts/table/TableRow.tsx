import clsx from 'clsx';
import {memo, useContext} from 'react';
import {View} from 'react-native';
import {titleOf, type Entry} from '../../../../domain/project';
import {isOverdue} from '../../../../domain/projectItem/attention';
import {useProjectDisabledReason} from '../../../../stores/edit/disabledReasons';
import {useDoneChoices} from '../../../../stores/preferences/doneStatusStore';
import {useToday} from '../../../../stores/todayStore';
import {CheckMark, Pressable, Spinner} from '../../../common';
import {EntryIcon} from '../../card/EntryIcon';
import {EntryTitle} from '../../card/EntryTitle';
import {useEntryPress} from '../../card/useEntryPress';
import {useItemControls} from '../../itemsContext';
import {paced, RULED_ROOM} from '../pacing';
import {Cell} from './Cell';
import type {Column} from './columnModel';
import {ColumnsContext, useTable} from './tableContext';
import {TitleColumn} from './TitleColumn';

const MARGIN = 16;
const INDENT = 16;
/** Of the title column, so that deep sub-issues can still be read on a phone. */
const MAX_INDENT_SHARE = 0.25;

/** In select mode, `onSelect` stands in for editing. */
function Cells({entry, onSelect}: {entry: Entry; onSelect?(): void}) {
  const {editCell} = useTable();
  const columns = useContext(ColumnsContext);
  const today = useToday(state => state.day);
  const doneChoices = useDoneChoices(({values}) => values);
  const disabledReason = useProjectDisabledReason(entry.project);
  return (
    <View className="grow">
      {columns.map(column => (
        <Cell
          key={column.key}
          entry={entry}
          column={column}
          isOverdue={isOverdue(entry, today, doneChoices)}
          disabledReason={disabledReason}
          onPress={onSelect ?? editCell}
        />
      ))}
    </View>
  );
}

interface RowProps {
  entry: Entry;
  depth: number;
}

const Row = memo(function TitleAndCells({entry, depth}: RowProps) {
  const {isSelecting} = useItemControls();
  const {titleWidth} = useTable();
  const {press, isPending, isSelected} = useEntryPress(entry);
  const ground = isSelected ? 'bg-brand-tint' : 'bg-page';
  const indent = Math.min(depth * INDENT, titleWidth * MAX_INDENT_SHARE);
  return (
    <View
      role="group"
      aria-label={titleOf(entry)}
      className={clsx('flex-row border-b border-line', ground)}>
      <TitleColumn>
        <Pressable
          {...press}
          style={[press.style, {paddingLeft: MARGIN + indent}]}
          className={clsx(
            'min-h-11 grow select-none flex-row items-center gap-2 border-r border-line py-1 pr-2 active:bg-pressed',
            ground,
          )}>
          {isSelecting ? (
            <CheckMark checked={isSelected} />
          ) : (
            <EntryIcon entry={entry} />
          )}
          <EntryTitle entry={entry} />
          {isPending && <Spinner label="Saving" tone="brand-ink" />}
        </Pressable>
      </TitleColumn>
      <Cells entry={entry} onSelect={isSelecting ? press.onPress : undefined} />
    </View>
  );
});

// The columns wait with the row, or other fields would redraw every row's cells at once.
const PacedRow = paced(
  ({columns, ...row}: RowProps & {columns: readonly Column[]}) => (
    <ColumnsContext value={columns}>
      <Row {...row} />
    </ColumnsContext>
  ),
  RULED_ROOM,
);

export function TableRow(row: RowProps) {
  return <PacedRow {...row} columns={useContext(ColumnsContext)} />;
}
