import {useMemo} from 'react';
import type {Project} from '../../domain/project';
import {
  WeightChoiceSchema,
  weightFieldOf,
  type WeightFields,
} from '../../domain/project/weight';
import {defineAccountPreference} from './preference';

/** By project id, the number field that its groups and sprints add up. */
export const useWeightChoices = defineAccountPreference({
  name: 'weights',
  schema: WeightChoiceSchema,
});

export function useWeightFields(projects: readonly Project[]): WeightFields {
  const choices = useWeightChoices(({values}) => values);
  return useMemo(
    () =>
      Object.fromEntries(
        projects.map(project => [
          project.id,
          weightFieldOf(project, choices[project.id]),
        ]),
      ),
    [projects, choices],
  );
}
