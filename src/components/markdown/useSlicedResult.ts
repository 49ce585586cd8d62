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
  useEffect(
    () =>
      begin &&
      runInSlices(begin(), result =>
        startTransition(() => setDone({begin, result})),
      ),
    [begin],
  );
  return {result: done?.result, isWorking: done?.begin !== begin};
}
