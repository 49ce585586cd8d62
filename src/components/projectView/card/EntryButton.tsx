import clsx from 'clsx';
import {StyleSheet, View} from 'react-native';
import type {Entry} from '../../../domain/project';
import {useIsPending} from '../../../stores/edit/editStore';
import {useSelection} from '../../../stores/projectView/selectionStore';
import {CheckMark, Pressable} from '../../common';
import {contentLookOf} from '../../content/list';
import {useItemControls} from '../itemsContext';
import {useRouter} from '../../layout';
import {EntrySummary} from './EntrySummary';

export const HOLD_MS = 300;

const SPOKEN_ACTIONS = [{name: 'move', label: 'Move to…'}];

export const entryPadding = (isCompact: boolean) =>
  isCompact ? 'px-3.5 py-1.5' : 'px-3.5 py-3';

interface EntryButtonProps {
  entry: Entry;
  /** Holding it starts a drag, which the board runs. */
  isDraggable?: boolean;
  className?: string;
}

/** A tap opens the item, or ticks it in select mode. Holding offers to move it. */
export function EntryButton({entry, isDraggable, className}: EntryButtonProps) {
  const {openScreen} = useRouter();
  const {item, content} = entry;
  const {scopeKey, look, isSelecting, offerMove} = useItemControls();
  const isContentPending = useIsPending(item.contentId);
  const isPending = useIsPending(item.id) || isContentPending;
  const toggle = useSelection(state => state.toggle);
  const isSelected = useSelection(
    ({selected}) => selected[scopeKey]?.includes(item.id) ?? false,
  );

  function press() {
    if (isSelecting) {
      toggle(scopeKey, [item.id]);
    } else if (content) {
      openScreen('Item', {contentId: content.id});
    } else {
      offerMove(entry);
    }
  }

  return (
    <Pressable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      aria-busy={isPending}
      accessibilityHint={content && contentLookOf(content).label}
      accessibilityActions={SPOKEN_ACTIONS}
      onAccessibilityAction={() => offerMove(entry)}
      testID="item"
      onPress={press}
      delayLongPress={HOLD_MS}
      // Also given for a drag, whose release would otherwise count as a tap.
      onLongPress={
        isSelecting ? undefined : () => isDraggable || offerMove(entry)
      }
      style={styles.whole}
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

// A touch stays with the row, whose parts come and go as it is recycled.
const styles = StyleSheet.create({whole: {pointerEvents: 'box-only'}});
