import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import {useIsScreenFocused} from './useIsScreenFocused';

/** Has VoiceOver read a live region's text, since iOS ignores `aria-live`. */
export function useAnnouncement(...sentences: (string | false | undefined)[]) {
  const message = sentences.filter(Boolean).join('. ');
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (message && isFocused && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isFocused, message]);
}
