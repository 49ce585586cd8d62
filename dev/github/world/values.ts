import {changeContent, changeItem, recordEvent} from './changes';
import * as find from './find';
import type {Ref} from './find';
import type {Actor, Field, Issue, IssueField, Item, Value} from './model';
import type {World} from './world';

/** A field's options or iterations; null if it takes free values. */
function choicesOf(field: Field) {
  if (field.dataType === 'ITERATION') {
    return field.iterations.map(({id, title}) => ({id, name: title}));
  }
  return field.dataType.endsWith('_SELECT')
    ? (field.issueField ?? field).options
    : null;
}

const mapValue = (value: Value, convert: (part: string) => string) =>
  Array.isArray(value) ? value.map(convert) : convert(String(value));

export function storedValue({content, values}: Item, field: Field) {
  if (field.issueField) {
    return content.__typename === 'Issue'
      ? content.values.get(field.issueField)
      : undefined;
  }
  return values.get(field)?.value;
}

/** The value as people see it: options and iterations by name. */
export function shownValue(item: Item, field: Field) {
  const value = storedValue(item, field) ?? null;
  const choices = choicesOf(field);
  return value !== null && choices
    ? mapValue(
        value,
        id => choices.find(choice => choice.id === id)?.name ?? id,
      )
    : value;
}

export function storeIssueValue(
  world: World,
  issue: Issue,
  field: IssueField,
  value: Value | null,
) {
  const values = new Map(issue.values);
  if (value === null) {
    values.delete(field);
  } else {
    values.set(field, value);
  }
  changeContent(world, issue, {values});
}

export function storeValue(
  world: World,
  item: Item,
  field: Field,
  value: Value | null,
  by: Actor,
) {
  const previous = shownValue(item, field);
  const now = world.now();
  changeItem(world, item, () => {
    if (value === null) {
      item.values.delete(field);
    } else {
      item.values.set(field, {
        creator: by,
        createdAt: now,
        ...item.values.get(field),
        value,
        updatedAt: now,
      });
    }
  });
  const current = shownValue(item, field);
  if (
    field.name === 'Status' &&
    current !== previous &&
    item.content.__typename !== 'DraftIssue'
  ) {
    const {statusEvents} = world.settings;
    if (statusEvents !== 'missing') {
      recordEvent(world, item.content, 'ProjectV2ItemStatusChangedEvent', by, {
        project: statusEvents === 'whole' ? item.project : null,
        previousStatus: previous ?? '',
        status: current ?? '',
        // Reported to be false even for workflows, which only the actor reveals.
        wasAutomated: false,
      });
    }
    if (current === 'Done') {
      world.announce('Auto-close issue', [item]);
    }
  }
}

export const fieldValue = (world: World, item: Item, fieldName: string) =>
  shownValue(item, find.field(world, item.project, fieldName));

/** Takes options and iterations by name; null clears. */
export function setValue(
  world: World,
  item: Item,
  fieldName: string,
  shown: Value | null,
  by: Ref<Actor> = world.viewer,
) {
  const field = find.field(world, item.project, fieldName);
  const choices = choicesOf(field);
  const value =
    shown !== null && choices
      ? mapValue(shown, name => find.named(choices, name).id)
      : shown;
  if (field.issueField) {
    storeIssueValue(
      world,
      find.issue(world, item.content.id),
      field.issueField,
      value,
    );
  } else {
    storeValue(world, item, field, value, find.actor(world, by));
  }
}
