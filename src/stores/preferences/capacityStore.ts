import type {Person} from '../../domain/content';
import {
  CapacitySchema,
  NO_CAPACITY,
  type Capacity,
} from '../../domain/planning/capacity';
import type {Measure} from '../../domain/planning/figures';
import {defineAccountPreference} from './preference';

export const useCapacityStore = defineAccountPreference({
  name: 'capacities',
  schema: CapacitySchema,
});

/** Each weight field has capacities of its own, since points aren't hours. */
export function useCapacities(projectId: string, {weightField}: Measure) {
  const values = useCapacityStore(state => state.values);
  const save = useCapacityStore(state => state.save);
  const keyOf = ({id}: Person) =>
    `${projectId}/${weightField?.id ?? 'count'}/${id}`;
  return {
    of: (person: Person) => values[keyOf(person)] ?? NO_CAPACITY,
    save: (person: Person, capacity: Capacity) => save(keyOf(person), capacity),
  };
}
