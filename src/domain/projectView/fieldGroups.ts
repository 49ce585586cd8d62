import type {FieldValue, Iteration, ProjectField} from '../project';
import {nameKey} from '../text';
import type {Group} from './grouping';

/** An option or an iteration. */
interface Choice extends Pick<Group, 'title' | 'color' | 'iteration'> {
  id: string;
  value: FieldValue;
}

export const choicesOf = (
  {options, iterations}: ProjectField,
  titleOf: (iteration: Iteration) => string,
): Choice[] => [
  ...options.map(({id, name, color}) => ({
    id,
    title: name,
    color,
    value: {type: 'single_select' as const, optionId: id},
  })),
  ...iterations.map(iteration => ({
    id: iteration.id,
    title: titleOf(iteration),
    iteration,
    value: {type: 'iteration' as const, iterationId: iteration.id},
  })),
];

/**
 * Merges one project's options into `groups` by name, and gives each option's
 * group. A new name goes before the next known one, to keep the project's order.
 */
export function mergeChoices(
  groups: Group[],
  newGroup: (key: string, title: string) => Group,
  projectId: string,
  choices: Choice[],
): Map<string, Group> {
  const known = new Map(groups.map(group => [group.key, group]));
  const namesakes = new Map<string, number>();
  const byChoice = new Map<string, Group>();
  const unplaced: Group[] = [];

  for (const {id, title, value, color, iteration} of choices) {
    const name = nameKey(title);
    const count = (namesakes.get(name) ?? 0) + 1;
    namesakes.set(name, count);
    const fresh = newGroup(`${count}/${name}`, title);
    const group = known.get(fresh.key) ?? {...fresh, color, iteration};
    if (known.has(group.key)) {
      groups.splice(groups.indexOf(group), 0, ...unplaced.splice(0));
    } else {
      unplaced.push(group);
    }
    group.values[projectId] = value;
    byChoice.set(id, group);
  }
  groups.push(...unplaced);
  return byChoice;
}
