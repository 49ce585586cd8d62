import {itemCountOf} from '../../../domain/planning/figures';
import {Text} from '../../common';
import {SprintProgress} from '../Progress';
import {Section} from '../Section';
import type {SprintProps} from './types';

export function SprintBurnUp({planning, sprint}: SprintProps) {
  const hasBegun = sprint.timing !== 'future';
  return itemCountOf(sprint) > 0 ? (
    <Section label={hasBegun ? 'Burn-up' : 'Planned'}>
      <SprintProgress sprint={sprint} today={planning.today} />
      {hasBegun && (
        <Text size="caption" tone="ink-faint" className="px-3.5 py-2.5">
          GitHub keeps no record of what left a sprint, so this shows only the
          items that are in it now.
        </Text>
      )}
    </Section>
  ) : null;
}
