import {startFieldOf, targetFieldOf} from './calendar';
import type {FieldOption, FieldValue, Project, ProjectField} from './project';
import {typedTextOf} from './typedValues';

/** The options of a select's value that still exist. */
export const chosenOptions = (
  {options}: ProjectField,
  {optionId, optionIds}: FieldValue = {},
): FieldOption[] =>
  options.filter(({id}) => id === optionId || optionIds?.includes(id));

/** A value in words. Empty if it is unset, or its option or iteration is gone. */
export function valueText(field: ProjectField, value?: FieldValue): string {
  const iteration = field.iterations.find(({id}) => id === value?.iterationId);
  const names = chosenOptions(field, value).map(({name}) => name);
  return iteration?.title ?? (names.join(', ') || typedTextOf(value));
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
