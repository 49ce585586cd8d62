import type {FlashListRef, ListRenderItemInfo} from '@shopify/flash-list';
import {useCallback, useState, type RefObject} from 'react';

/** For a list whose headers fold and stay in view. Tell `noteOffset` how far it has scrolled. */
export function useStickyHeaders<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  toggleGroup: (key: string) => void,
) {
  const [isScrolled, setIsScrolled] = useState(false);

  /** Undefined for the pinned copy of a header that is still in its place. */
  const togglerOf = useCallback(
    (key: string, {index, target}: ListRenderItemInfo<Row>) => {
      const isPinned = target === 'StickyHeader';
      const toggle = () => {
        // Folding from deep inside a section would otherwise end far below it.
        if (isPinned) {
          list.current?.scrollToOffset({
            offset: list.current.getLayout(index)?.y ?? 0,
            animated: false,
          });
        }
        toggleGroup(key);
      };
      return isPinned && !isScrolled ? undefined : toggle;
    },
    [list, isScrolled, toggleGroup],
  );
  return {togglerOf, noteOffset: (y: number) => setIsScrolled(y > 0)};
}
