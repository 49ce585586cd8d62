import {useWindowDimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';

export const useIsKeyboardOpen = () =>
  useKeyboardState(({isVisible}) => isVisible);

/** The window's height, less the keyboard's. */
export function useFreeHeight(): number {
  const keyboardHeight = useKeyboardState(({isVisible, height}) =>
    isVisible ? height : 0,
  );
  return useWindowDimensions().height - keyboardHeight;
}

/** Whether only a strip is free, as on a phone on its side with the keyboard up. */
export function useIsCramped(): boolean {
  const {width} = useWindowDimensions();
  return useFreeHeight() < 280 && width >= 560;
}
