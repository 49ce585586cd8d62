import type {
  ConversationLock,
  Conversation,
  Comment,
} from '../../../domain/conversation';
import {WRITING_ROLES} from '../content/content';
import {nodeOfType, nodesOfType, withoutHoles} from '../transport/answer';
import {allPages, nodesOf, withRemainingPages} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {isSubmitted, toComment} from './comments';
import type {
  IssueCommentPartsFragment,
  ReviewPartsFragment,
} from './generated/comments';
import {
  ConversationPageDocument,
  LineCommentsPageDocument,
  NewestCommentsDocument,
  type LineCommentPageFragment,
  type RepositoryAccessFragment,
} from './generated/conversation';

/** GitHub renders the HTML of each comment, which makes full pages slow. */
const PAGE_SIZE = 50;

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
  const mayPass = WRITING_ROLES.includes(repository.viewerPermission ?? '');
  return locked && !mayPass ? 'locked' : undefined;
}

type TimelineEntry =
  | IssueCommentPartsFragment
  | (ReviewPartsFragment & {comments: LineCommentPageFragment});

async function commentsIn(github: Reader, entry: TimelineEntry) {
  if (entry.__typename === 'IssueComment') {
    return [toComment(entry)];
  }
  const lineComments = await withRemainingPages(entry.comments, async page => {
    const answer = await github.query(LineCommentsPageDocument, {
      id: entry.id,
      ...page,
    });
    return nodeOfType(answer, 'PullRequestReview').comments;
  });
  return [entry, ...lineComments].map(toComment);
}

export async function fetchConversation(
  github: Reader,
  id: string,
  onProgress: (soFar: Conversation) => void,
): Promise<Conversation> {
  let disabledReason: ConversationLock | undefined;
  const comments = await allPages(
    async page => {
      const answer = await github.query(ConversationPageDocument, {
        id,
        ...page,
      });
      const content = nodeOfType(answer, 'Issue', 'PullRequest');
      disabledReason = conversationLockOf(content);
      const isIssue = content.__typename === 'Issue';
      const entries: TimelineEntry[] = isIssue
        ? nodesOf(content.comments)
        : nodesOfType(
            nodesOf(content.timelineItems),
            'IssueComment',
            'PullRequestReview',
          );
      const nodes = await Promise.all(
        entries.filter(isSubmitted).map(entry => commentsIn(github, entry)),
      );
      const {pageInfo} = isIssue ? content.comments : content.timelineItems;
      return {pageInfo, nodes: nodes.flat()};
    },
    {
      pageSize: PAGE_SIZE,
      onProgress: soFar =>
        onProgress({comments: [...soFar], disabledReason, isComplete: false}),
    },
  );
  return {comments, disabledReason, isComplete: true};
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
