import {useState} from 'react';
import type {Failure} from '../../domain/failure';
import type {Outcome} from '../../domain/outcome';
import {useAccount} from '../../stores/scope';
import {toastsOf} from '../../stores/toastStore';
import {useIsMounted} from '../common';

/** The failure of a component's last write. It becomes a toast if the component has gone by then. */
export function useWriteFailure() {
  const {showFailure} = toastsOf(useAccount());
  const [failure, setFailure] = useState<Failure>();
  const isMounted = useIsMounted();

  const clear = () => setFailure(undefined);

  async function watch(write: Promise<Outcome<unknown>>): Promise<boolean> {
    clear();
    const outcome = await write;
    if (!outcome.ok) {
      const show = isMounted() ? setFailure : showFailure;
      show(outcome.failure);
    }
    return outcome.ok;
  }

  return {failure, watch, clear};
}
