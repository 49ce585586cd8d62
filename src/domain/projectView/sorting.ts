import type {Content} from '../content';
import {weakMemoize, memoize} from '../memo';
import {
  lastUpdateOf,
  type Entry,
  type FieldValue,
  type Project,
  type ProjectField,
} from '../project';
import {
  choiceIdOf,
  choiceIdsOf,
  dateOf,
  numberOf,
  textOf,
} from '../project/fieldValues';
import {alphabeticalKey} from '../text';
import {CONTENT_TITLES, groupEntries} from './grouping';
import {fieldFor, type NamedRef, type Sort, type SortRule} from './viewConfig';

/** What an entry sorts by. Undefined comes last in either direction. */
type Rank = string | number | undefined;

const titleRank = weakMemoize(({title}: Content) => alphabeticalKey(title));
export const titleRankOf = ({content}: Entry) => content && titleRank(content);
const textRank = weakMemoize((value: FieldValue) => {
  const text = textOf(value);
  return text ? alphabeticalKey(text) : undefined;
});

const CONTENT_NAMES = {
  ...CONTENT_TITLES,
  label: ({labels}: Content) => labels[0]?.name,
};

function valueRanker(
  {type, options, iterations}: ProjectField,
  optionOrder: (string | undefined)[],
): (value: FieldValue) => Rank {
  switch (type) {
    case 'single_select': {
      const places = new Map(optionOrder.map((id, place) => [id, place]));
      return value => places.get(choiceIdOf(value) ?? '');
    }
    case 'multi_select':
      return value => {
        const optionIds = choiceIdsOf(value);
        const place = options.findIndex(({id}) => optionIds.includes(id));
        return place < 0 ? undefined : place;
      };
    case 'iteration': {
      const starts = new Map(iterations.map(it => [it.id, it.startDate]));
      return value => starts.get(choiceIdOf(value) ?? '');
    }
    case 'text':
      return textRank;
    case 'date':
      return dateOf;
    case 'number':
      return numberOf;
  }
}

function fieldRanker(ref: NamedRef, projects: readonly Project[]) {
  // Options sort in the order of their groups, which spans all the projects.
  const groups = groupEntries([], projects, {by: 'field', field: ref});
  const rankerFor = weakMemoize((project: Project) => {
    const field = fieldFor(project, ref);
    if (!field) {
      return () => undefined;
    }
    const order = groups.map(({values}) => choiceIdOf(values[project.id]));
    const rank = valueRanker(field, order);
    return ({item}: Entry) => {
      const value = item.fieldValues[field.id];
      return value && rank(value);
    };
  });
  return (entry: Entry): Rank => rankerFor(entry.project)(entry);
}

function ranker(
  rule: SortRule,
  projects: readonly Project[],
): (entry: Entry) => Rank {
  switch (rule.by) {
    case 'updated':
      return lastUpdateOf;
    case 'title':
      return titleRankOf;
    case 'field':
      return fieldRanker(rule.field, projects);
    default: {
      const nameOf = CONTENT_NAMES[rule.by];
      const rank = memoize(alphabeticalKey);
      return ({content}) => {
        const name = content && nameOf(content);
        return name && rank(name);
      };
    }
  }
}

/**
 * Sorts the distinct ranks and not the entries, and with no comparison
 * callback: without a JIT, those calls are most of a sort's cost.
 */
function sortByRule(
  entries: readonly Entry[],
  projects: readonly Project[],
  rule: SortRule,
): Entry[] {
  const rankOf = ranker(rule, projects);
  const tied = new Map<Rank, Entry[]>();
  const numbers: number[] = [];
  const texts: string[] = [];
  entries.forEach(entry => {
    const rank = rankOf(entry);
    const peers = tied.get(rank);
    if (peers) {
      peers.push(entry);
      return;
    }
    tied.set(rank, [entry]);
    if (typeof rank === 'number') {
      numbers.push(rank);
    } else if (rank !== undefined) {
      texts.push(rank);
    }
  });

  const ranks: Rank[] = [...Float64Array.from(numbers).sort(), ...texts.sort()];
  if (rule.direction === 'desc') {
    ranks.reverse();
  }
  ranks.push(undefined);
  return ranks.flatMap(rank => tied.get(rank) ?? []);
}

/** Entries that tie on every rule keep their position. */
export const sortEntries = (
  entries: readonly Entry[],
  projects: readonly Project[],
  sort: Sort,
): readonly Entry[] =>
  sort.reduceRight(
    (sorted, rule) => sortByRule(sorted, projects, rule),
    entries,
  );
