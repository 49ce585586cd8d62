import {useEffect, useState} from 'react';
import {Animated, Easing, Platform} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

export const useNativeDriver = Platform.OS !== 'web';

/** Runs from 0 to 1 on mounting. Under reduced motion it starts at 1. */
export function useEntrance(): Animated.Value {
  const isStill = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isStill ? 1 : 0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  return progress;
}
