import type {ComponentProps} from 'react';
import {ScrollView, View} from 'react-native';

/**
 * FlashList throws when an event concerns a row that the list has just shrunk
 * past (Shopify/flash-list#2291). That row is gone, and the event of no use.
 */
const unlessOutdated =
  <Event,>(handle?: ((event: Event) => unknown) | null) =>
  (event: Event) => {
    try {
      handle?.(event);
    } catch (error) {
      if (!String(error).includes('not enough layouts')) {
        throw error;
      }
    }
  };

export function ListCell({onLayout, ...cell}: ComponentProps<typeof View>) {
  return <View {...cell} onLayout={unlessOutdated(onLayout)} />;
}

/** For a list with sticky headers, which looks them up at each scroll. */
export const renderListScroller = ({
  onScroll,
  ...scroller
}: ComponentProps<typeof ScrollView>) => (
  <ScrollView {...scroller} onScroll={unlessOutdated(onScroll)} />
);
