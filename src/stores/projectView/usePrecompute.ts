import {useEffect} from 'react';
import type {Entry} from '../../domain/project';

const SLICE = 1_000;

/**
 * Warms a memoized function's cache, a slice at a time. Without a JIT,
 * folding 10,000 accented titles at the first keystroke would be felt.
 */
export function usePrecompute(
  entries: readonly Entry[],
  compute: ((entry: Entry) => unknown) | undefined,
): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function goOnFrom(start: number) {
      if (compute && start < entries.length) {
        timer = setTimeout(() => {
          entries.slice(start, start + SLICE).forEach(compute);
          goOnFrom(start + SLICE);
        }, 0);
      }
    }
    goOnFrom(0);
    return () => clearTimeout(timer);
  }, [entries, compute]);
}
