import {lastDayOf, type Day} from '../calendar';
import type {Label, Person} from '../content';
import type {Entry, ProjectField} from '../project';
import {choiceIdsOf} from '../project/fieldValues';

/** Each once, the most frequent first. */
function byFrequency<Thing extends {id: string}>(things: Thing[]): Thing[] {
  const tallies = new Map<string, {thing: Thing; count: number}>();
  for (const thing of things) {
    const tally = tallies.get(thing.id) ?? {thing, count: 0};
    tally.count += 1;
    tallies.set(thing.id, tally);
  }
  return [...tallies.values()]
    .sort((a, b) => b.count - a.count)
    .map(({thing}) => thing);
}

export const usualAssignees = (
  entries: readonly Entry[],
  viewer: Person,
): Person[] =>
  byFrequency([
    ...entries.flatMap(({content}) => content?.assignees ?? []),
    viewer,
  ]);

export const usualLabels = (
  entries: readonly Entry[],
  repositoryId: string,
): Label[] =>
  byFrequency(
    entries.flatMap(({content}) =>
      content?.repository?.id === repositoryId ? content.labels : [],
    ),
  );

/** The ids of the most used options, in the field's order, or of the sprints that aren't over. */
export function usualChoiceIds(
  entries: readonly Entry[],
  field: ProjectField,
  today: Day,
  count: number,
): string[] {
  const idsOf = (choices: {id: string}[]) =>
    choices.slice(0, count).map(({id}) => id);
  if (field.options.length <= count) {
    return idsOf([
      ...field.options,
      ...field.iterations.filter(it => lastDayOf(it) >= today),
    ]);
  }
  const used = entries.flatMap(({item}) =>
    choiceIdsOf(item.fieldValues[field.id]).map(id => ({id})),
  );
  const usual = idsOf(byFrequency([...field.options, ...used]));
  return idsOf(field.options.filter(({id}) => usual.includes(id)));
}
