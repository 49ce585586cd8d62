import {useLayoutEffect, useRef, type RefObject} from 'react';

/** A ref to the value as last rendered, for handlers that are made only once. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
