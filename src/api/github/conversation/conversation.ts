import type {
  ConversationLock,
  Conversation,
  Comment,
} from '../../../domain/conversation';
import {hasWriteRole} from '../repository/roles';
import {nodeOfType, nodesOfType, withoutHoles} from '../transport/answer';
import {allPages, nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {COMMENTS_A_PAGE, isSubmitted, toComment} from './comments';
import {toEvents} from './events';
import {
  ConversationPageDocument,
  NewestCommentsDocument,
  type RepositoryAccessFragment,
} from './generated/conversation';
import {withReactionCounts} from './reactions';
import {fetchThreads} from './threads';

export function conversationLockOf({
  locked,
  repository,
}: {
  locked?: boolean;
  repository: RepositoryAccessFragment;
}): ConversationLock | undefined {
  if (repository.isArchived) {
    return 'archived';
  }
  return locked && !hasWriteRole(repository) ? 'locked' : undefined;
}

export async function fetchConversation(
  github: Reader,
  id: string,
  onProgress: (soFar: Conversation) => void,
): Promise<Conversation> {
  const facts: Pick<
    Conversation,
    'disabledReason' | 'events' | 'hasEarlierEvents'
  > = {};
  let hasThreads = false;
  const showSoFar = (comments: Comment[]) =>
    onProgress({comments, threads: [], ...facts, isComplete: false});
  const timeline = await allPages(
    async page => {
      const answer = await github.query(ConversationPageDocument, {
        id,
        ...page,
        withEvents: !page.after,
      });
      const content = nodeOfType(answer, 'Issue', 'PullRequest');
      facts.disabledReason = conversationLockOf(content);
      const events =
        content.__typename === 'Issue' ? content.events : content.pullEvents;
      if (events) {
        facts.events = toEvents(nodesOf(events));
        facts.hasEarlierEvents = events.pageInfo.hasPreviousPage;
      }
      if (content.__typename === 'Issue') {
        const nodes = nodesOf(content.comments).map(toComment);
        return {...content.comments, nodes};
      }
      hasThreads = content.reviewThreads.totalCount > 0;
      const nodes = nodesOfType(
        nodesOf(content.timelineItems),
        'IssueComment',
        'PullRequestReview',
      )
        .filter(isSubmitted)
        .map(toComment);
      return {...content.timelineItems, nodes};
    },
    {pageSize: COMMENTS_A_PAGE, onProgress: showSoFar},
  );
  if (!hasThreads) {
    return {comments: timeline, threads: [], ...facts, isComplete: true};
  }
  showSoFar(timeline);
  const {threads, comments} = await fetchThreads(github, id);
  return {
    comments: [...timeline, ...(await withReactionCounts(github, comments))],
    threads,
    ...facts,
    isComplete: true,
  };
}

/** Where a comment or review would be, if it was just made. */
export async function fetchNewestComments(
  github: Reader,
  id: string,
): Promise<Comment[]> {
  const answer = await github.query(NewestCommentsDocument, {id});
  const content = nodeOfType(withoutHoles(answer), 'Issue', 'PullRequest');
  const reviews =
    content.__typename === 'Issue' ? [] : nodesOf(content.reviews);
  return [...nodesOf(content.comments), ...reviews]
    .filter(isSubmitted)
    .map(toComment);
}
