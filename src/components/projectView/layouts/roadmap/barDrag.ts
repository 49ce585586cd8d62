import {createStore} from 'zustand';
import type {Entry} from '../../../../domain/project';
import type {DateFields} from '../../../../domain/roadmap/dateFields';
import type {DatePlan, Grip} from '../../../../domain/roadmap/shift';
import type {Extent} from '../../../../domain/roadmap/timeline';

export const AT_REST = {lift: undefined, plan: undefined};

export interface BarModel {
  entry: Entry;
  fields: DateFields;
  extent: Extent;
}

/** A bar as it was when lifted. */
export interface Lift extends BarModel {
  grip: Grip;
  /** Where the finger was in the timeline's window, and how far that had scrolled. */
  fingerX: number;
  offset: number;
}

interface DragState {
  lift?: Lift;
  /** What a drop would do. Missing until the bar has moved a day. */
  plan?: DatePlan;
}

/** What a roadmap's bars share, since one is dragged at a time. */
export const createBarDrag = () => createStore<DragState>(() => AT_REST);

export type BarDrag = ReturnType<typeof createBarDrag>;
