import {useContext, useState, type PropsWithChildren} from 'react';
import {VisibilityContext} from '../../stores/resource';

/** Keeps its children as they were while another screen is in front, so that edits there don't redraw them. */
export function PausedWhileCovered(props: PropsWithChildren) {
  const isVisible = useContext(VisibilityContext);
  const [paused, setPaused] = useState<PropsWithChildren>();
  if (isVisible === Boolean(paused)) {
    setPaused(isVisible ? undefined : props);
  }
  return (paused ?? props).children;
}
