import type {Content, Label, Person} from '../content';
import {choiceName} from '../content/detail';
import type {FieldValue, ProjectField} from '../project';
import {nameKey} from '../text';
import type {Candidate} from '.';

export interface Members {
  assignees: Person;
  labels: Label;
}
export type ListName = keyof Members;

type ListPicks = {
  [List in ListName]: {added: Members[List][]; removed: Members[List][]};
};

/** What was chosen for one item and isn't saved yet. What it doesn't name stays as it is. */
export interface Picks {
  /** By field id. Undefined clears the field. */
  fields: Record<string, FieldValue | undefined>;
  lists: ListPicks;
}

const UNCHANGED = {added: [], removed: []};
export const NO_PICKS: Picks = {
  fields: {},
  lists: {assignees: UNCHANGED, labels: UNCHANGED},
};

export const hasPicks = ({fields, lists}: Picks): boolean =>
  Object.keys(fields).length > 0 ||
  Object.values(lists).some(it => it.added.length + it.removed.length > 0);

// By name, since a label has another id in each repository.
const keyOf = (member: Person | Label) => nameKey(choiceName(member));

export const includesMember = (
  members: readonly (Person | Label)[],
  member: Person | Label,
) => members.some(other => keyOf(other) === keyOf(member));

export const exceptMembers = <Member extends Person | Label>(
  members: readonly Member[],
  others: readonly Member[],
) => members.filter(member => !includesMember(others, member));

const membersOf = <List extends ListName>(
  content: {[Name in ListName]: Members[Name][]},
  list: List,
): Members[List][] => content[list];

export const pickedValue = (
  {fields}: Picks,
  {item}: Candidate,
  {id}: ProjectField,
) => (id in fields ? fields[id] : item?.fieldValues[id]);

export function pickedMembers<List extends ListName>(
  {lists}: Picks,
  content: Content,
  list: List,
): Members[List][] {
  const {added, removed} = lists[list];
  const held = membersOf(content, list);
  return [...exceptMembers(held, removed), ...exceptMembers(added, held)];
}

export function withValue(
  picks: Picks,
  {item}: Candidate,
  {id}: ProjectField,
  value: FieldValue | undefined,
): Picks {
  const fields = {...picks.fields, [id]: value};
  // A choice that was taken back must not clear what a colleague sets meanwhile.
  if (!value && !item?.fieldValues[id]) {
    delete fields[id];
  }
  return {...picks, fields};
}

export function withMembers<List extends ListName>(
  picks: Picks,
  content: Content,
  list: List,
  wanted: readonly Members[List][],
): Picks {
  const held = membersOf(content, list);
  const change = {
    added: exceptMembers(wanted, held),
    removed: exceptMembers(held, wanted),
  };
  return {...picks, lists: {...picks.lists, [list]: change}};
}

/**
 * Adds what was set on the last item, and nothing that was cleared there.
 * `canSet` gets a field's id or a list's name.
 */
export function withRepeated(
  picks: Picks,
  content: Content,
  last: Picks,
  canSet: (aspect: string) => boolean,
): Picks {
  const values = Object.entries(last.fields).filter(
    ([id, value]) => value && canSet(id),
  );
  const fits = (member: Person | Label) =>
    content.kind !== 'draft' || !('isBot' in member && member.isBot);
  return (['assignees', 'labels'] as const).filter(canSet).reduce(
    (repeated, list) => {
      const chosen = pickedMembers(repeated, content, list);
      const added = exceptMembers(last.lists[list].added, chosen).filter(fits);
      return withMembers(repeated, content, list, [...chosen, ...added]);
    },
    {...picks, fields: {...picks.fields, ...Object.fromEntries(values)}},
  );
}
