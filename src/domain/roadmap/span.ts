import {dayRangeText, lastDayOf, type Day} from '../calendar';
import {weakMemoize} from '../memo';
import type {Iteration, ProjectField, ProjectItem} from '../project';
import {choiceIdOf, dateOf} from '../project/fieldValues';
import {barFieldsOf, type DateFields, type End} from './dateFields';

/** From the first day to the last, both whole. */
export interface Span extends Record<End, Day> {
  /** An iteration's, if the span is exactly that. */
  title?: string;
  /** The item's target is before its start, so the two have changed places. */
  isReversed?: boolean;
}

export const covers = ({start, target}: Span, day: Day): boolean =>
  start <= day && day <= target;

export const overlaps = (a: Span, b: Span): boolean =>
  a.start <= b.target && b.start <= a.target;

export const iterationSpanOf = weakMemoize((iteration: Iteration): Span => ({
  start: iteration.startDate,
  target: lastDayOf(iteration),
  title: iteration.title,
}));

export const iterationIn = ({fieldValues}: ProjectItem, field: ProjectField) =>
  field.iterations.find(({id}) => id === choiceIdOf(fieldValues[field.id]));

/** The day or the iteration that an item has in one field. */
export function fieldSpanOf(
  item: ProjectItem,
  field: ProjectField,
): Span | undefined {
  const day = dateOf(item.fieldValues[field.id]);
  const iteration = iterationIn(item, field);
  return day
    ? {start: day, target: day}
    : iteration && iterationSpanOf(iteration);
}

/** An item's bar. With one of its two values, it covers just that. */
export function spanOf(
  item: ProjectItem,
  fields: DateFields,
): Span | undefined {
  const {start, target} = barFieldsOf(item, fields);
  const first = fieldSpanOf(item, start);
  const last = fieldSpanOf(item, target);
  if (!first || !last || first === last) {
    return first ?? last;
  }
  return first.start <= last.target
    ? {start: first.start, target: last.target}
    : {start: last.start, target: first.target, isReversed: true};
}

export const spanText = ({start, target, title}: Span, today: Day): string =>
  title || dayRangeText(start, target, today);
