import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import type {Failure} from '../../../domain/failure';
import type {Outcome} from '../../../domain/outcome';
import {useToasts} from '../../../stores/toastStore';
import {useIsMounted} from '../../common';

/** Runs an editor's saves. One that ends after the editor was left navigates nowhere, and toasts how it went. */
export function useSaving() {
  const navigation = useNavigation();
  const isMounted = useIsMounted();
  const showToast = useToasts(state => state.show);
  const showFailure = useToasts(state => state.showFailure);
  const [failure, setFailure] = useState<Failure>();
  // A double tap follows one save twice, and the first has left the editor by then.
  const hasFollowed = useRef(false);

  async function follow<Value>(
    saving: Promise<Outcome<Value>>,
    onSaved: (value: Value) => void,
    leftUndone?: (value: Value) => string | undefined,
  ) {
    Keyboard.dismiss();
    setFailure(undefined);
    hasFollowed.current = false;
    const outcome = await saving;
    // A switch of accounts takes the screen away without a loss of focus.
    const isStillOpen = isMounted() && navigation.isFocused();
    if (outcome.ok && isStillOpen) {
      hasFollowed.current = true;
      onSaved(outcome.value);
    } else if (!outcome.ok) {
      const report = isStillOpen ? setFailure : showFailure;
      report(outcome.failure);
    } else if (!hasFollowed.current) {
      showToast({message: leftUndone?.(outcome.value) ?? 'Saved to GitHub'});
    }
  }

  return {failure, follow, dismissFailure: () => setFailure(undefined)};
}
