import type {ComponentProps} from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports
import {Pressable as NativePressable} from 'react-native';

/** Long enough for a scroll to take the touch. A quicker tap lights up on release. */
const PRESS_DELAY_MS = 100;

/** React Native's Pressable, which does not flash when a scroll starts on it. */
export function Pressable({
  delayLongPress,
  ...props
}: ComponentProps<typeof NativePressable>) {
  return (
    <NativePressable
      unstable_pressDelay={PRESS_DELAY_MS}
      // A device counts a long press from the end of that delay.
      delayLongPress={delayLongPress && delayLongPress - PRESS_DELAY_MS}
      {...props}
    />
  );
}
