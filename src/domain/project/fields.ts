import {nameKey} from '../text';
import type {Project, ProjectField} from '.';

type HasFields = Pick<Project, 'fields'>;

export const statusFieldOf = ({fields}: HasFields): ProjectField | undefined =>
  fields.find(
    field => field.type === 'single_select' && nameKey(field.name) === 'status',
  );

export const priorityFieldOf = ({
  fields,
}: HasFields): ProjectField | undefined =>
  fields.find(({name}) => /\bpriority\b/i.test(name));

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
