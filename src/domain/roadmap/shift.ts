import {addDays, daysBetween, type Day} from '../calendar';
import {isClosed} from '../content';
import {
  withFieldValue,
  type Entry,
  type FieldValue,
  type Iteration,
  type ProjectField,
  type ProjectItem,
} from '../project';
import {isSameValue} from '../project/fieldValues';
import type {FieldWrite} from '../projectItem/placement';
import {planSharedWrite} from '../projectItem/plans';
import {barFieldsOf, ENDS, type DateFields, type End} from './dateFields';
import {
  fieldSpanOf,
  iterationIn,
  iterationSpanOf,
  spanOf,
  type Span,
} from './span';

/** What moves: one end of a bar, or all of it. */
export type Grip = End | 'whole';

/** New dates for an entry, or why it can't have them. */
export interface DatePlan {
  /** As the person saw it. */
  entry: Entry;
  writes: FieldWrite[];
  /** Where only one end is written, the other's field. */
  keptField?: ProjectField;
  before?: Span;
  after?: Span;
  refusal?: string;
}

export const refusedPlan = (entry: Entry, refusal: string): DatePlan => ({
  entry,
  writes: [],
  refusal,
});

/** Keeps the writes that change something. */
export function planDates(
  entry: Entry,
  fields: DateFields,
  wanted: FieldWrite[],
): DatePlan {
  const {item} = entry;
  const writes = wanted.filter(
    ({field, value}) => !isSameValue(value, item.fieldValues[field.id]),
  );
  const refusal = writes
    .map(write => planSharedWrite(entry, write).refusal)
    .find(Boolean);
  if (refusal) {
    return refusedPlan(entry, refusal);
  }
  const changed = writes.reduce(
    (held, {field, value}) => withFieldValue(held, field.id, value),
    item,
  );
  const [before, after] = [item, changed].map(it => spanOf(it, fields));
  const unwritten = ENDS.map(end => fields[end]).filter(
    ({id}) => !writes.some(({field}) => field.id === id),
  );
  const keptField =
    unwritten.length === 1
      ? unwritten.find(field => !field.issueFieldId || item.type === 'issue')
      : undefined;
  return {entry, writes, keptField, before, after};
}

/** That day, or the iteration whose end is nearest to it. On a tie the item stays in its own. */
function valueAt(
  item: ProjectItem,
  field: ProjectField,
  end: End,
  day: Day,
): FieldValue | undefined {
  if (field.type === 'date') {
    return {type: 'date', date: day};
  }
  const distanceOf = (iteration: Iteration) =>
    Math.abs(daysBetween(iterationSpanOf(iteration)[end], day));
  const nearest = field.iterations.reduce(
    (best, next) =>
      best && distanceOf(best) <= distanceOf(next) ? best : next,
    iterationIn(item, field),
  );
  return nearest && distanceOf(nearest) < nearest.duration
    ? {type: 'iteration', iterationId: nearest.id}
    : undefined;
}

/** An end moves alone only if the other one has a value of its own to stay at. */
export function movableEndsOf(item: ProjectItem, fields: DateFields): End[] {
  const {start, target} = barFieldsOf(item, fields);
  const opposite = {start: target, target: start};
  return start === target || spanOf(item, fields)?.isReversed
    ? []
    : ENDS.filter(end => fieldSpanOf(item, opposite[end]));
}

/** Moves an entry's bar by some days, or one end of it, which stops at the other. */
export function planShift(
  entry: Entry,
  fields: DateFields | undefined,
  days: number,
  grip: Grip = 'whole',
): DatePlan {
  const {item} = entry;
  const span = fields && spanOf(item, fields);
  if (!fields || !span) {
    return refusedPlan(entry, 'It has no dates.');
  }
  const own = barFieldsOf(item, fields);
  const room = daysBetween(span.start, span.target);
  const distance = {
    whole: days,
    start: Math.min(days, room),
    target: Math.max(days, -room),
  }[grip];
  const ends =
    grip === 'whole' ? ENDS.filter(end => fieldSpanOf(item, own[end])) : [grip];
  const writes = (own.start === own.target ? ends.slice(0, 1) : ends).map(
    end => {
      const field = own[end];
      const day = addDays((fieldSpanOf(item, field) ?? span)[end], distance);
      return {field, value: valueAt(item, field, end, day)};
    },
  );
  if (writes.some(({value}) => !value)) {
    return refusedPlan(entry, 'There is no iteration at that time.');
  }
  const plan = planDates(entry, fields, writes);
  return plan.after?.isReversed && !span.isReversed
    ? refusedPlan(entry, 'It would end before it starts.')
    : plan;
}

/** The open issues below these entries, at any depth, each in its parent's project. */
export function openSubIssuesOf(
  parents: readonly Entry[],
  candidates: readonly Entry[],
): Entry[] {
  const children = candidates.filter(({content}) => content?.parent);
  const family = new Map(parents.map(entry => [entry.item.id, entry]));
  // A map's loop also visits what is added on the way.
  for (const {item: parent} of family.values()) {
    for (const child of children) {
      if (
        child.content?.parent?.id === parent.contentId &&
        child.item.projectId === parent.projectId
      ) {
        family.set(child.item.id, child);
      }
    }
  }
  return [...family.values()]
    .slice(parents.length)
    .filter(({content}) => content && !isClosed(content));
}
