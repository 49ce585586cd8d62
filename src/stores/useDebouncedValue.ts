import {useEffect, useState} from 'react';

const TYPING_PAUSE_MS = 300;

/**
 * The value, once it has stopped changing: one request for a word, not one a letter.
 * With no pause, it comes a task later. Use that for a FlashList's data: the list
 * changes its layout as it renders, and crashes if a deferred render is interrupted.
 */
export function useDebouncedValue<Value>(
  value: Value,
  pauseMs = TYPING_PAUSE_MS,
  initial = value,
): Value {
  const [debounced, setDebounced] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return debounced;
}
