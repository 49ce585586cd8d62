import {useMemo} from 'react';
import {capacityIn, sprintLoadsOf} from '../../../domain/planning/capacity';
import type {Load} from '../../../domain/planning/figures';
import {useCapacities} from '../../../stores/preferences/capacityStore';
import type {SprintProps} from './types';

export interface LoadAndCapacity extends Load {
  capacity?: number;
}

export function useLoads({planning, sprint}: SprintProps): LoadAndCapacity[] {
  const {project, measure, sprints} = planning;
  const capacities = useCapacities(project.id, measure);
  return useMemo(() => sprintLoadsOf(sprint, sprints), [sprint, sprints]).map(
    load => ({
      ...load,
      capacity: load.person && capacityIn(capacities.of(load.person), sprint),
    }),
  );
}
