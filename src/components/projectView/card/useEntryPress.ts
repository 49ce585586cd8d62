import {StyleSheet} from 'react-native';
import type {Entry} from '../../../domain/project';
import {useIsPending} from '../../../stores/edit/editStore';
import {itemParamsOf} from '../../../stores/navigation/itemLists';
import {useIsRowOpen} from '../../../stores/navigation/paneStore';
import {useSelection} from '../../../stores/projectView/selectionStore';
import {useRowInView} from '../../../stores/resource';
import {contentLookOf} from '../../content/list';
import {useRouter} from '../../layout';
import {useItemControls} from '../itemsContext';

export const HOLD_MS = 300;

const SPOKEN_ACTIONS = [{name: 'move', label: 'Move to…'}];

/** A touch stays with the row, whose parts come and go as it is recycled. */
export const {WHOLE} = StyleSheet.create({WHOLE: {pointerEvents: 'box-only'}});

/**
 * The props of an item's Pressable, in any layout. A tap opens the item, or ticks
 * it in select mode. Holding offers to move it, unless that starts a drag.
 * `isSelected` also holds for the item that is open in the pane.
 */
export function useEntryPress(entry: Entry, isDraggable = false) {
  const {openScreen} = useRouter();
  const {item, content} = entry;
  const {scopeKey, isSelecting, offerMove} = useItemControls();
  const isContentPending = useIsPending(item.contentId);
  const isPending = useIsPending(item.id) || isContentPending;
  useRowInView(item);
  const toggle = useSelection(state => state.toggle);
  const isSelected = useSelection(
    ({selected}) => selected[scopeKey]?.includes(item.id) ?? false,
  );
  const isOpen = useIsRowOpen(item.id) && !isSelecting;

  function onPress() {
    if (isSelecting) {
      toggle(scopeKey, [item.id]);
    } else if (content) {
      const {id: key, projectId} = item;
      openScreen(
        'Item',
        itemParamsOf(scopeKey, {key, contentId: content.id, projectId}),
      );
    } else {
      offerMove(entry);
    }
  }

  const press = {
    role: isSelecting ? 'checkbox' : 'button',
    'aria-checked': isSelecting ? isSelected : undefined,
    'aria-expanded': isOpen || undefined,
    'aria-busy': isPending,
    accessibilityHint: content && contentLookOf(content).label,
    accessibilityActions: SPOKEN_ACTIONS,
    onAccessibilityAction: () => offerMove(entry),
    testID: 'item',
    recyclingKey: item.id,
    onPress,
    delayLongPress: HOLD_MS,
    // Also given for a drag, whose release would otherwise count as a tap.
    onLongPress: isSelecting
      ? undefined
      : () => isDraggable || offerMove(entry),
    style: WHOLE,
  } as const;
  return {press, isPending, isSelected: isSelected || isOpen};
}
