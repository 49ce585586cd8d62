import {nameKey, sortedByName} from '../text';
import type {
  FieldOption,
  FieldValue,
  Iteration,
  Project,
  ProjectField,
} from '.';
import {haveSameDays, iterationTitlesAmong} from './duplicateNames';
import {choiceIdsOf, choiceValue} from './fieldValues';

type Choice = Pick<FieldOption, 'id' | 'name'> | Iteration;

const nameOf = (choice: Choice) =>
  'name' in choice ? choice.name : choice.title;

const choicesOf = ({options, iterations}: ProjectField): Choice[] => [
  ...options,
  ...iterations,
];

/** Two projects' "Sprint 3" are one choice only if they run on the same days. */
const areAlike = (a: Choice, b: Choice) =>
  nameKey(nameOf(a)) === nameKey(nameOf(b)) &&
  ('name' in a || 'name' in b || haveSameDays(a, b));

export const isSameField = (a: ProjectField, b: ProjectField): boolean =>
  a.type === b.type && nameKey(a.name) === nameKey(b.name);

/** Projects made from one template use the same ids, also for renamed options. */
const merged = <Kind extends Choice>(
  known: Kind[],
  more: Kind[],
  fieldId: string,
): Kind[] => [
  ...known,
  ...more
    .filter(choice => !known.some(other => areAlike(choice, other)))
    .map(choice => ({...choice, id: `${fieldId}/${choice.id}`})),
];

/** The fields of several projects, and their choices, merged by name. */
export function sharedFieldsOf(projects: readonly Project[]): ProjectField[] {
  const shared: ProjectField[] = [];
  for (const field of projects.flatMap(project => project.fields)) {
    const known = shared.find(other => isSameField(field, other));
    if (known) {
      known.options = merged(known.options, field.options, field.id);
      known.iterations = sortedByName(
        merged(known.iterations, field.iterations, field.id),
        ({startDate}) => startDate,
      );
    } else {
      shared.push({...field});
    }
  }
  return shared;
}

/** A shared field's value in one project's own ids, or the name of a choice that it lacks. */
export function translateValue(
  value: FieldValue,
  shared: ProjectField,
  own: ProjectField,
): {value: FieldValue} | {missing: string} {
  const picked = choicesOf(shared).filter(({id}) =>
    choiceIdsOf(value).includes(id),
  );
  if (picked.length === 0) {
    return {value};
  }
  const ids: string[] = [];
  for (const choice of picked) {
    const namesakes = choicesOf(own).filter(other => areAlike(choice, other));
    const match = namesakes.find(({id}) => id === choice.id) ?? namesakes[0];
    if (!match) {
      return {
        missing:
          'name' in choice
            ? choice.name
            : iterationTitlesAmong(shared.iterations)(choice),
      };
    }
    ids.push(match.id);
  }
  return {value: choiceValue(value.type, ids) ?? value};
}
