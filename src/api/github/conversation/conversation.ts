import type {Barrier, Conversation, Remark} from '../../../domain/conversation';
import {WRITING_ROLES} from '../content/content';
import {nodeOfType, nodesOfType, withoutHoles} from '../transport/answer';
import {allPages, nodesOf, withRemainingPages} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  ConversationPageDocument,
  LineCommentsPageDocument,
  NewestRemarksDocument,
  type LineRemarkPageFragment,
  type RepositoryBarrierFragment,
} from './generated/conversation';
import type {
  CommentRemarkFragment,
  ReviewRemarkFragment,
} from './generated/remarks';
import {isSubmitted, toRemark} from './remarks';

/** GitHub renders the HTML of each comment, which makes full pages slow. */
const PAGE_SIZE = 50;

export function conversationBarrierOf({
  locked,
  repository,
}: {
  locked?: boolean;
  repository: RepositoryBarrierFragment;
}): Barrier | undefined {
  if (repository.isArchived) {
    return 'archived';
  }
  const mayPass = WRITING_ROLES.includes(repository.viewerPermission ?? '');
  return locked && !mayPass ? 'locked' : undefined;
}

type TimelineEntry =
  | CommentRemarkFragment
  | (ReviewRemarkFragment & {comments: LineRemarkPageFragment});

async function remarksIn(github: Reader, entry: TimelineEntry) {
  if (entry.__typename === 'IssueComment') {
    return [toRemark(entry)];
  }
  const lineComments = await withRemainingPages(entry.comments, async page => {
    const answer = await github.query(LineCommentsPageDocument, {
      id: entry.id,
      ...page,
    });
    return nodeOfType(answer, 'PullRequestReview').comments;
  });
  return [entry, ...lineComments].map(toRemark);
}

export async function readConversation(
  github: Reader,
  id: string,
  onProgress: (soFar: Conversation) => void,
): Promise<Conversation> {
  let barrier: Barrier | undefined;
  const remarks = await allPages(
    async page => {
      const answer = await github.query(ConversationPageDocument, {
        id,
        ...page,
      });
      const topic = nodeOfType(answer, 'Issue', 'PullRequest');
      barrier = conversationBarrierOf(topic);
      const isIssue = topic.__typename === 'Issue';
      const entries: TimelineEntry[] = isIssue
        ? nodesOf(topic.comments)
        : nodesOfType(
            nodesOf(topic.timelineItems),
            'IssueComment',
            'PullRequestReview',
          );
      const nodes = await Promise.all(
        entries.filter(isSubmitted).map(entry => remarksIn(github, entry)),
      );
      const {pageInfo} = isIssue ? topic.comments : topic.timelineItems;
      return {pageInfo, nodes: nodes.flat()};
    },
    {
      pageSize: PAGE_SIZE,
      onProgress: soFar =>
        onProgress({remarks: [...soFar], barrier, isComplete: false}),
    },
  );
  return {remarks, barrier, isComplete: true};
}

/** Where a comment or review would be, if it was just made. */
export async function readNewestRemarks(
  github: Reader,
  id: string,
): Promise<Remark[]> {
  const answer = await github.query(NewestRemarksDocument, {id});
  const topic = nodeOfType(withoutHoles(answer), 'Issue', 'PullRequest');
  const reviews = topic.__typename === 'Issue' ? [] : nodesOf(topic.reviews);
  return [...nodesOf(topic.comments), ...reviews]
    .filter(isSubmitted)
    .map(toRemark);
}
