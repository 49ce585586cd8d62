import moment from 'moment';
import type {Iteration, Project, ProjectField} from './project';

/** A calendar day, YYYY-MM-DD. It has no time zone, and compares as text. */
export type Day = string;

const DAY_FORMAT = 'YYYY-MM-DD';

/** The day that an instant falls on where the device is. */
export const dayOf = (instant: Date | number | string): Day =>
  moment(instant).format(DAY_FORMAT);

export const today = (): Day => dayOf(Date.now());

/** The instant at which a day begins where the device is. */
export const startOfDay = (day: Day): Date => moment(day, DAY_FORMAT).toDate();

export const isDay = (text: string): boolean =>
  moment.utc(text, DAY_FORMAT, true).isValid();

export const addDays = (day: Day, days: number): Day =>
  moment.utc(day, DAY_FORMAT).add(days, 'days').format(DAY_FORMAT);

export const lastDayOf = ({startDate, duration}: Iteration): Day =>
  addDays(startDate, duration - 1);

export const daysOf = (iteration: Iteration): string =>
  `${iteration.startDate} to ${lastDayOf(iteration)}`;

export type IterationTiming = 'previous' | 'current' | 'next';

/** During a break, or after the last iteration, none is current. */
export function iterationAt(
  {iterations}: Pick<ProjectField, 'iterations'>,
  timing: IterationTiming,
  day: Day = today(),
): Iteration | undefined {
  if (timing === 'next') {
    return iterations.find(({startDate}) => startDate > day);
  }
  const begun = iterations.filter(({startDate}) => startDate <= day).reverse();
  return begun.find(iteration =>
    timing === 'current'
      ? lastDayOf(iteration) >= day
      : lastDayOf(iteration) < day,
  );
}

type HasFields = Pick<Project, 'fields'>;

/** A project's first iteration field, whatever it is called. */
export const iterationFieldOf = ({
  fields,
}: HasFields): ProjectField | undefined =>
  fields.find(({type}) => type === 'iteration');

const dateFieldWith = ({fields}: HasFields, word: string) =>
  fields.find(
    ({type, name}) =>
      type === 'date' &&
      name
        .toLowerCase()
        .split(/[^a-z0-9\u00c0-\u024f]+/)
        .includes(word),
  );

export const startFieldOf = (project: HasFields): ProjectField | undefined =>
  dateFieldWith(project, 'start');

export function targetFieldOf(project: HasFields): ProjectField | undefined {
  // "Target start" beside "Target end" is the start, and can't be both.
  const start = startFieldOf(project);
  const rest = {fields: project.fields.filter(field => field !== start)};
  return (
    dateFieldWith(rest, 'target') ??
    dateFieldWith(rest, 'due') ??
    dateFieldWith(rest, 'end')
  );
}
