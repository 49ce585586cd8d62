import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import type {Failure} from '../../domain/failure';
import type {Outcome} from '../../domain/outcome';
import {useToasts} from '../../stores/toastStore';

/** Runs an editor's saves. One that ends after the editor was left navigates nowhere, and toasts its failure. */
export function useSaving() {
  const navigation = useNavigation();
  const showFailure = useToasts(state => state.showFailure);
  const [failure, setFailure] = useState<Failure>();

  async function follow<Value>(
    saving: Promise<Outcome<Value>>,
    onSaved: (value: Value) => void,
  ) {
    Keyboard.dismiss();
    setFailure(undefined);
    const outcome = await saving;
    if (!outcome.ok) {
      (navigation.isFocused() ? setFailure : showFailure)(outcome.failure);
    } else if (navigation.isFocused()) {
      onSaved(outcome.value);
    }
  }

  return {failure, follow, dismissFailure: () => setFailure(undefined)};
}
