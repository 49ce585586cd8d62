import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useIsScreenFocused} from './useIsScreenFocused';

/** Takes over Android's back button while enabled and on the screen in front. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const isActive = useIsScreenFocused() && isEnabled;
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive]);
}
