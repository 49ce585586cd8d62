import {useCallback, useMemo} from 'react';
import type {Content} from '../../domain/content';
import type {ActivityEvent} from '../../domain/conversation/activity';
import {conversation} from '../../stores/conversation/conversation';
import {useFreshActivity} from '../../stores/conversation/useFreshActivity';
import {useResource} from '../../stores/resource';
import {reviewSummary} from '../../stores/review/review';
import {conversationRows} from './conversationRows';

/** The rows under an issue or pull request. Drafts have none. While they may move, they show as loading. */
export function useConversation(
  content: Content | undefined,
  statusEvents: ActivityEvent[] | undefined,
  mayMove: boolean,
) {
  const id = content?.kind === 'draft' ? undefined : content?.id;
  const {
    data,
    failure,
    notice,
    refresh: refreshComments,
  } = useResource(conversation, id);
  const {refresh: refreshSummary} = useResource(
    reviewSummary,
    content?.kind === 'pull_request' ? id : undefined,
  );
  useFreshActivity(id ? content : undefined);
  const shown = mayMove ? undefined : data;
  const cause = mayMove ? undefined : (failure ?? notice);
  const rows = useMemo(
    () => (id ? conversationRows(shown, cause, statusEvents) : []),
    [id, shown, cause, statusEvents],
  );
  const refresh = useCallback(() => {
    refreshComments();
    refreshSummary();
  }, [refreshComments, refreshSummary]);
  return {rows, refresh};
}
