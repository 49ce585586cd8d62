import {useEffect} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {fetchProject} from '../../api/github/project/project';
import {isNoAccess} from '../../domain/failure';
import type {Project} from '../../domain/project';
import {useRecords} from '../records/recordStore';
import {defineResource, restoreRecords, useResources} from '../resource';
import {useAccount} from '../scope';

/** A project's title and fields without its items, by id. Read it with `useProject`. */
export const projectFields = defineResource<string, true>({
  name: 'projectFields',
  holds: (_, projectId) => ({projectIds: [projectId]}),
  async fetch(projectId, {github, put}) {
    put({projects: [await fetchProject(github, projectId)]});
    return true;
  },
});

/** The projects in memory, with these brought in from the cache. */
export function useKnownProjects(projectIds: readonly string[]): Project[] {
  const account = useAccount();
  useEffect(() => {
    restoreRecords(account, {projectIds});
  }, [account, projectIds]);
  return useRecords(useShallow(({projects}) => [...projects.values()]));
}

/** By id, each project from GitHub, or else from the cache. Keep the ids stable. */
export function useProjectOutlines(
  projectIds: readonly string[],
): Map<string, Project | 'gone' | undefined> {
  const known = useKnownProjects(projectIds);
  const {states} = useResources(projectFields, projectIds);
  return new Map(
    projectIds.map((id, index) => {
      const failure = states[index]?.failure;
      const isGone = failure && isNoAccess(failure);
      return [id, isGone ? 'gone' : known.find(it => it.id === id)];
    }),
  );
}
