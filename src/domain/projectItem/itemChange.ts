import {
  withFieldValue,
  type FieldValue,
  type Project,
  type ProjectField,
  type ProjectItem,
} from '../project';
import {isSameValue, namedValuesOf, pickedIn} from '../project/fieldValues';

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

export const isChangeApplied = (
  item: ProjectItem,
  change: ItemChange,
): boolean =>
  'field' in change
    ? isSameValue(item.fieldValues[change.field.id], change.value)
    : item.archived === change.archived;

/** Names the field or choice that a change refers to and the project no longer has. */
export function whatIsGone(
  {field, value}: FieldChange,
  project: Project,
): string | undefined {
  const current = project.fields.find(({id}) => id === field.id);
  if (!current) {
    return `${project.title} no longer has the field ${field.name}.`;
  }
  const remaining = namedValuesOf(current).map(({id}) => id);
  const gone = pickedIn(field, value).find(({id}) => !remaining.includes(id));
  return gone && `“${gone.name}” is no longer an option of ${field.name}.`;
}
