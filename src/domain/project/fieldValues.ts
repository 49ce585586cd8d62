import type {
  Entry,
  FieldOption,
  FieldType,
  FieldValue,
  Project,
  ProjectField,
} from '.';
import {startFieldOf, statusFieldOf, targetFieldOf} from './fields';
import {typedTextOf} from './typedValues';

export const dateOf = (value?: FieldValue): string | undefined =>
  value?.type === 'date' ? value.date : undefined;

export const numberOf = (value?: FieldValue): number | undefined =>
  value?.type === 'number' ? value.number : undefined;

export const textOf = (value?: FieldValue): string | undefined =>
  value?.type === 'text' ? value.text : undefined;

/** The id of a single select's option, or of an iteration. */
export function choiceIdOf(value?: FieldValue): string | undefined {
  if (value?.type === 'single_select') {
    return value.optionId;
  }
  return value?.type === 'iteration' ? value.iterationId : undefined;
}

export function statusOf(
  {item, project}: Entry,
  field = statusFieldOf(project),
): FieldOption | undefined {
  const optionId = field && choiceIdOf(item.fieldValues[field.id]);
  return field?.options.find(({id}) => id === optionId);
}

/** The ids of every option or iteration that a value refers to. */
export function choiceIdsOf(value?: FieldValue): string[] {
  if (value?.type === 'multi_select') {
    return value.optionIds;
  }
  const id = choiceIdOf(value);
  return id ? [id] : [];
}

/** The value of a select or iteration field with these choices. None clears it. */
export function choiceValue(
  type: FieldType,
  ids: string[],
): FieldValue | undefined {
  const [id] = ids;
  if (id === undefined) {
    return undefined;
  }
  if (type === 'multi_select') {
    return {type, optionIds: ids};
  }
  return type === 'iteration'
    ? {type, iterationId: id}
    : {type: 'single_select', optionId: id};
}

/** The options of a select's value that still exist. */
export const chosenOptions = (
  {options}: ProjectField,
  value?: FieldValue,
): FieldOption[] => options.filter(({id}) => choiceIdsOf(value).includes(id));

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
    field => field && dateOf(valueOf(field)),
  );
  return start && target && target < start
    ? `The target date (${target}) is before the start date (${start})`
    : undefined;
}

/** The warning that would apply once a start or target date has this value. */
export const editedDateWarning = (
  project: Pick<Project, 'fields'>,
  valueOf: (field: ProjectField) => FieldValue | undefined,
  edited: ProjectField,
  value: FieldValue,
): string | undefined =>
  [startFieldOf(project), targetFieldOf(project)].includes(edited)
    ? dateOrderWarning(project, field =>
        field === edited ? value : valueOf(field),
      )
    : undefined;

const comparable = (value: FieldValue | undefined): string =>
  JSON.stringify([
    value?.type,
    typedTextOf(value),
    [...choiceIdsOf(value)].sort(),
  ]);

export const isSameValue = (one?: FieldValue, other?: FieldValue): boolean =>
  comparable(one) === comparable(other);

/** A field's options or iterations, alike. */
export const namedValuesOf = ({options, iterations}: ProjectField) => [
  ...options.map(({id, name}) => ({id, name})),
  ...iterations.map(({id, title}) => ({id, name: title})),
];

/** Those of them that a value refers to. */
export function pickedIn(field: ProjectField, value?: FieldValue) {
  const ids = choiceIdsOf(value);
  return namedValuesOf(field).filter(({id}) => ids.includes(id));
}
