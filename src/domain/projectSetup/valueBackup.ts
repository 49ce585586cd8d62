import * as v from 'valibot';
import {Failure} from '../failure';
import type {FieldValue, Iteration, ProjectField} from '../project';
import {choiceValue} from '../project/fieldValues';
import {withCommas} from '../text';

/** Android reads no stored entry over 2 MB. */
const MAX_ITEMS = 15_000;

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
  saved: readonly ItemValue[],
  present: readonly ItemValue[],
  field: ProjectField,
): ItemValue[] {
  const choices = choiceKeysOf(field);
  const exists = (choiceId: string) => choiceId in choices;
  const now = new Map(present.map(item => [item.id, item]));
  const remaining = saved.filter(({id}) => now.has(id));
  const hasValue = ({id}: ItemValue) => now.get(id)?.value.some(exists);
  const lost = remaining.filter(item => !hasValue(item));
  const keptChoices = new Set(
    remaining.filter(hasValue).flatMap(it => it.value),
  );
  const emptied = lost.filter(it => !it.value.some(id => keptChoices.has(id)));

  // A person's edit moves the item's stamp, leaves the choice, and seldom empties it.
  const isGitHubs =
    emptied.length > 1 ||
    lost.some(
      ({id, value, updatedAt}) =>
        now.get(id)?.updatedAt === updatedAt || !value.some(exists),
    );
  return isGitHubs ? lost : [];
}
