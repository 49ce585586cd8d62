import {useRef, type ComponentProps} from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports
import {Pressable as NativePressable} from 'react-native';

/** Long enough for a scroll to take the touch. A quicker tap lights up on release. */
const PRESS_DELAY_MS = 100;

interface PressableProps extends ComponentProps<typeof NativePressable> {
  /** What a recycled row shows. A press is dropped if that changes under the finger. */
  recyclingKey?: string;
}

/** React Native's Pressable, which does not flash when a scroll starts on it. */
export function Pressable({
  delayLongPress,
  recyclingKey,
  ...props
}: PressableProps) {
  const touchedKey = useRef<string>(undefined);
  function noteTouch(key?: string) {
    touchedKey.current = key;
    return false;
  }
  const unlessRecycled = (act: PressableProps['onPress']): typeof act =>
    act &&
    (event => {
      if ((touchedKey.current ?? recyclingKey) === recyclingKey) {
        act(event);
      }
      noteTouch(undefined);
    });

  return (
    <NativePressable
      unstable_pressDelay={PRESS_DELAY_MS}
      // A device counts a long press from the end of that delay.
      delayLongPress={delayLongPress && delayLongPress - PRESS_DELAY_MS}
      {...props}
      {...(recyclingKey && {
        onStartShouldSetResponderCapture: () => noteTouch(recyclingKey),
        // A screen reader's press comes without a touch.
        onTouchCancel: () => noteTouch(undefined),
        onPress: unlessRecycled(props.onPress),
        onLongPress: unlessRecycled(props.onLongPress),
      })}
    />
  );
}
