import type {Content, ContentKind} from '../../../domain/content';
import type {Detail} from '../../../domain/content/detail';
import type {ItemText} from '../../../domain/content/itemText';
import {toReactions} from '../conversation/reactions';
import {hasTriageRole, hasWriteRole} from '../repository/roles';
import {confirmed, nodeOfType, nodesOfType} from '../transport/answer';
import type {GitHubClient, Operation} from '../transport/client';
import {nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {toContent} from './content';
import {
  ReadDetailDocument,
  ReadDraftDetailDocument,
  ReadPlainDetailsDocument,
  UpdateDraftDocument,
  UpdateIssueDocument,
  UpdatePullRequestDocument,
  type DraftDetailFragment,
  type IssueDetailFragment,
  type PullRequestDetailFragment,
} from './generated/detail';

type DetailRow =
  IssueDetailFragment | PullRequestDetailFragment | DraftDetailFragment;

/** An issue, pull request or draft as GitHub had it at one moment. */
export interface ContentSnapshot {
  content: Content;
  detail: Detail;
}

function rightsOf(row: DetailRow): Detail['rights'] {
  if (row.__typename === 'DraftIssue') {
    const mayEdit = nodesOf(row.projectsV2)[0]?.viewerCanUpdate;
    return {text: mayEdit, assignees: mayEdit};
  }
  // A role grants these by itself. The flags add authors' rights and custom roles.
  const mayWrite = hasWriteRole(row.repository);
  const mayTriage = hasTriageRole(row.repository);
  const labels = mayTriage || row.viewerCanLabel;
  const common = {
    text: mayWrite || row.viewerCanUpdate,
    state: mayTriage || row.viewerCanClose !== false || row.viewerCanReopen,
    assignees: mayTriage || row.viewerCanAssign,
    labels,
  };
  // Where GitHub doesn't say, the role that may label may do the rest of triage.
  return row.__typename === 'PullRequest'
    ? {...common, milestone: labels}
    : {
        ...common,
        milestone: mayTriage || row.viewerCanSetMilestone,
        issueType: row.viewerCanType ?? labels,
        relations: labels,
        issueFields: row.viewerCanSetFields ?? labels,
      };
}

export const toSnapshot = (row: DetailRow): ContentSnapshot => ({
  content: toContent(row),
  detail: {
    body: row.body,
    bodyHTML: row.bodyHTML ?? '',
    author: row.author ?? undefined,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    reactions: 'reactionGroups' in row ? toReactions(row) : undefined,
    rights: rightsOf(row),
    isRepositoryArchived: 'repository' in row && !!row.repository.isArchived,
    takesIssueType: 'issueType' in row && !!row.repository.isInOrganization,
    lacksSubIssues: !('subIssuesSummary' in row),
    lacksBlockers: !('issueDependenciesSummary' in row),
  },
});

/** Knowing that it is a draft saves a request. */
export async function fetchContentSnapshot(
  github: Reader,
  id: string,
  kind?: ContentKind,
): Promise<ContentSnapshot> {
  if (kind === 'draft') {
    const answer = await github.query(ReadDraftDetailDocument, {id});
    return toSnapshot(nodeOfType(answer, 'DraftIssue'));
  }
  const answer = await github.query(ReadDetailDocument, {id});
  return answer.data.node?.__typename === 'DraftIssue'
    ? fetchContentSnapshot(github, id, 'draft')
    : toSnapshot(nodeOfType(answer, 'Issue', 'PullRequest'));
}

/** They cost one point. */
export const SNAPSHOTS_A_REQUEST = 25;

/**
 * Issues and pull requests without GitHub's HTML. That is several times the size
 * of the text, and the addresses that it gives private images expire in minutes.
 */
export async function fetchPlainSnapshots(
  github: Reader,
  ids: string[],
): Promise<ContentSnapshot[]> {
  const {data} = await github.query(ReadPlainDetailsDocument, {ids});
  return nodesOfType(data.nodes, 'Issue', 'PullRequest').map(toSnapshot);
}

interface ChangeReply {
  change: {subject: DetailRow | {__typename: 'Discussion'} | null} | null;
}

/** Sends a mutation that answers with what it changed. */
export async function sendChange<Input>(
  github: GitHubClient,
  operation: Operation<ChangeReply, {input: Input}>,
  input: NoInfer<Input>,
): Promise<ContentSnapshot> {
  const {change} = await github.mutate(operation, {input});
  const [row] = nodesOfType(
    [change?.subject],
    'Issue',
    'PullRequest',
    'DraftIssue',
  );
  return toSnapshot(confirmed(row));
}

/** Changes only the parts that are given. */
export function updateContent(
  github: GitHubClient,
  {id, kind}: Content,
  parts:
    Partial<ItemText> | {milestoneId: string | null} | {assigneeIds: string[]},
): Promise<ContentSnapshot> {
  switch (kind) {
    case 'issue':
      return sendChange(github, UpdateIssueDocument, {id, ...parts});
    case 'pull_request':
      return sendChange(github, UpdatePullRequestDocument, {
        pullRequestId: id,
        ...parts,
      });
    case 'draft':
      return sendChange(github, UpdateDraftDocument, {
        draftIssueId: id,
        ...parts,
      });
  }
}
