import {useMemo} from 'react';
import {useStore} from 'zustand';
import type {Span} from '../../../../domain/roadmap/span';
import {dayAt} from '../../../../domain/roadmap/timeline';
import {useRoadmap} from './roadmapContext';

const STEP = 300;

/** The days in or near view. They change once for each step that the timeline scrolls. */
export function useDrawnDays(): Span {
  const {timeline, scroll, width, titleWidth} = useRoadmap();
  const from = useStore(scroll.position, ({left}) => left - (left % STEP));
  return useMemo(
    () => ({
      start: dayAt(timeline, from - STEP),
      target: dayAt(timeline, from + width - titleWidth + 2 * STEP),
    }),
    [timeline, from, width, titleWidth],
  );
}
