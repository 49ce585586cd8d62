import {useEffect} from 'react';
import {chunksOf} from '../../domain/lists';
import type {Entry} from '../../domain/project';
import {runInSlices, type Work} from '../../domain/slices';

type Compute = (entry: Entry) => unknown;

const ENTRIES_A_STEP = 100;

function* computeAll(entries: readonly Entry[], compute: Compute): Work<void> {
  for (const chunk of chunksOf(entries, ENTRIES_A_STEP)) {
    chunk.forEach(compute);
    yield;
  }
}

/**
 * Warms a memoized function's cache, a slice at a time. Without a JIT,
 * folding 10,000 accented titles at the first keystroke would be felt.
 */
export function usePrecompute(
  entries: readonly Entry[],
  compute: Compute | undefined,
): void {
  useEffect(() => {
    if (compute) {
      const controller = new AbortController();
      // Whatever isn't computed here is computed when it is needed.
      runInSlices(computeAll(entries, compute), controller.signal).catch(
        () => {},
      );
      return () => controller.abort();
    }
  }, [entries, compute]);
}
