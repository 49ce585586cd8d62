import {useState} from 'react';
import {Animated, PanResponder} from 'react-native';
import {useLatest} from './useLatest';
import {EASE} from './usePresence';

const DISMISS_DISTANCE = 80;
const DISMISS_SPEED = 0.8;

/** Handlers for a sheet's head, and how far down it has been pulled. */
export function useDragToDismiss(onDismiss: () => void) {
  const dismiss = useLatest(onDismiss);

  const [drag] = useState(() => {
    const offset = new Animated.Value(0);
    const springBack = (delay = 0) =>
      Animated.timing(offset, {...EASE, toValue: 0, delay}).start();
    const {panHandlers} = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, {dy}) => offset.setValue(Math.max(0, dy)),
      onPanResponderTerminate: () => springBack(),
      onPanResponderRelease: (_, {dy, vy}) => {
        const isDismissed = dy > DISMISS_DISTANCE || vy > DISMISS_SPEED;
        // It returns even then, as its owner may keep it open to ask a question.
        springBack(isDismissed ? EASE.duration : 0);
        if (isDismissed) {
          dismiss.current();
        }
      },
    });
    return {offset, handlers: panHandlers};
  });
  return drag;
}
