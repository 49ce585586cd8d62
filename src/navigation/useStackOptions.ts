import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import {useReducedMotion} from 'react-native-reanimated';

/** Screens draw their own top bar. iOS would slide them in even under reduced motion. */
export const useStackOptions = (): NativeStackNavigationOptions => ({
  headerShown: false,
  animation: useReducedMotion() ? 'fade' : 'default',
  // From iOS 26 a swipe anywhere goes back, which fights swiped rows and dragged cards.
  fullScreenGestureEnabled: false,
});
