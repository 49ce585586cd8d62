import {createContext, useContext} from 'react';
import type {Project} from '../../../../domain/project';
import type {DateFields} from '../../../../domain/roadmap/dateFields';
import type {Timeline} from '../../../../domain/roadmap/timeline';
import type {BarDrag} from './barDrag';
import type {TimelineScroll} from './useTimelineScroll';

export interface Roadmap {
  timeline: Timeline;
  /** Of the layout, with the titles. */
  width: number;
  titleWidth: number;
  scroll: TimelineScroll;
  drag: BarDrag;
  fieldsOf(project: Project): DateFields | undefined;
  editDates(itemId: string): void;
}

export const RoadmapContext = createContext<Roadmap | null>(null);

export function useRoadmap(): Roadmap {
  const roadmap = useContext(RoadmapContext);
  if (!roadmap) {
    throw new Error('A roadmap’s parts need a RoadmapLayout above them.');
  }
  return roadmap;
}
