import type {FieldOption, FieldValue, Project, ProjectField} from '.';
import {startFieldOf, targetFieldOf} from './fields';
import {typedTextOf} from './typedValues';

/** The options of a select's value that still exist. */
export const chosenOptions = (
  {options}: ProjectField,
  {optionId, optionIds}: FieldValue = {},
): FieldOption[] =>
  options.filter(({id}) => id === optionId || optionIds?.includes(id));

/** A value in words. Empty if it is unset, or its option or iteration is gone. */
export function valueText(field: ProjectField, value?: FieldValue): string {
  const names = pickedIn(field, value).map(({name}) => name);
  return names.join(', ') || typedTextOf(value);
}

export function dateOrderWarning(
  project: Pick<Project, 'fields'>,
  valueOf: (field: ProjectField) => FieldValue | undefined,
): string | undefined {
  const [start, target] = [startFieldOf(project), targetFieldOf(project)].map(
    field => field && valueOf(field)?.date,
  );
  return start && target && target < start
    ? `The target date (${target}) is before the start date (${start})`
    : undefined;
}

const comparable = (value: FieldValue | undefined): string =>
  JSON.stringify(
    value?.optionIds ? [...value.optionIds].sort() : (value ?? null),
  );

export const isSameValue = (one?: FieldValue, other?: FieldValue): boolean =>
  comparable(one) === comparable(other);

/** A field's options or iterations, alike. */
export const namedValuesOf = ({options, iterations}: ProjectField) => [
  ...options.map(({id, name}) => ({id, name})),
  ...iterations.map(({id, title}) => ({id, name: title})),
];

/** Those of them that a value refers to. */
export function pickedIn(field: ProjectField, value: FieldValue = {}) {
  const ids = value.optionIds ?? [value.optionId ?? value.iterationId];
  return namedValuesOf(field).filter(({id}) => ids.includes(id));
}
