import {startTransition, useEffect, useState} from 'react';
import {runInSlices, type Work} from '../../domain/slices';

/**
 * Does the work between frames, anew whenever `begin` changes. Until that is
 * done, the result is the earlier one.
 */
export function useSlicedResult<Result>(begin?: () => Work<Result>) {
  const [done, setDone] = useState<{begin: unknown; result: Result}>();
  if (done && !begin) {
    setDone(undefined);
  }
  useEffect(() => {
    if (!begin) {
      return;
    }
    const controller = new AbortController();
    const {signal} = controller;
    runInSlices(begin(), signal).then(
      result => startTransition(() => setDone({begin, result})),
      // Thrown in an update, an error reaches the screen's boundary.
      error =>
        signal.aborted ||
        setDone(() => {
          throw error;
        }),
    );
    return () => controller.abort();
  }, [begin]);
  return {result: done?.result, isWorking: done?.begin !== begin};
}
