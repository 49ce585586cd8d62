import {View} from 'react-native';
import type {DiffLine} from '../../../domain/review/diff';
import {DiffLineView, type LineActions} from './DiffLineView';
import type {LineRow} from './diffRows';

interface LineRowProps extends LineActions {
  row: LineRow;
  selected?: DiffLine;
}

export function LineRowView({row, selected, ...actions}: LineRowProps) {
  const cell = (line?: DiffLine, number?: number) =>
    line ? (
      <DiffLineView
        {...actions}
        path={row.path}
        hunk={row.hunk}
        line={line}
        numbers={`${number ?? ''} `.padStart(row.digits + 1)}
        isSelected={line === selected}
      />
    ) : (
      <View className="grow bg-panel" />
    );
  return row.type === 'line' ? (
    cell(row.line, row.line.newNumber ?? row.line.oldNumber)
  ) : (
    <View className="flex-row">
      <View className="flex-1 border-r border-line">
        {cell(row.left, row.left?.oldNumber)}
      </View>
      <View className="flex-1">{cell(row.right, row.right?.newNumber)}</View>
    </View>
  );
}
