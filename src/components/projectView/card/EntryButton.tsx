import clsx from 'clsx';
import {View} from 'react-native';
import type {Entry} from '../../../domain/project';
import {CheckMark, Pressable} from '../../common';
import {useItemControls} from '../itemsContext';
import {EntrySummary} from './EntrySummary';
import {useEntryPress} from './useEntryPress';

export const entryPadding = (isCompact: boolean) =>
  isCompact ? 'px-3.5 py-1.5' : 'px-3.5 py-3';

interface EntryButtonProps {
  entry: Entry;
  /** Holding it starts a drag, which the board runs. */
  isDraggable?: boolean;
  className?: string;
}

/** A list's row or a board's card. */
export function EntryButton({entry, isDraggable, className}: EntryButtonProps) {
  const {look, isSelecting} = useItemControls();
  const {press, isPending, isSelected} = useEntryPress(entry, isDraggable);
  return (
    <Pressable
      {...press}
      className={clsx(
        'select-none flex-row gap-3 active:bg-pressed',
        entryPadding(look.isCompact),
        isSelected ? 'bg-brand-tint' : 'bg-card',
        className,
      )}>
      {isSelecting && (
        <View className="pt-2.5">
          <CheckMark checked={isSelected} />
        </View>
      )}
      <EntrySummary entry={entry} isPending={isPending} {...look} />
    </Pressable>
  );
}
