import {useId, useLayoutEffect, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {create} from 'zustand';
import {useIsScreenFocused} from '../common';

interface Obstacle {
  id: string;
  kind: 'tabs' | 'bar' | 'button';
  height: number;
}

/** What stands along the bottom edge now, above the safe area. */
const useObstacles = create<Obstacle[]>(() => []);

/** Keeps toasts above the view that takes the returned `onLayout`. */
export function useObstacle(kind: Obstacle['kind']) {
  const id = useId();
  const isFocused = useIsScreenFocused();
  const [height, setHeight] = useState(0);

  useLayoutEffect(() => {
    if (!isFocused) {
      return;
    }
    useObstacles.setState(all => [...all, {id, kind, height}], true);
    return () =>
      useObstacles.setState(all => all.filter(other => other.id !== id), true);
  }, [height, id, isFocused, kind]);

  return (event: LayoutChangeEvent) =>
    setHeight(event.nativeEvent.layout.height);
}

export const useClearance = () =>
  useObstacles(all => all.reduce((sum, {height}) => sum + height, 0));

/** Whether this screen, or one inside it, is in front and has a bottom bar. */
export function useHasBottomBar(): boolean {
  const isFocused = useIsScreenFocused();
  return useObstacles(all => isFocused && all.some(({kind}) => kind === 'bar'));
}
