import * as v from 'valibot';
import {Failure} from '../failure';
import type {FieldValue, Iteration, ProjectField} from '../project';
import {choiceValue} from '../project/fieldValues';
import {withCommas} from '../text';

/** Android reads no stored entry over 2 MB. */
const MAX_ITEMS = 15_000;
/** A stamp later than this after the write is not the write's doing. */
const WRITE_WINDOW_MS = 2 * 60_000;

const ItemValueSchema = v.object({
  id: v.string(),
  /** The ids of its options, or of its iteration. */
  value: v.array(v.string()),
  updatedAt: v.string(),
});
export type ItemValue = v.InferOutput<typeof ItemValueSchema>;

/** The items' values of one field, from just before its list was replaced. */
export const ValueBackupSchema = v.object({
  projectId: v.string(),
  fieldName: v.string(),
  /** By GitHub's clock, in epoch milliseconds. */
  sentAt: v.number(),
  /** By id, what tells each choice in the new list, should GitHub give it another id. */
  choiceKeys: v.record(v.string(), v.string()),
  items: v.array(ItemValueSchema),
  /** GitHub is known to have dropped these values. */
  isDropped: v.boolean(),
  /** Archived items take no values, so these may be out of the archive for now. */
  unarchivedIds: v.array(v.string()),
});
export type ValueBackup = v.InferOutput<typeof ValueBackupSchema>;

export function checkBackupSize(itemCount: number): void {
  if (itemCount > MAX_ITEMS) {
    throw new Failure(
      'rejected',
      `Laneway can keep the values of at most ${withCommas(MAX_ITEMS)} items safe. Make this change on GitHub.`,
    );
  }
}

interface Choices {
  options: readonly {id?: string; name: string}[];
  iterations: readonly Iteration[];
}

export const choiceKeysOf = ({options, iterations}: Choices) =>
  Object.fromEntries(
    [
      ...options.map(({id = '', name}) => [id, name] as const),
      ...iterations.map(it => [it.id, `${it.startDate} ${it.title}`] as const),
    ].filter(([id]) => id),
  );

/** A saved value by the field's present ids. Undefined if its choices are gone. */
export function restoredValue(
  {choiceKeys}: ValueBackup,
  {value}: ItemValue,
  field: ProjectField,
): FieldValue | undefined {
  const present = choiceKeysOf(field);
  const presentIdOf = (id: string) =>
    id in present
      ? id
      : Object.keys(present).find(other => present[other] === choiceKeys[id]);
  return choiceValue(
    field.type,
    value.flatMap(id => presentIdOf(id) ?? []),
  );
}

/** The saved values that GitHub dropped, as opposed to those that someone has cleared since. */
export function droppedValues(
  backup: ValueBackup,
  present: readonly ItemValue[],
  field: ProjectField,
): ItemValue[] {
  const choices = choiceKeysOf(field);
  const exists = (choiceId: string) => choiceId in choices;
  const now = new Map(present.map(item => [item.id, item]));
  const stampOf = ({id}: ItemValue) => now.get(id)?.updatedAt ?? '';
  const hasValue = ({id}: ItemValue) => now.get(id)?.value.some(exists);
  const lost = backup.items.filter(
    item =>
      now.has(item.id) && !hasValue(item) && restoredValue(backup, item, field),
  );
  const stillUsed = new Set(
    backup.items.filter(hasValue).flatMap(it => it.value),
  );
  const emptiedAtOnce = lost.filter(
    item =>
      Date.parse(stampOf(item)) < backup.sentAt + WRITE_WINDOW_MS &&
      !item.value.some(id => stillUsed.has(id)),
  );

  // A person's edit moves the item's stamp and keeps the choice's id, and seldom empties a choice just then.
  const isWipe =
    emptiedAtOnce.length > 1 ||
    lost.some(
      item => stampOf(item) === item.updatedAt || !item.value.some(exists),
    );
  return isWipe ? lost : [];
}
