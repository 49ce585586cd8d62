import {monotonicNow} from '../../domain/clock';
import {SLICE_MS} from '../../domain/slices';

export type Pacer = ReturnType<typeof createPacer>;

// Each slice ends with a layout of the whole list. On a device where that alone fills a
// task, thin slices would nearly double the wait for the last row, so they grow.
const SLOW_LAYOUT_MS = 40;
const SLOW_SLICES = 3;
const THICK_SLICE_MS = 4 * SLICE_MS;

/** Spreads the drawing of rows over tasks, from `begin` until none is waiting. */
export function createPacer() {
  const waiting = new Set<() => void>();
  let isPacing = false;
  // The list's own mounting fills the first slice.
  let hasDrawn = true;
  let sliceMs = 0;
  let sliceEnd = 0;
  let slowInARow = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function nextSlice(): void {
    timer = undefined;
    hasDrawn = false;
    isPacing = waiting.size > 0;
    if (isPacing) {
      const wasSlow = monotonicNow() - sliceEnd > SLOW_LAYOUT_MS;
      slowInARow = wasSlow ? slowInARow + 1 : 0;
    }
    sliceMs = slowInARow < SLOW_SLICES ? SLICE_MS : THICK_SLICE_MS;
    waiting.forEach(retry => retry());
  }

  function begin(): void {
    isPacing = true;
    if (timer === undefined) {
      sliceEnd = monotonicNow() + sliceMs;
      timer = setTimeout(nextSlice, 0);
    }
  }

  return {
    begin,

    /** Always true for a later slice's first row, however slow the device. */
    hasTime(): boolean {
      if (!isPacing) {
        return true;
      }
      begin();
      const isFirst = !hasDrawn;
      hasDrawn = true;
      return isFirst || monotonicNow() < sliceEnd;
    },

    /** Calls `retry` as the next slice starts, unless the returned function is called first. */
    wait(retry: () => void): () => void {
      begin();
      waiting.add(retry);
      return () => waiting.delete(retry);
    },
  };
}
