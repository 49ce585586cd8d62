import {useDeferredValue, useEffect, useEffectEvent, useState} from 'react';
import {Animated, Easing, Platform} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

export const EASE = {
  duration: 220,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: Platform.OS !== 'web',
};

/** Eases from 0 to 1 on arriving, and back on leaving. Under reduced motion it stays at 1. */
export function usePresence(
  isLeaving = false,
  onGone?: () => void,
): Animated.Value {
  const isStill = useReducedMotion();
  const [presence] = useState(() => new Animated.Value(isStill ? 1 : 0));
  const finish = useEffectEvent(() => isLeaving && onGone?.());
  // A sheet's content is deferred, and on a slow device would miss its own entrance.
  const isDrawn = useDeferredValue(true, false);

  useEffect(() => {
    if (isStill) {
      finish();
      return;
    }
    if (!isDrawn) {
      return;
    }
    const animation = Animated.timing(presence, {
      ...EASE,
      toValue: isLeaving ? 0 : 1,
    });
    animation.start(({finished}) => finished && finish());
    return () => animation.stop();
  }, [isDrawn, isLeaving, isStill, presence]);

  return presence;
}
