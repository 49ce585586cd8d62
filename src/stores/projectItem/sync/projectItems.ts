import {useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import type {Entry, Project, ProjectSummary} from '../../../domain/project';
import type {ProjectSync} from '../../../domain/projectItem/syncStrategy';
import {projectDirectory, projectIn} from '../../project/projectDirectory';
import {useEntries} from '../../records/entries';
import {useProject, useRecords} from '../../records/recordStore';
import {
  useResource,
  useResources,
  type LiveResource,
  type ResourceState,
} from '../../resource';
import {projectSync} from './projectSync';

export interface ProjectLoad extends ResourceState<ProjectSync> {
  projectId: string;
}

/** The items of one or several projects, each of which loads by itself. */
export interface ProjectItems {
  /** Those that have something to show. */
  projects: Project[];
  entries: Entry[];
  loads: ProjectLoad[];
  /** The loads as one: as old as the oldest, and failed only if all have. */
  resource: LiveResource<Project[]>;
  /** Every item of every project within reach has arrived. */
  isComplete: boolean;
  /** How many items there will be by then. */
  expectedCount: number;
}

function combine(
  loads: ProjectLoad[],
  projects: Project[],
): ResourceState<Project[]> {
  const times = loads.flatMap(load => load.fetchedAt ?? []);
  return {
    data: projects.length > 0 ? projects : undefined,
    fetchedAt: times.length > 0 ? Math.min(...times) : undefined,
    failure: loads.every(load => load.failure) ? loads[0]?.failure : undefined,
    isLoading: loads.some(load => load.isLoading),
    isRefreshing: loads.some(load => load.isRefreshing),
  };
}

export function useProjectItems(projectIds: readonly string[]): ProjectItems {
  const {states, refresh} = useResources(projectSync, projectIds);
  const loads = projectIds.flatMap((projectId, index) => {
    const state = states[index];
    return state ? [{...state, projectId}] : [];
  });
  const projects = useRecords(
    useShallow(records =>
      loads.flatMap(
        ({data, projectId}) => (data && records.projects.get(projectId)) ?? [],
      ),
    ),
  );
  const entries = useEntries(
    useMemo(() => projects.map(({id}) => id), [projects]),
  );

  const isComplete = loads.every(({data, failure}) =>
    data ? data.isComplete : failure,
  );
  const listedCount = projects.reduce((sum, {itemCount}) => sum + itemCount, 0);
  return {
    projects,
    entries,
    loads,
    resource: {...combine(loads, projects), refresh},
    isComplete,
    expectedCount: Math.max(entries.length, isComplete ? 0 : listedCount),
  };
}

/** A project's name and owner: from the directory, until the project itself has loaded. */
export function useProjectSummary(
  projectId: string,
): ProjectSummary | undefined {
  const project = useProject(projectId);
  const {data} = useResource(projectDirectory, project ? undefined : null);
  return project ?? projectIn(data, projectId);
}
