import type {
  CheckState,
  Content,
  ContentState,
  Person,
} from '../../../domain/content';
import {lowerCased} from '../../../domain/text';
import {nodesOf} from '../transport/paging';
import type {
  AssigneeRowFragment,
  DraftRowFragment,
  IssueRowFragment,
  PullRequestRowFragment,
  PullRequestState,
  StatusState,
} from './generated/content';

export type ContentRowFragment =
  IssueRowFragment | PullRequestRowFragment | DraftRowFragment;

export const CHECK_STATES: Record<StatusState, CheckState> = {
  SUCCESS: 'passed',
  FAILURE: 'failed',
  ERROR: 'failed',
  PENDING: 'running',
  EXPECTED: 'running',
};

const pullState = (state: PullRequestState, isDraft: boolean): ContentState =>
  state === 'OPEN' && isDraft ? 'draft' : lowerCased(state);

/** GitHub's pages and filters call this bot Copilot. */
const COPILOT_LOGIN = 'copilot-swe-agent';

export function toAssignee({
  __typename,
  ...actor
}: AssigneeRowFragment): Person {
  if (__typename !== 'Bot') {
    return actor;
  }
  const login = actor.login === COPILOT_LOGIN ? 'Copilot' : actor.login;
  return {...actor, login, isBot: true};
}

function issueFacts(issue: IssueRowFragment) {
  const {parent, subIssuesSummary} = issue;
  const linked = issue.closedByPullRequestsReferences;
  return {
    kind: 'issue',
    state: lowerCased(issue.issueState),
    stateReason: issue.stateReason ? lowerCased(issue.stateReason) : undefined,
    issueType: issue.issueType?.name,
    issueTypeId: issue.issueType?.id,
    parent: parent
      ? {
          id: parent.id,
          repository: parent.repository.nameWithOwner,
          number: parent.number,
          title: parent.title,
        }
      : undefined,
    subIssues: subIssuesSummary?.total ? subIssuesSummary : undefined,
    blockedBy: issue.issueDependenciesSummary?.blockedBy || undefined,
    linkedPullRequestCount: linked?.totalCount || undefined,
    linkedPullRequests: linked?.totalCount
      ? nodesOf(linked).map(({id, number, state, isDraft}) => ({
          id,
          number,
          state: pullState(state, isDraft),
        }))
      : undefined,
  } satisfies Partial<Content>;
}

const pullRequestFacts = (pull: PullRequestRowFragment) =>
  ({
    kind: 'pull_request',
    state: pullState(pull.pullState, pull.isDraft),
    authorLogin: pull.author?.login,
    checks: pull.statusCheckRollup
      ? CHECK_STATES[pull.statusCheckRollup.state]
      : undefined,
    reviewDecision: pull.reviewDecision
      ? lowerCased(pull.reviewDecision)
      : undefined,
  }) satisfies Partial<Content>;

export function toContent(row: ContentRowFragment): Content {
  const common = {
    id: row.id,
    title: row.title,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
  if (row.__typename === 'DraftIssue') {
    return {
      ...common,
      kind: 'draft',
      state: 'draft',
      assignees: nodesOf(row.assignees),
      labels: [],
    };
  }
  return {
    ...common,
    number: row.number,
    url: row.url,
    closedAt: row.closedAt ?? undefined,
    repository: {
      id: row.repository.id,
      nameWithOwner: row.repository.nameWithOwner,
    },
    assignees: nodesOf(row.assignees).map(toAssignee),
    labels: nodesOf(row.labels),
    milestone: row.milestone ?? undefined,
    ...(row.__typename === 'Issue' ? issueFacts(row) : pullRequestFacts(row)),
  };
}
