import type {Content} from '../../../domain/content';
import type {IssueValue} from '../../../domain/content/detail';
import type {ActivityEvent} from '../../../domain/conversation/activity';
import type {ProjectItem} from '../../../domain/project';
import {toStatusEvent} from '../conversation/events';
import {optionsOf} from '../project/projectMapping';
import {
  confirmed,
  nodeOfType,
  nodesOfType,
  required,
} from '../transport/answer';
import type {GitHubClient} from '../transport/client';
import {allPages, LARGEST_PAGE, nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {
  ConvertDraftDocument,
  ForeignMembershipsDocument,
  MembershipsDocument,
  RemoveItemDocument,
  type IssueValuesFragment,
} from './generated/memberships';
import {
  toFieldValue,
  toItem,
  toItemRecords,
  type ItemRecords,
} from './itemMapping';

export type ItemAddress = Pick<ProjectItem, 'id' | 'projectId'>;

const MEMBERSHIPS_A_PAGE = 20;

const ISSUE_FIELD_TYPES = {
  IssueFieldSingleSelect: 'single_select',
  IssueFieldMultiSelect: 'multi_select',
  IssueFieldDate: 'date',
  IssueFieldNumber: 'number',
  IssueFieldText: 'text',
} as const;

const toIssueValues = (issue: IssueValuesFragment): IssueValue[] =>
  nodesOf(issue.issueFieldValues).flatMap(row => {
    const {definition} = row;
    if (!definition) {
      return [];
    }
    const field = {
      id: definition.id,
      issueFieldId: definition.id,
      name: definition.name,
      type: ISSUE_FIELD_TYPES[definition.__typename],
      options: optionsOf(definition),
      iterations: [],
    };
    return {field, value: toFieldValue(row)};
  });

/** GitHub lists only the projects that belong to the repository's owner. */
export async function fetchMemberships(
  github: Reader,
  id: string,
  {withEvents = false} = {},
) {
  let issueValues: IssueValue[] = [];
  let statusEvents: ActivityEvent[] = [];
  const rows = await allPages(
    async page => {
      const answer = await github.query(MembershipsDocument, {
        id,
        withEvents,
        ...page,
      });
      const node = nodeOfType(answer, 'Issue', 'PullRequest', 'DraftIssue');
      if (node.__typename !== 'DraftIssue') {
        const events =
          node.__typename === 'Issue'
            ? node.statusEvents
            : node.pullStatusEvents;
        statusEvents = nodesOfType(
          nodesOf(events),
          'ProjectV2ItemStatusChangedEvent',
        ).map(toStatusEvent);
      }
      switch (node.__typename) {
        case 'Issue':
          issueValues = toIssueValues(node);
          return required(node.projectItems, answer);
        case 'PullRequest':
          return required(node.pullItems, answer);
        case 'DraftIssue':
          return node.projectV2Items;
      }
    },
    {pageSize: MEMBERSHIPS_A_PAGE},
  );
  return {
    issueValues,
    statusEvents,
    items: rows.map(row => toItem(row.project.id, row, id)),
  };
}

/** Looks for the content in the viewer's latest personal projects, and in those given. */
export async function searchMemberships(
  github: Reader,
  {id, repository, number}: Content,
  projectIds: string[],
): Promise<ItemAddress[]> {
  const {data} = await github.query(ForeignMembershipsDocument, {
    query: `repo:${repository?.nameWithOwner} #${number}`,
    projectIds: projectIds.slice(-LARGEST_PAGE),
  });
  return [
    ...nodesOf(data.viewer.projectsV2),
    ...nodesOfType(data.nodes, 'ProjectV2'),
  ].flatMap(project =>
    nodesOf(project.items)
      .filter(row => row.content?.id === id)
      .map(row => ({id: row.id, projectId: project.id})),
  );
}

export async function deleteProjectItem(
  github: GitHubClient,
  {id, projectId}: ProjectItem,
): Promise<void> {
  await github.mutate(RemoveItemDocument, {input: {projectId, itemId: id}});
}

export async function convertDraftToIssue(
  github: GitHubClient,
  {id, projectId}: ProjectItem,
  repositoryId: string,
): Promise<ItemRecords> {
  const reply = await github.mutate(ConvertDraftDocument, {
    input: {itemId: id, repositoryId},
  });
  const row = confirmed(reply.convertProjectV2DraftIssueItemToIssue?.item);
  return toItemRecords(projectId, [row]);
}
