import {useState} from 'react';
import {Keyboard} from 'react-native';
import type {Failure} from '../../domain/failure';
import type {Outcome} from '../../domain/outcome';
import {useToasts} from '../../stores/toastStore';
import {useIsMounted} from '../common';

/** Runs a sheet's save. A failure shows in the sheet, or as a toast if that was closed meanwhile. */
export function useSubmit<Value>(onSaved: (value: Value) => void) {
  const showToast = useToasts(state => state.show);
  const showFailure = useToasts(state => state.showFailure);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();
  const isOpen = useIsMounted();

  async function submit(saving: Promise<Outcome<Value>>, message: string) {
    Keyboard.dismiss();
    setFailure(undefined);
    setIsBusy(true);
    const outcome = await saving;
    setIsBusy(false);
    if (!outcome.ok) {
      (isOpen() ? setFailure : showFailure)(outcome.failure);
      return;
    }
    showToast({message});
    if (isOpen()) {
      onSaved(outcome.value);
    }
  }

  return {isBusy, failure, submit};
}
