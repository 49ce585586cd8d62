import type {ComponentProps} from 'react';
import {View} from 'react-native';

/**
 * FlashList throws when a row reports its size after the list has shrunk past
 * it (Shopify/flash-list#2291). That row is gone, and its size of no use.
 */
export function ListCell({onLayout, ...cell}: ComponentProps<typeof View>) {
  return (
    <View
      {...cell}
      onLayout={event => {
        try {
          onLayout?.(event);
        } catch (error) {
          if (!String(error).includes('not enough layouts')) {
            throw error;
          }
        }
      }}
    />
  );
}
