import {monotonicNow} from '../../../domain/clock';
import {SLICE_MS} from '../../../domain/slices';

/** Spreads the drawing of rows over tasks, from `begin` until none is waiting. */
export function createPacer() {
  const waiting = new Set<() => void>();
  let isPacing = false;
  let sliceEnd: number | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function nextSlice(): void {
    timer = sliceEnd = undefined;
    isPacing = waiting.size > 0;
    waiting.forEach(retry => retry());
  }

  function begin(): void {
    isPacing = true;
    timer ??= setTimeout(nextSlice, 0);
  }

  return {
    begin,

    /** Always true for a slice's first row, however slow the device. */
    hasTime(): boolean {
      if (!isPacing) {
        return true;
      }
      begin();
      const now = monotonicNow();
      return now < (sliceEnd ??= now + SLICE_MS);
    },

    /** Calls `retry` as the next slice starts, unless the returned function is called first. */
    wait(retry: () => void): () => void {
      begin();
      waiting.add(retry);
      return () => waiting.delete(retry);
    },
  };
}
