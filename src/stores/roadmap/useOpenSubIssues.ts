import {useMemo} from 'react';
import {union} from '../../domain/lists';
import type {Entry} from '../../domain/project';
import {openSubIssuesOf} from '../../domain/roadmap/shift';
import {useProjectItems} from '../projectItem/sync/projectItems';

/** Loads the projects of those entries that are parents, since any item there may be a sub-issue. */
export function useOpenSubIssues(parents: readonly Entry[]) {
  const projectIds = useMemo(
    () =>
      union(
        parents
          .filter(({content}) => content?.subIssues?.total)
          .map(({project}) => project.id),
      ),
    [parents],
  );
  const {entries, loads, resource} = useProjectItems(projectIds);
  const unfinished = loads.filter(({data}) => !data?.isComplete);
  return {
    entries: useMemo(
      () => openSubIssuesOf(parents, entries),
      [parents, entries],
    ),
    isComplete: unfinished.length === 0,
    failure: unfinished.find(({failure}) => failure)?.failure,
    retry: resource.refresh,
  };
}
