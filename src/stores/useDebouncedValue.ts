import {useEffect, useState} from 'react';

const TYPING_PAUSE_MS = 300;

/** The value, once it has stopped changing: one request for a word, not one a letter. */
export function useDebouncedValue<Value>(
  value: Value,
  pauseMs = TYPING_PAUSE_MS,
): Value {
  const [debounced, setDebounced] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return debounced;
}
