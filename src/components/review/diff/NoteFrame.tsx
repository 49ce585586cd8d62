import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import type {Place} from '../../../domain/review/place';

const COLUMNS = {left: 'w-1/2', right: 'w-1/2 self-end'};

/** The card around a thread or a draft. Side by side, it stands in its line's column. */
export function NoteFrame({
  column,
  children,
}: PropsWithChildren<{column?: Place['side']}>) {
  return (
    <View className={column && COLUMNS[column]}>
      <View className="mx-3 my-2 max-w-[720px] overflow-hidden rounded-lg border border-line bg-card">
        {children}
      </View>
    </View>
  );
}
