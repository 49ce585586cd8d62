import {hash} from 'node:crypto';
import {nodeOfType} from '../../src/api/github/transport/answer';
import {nextCursor, nodesOf} from '../../src/api/github/transport/paging';
import type {Reader} from '../../src/api/github/transport/reader';
import type {ProjectField} from '../../src/domain/project';
import {statusFieldOf} from '../../src/domain/project/fields';
import {
  AutomationOpenPullsDocument,
  AutomationSweepDocument,
  RuleTargetsDocument,
  type SelectFieldsFragment,
  type SweptItemFragment,
} from './generated/projects';

/** An item as a sweep sees it: just enough to tell that its pull requests changed. */
export interface ItemSnapshot {
  itemId: string;
  /** Empty when it has no pull request. */
  fingerprint: string;
  hasOpenPull: boolean;
  changedAt: number;
}

export const statusFieldIn = (
  project: SelectFieldsFragment,
): ProjectField | undefined =>
  statusFieldOf({
    fields: nodesOf(project.fields)
      .filter(field => field.__typename === 'ProjectV2SingleSelectField')
      .map(field => ({...field, type: 'single_select', iterations: []})),
  });

const statusOptionIdsIn = (project: SelectFieldsFragment): string[] =>
  statusFieldIn(project)?.options.map(option => option.id) ?? [];

function snapshotsOf({id, content}: SweptItemFragment): ItemSnapshot[] {
  if (!content || content.__typename === 'DraftIssue') {
    return [];
  }
  const pulls =
    content.__typename === 'Issue'
      ? nodesOf(content.closedByPullRequestsReferences)
      : [content];
  const stamps = pulls
    .map(pull => [pull.id, pull.pullState, pull.isDraft, pull.updatedAt].join())
    .sort()
    .join();
  return [
    {
      itemId: id,
      fingerprint: stamps && hash('sha1', stamps, 'base64url'),
      hasOpenPull: pulls.some(pull => pull.pullState === 'OPEN'),
      changedAt: Math.max(
        ...[content, ...pulls].map(part => Date.parse(part.updatedAt)),
      ),
    },
  ];
}

/** Those of the projects that the user can see. */
export async function fetchRuleTargets(github: Reader, ids: string[]) {
  const {data} = await github.query(RuleTargetsDocument, {ids});
  return nodesOf(data)
    .filter(node => node.__typename === 'ProjectV2')
    .map(({owner, ...project}) => ({
      id: project.id,
      title: project.title,
      isPersonal: owner.__typename === 'User' && owner.id === data.viewer.id,
      statusOptionIds: statusOptionIdsIn(project),
    }));
}

export async function fetchSweepPage(
  github: Reader,
  page: {projectId: string; first: number; after?: string},
) {
  const answer = await github.query(AutomationSweepDocument, page);
  const project = nodeOfType(answer, 'ProjectV2');
  return {
    statusOptionIds: statusOptionIdsIn(project),
    snapshots: nodesOf(project.items).flatMap(snapshotsOf),
    cursor: nextCursor(project.items),
    failures: answer.failures,
  };
}

export async function fetchSnapshots(github: Reader, ids: string[]) {
  const {data} = await github.query(AutomationOpenPullsDocument, {ids});
  return nodesOf(data)
    .filter(node => node.__typename === 'ProjectV2Item')
    .flatMap(snapshotsOf);
}
