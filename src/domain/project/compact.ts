// Parsed rows repeat the same options, dates, labels and people, each as an
// object of its own. At 10,000 items that is most of the heap, and garbage
// collection pauses grow with it. Compacting swaps those parts for equal, shared
// ones. It works in place: discarded originals would leave holes among the records.
import type {Content, Label, Milestone, Person, Repository} from '../content';
import {memoize} from '../memo';
import type {FieldValue, ProjectItem} from '.';

type ByField<Value> = Record<string, Value | undefined>;

function keyOf(value: FieldValue): string | number {
  switch (value.type) {
    case 'single_select':
      return value.optionId;
    case 'multi_select':
      return value.optionIds.join();
    case 'iteration':
      return value.iterationId;
    case 'date':
      return value.date;
    case 'text':
      return value.text;
    case 'number':
      return value.number;
  }
}

/** Returns the earlier part with the same key in place of a new one, if they are equal. */
function createPool<Part>(
  poolKeyOf: (part: Part) => unknown,
  isEqual: (earlier: Part, part: Part) => boolean,
) {
  const parts = new Map<unknown, Part>();
  return (part: Part): Part => {
    const key = poolKeyOf(part);
    const earlier = parts.get(key);
    if (earlier && isEqual(earlier, part)) {
      return earlier;
    }
    parts.set(key, part);
    return part;
  };
}

function hasMembersOf<Part>(one: Part, other: Part): boolean {
  for (const member in other) {
    if (one[member] !== other[member]) {
      return false;
    }
  }
  return true;
}

/** Cached rows may disagree about one id, after a rename. */
const createPoolById = <Part extends {id: string}>() =>
  createPool<Part>(
    ({id}) => id,
    (a, b) => hasMembersOf(a, b) && hasMembersOf(b, a),
  );

/**
 * Copies each of the records with the keys of them all, so that they have one
 * hidden class. Sorted, for `isSameRecord`.
 */
function uniformCopier<Value>(
  records: ByField<Value>[],
  share: (value: Value) => Value,
) {
  const fieldIds = Object.keys(Object.assign({}, ...records)).sort();
  const blank = Object.fromEntries(fieldIds.map(id => [id, undefined]));
  return (record: ByField<Value>) => {
    const copy: ByField<Value> = {...blank};
    for (const id of fieldIds) {
      const value = record[id];
      if (value !== undefined) {
        copy[id] = share(value);
      }
    }
    return copy;
  };
}

/** Items must have been compacted, which puts their fields in order. */
export const isSameRecord = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

export function compactItems(items: ProjectItem[]): ProjectItem[] {
  const text = memoize(it => it);
  const value = createPool(keyOf, (a, b) => a.type === b.type);
  const copiersOf = memoize(projectId => {
    const own = items.filter(item => item.projectId === projectId);
    return {
      copyValues: uniformCopier(
        own.map(it => it.fieldValues),
        value,
      ),
      copyTimes: uniformCopier(
        own.map(it => it.setAt ?? {}),
        text,
      ),
    };
  });
  return items.map(item => {
    const {copyValues, copyTimes} = copiersOf(item.projectId);
    return Object.assign(item, {
      projectId: text(item.projectId),
      fieldValues: copyValues(item.fieldValues),
      setAt: item.setAt && copyTimes(item.setAt),
      createdAt: text(item.createdAt),
    });
  });
}

export function compactContents(contents: Content[]): Content[] {
  const person = createPoolById<Person>();
  const label = createPoolById<Label>();
  const repository = createPoolById<Repository>();
  const milestone = createPoolById<Milestone>();
  return contents.map(content =>
    Object.assign(content, {
      assignees: content.assignees.map(person),
      labels: content.labels.map(label),
      repository: content.repository && repository(content.repository),
      milestone: content.milestone && milestone(content.milestone),
    }),
  );
}
