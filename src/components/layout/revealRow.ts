import type {FlashListRef} from '@shopify/flash-list';

/** How far down the window a revealed row stands. */
const VIEW_POSITION = 0.8;
/** A pinned header may cover this much of the window's top. */
const HEADER_HEIGHT = 48;

/** Scrolls to a row, unless all of it is in sight. */
export function revealRow<Row>(list: FlashListRef<Row>, index: number): void {
  const {y = 0, height = 0} = list.getLayout(index) ?? {};
  const room = list.getWindowSize().height;
  const top =
    y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  if (top >= HEADER_HEIGHT && top + height <= room) {
    return;
  }
  // Asked to scroll above its top, FlashList believes that it did, and draws too few rows.
  if (y + height <= room) {
    list.scrollToTop({animated: false});
  } else {
    list.scrollToIndex({index, viewPosition: VIEW_POSITION, animated: false});
  }
}
