import {useCallback} from 'react';
import {OFFLINE_HINT} from '../domain/failureText';
import type {ProjectSummary} from '../domain/project';
import {useDevice} from './deviceStore';
import {useAccount} from './scope';

export const SCOPE_HINT = 'Editing needs project access';
export const READ_ONLY_HINT = 'You can view this project but not edit it';

type Rights = Pick<ProjectSummary, 'viewerCanUpdate'>;

/** Why a project can't be edited now, or undefined if it can. */
export type EditBarrierOf = (project?: Rights) => string | undefined;

export function useEditBarrierOf(): EditBarrierOf {
  const isOnline = useDevice(state => state.isOnline);
  const {writeProjects} = useAccount().access;
  return useCallback(
    project => {
      if (!isOnline) {
        return OFFLINE_HINT;
      }
      if (!writeProjects) {
        return SCOPE_HINT;
      }
      return project?.viewerCanUpdate === false ? READ_ONLY_HINT : undefined;
    },
    [isOnline, writeProjects],
  );
}

export const useEditBarrier = (project?: Rights) => useEditBarrierOf()(project);
