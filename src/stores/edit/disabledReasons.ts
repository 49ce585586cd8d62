import {useCallback} from 'react';
import type {ConversationLock} from '../../domain/conversation';
import type {DisabledReason} from '../../domain/disabledReason';
import type {ProjectSummary} from '../../domain/project';
import {useIsOnline} from '../deviceStore';
import {useAccount} from '../scope';

// Constants, so that memoized rows don't render again for the same reason.
const OFFLINE: DisabledReason = {kind: 'offline'};
const MISSING_SCOPE: DisabledReason = {kind: 'missingScope'};
const READ_ONLY: DisabledReason = {kind: 'readOnlyProject'};

type Rights = Pick<ProjectSummary, 'viewerCanUpdate'>;

/** Being offline comes before any other reason. */
export const useDisabledReason = (
  reason?: DisabledReason,
): DisabledReason | undefined => (useIsOnline() ? reason : OFFLINE);

export function useProjectDisabledReasonOf(): (
  project?: Rights,
) => DisabledReason | undefined {
  const {writeProjects} = useAccount().access;
  const general = useDisabledReason(writeProjects ? undefined : MISSING_SCOPE);
  return useCallback(
    project =>
      general ?? (project?.viewerCanUpdate === false ? READ_ONLY : undefined),
    [general],
  );
}

export const useProjectDisabledReason = (project?: Rights) =>
  useProjectDisabledReasonOf()(project);

export const useConversationDisabledReason = (lock?: ConversationLock) =>
  useDisabledReason(lock && {kind: lock});
