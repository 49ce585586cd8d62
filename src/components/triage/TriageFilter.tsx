import {useMemo} from 'react';
import type {Triage} from '../../stores/triage/useTriage';
import {FilterSheet} from '../projectView/filter/FilterSheet';
import type {FilterSource} from '../projectView/filter/types';

export function TriageFilter({
  triage,
  onClose,
}: {
  triage: Triage;
  onClose(): void;
}) {
  const {entries, context, filter} = triage.inside;
  const projectId = triage.planning.project.id;
  const view = useMemo(
    (): FilterSource => ({
      scope: {kind: 'project', projectId},
      projects: context.projects,
      entries,
      context,
    }),
    [projectId, entries, context],
  );
  return (
    <FilterSheet
      view={view}
      filter={filter}
      onApply={triage.chooseFilter}
      onClose={onClose}
    />
  );
}
