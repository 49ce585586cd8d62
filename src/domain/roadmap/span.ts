import {lastDayOf, monthAndDay, shortDay, type Day} from '../calendar';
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

/** "Jan 4 – 22", "Jan 28 – Feb 3" or "Sprint 14", with any year that isn't this one. */
export function spanText({start, target, title}: Span, today: Day): string {
  if (title || start === target) {
    return title || shortDay(start, today);
  }
  const share = (length: number) => target.startsWith(start.slice(0, length));
  const first = share(4) ? monthAndDay(start) : shortDay(start, today);
  const last = shortDay(target, today);
  return `${first} – ${share(7) ? last.replace(/^\S+ /, '') : last}`;
}
