import {useCallback} from 'react';
import {
  CONVERSATION_LOCK_REASONS,
  type ConversationLock,
} from '../../domain/conversation';
import {OFFLINE_HINT} from '../../domain/failureText';
import type {ProjectSummary} from '../../domain/project';
import {useIsOnline} from '../deviceStore';
import {useAccount} from '../scope';

export const SCOPE_HINT = 'Editing needs project access';
export const READ_ONLY_HINT = 'You can view this project but not edit it';

type Rights = Pick<ProjectSummary, 'viewerCanUpdate'>;

/**
 * A barrier says why something can't be changed now, and is undefined if it
 * can. Being offline comes before any other reason.
 */
export const useDisabledReason = (reason?: string): string | undefined =>
  useIsOnline() ? reason : OFFLINE_HINT;

/** For notices: the offline banner already gives that reason. */
export const unlessOffline = (disabledReason?: string): string | undefined =>
  disabledReason === OFFLINE_HINT ? undefined : disabledReason;

export function useProjectDisabledReasonOf(): (
  project?: Rights,
) => string | undefined {
  const {writeProjects} = useAccount().access;
  const general = useDisabledReason(writeProjects ? undefined : SCOPE_HINT);
  return useCallback(
    project =>
      general ??
      (project?.viewerCanUpdate === false ? READ_ONLY_HINT : undefined),
    [general],
  );
}

export const useProjectDisabledReason = (project?: Rights) =>
  useProjectDisabledReasonOf()(project);

export const useConversationDisabledReason = (
  disabledReason?: ConversationLock,
) =>
  useDisabledReason(
    disabledReason && CONVERSATION_LOCK_REASONS[disabledReason],
  );
