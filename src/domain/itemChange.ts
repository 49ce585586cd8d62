import {
  withFieldValue,
  type FieldValue,
  type ProjectField,
  type ProjectItem,
} from './project';

export interface FieldChange {
  item: ProjectItem;
  field: ProjectField;
  /** Undefined clears the field. */
  value: FieldValue | undefined;
}

export interface ArchiveChange {
  item: ProjectItem;
  archived: boolean;
}

export type ItemChange = FieldChange | ArchiveChange;

export const applyChange = (
  item: ProjectItem,
  change: ItemChange,
): ProjectItem =>
  'field' in change
    ? withFieldValue(item, change.field.id, change.value)
    : {...item, archived: change.archived};

const comparable = (value: FieldValue | undefined): string =>
  JSON.stringify(
    value?.optionIds ? [...value.optionIds].sort() : (value ?? null),
  );

export const isChangeApplied = (
  item: ProjectItem,
  change: ItemChange,
): boolean =>
  'field' in change
    ? comparable(item.fieldValues[change.field.id]) === comparable(change.value)
    : item.archived === change.archived;
