import moment from 'moment';
import {addDays, DAY_FORMAT, daysBetween, type Day} from '../calendar';
import type {Zoom} from '../projectView/viewConfig';
import type {Span} from './span';

/** A phone shows about the period that a zoom is named for. */
const SCALES = {
  week: {dayWidth: 36, first: 'day', step: 'day', format: 'dd D'},
  month: {dayWidth: 10, first: 'isoWeek', step: 'week', format: 'MMM D'},
  quarter: {dayWidth: 3, first: 'month', step: 'month', format: 'MMM YYYY'},
} as const;

/** The same at every zoom, with today in the middle: nine years of weeks. */
export const TIMELINE_WIDTH = 120_000;
export const TODAY_X = TIMELINE_WIDTH / 2;

export interface Timeline {
  zoom: Zoom;
  today: Day;
  dayWidth: number;
}

export const timelineOf = (zoom: Zoom, today: Day): Timeline => ({
  zoom,
  today,
  dayWidth: SCALES[zoom].dayWidth,
});

/** Where a day begins. */
export const xOf = ({today, dayWidth}: Timeline, day: Day): number =>
  TODAY_X + daysBetween(today, day) * dayWidth;

export const middleOf = (timeline: Timeline, day: Day): number =>
  xOf(timeline, day) + timeline.dayWidth / 2;

export const dayAt = ({today, dayWidth}: Timeline, x: number): Day =>
  addDays(today, Math.floor((x - TODAY_X) / dayWidth));

export interface Extent {
  left: number;
  width: number;
}

const onTimeline = (x: number) => Math.min(Math.max(x, 0), TIMELINE_WIDTH);

/** Cut off at the timeline's ends. */
export function extentOf(timeline: Timeline, {start, target}: Span): Extent {
  const left = onTimeline(xOf(timeline, start));
  const right = onTimeline(xOf(timeline, target) + timeline.dayWidth);
  return {left, width: right - left};
}

/** The days, Mondays or months that label a period. */
export function ticksIn({start, target}: Span, zoom: Zoom) {
  const {first, step, format} = SCALES[zoom];
  const from = moment.utc(start).startOf(first);
  const length = moment.utc(target).diff(from, step) + 1;
  return Array.from({length}, (_, index) => {
    const tick = from.clone().add(index, step);
    return {day: tick.format(DAY_FORMAT), label: tick.format(format)};
  });
}

export const monthText = (day: Day): string =>
  moment.utc(day).format('MMMM YYYY');
