import {
  confirmed,
  nodeOfType,
  nodesOfType,
  withoutHoles,
} from '../transport/answer';
import type {GitHubClient} from '../transport/client';
import {nextCursor, nodesOf} from '../transport/paging';
import type {Reader} from '../transport/reader';
import {retryOnConflict} from './conflicts';
import {
  AddDraftDocument,
  AddItemDocument,
  CreateIssueDocument,
  NewestDraftsDocument,
  NewestIssuesDocument,
} from './generated/creation';
import {toItemRecords, type ItemRecords} from './itemMapping';

const NEWEST_ISSUES_A_PAGE = 25;

/** Gives the new issue's id. */
export async function createIssue(
  github: GitHubClient,
  input: {
    repositoryId: string;
    title: string;
    body: string;
    issueTemplate?: string;
  },
): Promise<string> {
  const data = await github.mutate(CreateIssueDocument, {input});
  return confirmed(data.createIssue?.issue).id;
}

export async function addDraftIssue(
  github: GitHubClient,
  input: {projectId: string; title: string; body: string},
): Promise<ItemRecords> {
  const data = await retryOnConflict(() =>
    github.mutate(AddDraftDocument, {input}),
  );
  return toItemRecords(input.projectId, [
    confirmed(data.addProjectV2DraftIssue?.projectItem),
  ]);
}

/** Content that is in the project already gives its existing item. */
export async function addProjectItem(
  github: GitHubClient,
  input: {projectId: string; contentId: string},
): Promise<ItemRecords> {
  const data = await retryOnConflict(() =>
    github.mutate(AddItemDocument, {input}),
  );
  const row = confirmed(data.addProjectV2ItemById?.item);
  return toItemRecords(input.projectId, [row]);
}

/** Back to the given number, or else one page. Unlike search, this list is current. */
export async function fetchNewestIssues(
  github: Reader,
  id: string,
  downTo = Infinity,
) {
  const issues = [];
  let after: string | undefined;
  do {
    const answer = await github.query(NewestIssuesDocument, {
      id,
      after,
      first: NEWEST_ISSUES_A_PAGE,
    });
    const page = nodeOfType(withoutHoles(answer), 'Repository').issues;
    issues.push(...nodesOf(page));
    after = nextCursor(page);
  } while (after && issues.every(({number}) => number > downTo));
  return issues.map(({title, timelineItems, ...issue}) => {
    const [renaming] = nodesOfType(nodesOf(timelineItems), 'RenamedTitleEvent');
    return {...issue, firstTitle: renaming?.previousTitle ?? title};
  });
}

/** The drafts at the end of a project, where new ones land. This list lags. */
export async function fetchNewestDrafts(github: Reader, id: string) {
  const answer = await github.query(NewestDraftsDocument, {id});
  return nodesOf(nodeOfType(answer, 'ProjectV2').items).flatMap(item =>
    item.content?.__typename === 'DraftIssue'
      ? {...item.content, itemId: item.id}
      : [],
  );
}
