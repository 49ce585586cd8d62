import {useMemo, useState} from 'react';
import {memoize} from '../../domain/memo';
import {triageFieldsOf} from '../../domain/triage';
import {
  usualAssignees,
  usualChoiceIds,
  usualLabels,
} from '../../domain/triage/usualChoices';
import type {PlannedItems} from '../../stores/planning/usePlanning';
import {useAccount} from '../../stores/scope';

const MAX_CHIPS = 6;

export type UsualChoices = ReturnType<typeof useUsualChoices>;

/** Counted once the items have loaded, so that chips keep their places from one item to the next. */
export function useUsualChoices({project, entries, gap, today}: PlannedItems) {
  const {viewer} = useAccount();
  const [counted, setCounted] = useState({entries, gap});
  if (counted.gap !== gap) {
    setCounted({entries, gap});
  }
  return useMemo(
    () => ({
      fields: triageFieldsOf(project).map(field => ({
        field,
        usualIds: usualChoiceIds(counted.entries, field, today, MAX_CHIPS),
      })),
      assignees: usualAssignees(counted.entries, viewer).slice(0, MAX_CHIPS),
      labelsOf: memoize(repositoryId =>
        usualLabels(counted.entries, repositoryId).slice(0, MAX_CHIPS),
      ),
    }),
    [project, counted, today, viewer],
  );
}
