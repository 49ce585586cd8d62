import {Failure} from '../failure';
import {union} from '../lists';
import type {FieldValue, Project, ProjectField, ProjectItem} from '../project';
import {
  choiceIdsOf,
  choiceValue,
  isSameValue,
  namedValuesOf,
  pickedIn,
  textOf,
} from '../project/fieldValues';
import {mergeEdit, type Texts} from '../textEdit/merge';

export interface ValueChange {
  field: ProjectField;
  /** Undefined clears the field. */
  value: FieldValue | undefined;
  /** What the person started from. With it, a multi-select or a text is merged with what GitHub has. */
  base?: {value?: FieldValue};
  /** For Undo: what GitHub must still hold. */
  onlyIf?: {value?: FieldValue};
}

export interface FieldChange extends ValueChange {
  item: ProjectItem;
}

export interface ArchiveChange {
  item: ProjectItem;
  archived: boolean;
}

export type ItemChange = FieldChange | ArchiveChange;

const isMerged = ({field, base}: ValueChange) =>
  ['multi_select', 'text'].includes(field.type) && base !== undefined;

export const asTexts = (value?: FieldValue): Texts<'text'> => ({
  text: textOf(value) ?? '',
});

export const fromTexts = ({text}: Texts<'text'>): FieldValue | undefined =>
  text ? {type: 'text', text} : undefined;

/** Whether `valueToWrite` needs a fresh read. */
export const dependsOnCurrent = (change: ValueChange): boolean =>
  isMerged(change) || change.onlyIf !== undefined;

/** What to send, given what GitHub holds. Throws if that rules the change out. */
export function valueToWrite(
  change: ValueChange,
  current: FieldValue | undefined,
): FieldValue | undefined {
  const {field, value, base, onlyIf} = change;
  if (onlyIf && ![onlyIf.value, value].some(it => isSameValue(it, current))) {
    throw new Failure('changedSince');
  }
  if (!isMerged(change)) {
    return value;
  }
  if (field.type === 'text') {
    const edit = {base: asTexts(base?.value), edited: asTexts(value)};
    return fromTexts(mergeEdit(edit, asTexts(current)));
  }
  const seen = choiceIdsOf(base?.value);
  const wanted = choiceIdsOf(value);
  const isRemoved = (id: string) => seen.includes(id) && !wanted.includes(id);
  return choiceValue(
    field.type,
    union(
      choiceIdsOf(current).filter(id => !isRemoved(id)),
      wanted.filter(id => !seen.includes(id)),
    ),
  );
}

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
