import type {Group} from './grouping';
import type {ItemChange} from './itemChange';
import {placementForMove, type FieldWrite} from './placement';
import type {Entry} from './project';
import {isSameField, translateValue} from './sharedFields';

/** What to send for an entry, or why nothing can be. With neither, nothing is needed. */
export interface Plan {
  entry: Entry;
  change?: ItemChange;
  refusal?: string;
}

function planWrite(entry: Entry, {field, value}: FieldWrite): Plan {
  if (field.issueFieldId && entry.item.type !== 'issue') {
    return {entry, refusal: value && `Only issues can have ${field.name}.`};
  }
  return {entry, change: {item: entry.item, field, value}};
}

export function planMove(entry: Entry, group: Group): Plan {
  const placement = placementForMove(group, entry.project);
  if (!placement.ok) {
    return {entry, refusal: placement.reason};
  }
  return placement.write ? planWrite(entry, placement.write) : {entry};
}

/** Sets a field that several projects share by name, in the entry's own project. */
export function planSharedWrite(
  entry: Entry,
  {field: shared, value}: FieldWrite,
): Plan {
  const {title, fields} = entry.project;
  const field = fields.find(own => isSameField(own, shared));
  if (!field) {
    return {entry, refusal: `${title} has no ${shared.name} field.`};
  }
  const own = value ? translateValue(value, shared, field) : {value};
  return 'missing' in own
    ? {entry, refusal: `${title} has no ${field.name} “${own.missing}”.`}
    : planWrite(entry, {field, value: own.value});
}

export const planArchiving = (entry: Entry, archived: boolean): Plan => ({
  entry,
  change: {item: entry.item, archived},
});
