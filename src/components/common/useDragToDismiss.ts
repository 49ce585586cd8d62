import {useLayoutEffect, useRef, useState} from 'react';
import {Animated, PanResponder} from 'react-native';
import {useNativeDriver} from './useEntrance';

const DISMISS_DISTANCE = 80;
const DISMISS_SPEED = 0.8;

/** Handlers for a sheet's head, and how far down it has been pulled. */
export function useDragToDismiss(onDismiss: () => void) {
  const dismiss = useRef(onDismiss);
  useLayoutEffect(() => {
    dismiss.current = onDismiss;
  });

  const [drag] = useState(() => {
    const offset = new Animated.Value(0);
    const settle = () =>
      Animated.timing(offset, {
        toValue: 0,
        duration: 150,
        useNativeDriver,
      }).start();
    const {panHandlers} = PanResponder.create({
      onMoveShouldSetPanResponder: (_, {dy}) => dy > 4,
      onPanResponderMove: (_, {dy}) => offset.setValue(Math.max(0, dy)),
      onPanResponderTerminate: settle,
      onPanResponderRelease: (_, {dy, vy}) => {
        // The owner may keep the sheet open, to ask about unsaved text.
        settle();
        if (dy > DISMISS_DISTANCE || vy > DISMISS_SPEED) {
          dismiss.current();
        }
      },
    });
    return {offset, handlers: panHandlers};
  });
  return drag;
}
