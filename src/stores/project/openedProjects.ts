import {useMemo} from 'react';
import * as v from 'valibot';
import {useShallow} from 'zustand/react/shallow';
import type {ProjectSummary} from '../../domain/project';
import {sortedByName} from '../../domain/text';
import {followedIdsOf} from '../preferences/followsStore';
import {defineAccountPreference} from '../preferences/preference';
import {loaderOf, useResource} from '../resource';
import type {Account} from '../scope';
import {
  allProjectsIn,
  projectDirectory,
  projectIn,
  type ProjectDirectory,
} from './projectDirectory';
import {useProjectOutlines} from './projectFields';

/** Followed projects don't count towards this. */
const MAX_KEPT = 10;

/** By project id, when a link last opened it. GitHub can't list what others have shared. */
export const useOpenedTimes = defineAccountPreference({
  name: 'openedProjects',
  schema: v.string(),
});

export async function noteOpened(account: Account, projectId: string) {
  if (
    projectIn(loaderOf(account, projectDirectory, null).state().data, projectId)
  ) {
    return;
  }
  const opened = useOpenedTimes.of(account).getState;
  await opened().save(projectId, new Date().toISOString());
  const followedIds = await followedIdsOf(account);
  const dropped = sortedByName(Object.entries(opened().values), ([, at]) => at)
    .filter(([id]) => !followedIds.includes(id))
    .slice(0, -MAX_KEPT);
  await Promise.all(dropped.map(([id]) => opened().save(id, undefined)));
}

/** The projects that links have opened and the directory lacks. */
export function useOpenedProjects(
  directory: ProjectDirectory | undefined,
): ProjectSummary[] {
  const ids = useOpenedTimes(
    useShallow(({values}) =>
      Object.keys(values).filter(id => directory && !projectIn(directory, id)),
    ),
  );
  const readable = useShallow((all: ReturnType<typeof useProjectOutlines>) =>
    [...all.values()].filter(outline => typeof outline === 'object'),
  );
  return readable(useProjectOutlines(ids));
}

export function useAllProjects(): ProjectSummary[] {
  const {data} = useResource(projectDirectory, null);
  const opened = useOpenedProjects(data);
  return useMemo(
    () => [...(data ? allProjectsIn(data) : []), ...opened],
    [data, opened],
  );
}
