import {memo, useEffect, useState, type ReactNode} from 'react';

/** Counts from 0, a step in each task, and anew for each cause. The last turn is Infinity. */
export function useStaggeredRender(cause: unknown, last: number): number {
  const [reached, setReached] = useState({cause, turn: 0});
  const turn = reached.cause === cause ? reached.turn : 0;
  useEffect(() => {
    if (turn <= last) {
      const next = turn + 1 < last ? turn + 1 : Infinity;
      const timer = setTimeout(() => setReached({cause, turn: next}), 0);
      return () => clearTimeout(timer);
    }
  }, [cause, turn, last]);
  return turn;
}

export interface HeldProps {
  isDue: boolean;
  /** Shown until it is first due. */
  placeholder?: ReactNode;
  children: ReactNode;
}

/** Stays as it is until it is due, so that one task needn't redraw everything. */
export const Held = memo(
  ({isDue, placeholder, children}: HeldProps) =>
    isDue ? children : placeholder,
  (_, {isDue}) => !isDue,
);
